module.exports = {
  presets: ['babel-preset-expo'],
  env: {
    // Rewrites Paper imports to single modules, so that a release bundles only the ones in use.
    production: { plugins: ['react-native-paper/babel'] },
  },
};
