const path = require('node:path');

const { getDefaultConfig } = require('expo/metro-config');
const { withNativeWind } = require('nativewind/metro');

const CLIENT_DIRECTORY = path.resolve(__dirname, '..');

/** Returns the Metro config of a development entry, which bundles the app from `projectRoot`. */
function createMetroConfig(projectRoot) {
  const config = getDefaultConfig(projectRoot);
  config.watchFolders = [CLIENT_DIRECTORY, path.resolve(CLIENT_DIRECTORY, '../node_modules')];
  return withNativeWind(config, {
    input: path.join(CLIENT_DIRECTORY, 'global.css'),
    configPath: path.join(CLIENT_DIRECTORY, 'tailwind.config.ts'),
    inlineRem: 16,
    disableTypeScriptGeneration: true,
  });
}

module.exports = { createMetroConfig };
