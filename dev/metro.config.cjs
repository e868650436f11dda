const { join } = require('node:path');
const { getDefaultConfig } = require('expo/metro-config');

// The app's source lies outside this Expo project.
module.exports = { ...getDefaultConfig(__dirname), watchFolders: [join(__dirname, '..')] };
