import expoConfig from 'eslint-config-expo/flat.js';
import jestPlugin from 'eslint-plugin-jest';
import { defineConfig, globalIgnores } from 'eslint/config';
import globals from 'globals';

const CLIENT_VIEW_LAYERS = ['screens', 'components', 'navigation', 'hooks'];

/** Returns an import/no-restricted-paths zone in which no layer of targets may import a layer of sources. */
function forbidLayers(root, targets, sources) {
  return { target: targets.map((layer) => `${root}/${layer}`), from: sources.map((layer) => `${root}/${layer}`) };
}

const IMPORT_ZONES = [
  { target: ['client/src', 'client/index.js', 'domain/src', 'backend/src'], from: ['dev', 'bench', 'e2e'] },
  { target: 'domain/src', from: ['client', 'backend'] },
  { target: 'client/src', from: 'backend' },
  { target: 'backend/src', from: 'client' },
  forbidLayers('client/src', CLIENT_VIEW_LAYERS, ['database']),
  forbidLayers('client/src', ['components', 'hooks'], ['screens']),
  forbidLayers('client/src', ['actions', 'store', 'subscribers', 'database', 'utils'], CLIENT_VIEW_LAYERS),
  forbidLayers('client/src', ['database', 'services'], ['actions', 'store', 'subscribers']),
  forbidLayers('backend/src', ['controller'], ['repository']),
  forbidLayers('backend/src', ['handler'], ['controller']),
  forbidLayers('backend/src', ['repository'], ['controller', 'handler']),
];

const HERMES_MESSAGE = 'Hermes does not implement it.';
const PROPERTIES_MISSING_IN_HERMES = [
  { property: 'toSorted', message: HERMES_MESSAGE },
  { object: 'Object', property: 'groupBy', message: HERMES_MESSAGE },
  { object: 'Map', property: 'groupBy', message: HERMES_MESSAGE },
  ...['PluralRules', 'RelativeTimeFormat', 'ListFormat', 'DisplayNames', 'Segmenter'].map((property) => ({
    object: 'Intl',
    property,
    message: HERMES_MESSAGE,
  })),
];

export default defineConfig([
  globalIgnores(['**/dist', '**/.expo', '{client,dev}/{ios,android}', 'screenshots', 'test-results']),
  expoConfig,
  {
    languageOptions: { ecmaVersion: 'latest' },
    rules: {
      curly: 'error',
      'no-nested-ternary': 'error',
      'no-unused-vars': ['error', { ignoreRestSiblings: true }],
      'prefer-const': 'error',
      'import/no-restricted-paths': ['error', { basePath: import.meta.dirname, zones: IMPORT_ZONES }],
    },
  },
  {
    files: ['backend/**', 'bench/**', 'e2e/**', '**/*.mjs', '**/*.config.js', '**/test/**', 'client/plugins/**'],
    languageOptions: { globals: globals.node },
  },
  {
    files: ['client/src/**'],
    rules: {
      'no-restricted-properties': ['error', ...PROPERTIES_MISSING_IN_HERMES],
      'no-restricted-globals': ['error', '__DEV__', 'window', 'document'],
    },
  },
  {
    files: ['client/src/**'],
    ignores: ['client/src/constants/theme.js'],
    rules: {
      'no-restricted-syntax': [
        'error',
        { selector: 'Literal[value=/^(#[0-9a-f]{3,8}$|rgba?\\(|hsla?\\()/i]', message: 'Use a color of the theme.' },
      ],
    },
  },
  {
    files: ['domain/src/**'],
    rules: {
      'no-restricted-imports': ['error', { patterns: ['react', 'react-native*', 'expo*', 'node:*'] }],
      'no-restricted-properties': [
        'error',
        ...PROPERTIES_MISSING_IN_HERMES,
        { object: 'Math', property: 'random', message: 'Take a seed as a parameter.' },
        { object: 'Date', property: 'now', message: 'Take now as a parameter.' },
      ],
      'no-restricted-syntax': [
        'error',
        { selector: 'NewExpression[callee.name="Date"][arguments.length=0]', message: 'Take now as a parameter.' },
      ],
    },
  },
  {
    files: ['{backend,client,domain}/test/**'],
    extends: [jestPlugin.configs['flat/recommended']],
    rules: { 'jest/expect-expect': 'error' },
  },
]);
