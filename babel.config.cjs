module.exports = {
  // The preset adds the worklets plugin by itself.
  presets: ['babel-preset-expo'],
  // Bundles only the Paper components that are used.
  env: { production: { plugins: ['react-native-paper/babel'] } },
};
