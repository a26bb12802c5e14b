const path = require('node:path');
const { getDefaultConfig } = require('expo/metro-config');

const config = getDefaultConfig(__dirname);
config.watchFolders = [path.dirname(__dirname)];
config.resolver.assetExts.push('wasm', 'bin');
// Metro would leave one of two cores idle.
config.maxWorkers = Math.max(2, config.maxWorkers);

module.exports = config;
