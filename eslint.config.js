const { defineConfig, globalIgnores } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');
const globals = require('globals');

const BROWSER_GLOBALS = [
  'document',
  'indexedDB',
  'localStorage',
  'location',
  'navigator',
  'window',
];
const HERMES_MESSAGE = 'Hermes does not implement this API; use date-fns or i18n-js.';

/** Builds an import/no-restricted-paths zone from directory names under mobile/src. */
function buildImportZone(targetDirectories, forbiddenDirectories) {
  const toPath = (directory) => `./mobile/src/${directory}`;
  return { target: targetDirectories.map(toPath), from: forbiddenDirectories.map(toPath) };
}

module.exports = defineConfig([
  globalIgnores(['**/dist/', '**/.expo/', '**/.venv/', '**/*.d.ts', '.data/', 'test-results/']),
  expoConfig,
  {
    rules: {
      eqeqeq: 'error',
      'import/named': 'error',
      'import/namespace': 'error',
      'import/order': ['error', { alphabetize: { order: 'asc', caseInsensitive: true } }],
      'no-empty': 'error',
      'no-nested-ternary': 'error',
      'no-unused-vars': ['error', { ignoreRestSiblings: true }],
      'prefer-const': 'error',
    },
  },
  {
    files: ['mobile/**/*.js'],
    rules: {
      'import/no-restricted-paths': [
        'error',
        {
          basePath: __dirname,
          zones: [
            { target: './mobile', from: './dev' },
            { target: ['./mobile/src', './mobile/App.js'], from: './mobile/test' },
            buildImportZone(
              [
                'api',
                'components',
                'context',
                'hooks',
                'navigation',
                'screens',
                'store',
                'sync',
                'utils',
              ],
              ['device'],
            ),
            buildImportZone(['components', 'screens'], ['api', 'store', 'sync']),
            buildImportZone(['components', 'hooks'], ['screens']),
            buildImportZone(
              ['api', 'store', 'sync', 'utils'],
              ['components', 'context', 'hooks', 'screens'],
            ),
            buildImportZone(['utils'], ['api', 'store', 'sync']),
          ],
        },
      ],
      'no-restricted-globals': ['error', ...BROWSER_GLOBALS],
      'no-restricted-properties': [
        'error',
        ...['DisplayNames', 'ListFormat', 'PluralRules', 'RelativeTimeFormat', 'Segmenter'].map(
          (property) => ({
            object: 'Intl',
            property,
            message: HERMES_MESSAGE,
          }),
        ),
        { property: 'formatRange', message: HERMES_MESSAGE },
        { property: 'toSorted', message: 'Hermes does not implement toSorted; sort a copy.' },
      ],
    },
  },
  {
    files: ['mobile/test/**/*.js'],
    languageOptions: { globals: { ...globals.jest, ...globals.node } },
  },
  {
    files: ['**/*.config.js', '**/*.mjs', 'benchmarks/**', 'e2e/**'],
    languageOptions: { globals: globals.node },
    // Playwright fixtures receive a callback named use, which is not a React hook.
    rules: { 'react-hooks/rules-of-hooks': 'off' },
  },
]);
