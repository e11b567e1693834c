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
        { groups: [['^\\u0000'], ['^node:'], ['^react', '^@?\\w'], ['^@app/', '^@dev/'], ['^\\.']] },
      ],
    },
  },
  { files: ['**/*.config.js'], rules: { '@typescript-eslint/no-require-imports': 'off' } },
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
  LAYERS.flatMap((directories, index) => directories.map(name => restrictLayerImports(name, index))),
);
