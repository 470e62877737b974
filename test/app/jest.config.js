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
  testMatch: ['<rootDir>/test/app/**/*.test.{ts,tsx}'],
  resolver: 'react-native-reanimated/jest/resolver.js',
  setupFiles: ['react-native-gesture-handler/jestSetup.js'],
  transform: { '\\.(mjs|[jt]sx?)$': 'babel-jest' },
  transformIgnorePatterns: [`node_modules/(?!(${needsBabel.join('|')})/)`],
};
