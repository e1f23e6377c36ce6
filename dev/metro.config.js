const { getDefaultConfig } = require('expo/metro-config');
const path = require('node:path');

const config = getDefaultConfig(__dirname);
config.watchFolders = [path.dirname(__dirname)];
// An asset type for SQLite in the browser. It replaces no module.
config.resolver.assetExts.push('wasm');

module.exports = config;
