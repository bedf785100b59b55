module.exports = {
  // The preset adds the worklets plugin by itself.
  presets: ['babel-preset-expo'],
  env: {
    // Bundles only the Paper components that are used.
    production: { plugins: ['react-native-paper/babel'] },
    // Jest has no `import()` of its own.
    test: { plugins: ['@babel/plugin-transform-dynamic-import'] },
  },
};
