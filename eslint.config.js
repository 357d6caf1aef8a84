const { defineConfig, globalIgnores } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');
const globals = require('globals');

/** A layer imports only from the layers after it. */
const LAYERS = ['app', 'screens', 'components', 'hooks', 'contexts', 'services', 'utils'];

const DEVICE_ONLY_MODULES = [
  '@notifee/react-native',
  '@react-native-community/datetimepicker',
  '@react-native-community/netinfo',
  'expo-document-picker',
  'expo-file-system',
  'expo-haptics',
  'expo-image-manipulator',
  'expo-image-picker',
  'expo-secure-store',
  'expo-sharing',
  'react-native-webview',
];

const importZones = [
  ...LAYERS.slice(1).map((layer, index) => ({
    target: `frontend/${layer}`,
    from: LAYERS.slice(0, index + 1).map((higherLayer) => `frontend/${higherLayer}`),
    message: `Imports run one way: ${LAYERS.join(' > ')}.`,
  })),
  {
    target: LAYERS.map((layer) => `frontend/${layer}`),
    from: 'frontend/adapters',
    message: 'Only entry points import adapters; call useAdapters().',
  },
  { target: ['frontend', 'index.js'], from: ['dev', 'e2e', 'tests'] },
];

module.exports = defineConfig([
  globalIgnores([
    'server',
    '**/dist',
    '**/.expo',
    'frontend/assets',
    '**/*.d.ts',
    'test-results',
    'coverage',
  ]),
  expoConfig,
  {
    rules: {
      // eslint-config-expo leaves these two to a type checker, which this project does not have.
      'import/default': 'error',
      'import/named': 'error',
      'import/no-cycle': ['error', { ignoreExternal: true }],
      'import/no-restricted-paths': ['error', { basePath: __dirname, zones: importZones }],
    },
  },
  {
    files: ['frontend/**'],
    ignores: ['frontend/adapters/pdfViewerPage/page.js'],
    rules: {
      'no-restricted-globals': ['error', 'document', 'localStorage', 'location', 'navigator', 'window'],
    },
  },
  {
    files: ['frontend/**'],
    ignores: ['frontend/adapters/**'],
    rules: { 'no-restricted-imports': ['error', { patterns: DEVICE_ONLY_MODULES }] },
  },
  {
    files: ['frontend/**'],
    ignores: ['frontend/styles/theme.js'],
    rules: {
      'no-restricted-syntax': [
        'error',
        {
          selector: 'Literal[value=/^(#[0-9a-f]{3,8}$|rgba?\\()/i]',
          message: 'Colour literals belong in frontend/styles/theme.js.',
        },
      ],
    },
  },
  {
    files: ['*.config.js', '**/metro.config.js', 'scripts/**', 'dev/scripts/**', 'e2e/**'],
    languageOptions: { globals: globals.node },
  },
  // Playwright names its fixture callback `use` and requires a destructuring pattern as the first parameter.
  { files: ['e2e/**'], rules: { 'react-hooks/rules-of-hooks': 'off', 'no-empty-pattern': 'off' } },
  {
    files: ['tests/**', '**/__tests__/**'],
    languageOptions: { globals: { ...globals.jest, ...globals.node } },
    rules: { 'import/no-restricted-paths': 'off', 'no-restricted-imports': 'off' },
  },
]);
