const { getDefaultConfig } = require('expo/metro-config');
const { dirname } = require('node:path');

const config = getDefaultConfig(__dirname);
config.watchFolders = [dirname(__dirname)];
config.resolver.blockList = [config.resolver.blockList, /\/test-results\//].flat();

module.exports = config;
