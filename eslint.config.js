import js from '@eslint/js';
import { createTypeScriptImportResolver } from 'eslint-import-resolver-typescript';
import { importX } from 'eslint-plugin-import-x';
import reactHooks from 'eslint-plugin-react-hooks';
import { defineConfig } from 'eslint/config';
import typescript from 'typescript-eslint';

const TESTS = ['**/*.{test,spec}.{ts,tsx}'];
const ON_THE_PHONE = ['packages/{atlas,core,protocol,ui}/src/**', 'apps/phone/{index.ts,src/**}'];

const NO_CLIMBING = { regex: '^(\\.\\./){3}', message: 'Import through the package, or move the file.' };
const NO_NODE = { regex: '^node:', message: 'This code runs on the phone.' };
const NO_DEVICE = {
  regex: '^(@?expo|@react-native-community/)(?!-font|-google-fonts)',
  message: 'Reach the device through a port.',
};
const NO_REACT = { regex: '^(@?react|valtio|expo-font)', message: 'Screens belong in packages/ui.' };
const NO_SQL = { regex: '^(kysely|@milestones/core/storage/)', message: 'SQL belongs in packages/core.' };

/** Imports run one way: apps → ui → core → atlas, protocol. */
const layer = (folder, allowed, ...patterns) => ({
  files: [`${folder}/**/*.{ts,tsx}`],
  ignores: TESTS,
  rules: {
    'no-restricted-imports': [
      'error',
      {
        patterns: [
          {
            regex: `^@milestones/(?!(${allowed.join('|')})(/|$))`,
            message: `${folder} may import: ${allowed.join(', ') || 'no other package'}.`,
          },
          NO_CLIMBING,
          ...patterns,
        ],
      },
    ],
  },
});

// Node and Chromium have these, so only the linter notices them before a phone does.
const MISSING_ON_HERMES = [
  ...['toSorted', 'throwIfAborted'].map((property) => ({ property })),
  ...['DisplayNames', 'ListFormat', 'PluralRules', 'RelativeTimeFormat', 'Segmenter', 'Locale'].map(
    (property) => ({ object: 'Intl', property }),
  ),
  ...['timeout', 'any'].map((property) => ({ object: 'AbortSignal', property })),
].map((rule) => ({ ...rule, message: 'The phone’s JavaScript engine lacks this.' }));

export default defineConfig(
  { ignores: ['**/dist/', '**/.cache/', '**/.expo/', 'apps/phone/{ios,android}/', 'test-results/'] },
  js.configs.recommended,
  {
    files: ['**/*.{js,cjs}'],
    languageOptions: {
      globals: { require: 'readonly', module: 'writable', __dirname: 'readonly', process: 'readonly' },
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    extends: [typescript.configs.recommended],
    linterOptions: { noInlineConfig: true },
  },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: TESTS,
    extends: [typescript.configs.recommendedTypeChecked],
    languageOptions: { parserOptions: { project: './tsconfig.json', tsconfigRootDir: import.meta.dirname } },
    plugins: { 'import-x': importX, 'react-hooks': reactHooks },
    settings: {
      'import-x/extensions': ['.ts', '.tsx'],
      'import-x/resolver-next': [createTypeScriptImportResolver()],
    },
    rules: {
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      // `async` is what turns a throw into a rejection, where a port wraps a synchronous library.
      '@typescript-eslint/require-await': 'off',
      // Our objects are closures, and none uses `this`.
      '@typescript-eslint/unbound-method': 'off',
      '@typescript-eslint/no-non-null-assertion': 'error',
      'import-x/no-cycle': ['error', { ignoreExternal: true }],
      'import-x/no-relative-packages': 'error',
      'react-hooks/exhaustive-deps': 'error',
      'react-hooks/rules-of-hooks': 'error',
      eqeqeq: ['error', 'smart'],
    },
  },
  layer('packages/protocol', [], NO_NODE, NO_DEVICE, NO_REACT),
  layer('packages/atlas/src', [], NO_NODE, NO_DEVICE, NO_REACT),
  layer('packages/core', ['atlas', 'protocol'], NO_NODE, NO_DEVICE, NO_REACT),
  layer('packages/ui', ['core', 'atlas', 'protocol'], NO_NODE, NO_DEVICE, NO_SQL),
  layer('apps/phone', ['ui', 'core', 'atlas', 'protocol']),
  layer('apps/preview', ['ui', 'core', 'atlas', 'protocol', 'test', 'phone']),
  layer('apps/server', ['protocol']),
  {
    files: ON_THE_PHONE,
    ignores: TESTS,
    rules: {
      'no-restricted-properties': ['error', ...MISSING_ON_HERMES],
      'no-restricted-globals': ['error', 'Buffer', 'Temporal', 'crypto', 'localStorage'],
    },
  },
);
