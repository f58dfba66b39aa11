const path = require('node:path');
const { getDefaultConfig } = require('expo/metro-config');

const repositoryRoot = path.dirname(__dirname);
const config = getDefaultConfig(__dirname);
config.watchFolders = [__dirname, `${repositoryRoot}/src`, `${repositoryRoot}/node_modules`];
config.resolver.assetExts.push('wasm');

module.exports = config;
