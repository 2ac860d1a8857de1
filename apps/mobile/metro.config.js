const { getDefaultConfig } = require('expo/metro-config');
const { withNativeWind } = require('nativewind/metro');

const config = getDefaultConfig(__dirname);
// Lottie's web player is served with the app, not from a CDN.
config.resolver.assetExts.push('wasm');

module.exports = withNativeWind(config, {
  input: './src/theme/tailwind.css',
  inlineRem: 16,
  disableTypeScriptGeneration: true,
});
