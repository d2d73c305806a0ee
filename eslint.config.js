const { defineConfig, globalIgnores } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');

/** Maps each directory of src/ to the directories that it may import. */
const LAYER_DEPENDENCIES = {
  go: [],
  sgf: ['go'],
  services: ['go'],
  components: ['go'],
  store: ['services', 'sgf', 'go'],
  Screens: ['store', 'components', 'services', 'sgf', 'go'],
};

const layerZones = Object.entries(LAYER_DEPENDENCIES).map(([layer, dependencies]) => ({
  target: `./src/${layer}`,
  from: './src',
  except: [layer, ...dependencies].map((directory) => `./${directory}`),
}));

module.exports = defineConfig([
  globalIgnores(['**/dist', '**/.expo', 'test-results']),
  expoConfig,
  { rules: { 'no-nested-ternary': 'error' } },
  {
    files: ['**/*.{ts,tsx}'],
    rules: {
      '@typescript-eslint/consistent-type-imports': 'error',
      '@typescript-eslint/no-explicit-any': 'error',
    },
  },
  {
    files: ['{src,dev,bench}/**/*.{ts,tsx}'],
    rules: {
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      '@typescript-eslint/no-non-null-assertion': 'error',
    },
  },
  {
    files: ['src/**/*.{ts,tsx}'],
    rules: {
      'import/no-restricted-paths': [
        'error',
        { zones: [...layerZones, { target: './src', from: ['./dev', './test', './bench'] }] },
      ],
      'no-restricted-globals': [
        'error',
        '__DEV__',
        'Buffer',
        'TextDecoder',
        'document',
        'localStorage',
        'navigator',
        'window',
      ],
    },
  },
]);
