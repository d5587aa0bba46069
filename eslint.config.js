const { defineConfig, globalIgnores } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');
const globals = require('globals');

// A layer imports only the layers after it.
const LAYERS = [
  ['navigation'],
  ['screens'],
  ['components'],
  ['hooks'],
  ['context'],
  ['sync'],
  ['services', 'storage'],
  ['utils', 'theme'],
  ['types'],
];

const layerZones = LAYERS.flatMap((layer, index) =>
  layer.map((name) => ({
    target: `./src/${name}`,
    from: [...LAYERS.slice(0, index + 1).flat(), 'native']
      .filter((otherName) => otherName !== name)
      .map((otherName) => `./src/${otherName}`),
  })),
);

// Screens and components reach the server, the database and the queue only through hooks.
const viewZone = {
  target: ['./App.tsx', './src/navigation', './src/screens', './src/components'],
  from: ['./src/services', './src/storage', './src/sync'],
};

const devZone = { target: ['./src', './App.tsx', './index.tsx'], from: './dev' };

module.exports = defineConfig([
  globalIgnores([
    'server',
    '.ci',
    '**/dist',
    '**/.expo',
    'android',
    'ios',
    'test-results',
    'src/types/api.ts',
  ]),
  expoConfig,
  {
    rules: {
      'import/no-named-as-default-member': 'off',
      'import/order': [
        'error',
        {
          alphabetize: { order: 'asc' },
          'newlines-between': 'always',
          groups: ['builtin', 'external', ['parent', 'sibling', 'index']],
        },
      ],
    },
  },
  {
    files: ['src/**', 'App.tsx', 'index.tsx'],
    rules: {
      '@typescript-eslint/no-explicit-any': 'error',
      '@typescript-eslint/explicit-module-boundary-types': 'error',
      'import/no-cycle': ['error', { ignoreExternal: true }],
      'import/no-restricted-paths': [
        'error',
        {
          zones: [...layerZones, viewZone, devZone],
        },
      ],
      'no-restricted-globals': ['error', 'window', 'document', 'localStorage', 'navigator'],
      'no-restricted-imports': ['error', { name: 'react-native', importNames: ['Alert'] }],
    },
  },
  {
    files: ['**/*.config.js', 'plugins/**', 'e2e/**', 'tests/**'],
    languageOptions: { globals: globals.node },
  },
  { files: ['tests/**'], languageOptions: { globals: globals.jest } },
]);
