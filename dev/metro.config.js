const { getDefaultConfig } = require('expo/metro-config');
const path = require('node:path');

// Metro's hot reload calls Promise.withResolvers, which Node 20 lacks.
Promise.withResolvers ??= function createResolvers() {
  const resolvers = {};
  resolvers.promise = new Promise((resolve, reject) =>
    Object.assign(resolvers, { resolve, reject }),
  );
  return resolvers;
};

const config = getDefaultConfig(__dirname);
// In a browser, expo-sqlite runs SQLite as WebAssembly.
config.resolver.assetExts.push('wasm');
config.watchFolders.push(path.join(__dirname, '../src'), path.join(__dirname, '../assets'));

module.exports = config;
