const reactNativeConfig = require('@react-native/eslint-config/flat');

const TEST_FILES = ['**/__tests__/**', 'dev/testing/**', 'e2e/**'];

const DEV_IMPORTS = {
  group: ['**/dev/**'],
  message: 'The phone app must not import from dev/.',
};

const DEVICE_IMPORTS = {
  group: [
    '@react-native-community/netinfo',
    '@react-native-ml-kit/*',
    'expo-haptics',
    'expo-keep-awake',
    'react-native-fs',
    'react-native-keychain',
    'react-native-nitro-*',
    'react-native-share',
    'react-native-vision-camera',
    '**/services/native/**',
  ],
  message: 'Only src/services/native/ imports device modules.',
};

const ICON_INDEX_IMPORT = {
  name: 'lucide-react-native',
  allowTypeImports: true,
  message:
    'Import lucide-react-native/icons/NAME; the index bundles all icons.',
};

// Node and Chromium have these, so tests and the preview would not fail.
const PROPERTIES_MISSING_IN_HERMES = [
  ...['DisplayNames', 'ListFormat', 'PluralRules', 'RelativeTimeFormat'].map(
    property => ({ object: 'Intl', property }),
  ),
  ...['formatRange', 'formatToParts', 'toSorted'].map(property => ({
    property,
  })),
].map(entry => ({ ...entry, message: 'Hermes does not implement this.' }));

function forbidLayers(...layers) {
  return {
    group: layers.map(layer => `**/${layer}/**`),
    message: 'Imports run from screens to components, hooks, services, domain.',
  };
}

function restrictImports(files, patterns) {
  return {
    files,
    ignores: TEST_FILES,
    rules: {
      'no-restricted-imports': [
        'error',
        { paths: [ICON_INDEX_IMPORT], patterns: [DEV_IMPORTS, ...patterns] },
      ],
    },
  };
}

module.exports = [
  {
    ignores: [
      'android',
      'build',
      'ios',
      'server',
      'src/services/api/schema.ts',
    ],
  },
  ...reactNativeConfig,
  {
    ...reactNativeConfig.find(config => config.plugins?.['@typescript-eslint']),
    files: ['**/*.mts'],
  },
  {
    files: ['**/*.{mts,ts,tsx}'],
    ignores: TEST_FILES,
    rules: {
      '@typescript-eslint/explicit-function-return-type': [
        'error',
        { allowExpressions: true },
      ],
      '@typescript-eslint/no-explicit-any': 'error',
    },
  },
  {
    files: ['App.tsx', 'index.js', 'src/**'],
    ignores: TEST_FILES,
    rules: {
      'no-restricted-globals': ['error', 'document', 'localStorage', 'window'],
      'no-restricted-properties': ['error', ...PROPERTIES_MISSING_IN_HERMES],
      'no-restricted-syntax': [
        'error',
        {
          selector: 'Property[key.name=/^(signDisplay|notation)$/]',
          message: 'Hermes on iOS does not implement this Intl option.',
        },
      ],
    },
  },
  restrictImports(['index.js'], []),
  restrictImports(['App.tsx', 'src/**'], [DEVICE_IMPORTS]),
  restrictImports(
    ['src/components/**', 'src/hooks/**'],
    [DEVICE_IMPORTS, forbidLayers('screens')],
  ),
  restrictImports(
    ['src/services/**'],
    [DEVICE_IMPORTS, forbidLayers('screens', 'components', 'hooks')],
  ),
  restrictImports(
    ['src/services/native/**'],
    [forbidLayers('screens', 'components', 'hooks')],
  ),
  restrictImports(
    ['src/domain/**'],
    [
      forbidLayers('screens', 'components', 'hooks', 'services'),
      { group: ['react', 'react-native*'], message: 'domain/ has no React.' },
    ],
  ),
];
