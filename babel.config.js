module.exports = {
  // nativewind/babel also applies react-native-worklets/plugin.
  presets: ['module:@react-native/babel-preset', 'nativewind/babel'],
  plugins: [
    ['module-resolver', {cwd: __dirname, alias: {'@': './src'}}],
    // zod uses `export * as`, which the React Native preset does not transform.
    '@babel/plugin-transform-export-namespace-from',
  ],
};
