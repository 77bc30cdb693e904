// Expected clock times in the tests are London times, including its daylight saving changes.
process.env.TZ = 'Europe/London';

const UNTRANSPILED_PACKAGES = 'color|nanoid|standard-navigation|@?react-native|@?expo';
const transformIgnorePatterns = [
  `/node_modules/(?!(${UNTRANSPILED_PACKAGES}))`,
  '/node_modules/@react-native/babel-preset/',
];

module.exports = {
  // The first screen test transpiles the whole app.
  testTimeout: 180_000,
  projects: [
    {
      displayName: 'logic',
      testEnvironment: 'node',
      roots: ['<rootDir>/test'],
      testMatch: ['**/*.test.ts'],
      transformIgnorePatterns,
    },
    {
      displayName: 'screens',
      preset: 'jest-expo',
      roots: ['<rootDir>/test'],
      testMatch: ['**/*.test.tsx'],
      setupFiles: ['<rootDir>/test/support/setupNativeModules.ts'],
      transformIgnorePatterns,
    },
  ],
};
