import js from '@eslint/js';
import { createTypeScriptImportResolver } from 'eslint-import-resolver-typescript';
import i18next from 'eslint-plugin-i18next';
import { importX } from 'eslint-plugin-import-x';
import reactHooks from 'eslint-plugin-react-hooks';
import { defineConfig, globalIgnores } from 'eslint/config';
import globals from 'globals';
import typescript from 'typescript-eslint';

const TEST_FILES = ['**/*.test.{ts,tsx}', '**/test/**', 'e2e/**'];
const CONFIG_FILES = ['**/*.config.{ts,mts}'];

const DEV_AND_TEST_IMPORTS = {
  regex: '^\\..*/(dev|test)/',
  message: 'Production source receives fakes from an entry point and never imports dev/ or test/.',
};
const NODE_IMPORTS = { regex: '^node:', message: 'This code runs on Hermes, which has no Node modules.' };
const DEVICE_IMPORTS = {
  group: [
    '**/device/native/*',
    '@datadog/*',
    '@nozbe/watermelondb/adapters/*',
    '@react-native-clipboard/*',
    '@react-native-community/*',
    '@react-native-documents/*',
    '@react-native-firebase/*',
    'react-native-audio-api',
    'react-native-blob-util',
    'react-native-haptic-feedback',
    'react-native-image-picker',
    'react-native-keychain',
    'react-native-localize',
    'react-native-pdf',
    'react-native-permissions',
    'react-native-restart',
    'react-native-share',
  ],
  allowTypeImports: true,
  message: 'Only src/device/native/ imports device libraries. Use a device service.',
};
const ICON_INDEX_IMPORT = { regex: '^lucide-react-native$', allowTypeImports: true, message: 'Import icons/<name>.' };

const MISSING_ON_HERMES = 'Hermes and React Native do not provide it.';
const MISSING_GLOBALS = ['structuredClone', 'crypto', 'TextDecoder', 'Buffer', 'window', 'document', 'localStorage'];
const MISSING_PROPERTIES = [
  { property: 'toSorted' },
  { object: 'Object', property: 'groupBy' },
  { object: 'Map', property: 'groupBy' },
  { object: 'Array', property: 'fromAsync' },
  { object: 'AbortSignal', property: 'timeout' },
  { object: 'AbortSignal', property: 'any' },
  { object: 'Intl', property: 'RelativeTimeFormat' },
  { object: 'Intl', property: 'Segmenter' },
  { object: 'Intl', property: 'ListFormat' },
  { object: 'Intl', property: 'DisplayNames' },
];

const FEATURES_DIRECTORY = 'apps/server/src/features';
/** A server feature imports only those before it, which rules out cycles between features. */
const FEATURE_ORDER = [
  'accounts',
  'auth',
  'indexing',
  'items',
  'tagging',
  'processing',
  'search',
  'sync',
  'tags',
  'notifications',
  'teams',
  'reminders',
  'digests',
  'billing',
  'receipts',
  'sharing',
  'messenger',
  'imports',
  'exports',
  'desktop',
  'accountDeletion',
];
const FEATURE_ZONES = FEATURE_ORDER.map((feature, index) => ({
  target: `${FEATURES_DIRECTORY}/${feature}`,
  from: FEATURES_DIRECTORY,
  except: FEATURE_ORDER.slice(0, index + 1),
  message: `The feature ${feature} can import only the features before it in FEATURE_ORDER.`,
}));

const DATA_DIRECTORY = 'apps/mobile/src/data';
/** A directory of the phone's data layer imports none of the later ones. */
const DATA_ORDER = ['api', 'storage', 'outbox', 'cache', 'sync', 'actions', 'hooks'];
const DATA_ZONES = DATA_ORDER.slice(0, -1).map((directory, index) => ({
  target: `${DATA_DIRECTORY}/${directory}`,
  from: DATA_ORDER.slice(index + 1).map((laterDirectory) => `${DATA_DIRECTORY}/${laterDirectory}`),
  message: `data/${directory} can import only the directories before it in DATA_ORDER.`,
}));

function restrictImports(...patterns) {
  return { 'no-restricted-imports': ['error', { patterns }] };
}

