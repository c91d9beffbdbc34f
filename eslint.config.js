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

const TEXT_NAMES =
  'accessibilityHint|hint|label|message|note|placeholder|question|subtitle|title|.+(Label|Message|Title)';
const TEXT_PROP_PATTERN = `/^(${TEXT_NAMES}|aria-label|error|text)$/`;
const TEXT_KEY_PATTERN = `/^(${TEXT_NAMES}|body)$/`;
const WORD_PATTERN = '/[A-Za-z]{2}/';

/** Selects a string with words that is the value of parent, directly or as a branch. */
function buildTextSelectors(parent, field = '') {
  const text = `:matches(Literal[raw=/^['"]/][value=${WORD_PATTERN}], TemplateLiteral:has(> TemplateElement[value.cooked=${WORD_PATTERN}]))`;
  return [
    `${parent} > ${text}${field}`,
    `${parent} > :matches(ConditionalExpression, LogicalExpression) > ${text}`,
  ];
}

const UNTRANSLATED_TEXT_RULES = [
  `JSXText[value=${WORD_PATTERN}]`,
  ...buildTextSelectors(':matches(JSXElement, JSXFragment) > JSXExpressionContainer'),
  ...buildTextSelectors(`JSXAttribute[name.name=${TEXT_PROP_PATTERN}]`),
  ...buildTextSelectors(`JSXAttribute[name.name=${TEXT_PROP_PATTERN}] > JSXExpressionContainer`),
  ...buildTextSelectors(`Property[key.name=${TEXT_KEY_PATTERN}]`, '.value'),
  ...buildTextSelectors('CallExpression[callee.name="useAnnouncement"]'),
].map((selector) => ({ selector, message: 'User-visible text must come from translate().' }));

const NATIVE_RENDERER_RULES = [
  {
    selector:
      'Program:has(CallExpression[callee.name=/^(forwardRef|memo)$/]) CallExpression[callee.name=/^use(AndroidBack|EffectEvent|Narration|SocketEvent|Timeout)$/]',
    message: 'React 19.2 never updates an effect event in a memo or forwardRef component.',
  },
  {
    selector:
      'JSXOpeningElement[name.name=/^(GradientSurface|Image|LinearGradient)$/] > JSXAttribute[name.name=/^aria-/]',
    message: 'Expo native views ignore aria-* props; set them on a View.',
  },
  {
    selector:
      'JSXElement[openingElement.name.name!=/Text$/] > JSXExpressionContainer > Literal[value=" "]',
    message: 'React Native accepts a string, even a space, only inside a text component.',
  },
  {
    selector:
      'CallExpression[callee.name=/^format(?!RelativeTime)/] > NewExpression[callee.name="Date"]',
    message: 'Hermes caches the zone of a Date; use a TZDate in the zone of useDeviceMinute().',
  },
  {
    selector: 'MemberExpression[property.name="announceForAccessibility"]',
    message: 'It interrupts a prompt; use useAnnouncement or useAnnounceText.',
  },
];

/** Each directory of mobile/src, and the others that it may import. None may import device/. */
const ALLOWED_IMPORTS = {
  navigation: ['screens', 'components', 'hooks', 'context', 'theme', 'utils'],
  screens: ['components', 'hooks', 'context', 'i18n', 'theme', 'utils'],
  components: ['hooks/ui', 'context', 'theme', 'utils'],
  device: ['hooks/ui', 'utils'],
  hooks: ['context', 'sync', 'store', 'api', 'theme', 'utils'],
  'hooks/ui': ['context', 'theme', 'utils'],
  context: ['sync', 'store', 'api', 'i18n', 'theme', 'utils'],
  sync: ['store', 'api', 'utils'],
  store: ['api', 'utils'],
  api: ['utils'],
  i18n: ['utils'],
  theme: [],
  utils: [],
};

const LAYER_ZONES = Object.entries(ALLOWED_IMPORTS).map(([directory, allowedDirectories]) => ({
  target: `./mobile/src/${directory}`,
  from: './mobile/src',
  except: [directory, ...allowedDirectories],
  message: `${directory}/ may import only [${allowedDirectories.join(', ')}].`,
}));

const DATA_ACCESS_MESSAGE = 'Read and write data through a hook in hooks/.';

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
            { target: './mobile/App.js', from: './mobile/src/device' },
            ...LAYER_ZONES,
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
        { property: 'groupBy', message: 'Hermes does not implement groupBy.' },
        { property: 'throwIfAborted', message: 'React Native lacks it; read signal.aborted.' },
        { property: 'formatRange', message: HERMES_MESSAGE },
        { property: 'toSorted', message: 'Hermes does not implement toSorted; sort a copy.' },
      ],
    },
  },
  {
    files: ['mobile/App.js', 'mobile/src/**/*.js'],
    ignores: ['mobile/src/i18n/**', 'mobile/src/theme/**'],
    rules: {
      'no-restricted-syntax': ['error', ...UNTRANSLATED_TEXT_RULES, ...NATIVE_RENDERER_RULES],
    },
  },
  {
    files: ['mobile/src/{components,navigation,screens}/**/*.js'],
    rules: {
      'no-restricted-imports': [
        'error',
        {
          patterns: [
            {
              group: ['@tanstack/react-query', 'axios', 'react-redux'],
              message: DATA_ACCESS_MESSAGE,
            },
            {
              group: ['**/SessionContext'],
              importNames: ['useApiClient', 'useDataRuntime'],
              message: DATA_ACCESS_MESSAGE,
            },
          ],
        },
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
