const expoConfig = require('eslint-config-expo/flat');
const { defineConfig } = require('eslint/config');
const globals = require('globals');

/** For each layer of src/, the layers that it must not import. */
const FORBIDDEN_LAYERS = {
  components: ['app', 'db'],
  hooks: ['app', 'components'],
  contexts: ['app', 'components', 'hooks'],
  stores: ['app', 'components', 'hooks', 'contexts', 'db'],
  services: ['app', 'components', 'hooks', 'contexts', 'stores'],
  repositories: ['app', 'components', 'hooks', 'contexts', 'stores', 'services'],
  db: ['app', 'components', 'hooks', 'contexts', 'stores', 'services', 'repositories'],
  domain: [
    'app',
    'components',
    'hooks',
    'contexts',
    'stores',
    'services',
    'repositories',
    'db',
    'constants',
  ],
};

const LAYER_ZONES = Object.entries(FORBIDDEN_LAYERS).map(([layer, forbiddenLayers]) => ({
  target: `./src/${layer}`,
  from: forbiddenLayers.map((forbiddenLayer) => `./src/${forbiddenLayer}`),
}));

const RESTRICTED_IMPORTS = [
  {
    name: 'react-native',
    importNames: ['Text', 'Pressable'],
    message: 'Use Text or Pressable from @/components/ui, which apply tokens and require labels.',
  },
  {
    name: 'date-fns',
    message: 'Import date-fns/<function>: Metro bundles every module that the index exports.',
  },
];

module.exports = defineConfig([
  { ignores: ['**/dist/', '**/.expo/', 'android/', 'ios/', 'test-results/'] },
  expoConfig,
  { settings: { 'import/resolver': { typescript: true } } },
  {
    files: ['index.ts', 'src/**'],
    rules: {
      'import/no-restricted-paths': [
        'error',
        {
          zones: [
            ...LAYER_ZONES,
            { target: ['./index.ts', './src'], from: ['./dev', './test', './bench', './scripts'] },
          ],
        },
      ],
      'import/no-cycle': ['error', { ignoreExternal: true }],
      'no-restricted-imports': ['error', { paths: RESTRICTED_IMPORTS }],
      'no-restricted-syntax': [
        'error',
        {
          selector:
            'Property[key.name=/^(gap|rowGap|columnGap|padding|margin)/] > Literal[value>0]',
          message: 'Use SPACING, which keeps the 4 pt grid.',
        },
      ],
      'no-restricted-globals': ['error', '__DEV__', 'fetch', 'XMLHttpRequest', 'WebSocket'],
    },
  },
  {
    files: ['src/domain/**'],
    rules: {
      'no-restricted-imports': [
        'error',
        { paths: RESTRICTED_IMPORTS, patterns: ['react', 'react-*', 'expo', 'expo-*'] },
      ],
    },
  },
  { files: ['**/*.js'], languageOptions: { globals: globals.node } },
  {
    files: ['test/**'],
    languageOptions: { globals: { ...globals.jest, setTimeZone: 'readonly' } },
  },
]);
