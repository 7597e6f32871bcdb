const js = require('@eslint/js');
const importPlugin = require('eslint-plugin-import');
const jest = require('eslint-plugin-jest');
const react = require('eslint-plugin-react');
const reactHooks = require('eslint-plugin-react-hooks');
const importSort = require('eslint-plugin-simple-import-sort');
const globals = require('globals');

const openapi = require('./server/openapi.json');

// A layer may import only from the layers after it.
const LAYERS = [
  'native',
  'navigation',
  'screens',
  'components',
  'hooks',
  'runtime',
  'sync',
  'store',
  'services',
  'utils',
  'config',
  'theme',
  'domain',
];
const layerZones = LAYERS.map((layer, index) => ({
  target: `src/${layer}`,
  from: ['dev', ...LAYERS.slice(0, index).map(higherLayer => `src/${higherLayer}`)],
}));

// Jest and Chromium have these, so only lint can catch them.
const HERMES_MESSAGE = 'Hermes, the JavaScript engine on phones, does not implement it.';
const PROPERTIES_MISSING_IN_HERMES = [
  { property: 'toSorted' },
  { object: 'Object', property: 'groupBy' },
  { object: 'Map', property: 'groupBy' },
  { object: 'Array', property: 'fromAsync' },
  { object: 'Intl', property: 'PluralRules' },
  { object: 'Intl', property: 'RelativeTimeFormat' },
  { object: 'Intl', property: 'ListFormat' },
];
const ITERATOR_HELPER_SELECTOR =
  'MemberExpression[object.arguments.length=0][object.callee.property.name=/^(keys|values|entries)$/]';
const ITEM_KIND_PATTERN = `/^(${openapi.components.schemas.ItemKind.enum.join('|')})$/`;
const KIND_COMPARISON_SELECTOR = `BinaryExpression[right.value=${ITEM_KIND_PATTERN}]:matches([left.name='kind'], [left.property.name='kind'])`;
const PHONE_GLOBALS = [
  'performance',
  '__DEV__',
  'AbortController',
  'clearInterval',
  'clearTimeout',
  'setInterval',
  'setTimeout',
  'TextEncoder',
  'WebSocket',
];

module.exports = [
  { ignores: ['android', 'build', 'ios', 'server', 'test-results', 'vendor'] },
  js.configs.recommended,
  react.configs.flat.recommended,
  react.configs.flat['jsx-runtime'],
  {
    plugins: { import: importPlugin, 'simple-import-sort': importSort },
    settings: { react: { version: 'detect' }, 'import/ignore': ['node_modules'] },
    rules: {
      curly: 'error',
      eqeqeq: 'error',
      'import/named': 'error',
      'import/namespace': 'error',
      'import/no-duplicates': 'error',
      'no-nested-ternary': 'error',
      'no-unused-vars': ['error', { ignoreRestSiblings: true }],
      'react/prop-types': 'off',
      'simple-import-sort/imports': 'error',
    },
  },
  { files: ['src/**', 'dev/**'], ...reactHooks.configs.flat.recommended },
  {
    files: ['src/**'],
    ignores: ['**/*.test.js'],
    languageOptions: { globals: Object.fromEntries(PHONE_GLOBALS.map(name => [name, 'readonly'])) },
    rules: {
      'import/no-restricted-paths': [
        'error',
        { zones: [...layerZones, { target: 'src/App.js', from: ['dev', 'src/native'] }] },
      ],
      'no-restricted-properties': [
        'error',
        ...PROPERTIES_MISSING_IN_HERMES.map(entry => ({ ...entry, message: HERMES_MESSAGE })),
      ],
      'no-restricted-syntax': [
        'error',
        { selector: ITERATOR_HELPER_SELECTOR, message: HERMES_MESSAGE },
        { selector: KIND_COMPARISON_SELECTOR, message: 'Read a property of ITEM_KINDS instead.' },
      ],
    },
  },
  {
    files: ['src/domain/**'],
    rules: { 'no-restricted-imports': ['error', { patterns: ['react*', '@react*'] }] },
  },
  {
    files: ['*.js', 'dev/**', 'e2e/**', 'scripts/**'],
    languageOptions: { globals: { ...globals.node, ...globals.browser } },
  },
  {
    ...jest.configs['flat/recommended'],
    files: ['**/*.{test,bench}.js', 'dev/testing/**'],
    languageOptions: { globals: { ...globals.node, ...globals.jest } },
  },
];
