export default {
  displayName: 'domain',
  testMatch: ['<rootDir>/test/**/*.test.js'],
  transform: {},
};
