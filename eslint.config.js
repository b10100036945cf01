import js from '@eslint/js';
import react from 'eslint-plugin-react';
import reactHooks from 'eslint-plugin-react-hooks';
import globals from 'globals';

// Imports go down this list, never up.
const APP_LAYERS = ['app', 'components', 'widgets', 'context', 'services', 'helpers', 'constants', 'locales'];
const NODE_FILES = ['{api,sample,scripts,bench,e2e,plugins}/**', '*.config.{js,cjs}', '**/__tests__/**'];
const TESTS = ['**/__tests__/**'];

const folders = (names, message) => ({ regex: `^(@/|(\\.\\./)+)(${names.join('|')})/`, message });
const forbid = (files, patterns) => ({
  files,
  ignores: TESTS,
  rules: { 'no-restricted-imports': ['error', { patterns }] },
});

const noServer = folders(['api', 'sample'], 'The app never imports the server.');
const noApp = { regex: `^@/|^(\\.\\./)+(${APP_LAYERS.slice(1).join('|')})/`, message: 'This runs without the app.' };
const noDevice = { group: ['axios', '@react-native-async-storage/*'], message: 'Go through services/.' };
const noPlatform = { regex: '^(node:|react|expo)', message: 'This code is pure: no React and no I/O.' };

const appLayer = (layer, depth) =>
  forbid(
    [`${layer}/**`],
    [
      noServer,
      ...(depth > 0 ? [folders(APP_LAYERS.slice(0, depth), 'Imports go down the layers, never up.')] : []),
      ...(layer === 'services' ? [] : [noDevice]),
    ],
  );

export default [
  { ignores: ['dist', 'data', 'android', 'ios', '.expo', 'test-results', 'playwright-report'] },
  js.configs.recommended,
  {
    files: ['**/*.{js,jsx,cjs}'],
    languageOptions: { globals: globals['shared-node-browser'] },
    rules: {
      eqeqeq: ['error', 'always', { null: 'ignore' }],
      'no-console': ['error', { allow: ['warn', 'error'] }],
      'no-unused-vars': ['error', { ignoreRestSiblings: true, argsIgnorePattern: '^_' }],
      'prefer-const': 'error',
    },
  },
  {
    files: [`{${APP_LAYERS},testing}/**/*.{js,jsx}`, 'index.js'],
    plugins: { react, 'react-hooks': reactHooks },
    languageOptions: {
      parserOptions: { ecmaFeatures: { jsx: true } },
      globals: {
        require: 'readonly',
        process: 'readonly',
        __DEV__: 'readonly',
        requestAnimationFrame: 'readonly',
        cancelAnimationFrame: 'readonly',
      },
    },
    settings: { react: { version: 'detect' } },
    rules: {
      ...react.configs.recommended.rules,
      ...react.configs['jsx-runtime'].rules,
      'react/prop-types': 'off',
      'react-hooks/rules-of-hooks': 'error',
      'react-hooks/exhaustive-deps': 'error',
    },
  },
  { files: NODE_FILES, languageOptions: { globals: globals.node }, rules: { 'no-console': 'off' } },
  {
    files: ['**/*.web.{js,jsx}', 'portal/webview/**', '{e2e,bench}/**'],
    languageOptions: { globals: globals.browser },
  },
  { files: [`{${APP_LAYERS}}/**/__tests__/**`, 'testing/**'], languageOptions: { globals: globals.jest } },
  ...APP_LAYERS.map(appLayer),
  forbid(['{api,sample}/**'], [noApp]),
  forbid(['portal/**'], [noApp, noServer, noPlatform]),
  forbid(['domain/**'], [noApp, noServer, noPlatform, folders(['portal'], 'domain/ is the lowest layer.')]),
  {
    files: ['domain/**'],
    ignores: TESTS,
    rules: { 'no-restricted-properties': ['error', { object: 'Date', property: 'now', message: 'Pass the time in.' }] },
  },
];
