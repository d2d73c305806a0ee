const { getDefaultConfig } = require('expo/metro-config');
const { join } = require('node:path');

const config = getDefaultConfig(__dirname);
// The app is outside this directory, and Fast Refresh must see its changes.
config.watchFolders.push(join(__dirname, '../src'), join(__dirname, '../assets'));
// In a browser, expo-sqlite loads SQLite as WebAssembly.
config.resolver.assetExts.push('wasm');

module.exports = config;
