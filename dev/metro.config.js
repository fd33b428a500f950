const path = require('node:path');

const { getDefaultConfig } = require('expo/metro-config');

const config = getDefaultConfig(__dirname);

// The app's source is in the parent directory, which Metro does not watch by default.
config.watchFolders = [path.resolve(__dirname, '..')];

module.exports = config;
