const path = require('node:path');

const { getDefaultConfig } = require('expo/metro-config');

const config = getDefaultConfig(__dirname);

// The app's source is in the parent directory, which Metro does not watch by default.
config.watchFolders = [path.resolve(__dirname, '..')];

// Metro's default on two cores is one worker.
config.maxWorkers = Math.max(config.maxWorkers, 2);

module.exports = config;
