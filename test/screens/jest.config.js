const appConfig = require('../app/jest.config');

module.exports = {
  ...appConfig,
  displayName: 'screens',
  testMatch: ['<rootDir>/test/screens/**/*.test.tsx'],
  // Firestore's React Native build needs XMLHttpRequest, which Jest lacks. Its Node build uses gRPC.
  moduleNameMapper: { '^firebase/firestore$': require.resolve('@firebase/firestore') },
};
