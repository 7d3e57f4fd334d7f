const js = require('@eslint/js');
const { importX } = require('eslint-plugin-import-x');
const reactHooks = require('eslint-plugin-react-hooks');
const reactNative = require('eslint-plugin-react-native');
const globals = require('globals');
const ts = require('typescript-eslint');

// Each layer, with the layers that it may import.
const BASE = ['domain', 'locales', 'utils'];
const LAYERS = {
  navigation: ['screens', 'components', 'hooks', 'contexts', 'stores', ...BASE],
  screens: ['components', 'hooks', 'contexts', 'stores', ...BASE],
  components: ['contexts', 'stores', ...BASE],
  hooks: ['contexts', 'stores', 'services', 'repositories', ...BASE],
  contexts: ['services', 'repositories', ...BASE],
  stores: BASE,
  services: ['repositories', ...BASE],
  repositories: BASE,
  utils: ['domain', 'locales'],
  domain: ['locales'],
  locales: [],
  server: ['domain', 'locales'],
};
const zones = [
  ...Object.entries(LAYERS).map(([layer, allowed]) => ({
    target: `./${layer}`,
    from: [...Object.keys(LAYERS), 'tests', 'bench']
      .filter(other => other !== layer && !allowed.includes(other))
      .map(other => `./${other}`),
  })),
  { target: './server/repositories', from: ['./server/services', './server/routes'] },
  { target: './server/services', from: './server/routes' },
  { target: ['./server/routes', './server/http'], from: './server/repositories' },
  { target: ['./server/routes', './server/http'], from: './server/database', except: ['./outages.ts'] },
];
const TESTS = ['tests/**', '**/*.test.{ts,tsx}'];

// Node and browsers have these, so no test would notice them. Hermes, which runs the app on phones, does not.
const notInHermes = (name, selector) => ({ selector, message: `Hermes has no ${name}, so this would crash on a phone.` });
const ITERATOR =
  'CallExpression:matches([arguments.length=0][callee.property.name=/^(keys|values|entries)$/], [callee.property.name="matchAll"])';
const ITERATOR_HELPER = 'MemberExpression[property.name=/^(map|filter|take|drop|flatMap|reduce|toArray|forEach|some|every|find)$/]';
const MISSING_IN_HERMES = [
  notInHermes('toSorted', 'MemberExpression[property.name="toSorted"]'),
  notInHermes('groupBy', 'MemberExpression[object.name=/^(Object|Map)$/][property.name="groupBy"]'),
  notInHermes('Array.fromAsync', 'MemberExpression[object.name="Array"][property.name="fromAsync"]'),
  notInHermes('iterator helpers', `${ITERATOR_HELPER} > ${ITERATOR}.object, MemberExpression[object.name="Iterator"]`),
  notInHermes(
    'Intl beyond Collator, DateTimeFormat and NumberFormat',
    'MemberExpression[object.name="Intl"][property.name!=/^(Collator|DateTimeFormat|NumberFormat)$/]'
  ),
];

module.exports = ts.config(
  { ignores: ['dist', '.expo', 'android', 'ios', 'coverage', 'test-results'] },
  js.configs.recommended,
  ts.configs.recommended,
  {
    languageOptions: { globals: globals.node },
    rules: {
      'no-console': 'error',
      eqeqeq: ['error', 'smart'],
      '@typescript-eslint/no-unused-vars': ['error', { argsIgnorePattern: '^_', varsIgnorePattern: '^_', ignoreRestSiblings: true }],
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: TESTS,
    plugins: { 'import-x': importX, 'react-hooks': reactHooks },
    settings: {
      'import-x/extensions': ['.ts', '.tsx'],
      'import-x/parsers': { '@typescript-eslint/parser': ['.ts', '.tsx'] },
      'import-x/resolver': { typescript: true },
      'import-x/ignore': ['node_modules'],
    },
    rules: {
      '@typescript-eslint/consistent-type-imports': 'error',
      '@typescript-eslint/explicit-module-boundary-types': 'error',
      '@typescript-eslint/no-non-null-assertion': 'error',
      'import-x/no-cycle': ['error', { ignoreExternal: true }],
      'import-x/no-restricted-paths': ['error', { zones }],
      'react-hooks/rules-of-hooks': 'error',
      'react-hooks/exhaustive-deps': 'error',
    },
  },
  {
    files: ['**/*.tsx'],
    ignores: TESTS,
    plugins: { 'react-native': reactNative },
    rules: {
      'react-native/no-color-literals': 'error',
      'react-native/no-inline-styles': 'error',
      'react-native/no-raw-text': ['error', { skip: ['AppText'] }],
    },
  },
  {
    files: ['{services,repositories,domain}/**'],
    ignores: TESTS,
    rules: { 'no-restricted-imports': ['error', 'react', 'react-i18next'] },
  },
  {
    files: ['*.{ts,tsx}', ...Object.keys(LAYERS).map(layer => `${layer}/**`)],
    ignores: [...TESTS, 'server/**', '*.config.ts', '**/*.web.{ts,tsx}'],
    rules: { 'no-restricted-syntax': ['error', ...MISSING_IN_HERMES] },
  },
  { files: ['**/*.js', ...TESTS], rules: { '@typescript-eslint/no-require-imports': 'off' } },
  { files: TESTS, languageOptions: { globals: globals.jest } },
  { files: ['scripts/**', 'bench/**', 'server/cli/**'], rules: { 'no-console': 'off' } }
);
