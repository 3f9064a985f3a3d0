const expoPreset = require('jest-expo/jest-preset');

const ES_MODULE_PACKAGES = ['@shopify/flash-list', '@lobehub', '@jlucaspains'];
const [packagePattern, ...otherPatterns] = expoPreset.transformIgnorePatterns;

module.exports = {
  displayName: 'client',
  preset: 'jest-expo',
  resolver: 'react-native-worklets/jest/resolver',
  testMatch: ['<rootDir>/test/**/*.test.js'],
  transform: {
    '\\.[jt]sx?$': [
      'babel-jest',
      {
        configFile: require.resolve('./babel.config.js'),
        caller: { name: 'metro', bundler: 'metro', platform: 'ios' },
      },
    ],
  },
  transformIgnorePatterns: [packagePattern.replace('(?!(', `(?!(${ES_MODULE_PACKAGES.join('|')}|`), ...otherPatterns],
  // Metro resolves this entry to its source. In the CommonJS build, Babel does not recognize its gestures as worklets.
  moduleNameMapper: {
    '^react-native-gesture-handler/ReanimatedSwipeable$':
      'react-native-gesture-handler/src/components/ReanimatedSwipeable',
  },
  setupFiles: ['react-native-gesture-handler/jestSetup', '@testing-library/react-native/dont-cleanup-after-each'],
  setupFilesAfterEnv: ['<rootDir>/test/support/setup.js'],
  testTimeout: 120_000,
  workerIdleMemoryLimit: '1GB',
};
