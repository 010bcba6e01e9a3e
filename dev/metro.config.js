const { getDefaultConfig } = require('expo/metro-config');

const config = getDefaultConfig(__dirname);
// expo-sqlite's browser build imports a .wasm file, which must resolve although it never runs.
config.resolver.assetExts.push('wasm');

module.exports = config;
