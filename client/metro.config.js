const { getDefaultConfig } = require('expo/metro-config');

const config = getDefaultConfig(__dirname);

// React Native's own defaults. Inlined imports load a module at its first use, so start-up evaluates only
// what the first screen needs, and Babel's module transform gives smaller bytecode than Expo's.
config.transformer.getTransformOptions = async () => ({
  transform: { experimentalImportSupport: false, inlineRequires: true },
});

module.exports = config;
