const path = require('node:path');
const { getDefaultConfig } = require('expo/metro-config');
const { withNativeWind } = require('nativewind/metro');

module.exports = withNativeWind(getDefaultConfig(__dirname), {
  input: path.join(__dirname, 'global.css'),
  // Android's default is 14, which would make every size differ from the web's.
  inlineRem: 16,
  disableTypeScriptGeneration: true,
});
