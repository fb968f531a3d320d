const {getDefaultConfig} = require('expo/metro-config');
const {withNativeWind} = require('nativewind/metro');

module.exports = withNativeWind(getDefaultConfig(__dirname), {
  input: './global.css',
  configPath: './tailwind.config.cjs',
  disableTypeScriptGeneration: true,
  // NativeWind's default of 14 would draw every size smaller on phones than in the browser.
  inlineRem: 16,
});