export default defineConfig(
  globalIgnores(['**/dist/', '**/build/', '.data/', 'test-results/', 'apps/mobile/{android,ios,vendor}/']),
  js.configs.recommended,
  {
    plugins: { 'import-x': importX },
    settings: {
      'import-x/extensions': ['.ts', '.tsx'],
      'import-x/ignore': ['node_modules'],
      'import-x/resolver-next': [createTypeScriptImportResolver()],
    },
    rules: { curly: 'error', eqeqeq: 'error', 'no-nested-ternary': 'error', 'object-shorthand': 'error' },
    linterOptions: { reportUnusedDisableDirectives: 'error' },
  },
  { files: ['**/*.{js,cjs,mjs}'], languageOptions: { globals: globals.node } },
  {
    files: ['e2e/**'],
    // The callbacks of `evaluate` run in a page or in the extension.
    languageOptions: { globals: { ...globals.browser, ...globals.webextensions } },
    // Playwright reads a fixture's dependencies from its destructured parameter, which can be empty.
    rules: { 'no-empty-pattern': ['error', { allowObjectPatternsAsParameters: true }] },
  },
  {
    files: ['**/*.{ts,tsx,mts}'],
    extends: [typescript.configs.strict],
    rules: { '@typescript-eslint/no-unused-vars': ['error', { ignoreRestSiblings: true }] },
  },
  {
    name: 'typed source',
    files: ['**/*.{ts,tsx}'],
    ignores: [...TEST_FILES, ...CONFIG_FILES],
    languageOptions: { parserOptions: { projectService: true, tsconfigRootDir: import.meta.dirname } },
    rules: {
      '@typescript-eslint/consistent-type-imports': 'error',
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      '@typescript-eslint/no-floating-promises': 'error',
      '@typescript-eslint/switch-exhaustiveness-check': ['error', { considerDefaultExhaustiveForUnions: true }],
      'import-x/no-cycle': ['error', { ignoreExternal: true }],
      'import-x/no-restricted-paths': [
        'error',
        { basePath: import.meta.dirname, zones: [...FEATURE_ZONES, ...DATA_ZONES] },
      ],
      'max-lines': ['error', 300],
    },
  },
  {
    name: 'tests, which tsc does not check',
    files: TEST_FILES,
    languageOptions: { globals: { ...globals.node, ...globals.jest }, parserOptions: { lib: ['es2024', 'dom'] } },
    rules: { 'no-undef': 'error', 'import-x/named': 'error' },
  },
  {
    name: 'production source',
    files: ['apps/*/src/**', 'packages/*/src/**'],
    ignores: TEST_FILES,
    rules: { ...restrictImports(DEV_AND_TEST_IMPORTS), 'no-console': 'error' },
  },
  {
    name: 'translated text',
    files: ['apps/*/src/**/*.tsx'],
    ignores: TEST_FILES,
    plugins: { i18next },
    rules: { 'i18next/no-literal-string': 'error' },
  },
  {
    name: 'code that runs on Hermes',
    files: ['apps/mobile/src/**', 'packages/*/src/**'],
    ignores: TEST_FILES,
    rules: {
      ...restrictImports(DEV_AND_TEST_IMPORTS, NODE_IMPORTS, DEVICE_IMPORTS, ICON_INDEX_IMPORT),
      'no-restricted-globals': ['error', ...MISSING_GLOBALS.map((name) => ({ name, message: MISSING_ON_HERMES }))],
      'no-restricted-properties': [
        'error',
        ...MISSING_PROPERTIES.map((property) => ({ ...property, message: MISSING_ON_HERMES })),
      ],
    },
  },
  {
    files: ['apps/mobile/src/*/**'],
    ignores: [...TEST_FILES, 'apps/mobile/src/app/**'],
    rules: {
      '@typescript-eslint/no-restricted-imports': [
        'error',
        { patterns: [{ regex: '\\./app/', message: 'app/ composes the other directories, so none imports it.' }] },
      ],
    },
  },
  {
    files: ['apps/mobile/src/device/native/**'],
    ignores: TEST_FILES,
    rules: restrictImports(DEV_AND_TEST_IMPORTS, NODE_IMPORTS),
  },
  {
    files: ['apps/{mobile,extension}/**/*.{ts,tsx}', 'apps/server/dev/console/browser/**/*.{ts,tsx}'],
    plugins: { 'react-hooks': reactHooks },
    rules: {
      'react-hooks/rules-of-hooks': 'error',
      'react-hooks/exhaustive-deps': 'error',
      // React Navigation is typed by augmenting an interface that only extends another type.
      '@typescript-eslint/no-empty-object-type': ['error', { allowInterfaces: 'with-single-extends' }],
    },
  },
);
