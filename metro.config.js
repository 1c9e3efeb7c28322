const {getDefaultConfig, mergeConfig} = require('@react-native/metro-config');
const {withNativeWind} = require('nativewind/metro');

// @hookform/resolvers requires these, which would bundle their CommonJS builds beside the ES modules.
const DUAL_PACKAGES = ['react-hook-form', 'valibot'];

function resolveRequest(context, moduleName, platform) {
  const isESMImport = context.isESMImport || DUAL_PACKAGES.includes(moduleName);
  return context.resolveRequest(
    {...context, isESMImport},
    moduleName,
    platform,
  );
}

const config = mergeConfig(getDefaultConfig(__dirname), {
  resolver: {resolveRequest},
});

// NativeWind's default rem is 14 px; the design tokens assume 16 px.
module.exports = withNativeWind(config, {input: './global.css', inlineRem: 16});
