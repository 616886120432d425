const UNTRANSPILED_PACKAGES = [
  '(jest-)?react-native',
  '@react-native',
  '@react-navigation',
  '@shopify/flash-list',
  '@?expo',
  'd3-',
  'internmap',
  'lucide-react-native',
  'standard-navigation',
];

module.exports = {
  preset: 'jest-expo',
  roots: ['src', 'scripts'],
  resolver: 'react-native-worklets/jest/resolver.js',
  // Resolves to the source, as Metro does. In the CommonJS build, the worklets
  // plugin does not recognize `_.Gesture.Pan()` and skips its callbacks.
  moduleNameMapper: {
    '^react-native-gesture-handler/ReanimatedSwipeable$':
      'react-native-gesture-handler/src/components/ReanimatedSwipeable',
  },
  setupFiles: ['./dev/testing/setup.ts'],
  testMatch: ['**/__tests__/*.test.[jt]s?(x)'],
  // With an empty cache, a suite's first test also compiles lazily loaded modules.
  testTimeout: 180_000,
  fakeTimers: { enableGlobally: true },
  transform: { '\\.mjs$': 'babel-jest' },
  transformIgnorePatterns: [
    `node_modules/(?!${UNTRANSPILED_PACKAGES.join('|')})`,
  ],
};
