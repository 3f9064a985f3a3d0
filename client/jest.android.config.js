const iosConfig = require('./jest.config');

// Runs the tests of the Android adapters, and starts the production entry, with Android's modules.
module.exports = {
  ...iosConfig,
  displayName: 'android',
  preset: 'jest-expo/android',
  testMatch: ['<rootDir>/test/**/*.test.android.js', '<rootDir>/test/native/productionEntry.test.js'],
  transform: {
    '\\.[jt]sx?$': [
      'babel-jest',
      {
        configFile: require.resolve('./babel.config.js'),
        caller: { name: 'metro', bundler: 'metro', platform: 'android' },
      },
    ],
  },
};
