const path = require('node:path');
const {getDefaultConfig, mergeConfig} = require('@react-native/metro-config');

const escaped = text => text.replace(/\W/g, '\\$&');
const folder = name =>
  new RegExp(`^${escaped(path.join(__dirname, name, '/'))}`);

module.exports = mergeConfig(getDefaultConfig(__dirname), {
  // Built files, among them thousands of map tiles, which Metro would crawl and watch.
  resolver: {blockList: ['.cache', 'dist', 'map/dist'].map(folder)},
});
