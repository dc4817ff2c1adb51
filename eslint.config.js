const expoConfig = require('eslint-config-expo/flat')
const i18next = require('eslint-plugin-i18next')
const { defineConfig, globalIgnores } = require('eslint/config')
const globals = require('globals')

// A layer may import only the layers after it.
const LAYERS = ['navigation', 'screens', 'components', 'hooks', 'store', 'utils', 'astronomy']
const TEXT_FREE_LAYERS = ['store', 'utils', 'astronomy', 'services']
const PRODUCTION_DIRECTORIES = [...LAYERS, 'localization', 'services']
const PRODUCTION_FILES = [
  'index.js',
  'App.js',
  ...PRODUCTION_DIRECTORIES.map((directory) => `${directory}/**/*.js`),
]
const TEST_FILES = ['**/*.test.js', 'tests/**/*.js']

const importZones = [
  ...LAYERS.slice(1).map((layer, index) => ({ target: layer, from: LAYERS.slice(0, index + 1) })),
  { target: TEXT_FREE_LAYERS, from: 'localization' },
  { target: ['localization', 'services'], from: LAYERS.slice(0, LAYERS.indexOf('utils')) },
  { target: [...LAYERS, 'localization', 'App.js'], from: 'services' },
  { target: [...PRODUCTION_DIRECTORIES, 'App.js', 'index.js'], from: ['dev', 'tests', 'scripts'] },
]

// Node has these and Hermes does not, so Jest would not catch their use.
const MISSING_INTL_MEMBERS = [
  'RelativeTimeFormat',
  'ListFormat',
  'DisplayNames',
  'Locale',
  'Segmenter',
  'supportedValuesOf',
]
const missingHermesProperties = [
  { property: 'toSorted' },
  { property: 'formatToParts' },
  { object: 'Object', property: 'groupBy' },
  { object: 'Map', property: 'groupBy' },
  ...MISSING_INTL_MEMBERS.map((property) => ({ object: 'Intl', property })),
].map((restriction) => ({ ...restriction, message: 'Hermes does not implement it.' }))

module.exports = defineConfig([
  globalIgnores(['**/dist', '**/.expo', 'android', 'ios', 'coverage', 'test-results']),
  expoConfig,
  {
    files: PRODUCTION_FILES,
    ignores: TEST_FILES,
    plugins: { i18next },
    rules: {
      'import/no-restricted-paths': ['error', { basePath: __dirname, zones: importZones }],
      'no-restricted-properties': ['error', ...missingHermesProperties],
      'no-restricted-globals': ['error', { name: 'crypto', message: 'Use services.ids.' }],
      'no-restricted-syntax': [
        'error',
        {
          selector:
            "CallExpression[callee.name='showToast'] > :matches(Literal, TemplateLiteral):first-child",
          message: 'Translate the message of showToast with t().',
        },
      ],
      'i18next/no-literal-string': [
        'error',
        {
          mode: 'jsx-only',
          'should-validate-template': true,
          // Text without a letter needs no translation. The default list also allows upper case.
          words: { exclude: [/^\P{L}*$/u] },
          'jsx-attributes': {
            include: [
              '.*[lL]abel',
              '.*[tT]itle',
              '.*[hH]int',
              '.*[tT]ext',
              'value',
              'note',
              'message',
              'placeholder',
              'error',
            ],
          },
        },
      ],
    },
  },
  { files: TEST_FILES, languageOptions: { globals: { ...globals.jest, ...globals.node } } },
  {
    files: ['**/*.config.js', 'plugins/**', 'scripts/**', 'e2e/**'],
    languageOptions: { globals: globals.node },
  },
])
