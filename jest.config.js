const ES_MODULES = [
  'react-native.*',
  '@react-native.*',
  '@react-navigation',
  'standard-navigation',
  '@shopify/flash-list',
  'lucide-react-native',
  'immer',
  'react-redux',
  'react-error-boundary',
  'marked',
  '@exodus/bytes',
];

module.exports = {
  preset: '@react-native/jest-preset',
  roots: ['<rootDir>/test/unit', '<rootDir>/test/app'],
  testMatch: ['**/*.test.{ts,tsx}'],
  setupFiles: ['react-native-gesture-handler/jestSetup'],
  transform: { '\\.mjs$': 'babel-jest' },
  transformIgnorePatterns: [`node_modules/(?!(${ES_MODULES.join('|')})/)`],
  testTimeout: 60_000,
};
