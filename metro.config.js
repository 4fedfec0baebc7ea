const path = require('node:path');
const { getDefaultConfig } = require('expo/metro-config');

const config = getDefaultConfig(__dirname);

// The app imports nothing from these directories, so Metro need not crawl or watch them.
const excludedDirectories = ['server', 'dist', 'screenshots', 'test-results'].map((directory) => {
  const prefix = path.join(__dirname, directory, path.sep);
  return new RegExp(`^${prefix.replace(/[.*+?^${}()|[\]\\]/g, '\\$&')}`);
});
config.resolver.blockList = [config.resolver.blockList, excludedDirectories].flat();

// Metro's default is one worker on a 2-core machine.
config.maxWorkers = Math.max(config.maxWorkers, 2);

module.exports = config;
