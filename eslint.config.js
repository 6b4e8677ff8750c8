const { defineConfig } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');

// Each layer imports only the layers after it.
const LAYERS = [
  'src/startup',
  'src/navigation',
  'src/screens',
  'src/components',
  'src/hooks',
  'src/store',
  'src/services',
  'src/i18n',
  'src/theme',
  'src/utils',
  'api',
];

const layerZones = LAYERS.slice(0, -1).map((layer, layerIndex) => ({
  target: LAYERS.slice(layerIndex + 1),
  from: layer,
  except: layer === 'src/navigation' ? ['routes.ts'] : [],
}));

module.exports = defineConfig([
  { ignores: ['api/generated', 'output', 'server', '**/.expo', '**/dist'] },
  expoConfig,
  {
    rules: {
      curly: 'error',
      'no-nested-ternary': 'error',
      'import/order': [
        'error',
        {
          groups: ['builtin', 'external', ['parent', 'index', 'sibling']],
          'newlines-between': 'always',
          alphabetize: { order: 'asc', caseInsensitive: true },
        },
      ],
    },
  },
  { files: ['**/*.config.js'], languageOptions: { globals: { __dirname: 'readonly' } } },
  {
    files: ['**/*.{ts,tsx}'],
    rules: {
      '@typescript-eslint/no-explicit-any': 'error',
      // The compiler checks these.
      'import/namespace': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
    },
  },
  {
    files: ['{index.ts,App.tsx}', '{api,src}/**/*.{ts,tsx}'],
    ignores: ['**/*.test.{ts,tsx}', 'src/testing/**'],
    rules: {
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      'no-restricted-globals': ['error', '__DEV__', 'document', 'localStorage', 'window'],
      'import/no-restricted-paths': [
        'error',
        {
          zones: [
            ...layerZones,
            {
              target: 'src/components/ui',
              from: ['api', 'src/hooks', 'src/store', 'src/services'],
            },
            { target: 'src/components/ui', from: 'src/components', except: ['ui'] },
            { target: '.', from: ['dev', 'e2e', 'src/testing'] },
          ],
        },
      ],
    },
  },
]);
