// Jest runs only what a browser can't: the app's code for each phone, over stand-ins for the native modules.
const project = (platform) => ({
  preset: `jest-expo/${platform}`,
  displayName: platform,
  roots: ['<rootDir>/test/native'],
  setupFiles: ['react-native-gesture-handler/jestSetup', './test/native/support/nativeModules.js'],
  transform: { '\\.mjs$': 'babel-jest' },
  transformIgnorePatterns: [
    '/node_modules/(?!(.*react-native|expo|@expo|@react-navigation|@gorhom|marked|standard-navigation))',
  ],
  moduleNameMapper: {
    '^@/(.*)$': '<rootDir>/src/$1',
    '^axios$': require.resolve('axios'),
  },
});

module.exports = {
  projects: ['ios', 'android'].map(project),
  globalSetup: './test/native/support/startServer.cjs',
  globalTeardown: './test/native/support/stopServer.cjs',
  testTimeout: 300_000,
};
