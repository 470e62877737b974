const needsBabel = [
  '(jest-)?react-native[^/]*',
  '@react-native[^/]*',
  '@react-navigation',
  '@dr.pogodin',
  '@sayem314',
  'lucide-react-native',
  'react-error-boundary',
  'standard-navigation',
  '@?firebase',
  'flatbush',
  'flatqueue',
  'uuid',
];

module.exports = {
  displayName: 'app',
  rootDir: '../..',
  preset: '@react-native/jest-preset',
  testMatch: ['<rootDir>/test/{app,screens}/**/*.test.{ts,tsx}'],
  // Firestore's React Native build needs XMLHttpRequest, which Jest lacks. Its Node build uses gRPC.
  moduleNameMapper: { '^firebase/firestore$': require.resolve('@firebase/firestore') },
  resolver: 'react-native-reanimated/jest/resolver.js',
  setupFiles: ['react-native-gesture-handler/jestSetup.js'],
  transform: { '\\.(mjs|[jt]sx?)$': 'babel-jest' },
  transformIgnorePatterns: [`node_modules/(?!(${needsBabel.join('|')})/)`],
};
