const { getDefaultConfig } = require('expo/metro-config');
const path = require('node:path');

/** Metro for the app, the dev entry and the benchmark's baseline alike. It replaces no module. */
module.exports = function metroConfig(projectRoot) {
  const config = getDefaultConfig(projectRoot);
  config.watchFolders = [path.dirname(__dirname)];
  // SQLite in the browser.
  config.resolver.assetExts.push('wasm');
  // A module runs when it is first used, so launch does not pay for screens that are not open.
  config.transformer.getTransformOptions = async () => ({
    transform: { experimentalImportSupport: true, inlineRequires: true },
  });
  return config;
};
