import { readdirSync } from 'node:fs';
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
const platforms = ['node:*', 'react', 'react-*', 'expo', 'expo-*'];

/** The app's folders, lowest first. Each may import only from those before it. */
const APP_LAYERS = [
  'config',
  'theme',
  'i18n',
  'navigation',
  'storage',
  'store',
  'services',
  'hooks',
  'skeletons',
  'components',
  'screens',
  'app',
];
const foldersOf = (path) =>
  readdirSync(new URL(path, import.meta.url), { withFileTypes: true })
    .filter((entry) => entry.isDirectory())
    .map(({ name }) => name);
const appImports = (folder, group, message) =>
  forbidImports([`apps/mobile/src/${folder}/**`], ['@farm/server*', ...group], message);
const layersAbove = (layer) =>
  APP_LAYERS.slice(APP_LAYERS.indexOf(layer) + 1).flatMap((name) => [`@/${name}/*`, `../**/${name}/*`]);
const features = foldersOf('apps/mobile/src/screens');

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
  APP_LAYERS.map((layer) => appImports(layer, layersAbove(layer), 'Imports run one way: see APP_LAYERS.')),
  features.map((feature) =>
    appImports(
      `screens/${feature}`,
      [
        ...layersAbove('screens'),
        '@/screens/*',
        ...features.filter((other) => other !== feature).map((other) => `../**/${other}/*`),
      ],
      'What screens share lives in components/ or hooks/.',
    ),
  ),
  forbidImports(
    ['apps/server/src/**'],
    ['@farm/mobile*', '@farm/sync*'],
    'The server shares only domain with the app.',
  ),
);
