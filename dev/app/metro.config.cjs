module.exports = require('@skyperch/app/metro.config.cjs');
