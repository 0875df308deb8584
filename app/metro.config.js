const path = require('node:path');
const {getDefaultConfig, mergeConfig} = require('@react-native/metro-config');

const workspace = path.dirname(__dirname);
const defaults = getDefaultConfig(__dirname);

module.exports = mergeConfig(defaults, {
  watchFolders: ['domain', 'node_modules'].map(folder =>
    path.join(workspace, folder),
  ),
  transformer: {
    babelTransformerPath:
      require.resolve('react-native-svg-transformer/react-native'),
  },
  resolver: {
    assetExts: defaults.resolver.assetExts.filter(type => type !== 'svg'),
    sourceExts: [...defaults.resolver.sourceExts, 'svg'],
  },
});
