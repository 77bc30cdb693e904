module.exports = {
  presets: ['babel-preset-expo'],
  // Keeps the unused react-native-paper components out of release bundles.
  env: { production: { plugins: ['react-native-paper/babel'] } },
};
