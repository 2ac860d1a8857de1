const { getDefaultConfig } = require('expo/metro-config');
const { withNativeWind } = require('nativewind/metro');
const withLeanWeb = require('./plugins/withLeanWeb');
const withServerAddress = require('./plugins/withServerAddress');

const config = withLeanWeb(withServerAddress(getDefaultConfig(__dirname)));

module.exports = withNativeWind(config, {
  input: './src/theme/tailwind.css',
  inlineRem: 16,
  disableTypeScriptGeneration: true,
});
