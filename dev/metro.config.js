const path = require('node:path');

const { getDefaultConfig } = require('expo/metro-config');
const { withNativeWind } = require('nativewind/metro');

const rootDirectory = path.dirname(__dirname);
const config = getDefaultConfig(__dirname);

// Fast Refresh sees only the watched directories, and the app's source is outside this project.
config.watchFolders = [rootDirectory];
config.resolver.blockList = [config.resolver.blockList, /[\\/]server[\\/]node_modules[\\/]/].flat();

module.exports = withNativeWind(config, {
  input: path.join(rootDirectory, 'src/global.css'),
  configPath: path.join(rootDirectory, 'tailwind.config'),
  inlineRem: 16,
  disableTypeScriptGeneration: true,
});
