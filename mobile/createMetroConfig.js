const {getDefaultConfig} = require('expo/metro-config');
const {withNativewind} = require('nativewind/metro');

module.exports = function createMetroConfig(projectDirectory) {
  const config = getDefaultConfig(projectDirectory);
  // expo-sqlite loads SQLite as WebAssembly in the browser.
  config.resolver.assetExts.push('wasm');
  return withNativewind(config, {disableTypeScriptGeneration: true});
};
