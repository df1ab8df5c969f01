const { getDefaultConfig } = require('expo/metro-config');

const config = getDefaultConfig(__dirname);
// The atlas's files, and SQLite itself.
config.resolver.assetExts.push('bin', 'db', 'wasm');

module.exports = config;
