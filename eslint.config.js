import js from '@eslint/js';
import reactHooks from 'eslint-plugin-react-hooks';
import { defineConfig } from 'eslint/config';
import globals from 'globals';
import typescript from 'typescript-eslint';

const forbidImports = (files, group, message) => ({
  files,
  ignores: ['**/*.test.*'],
  rules: { 'no-restricted-imports': ['error', { patterns: [{ group, message }] }] },
});
const apps = ['@farm/mobile*', '@farm/server*', '**/apps/**'];
const platforms = ['node:*', 'react', 'react-*', 'expo*'];

export default defineConfig(
  { ignores: ['**/dist/', '**/.expo/', 'data*/', 'test-results/', 'apps/mobile/{ios,android}/'] },
  js.configs.recommended,
  typescript.configs.recommended,
  {
    languageOptions: { globals: globals.node },
    rules: {
      eqeqeq: 'error',
      '@typescript-eslint/no-unused-vars': ['error', { ignoreRestSiblings: true, argsIgnorePattern: '^_' }],
    },
  },
  {
    files: ['{apps,packages}/*/src/**/*.{ts,tsx}'],
    ignores: ['**/*.test.*'],
    rules: { '@typescript-eslint/explicit-module-boundary-types': 'error' },
  },
  {
    files: ['apps/mobile/**/*.{ts,tsx}'],
    plugins: { 'react-hooks': reactHooks },
    rules: { 'react-hooks/rules-of-hooks': 'error', 'react-hooks/exhaustive-deps': 'error' },
  },
  {
    // Metro, Babel and Jest load their settings and mocks with require.
    files: ['apps/mobile/**/*.js', 'apps/mobile/test/**'],
    languageOptions: { globals: globals.jest },
    rules: { '@typescript-eslint/no-require-imports': 'off' },
  },
  { files: ['e2e/**', 'bench/**'], languageOptions: { globals: globals.browser } },
  forbidImports(
    ['packages/domain/src/**'],
    [...apps, ...platforms, '@farm/sync*'],
    'domain is pure and uses nothing of ours.',
  ),
  forbidImports(
    ['packages/sync/src/**'],
    [...apps, ...platforms],
    'sync uses only domain; I/O is passed in.',
  ),
  forbidImports(['apps/mobile/src/**'], ['@farm/server*'], 'The app reaches the server over HTTP.'),
  forbidImports(
    ['apps/server/src/**'],
    ['@farm/mobile*', '@farm/sync*'],
    'The server shares only domain with the app.',
  ),
);
