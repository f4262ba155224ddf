import js from '@eslint/js';
import i18next from 'eslint-plugin-i18next';
import importPlugin from 'eslint-plugin-import';
import react from 'eslint-plugin-react';
import reactHooks from 'eslint-plugin-react-hooks';
import globals from 'globals';

const APP_FILES = ['frontend/{App,index}.js', 'frontend/src/**', 'dev/index.js', 'dev/app/**'];
const APP_TEST_FILES = ['frontend/**/*.test.js', 'frontend/tests/**'];
// Code that runs in a browser or a WebView.
const BROWSER_FILES = ['dev/app/**', 'e2e/**', '**/page/**'];

const NO_DEV = { regex: '^(@etudio/|(\\.\\./)+)dev(/|$)', message: 'Production code must work with dev/ deleted.' };
const NO_FRONTEND = { regex: '^(@etudio/|(\\.\\./)+)frontend(/|$)', message: 'Only dev/ imports the app.' };
const NO_BACKEND = { regex: '^(@etudio/|(\\.\\./)+)backend(/|$)', message: 'Only dev/ and tests import the backend.' };
const NO_FIREBASE = { regex: '^firebase', message: 'Only frontend/src/api and backend import Firebase.' };
const NO_API = { regex: '^(\\.\\./)+api/', message: 'Screens and components reach the API through hooks.' };
const NO_UI = {
  regex: '^(\\.\\./)+(screens|components|hooks|navigation)/',
  message: 'Imports run from the UI to the store and API.',
};

function restrictImports(files, patterns) {
  return { files, ignores: ['**/*.test.js'], rules: { 'no-restricted-imports': ['error', { patterns }] } };
}

export default [
  { ignores: ['**/.expo/', '.dev-data/', 'build/', 'screenshots/', 'test-results/', '**/generated/'] },
  js.configs.recommended,
  {
    plugins: { import: importPlugin },
    languageOptions: { parserOptions: { ecmaVersion: 'latest', sourceType: 'module' } },
    settings: { 'import/ignore': ['node_modules/(?!@etudio)'] },
    rules: {
      eqeqeq: 'error',
      'import/default': 'error',
      'import/export': 'error',
      'import/named': 'error',
      'import/no-duplicates': 'error',
      'max-lines': ['error', 300],
      'no-nested-ternary': 'error',
      'no-undef': 'error',
      'no-unused-vars': ['error', { ignoreRestSiblings: true }],
      'prefer-const': 'error',
    },
  },
  { ignores: APP_FILES, languageOptions: { globals: globals.node } },
  { files: BROWSER_FILES, languageOptions: { globals: globals.browser } },
  { files: APP_TEST_FILES, languageOptions: { globals: { ...globals.jest, ...globals.node } } },
  {
    files: [...APP_FILES, ...APP_TEST_FILES],
    plugins: { react, 'react-hooks': reactHooks },
    languageOptions: {
      parserOptions: { ecmaFeatures: { jsx: true } },
      globals: {
        ...globals['shared-node-browser'],
        process: 'readonly',
        requestAnimationFrame: 'readonly',
        cancelAnimationFrame: 'readonly',
      },
    },
    rules: {
      'react/jsx-key': 'error',
      'react/jsx-no-undef': 'error',
      'react/jsx-uses-vars': 'error',
      'react-hooks/exhaustive-deps': 'error',
      'react-hooks/rules-of-hooks': 'error',
    },
  },
  {
    files: ['frontend/{App,index}.js', 'frontend/src/**'],
    ignores: APP_TEST_FILES,
    plugins: { i18next },
    rules: {
      'no-console': 'error',
      'i18next/no-literal-string': [
        'error',
        {
          mode: 'jsx-only',
          'jsx-attributes': {
            include: ['.*[lL]abel', '.*[tT]itle', '.*[mM]essage', 'placeholder', 'hint', 'greeting'],
          },
        },
      ],
    },
  },
  restrictImports(['packages/**', 'catalog/**'], [NO_DEV, NO_FRONTEND, NO_BACKEND, NO_FIREBASE]),
  restrictImports(['backend/**'], [NO_DEV, NO_FRONTEND]),
  restrictImports(['frontend/**'], [NO_DEV, NO_BACKEND, NO_FIREBASE]),
  restrictImports(['frontend/src/{screens,components}/**'], [NO_DEV, NO_BACKEND, NO_FIREBASE, NO_API]),
  restrictImports(['frontend/src/store/**'], [NO_DEV, NO_BACKEND, NO_FIREBASE, NO_UI]),
  restrictImports(['frontend/src/api/**'], [NO_DEV, NO_BACKEND, NO_UI]),
];
