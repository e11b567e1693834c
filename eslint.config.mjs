import { defineConfig, globalIgnores } from 'eslint/config';
import reactHooks from 'eslint-plugin-react-hooks';
import simpleImportSort from 'eslint-plugin-simple-import-sort';
import typescriptEslint from 'typescript-eslint';

const TEST_FILES = ['**/*.test.{ts,tsx}'];

// A directory of app/ may import from the layers after its own, and from none before or beside it.
const LAYERS = [
  ['navigation'],
  ['features'],
  ['sync'],
  ['components', 'redux', 'api', 'device'],
  ['domain', 'theme'],
];

const UNSHIPPED_IMPORTS = {
  group: ['@dev/*', '**/dev/*', 'react-native-web', 'react-dom', 'react-dom/*'],
  message: 'Shipped code must not depend on dev/ or on the web renderer.',
};
const NATIVE_ADAPTER_IMPORTS = {
  group: ['**/device/native', '**/device/native/*'],
  message: 'Only index.js imports the native adapters. Call useDevice().',
};

// Node and Chromium have all of these, so neither the tests nor the preview would fail on them.
const HERMES_MESSAGE = 'Hermes does not implement this on both Android and iOS.';
const HERMES_MISSING_GLOBALS = [
  'Atomics',
  'Buffer',
  'crypto',
  'FinalizationRegistry',
  'ReadableStream',
  'SharedArrayBuffer',
  'structuredClone',
  'TextDecoder',
  'WebAssembly',
];
const HERMES_MISSING_STATIC_MEMBERS = {
  AbortSignal: ['abort', 'any', 'timeout'],
  Array: ['fromAsync'],
  Intl: [
    'DisplayNames',
    'DurationFormat',
    'ListFormat',
    'Locale',
    'PluralRules',
    'RelativeTimeFormat',
    'Segmenter',
    'supportedValuesOf',
  ],
  Map: ['groupBy'],
  Object: ['groupBy'],
  URL: ['canParse', 'parse'],
};
// NumberFormat has formatToParts on Android only.
const HERMES_MISSING_METHODS = ['formatRange', 'formatToParts', 'toSorted'];

const DOM_MESSAGE = 'Shipped code runs without a DOM.';
const DOM_GLOBALS = [
  'alert',
  'confirm',
  'document',
  'DOMParser',
  'getComputedStyle',
  'history',
  'indexedDB',
  'localStorage',
  'location',
  'matchMedia',
  'navigator',
  'prompt',
  'ResizeObserver',
  'sessionStorage',
  'window',
  'Worker',
];

const RESTRICTED_GLOBALS = [
  ...HERMES_MISSING_GLOBALS.map(name => ({ name, message: HERMES_MESSAGE })),
  ...DOM_GLOBALS.map(name => ({ name, message: DOM_MESSAGE })),
];
const RESTRICTED_PROPERTIES = [
  ...Object.entries(HERMES_MISSING_STATIC_MEMBERS).flatMap(([object, properties]) =>
    properties.map(property => ({ object, property, message: HERMES_MESSAGE })),
  ),
  ...HERMES_MISSING_METHODS.map(property => ({ property, message: HERMES_MESSAGE })),
  ...RESTRICTED_GLOBALS.map(({ name, message }) => ({
    object: 'globalThis',
    property: name,
    message,
  })),
];

const WEB_MESSAGE = 'Shipped code has no web variant. Pass a fake in from dev/.';
const WEB_BRANCH_SELECTORS = [
  "BinaryExpression:has(> MemberExpression[property.name='OS']) > Literal[value='web']",
  "SwitchStatement[discriminant.property.name='OS'] > SwitchCase[test.value='web']",
  "CallExpression[callee.object.name='Platform'] > ObjectExpression > Property[key.name='web']",
];

function restrictLayerImports(directory, layerIndex) {
  const forbiddenDirectories = LAYERS.slice(0, layerIndex + 1)
    .flat()
    .filter(name => name !== directory);
  const layerPatterns = forbiddenDirectories.map(name => ({
    group: [`@app/${name}/*`],
    allowTypeImports: true,
    message: `app/${directory} may import only types from app/${name}.`,
  }));
  return {
    files: [`app/${directory}/**`],
    ignores: TEST_FILES,
    rules: {
      '@typescript-eslint/no-restricted-imports': [
        'error',
        { patterns: [UNSHIPPED_IMPORTS, NATIVE_ADAPTER_IMPORTS, ...layerPatterns] },
      ],
    },
  };
}

export default defineConfig(
  globalIgnores(['android', 'ios', 'build', 'coverage', 'server', 'app/api/generated']),
  typescriptEslint.configs.recommended,
  { ...reactHooks.configs.flat.recommended, files: ['app/**', 'dev/**/*.tsx'] },
  {
    plugins: { 'simple-import-sort': simpleImportSort },
    rules: {
      eqeqeq: 'error',
      '@typescript-eslint/consistent-type-imports': ['error', { fixStyle: 'inline-type-imports' }],
      '@typescript-eslint/no-import-type-side-effects': 'error',
      '@typescript-eslint/no-unused-vars': ['error', { ignoreRestSiblings: true }],
      'simple-import-sort/imports': [
        'error',
        {
          groups: [['^\\u0000'], ['^node:'], ['^react', '^@?\\w'], ['^@app/', '^@dev/'], ['^\\.']],
        },
      ],
    },
  },
  { files: ['**/*.config.js'], rules: { '@typescript-eslint/no-require-imports': 'off' } },
  {
    files: ['index.js', 'app/**/*.{js,ts,tsx}'],
    ignores: TEST_FILES,
    rules: {
      '@typescript-eslint/no-restricted-imports': ['error', { patterns: [UNSHIPPED_IMPORTS] }],
      'no-restricted-globals': ['error', ...RESTRICTED_GLOBALS],
      'no-restricted-properties': ['error', ...RESTRICTED_PROPERTIES],
      'no-restricted-syntax': [
        'error',
        ...WEB_BRANCH_SELECTORS.map(selector => ({ selector, message: WEB_MESSAGE })),
      ],
    },
  },
  {
    files: ['*.web.{js,jsx,ts,tsx}', 'app/**/*.web.{js,jsx,ts,tsx}'],
    rules: { 'no-restricted-syntax': ['error', { selector: 'Program', message: WEB_MESSAGE }] },
  },
  {
    files: ['app/*.tsx'],
    ignores: TEST_FILES,
    rules: {
      '@typescript-eslint/no-restricted-imports': [
        'error',
        { patterns: [UNSHIPPED_IMPORTS, NATIVE_ADAPTER_IMPORTS] },
      ],
    },
  },
  LAYERS.flatMap((directories, index) =>
    directories.map(name => restrictLayerImports(name, index)),
  ),
);
