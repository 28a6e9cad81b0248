const {getDefaultConfig} = require('expo/metro-config');
const {availableParallelism} = require('node:os');

// The working directory is the Expo project, so dev/app can reuse this file.
const config = getDefaultConfig(process.cwd());

// The boundary files are JSON under an extension of their own, which keeps them out of the JavaScript bundle.
config.resolver.assetExts.push('mapdata');

// With inline requires a module is evaluated on first use, so launch skips the screens and libraries that the Viewer does not need.
config.transformer.getTransformOptions = async () => ({transform: {experimentalImportSupport: true, inlineRequires: true}});

// The default, Terser, takes a quarter of an export's time.
config.transformer.minifierPath = require.resolve('@skyperch/app/scripts/minifyModule.cjs');

// The default leaves one core idle, which halves the speed on two cores.
config.maxWorkers = availableParallelism();

module.exports = config;
