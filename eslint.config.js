const { defineConfig, globalIgnores } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');

const benchPackage = require('./bench/package.json');

const APP_SOURCE = ['index.tsx', 'app/**/*.{ts,tsx}', 'src/**/*.{ts,tsx}'];

/** Layers from the outermost to the innermost. A layer may import only from the layers after it. */
const LAYERS = [
  ['./dev', './test', './e2e', './bench', './scripts'],
  ['./app', './index.tsx', './src/Root.tsx'],
  ['./src/components', './src/device'],
  ['./src/hooks', './src/contexts'],
  ['./src/storage', './src/constants'],
  ['./src/rules'],
];

const layerZones = LAYERS.slice(1).map((target, index) => ({
  target,
  from: LAYERS.slice(0, index + 1).flat(),
  message: 'Imports point one way: routes, components, hooks and contexts, storage, rules.',
}));

module.exports = defineConfig([
  globalIgnores(['**/dist', '**/.expo', 'test-results', 'playwright-report']),
  expoConfig,
  {
    files: ['**/*.config.js'],
    languageOptions: { globals: { __dirname: 'readonly' } },
  },
  {
    // Only `npm run bench` installs the peers.
    files: ['bench/**'],
    rules: {
      'import/no-unresolved': ['error', { ignore: Object.keys(benchPackage.dependencies) }],
    },
  },
  {
    files: [...APP_SOURCE, 'dev/**/*.{ts,tsx}'],
    rules: {
      '@typescript-eslint/consistent-type-imports': 'error',
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      '@typescript-eslint/no-explicit-any': 'error',
    },
  },
  {
    files: APP_SOURCE,
    rules: {
      'import/no-restricted-paths': ['error', { zones: layerZones }],
      'no-restricted-imports': ['error', { paths: ['expo-constants', 'expo-linking'] }],
    },
  },
  {
    files: ['src/rules/**'],
    rules: {
      'no-restricted-imports': [
        'error',
        { patterns: [{ regex: '^@?(react|expo|zustand)', message: 'Rules are pure TypeScript.' }] },
      ],
      'no-restricted-properties': [
        'error',
        { object: 'Date', property: 'now', message: 'Take `now` as a parameter.' },
        { object: 'Math', property: 'random', message: 'Take `random` as a parameter.' },
      ],
      'no-restricted-syntax': [
        'error',
        {
          selector: 'NewExpression[callee.name="Date"][arguments.length=0]',
          message: 'Take `now` as a parameter.',
        },
      ],
    },
  },
]);
