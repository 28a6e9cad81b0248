// Only Jest reads this file. It compiles as Metro does for the phones: for Hermes, and with each module evaluated on first use.
module.exports = {
  presets: [['babel-preset-expo', {unstable_transformProfile: 'hermes-stable', lazyImports: () => true}]],
  inputSourceMap: false,
};
