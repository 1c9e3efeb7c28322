const {version: runtimeVersion} = require('@babel/runtime/package.json');

module.exports = {
  presets: [
    // Without the version, Babel copies its newer helpers into every module.
    ['module:@react-native/babel-preset', {enableBabelRuntime: runtimeVersion}],
    // Also applies react-native-worklets/plugin.
    'nativewind/babel',
  ],
  plugins: [
    ['module-resolver', {cwd: __dirname, alias: {'@': './src'}}],
    // zod uses `export * as`, which the React Native preset does not transform.
    '@babel/plugin-transform-export-namespace-from',
  ],
};
