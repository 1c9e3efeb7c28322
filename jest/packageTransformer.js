const {createTransformer} = require('babel-jest');

// Packages skip the NativeWind and worklet plugins and import lazily, as they do
// under Metro's inlineRequires. A test then transforms only the modules it runs.
module.exports = createTransformer({
  configFile: false,
  babelrc: false,
  presets: [
    [
      'module:@react-native/babel-preset',
      {lazyImportExportTransform: () => true},
    ],
  ],
});
