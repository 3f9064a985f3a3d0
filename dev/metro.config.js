const clientConfig = require('@thyme-left/client/metro.config');
const { getDefaultConfig } = require('expo/metro-config');

const config = getDefaultConfig(__dirname);

config.transformer.getTransformOptions = clientConfig.transformer.getTransformOptions;
// expo-sqlite runs on WebAssembly in the browser.
config.resolver.assetExts.push('wasm');

module.exports = config;
