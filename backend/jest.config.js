export default {
  displayName: 'backend',
  testMatch: ['<rootDir>/test/**/*.test.js'],
  testTimeout: 60_000,
  transform: {},
};
