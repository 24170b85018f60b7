const path = require('node:path');

const { getDefaultConfig } = require('expo/metro-config');

module.exports = { ...getDefaultConfig(module.path), watchFolders: [path.resolve(module.path, '..')] };
