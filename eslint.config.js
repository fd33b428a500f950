const expoConfig = require('eslint-config-expo/flat');
const jestPlugin = require('eslint-plugin-jest');
const { defineConfig, globalIgnores } = require('eslint/config');
const globals = require('globals');

const UI_DIRECTORIES = ['./navigation', './screens', './components'];
const APP_PATHS = [
  ...UI_DIRECTORIES,
  './App.js',
  './index.js',
  './api',
  './constants',
  './contexts',
  './hooks',
  './services',
  './stores',
  './utils',
];

/** Only these files may import a package from `devDependencies`. */
const DEVELOPMENT_FILES = ['{dev,scripts,benchmarks,__tests__}/**', '*.config.js'];

const IMPORT_ZONES = [
  { target: './components', from: './screens' },
  { target: './hooks', from: UI_DIRECTORIES },
  { target: './services', from: [...UI_DIRECTORIES, './hooks', './contexts'] },
  { target: './api', from: [...UI_DIRECTORIES, './hooks', './contexts', './services'] },
  { target: UI_DIRECTORIES, from: ['./services', './api'], message: 'Use a hook.' },
  { target: APP_PATHS, from: './functions', except: ['./src/domain'] },
  { target: './functions/src/domain', from: './functions/src', except: ['./domain'] },
  {
    target: [...APP_PATHS, './functions', './scripts'],
    from: './dev',
    message: 'Only tests and benchmarks import the dev directory.',
  },
];

module.exports = defineConfig([
  globalIgnores(['**/dist', '**/.expo', 'coverage', 'screenshots']),
  expoConfig,
  {
    languageOptions: { ecmaVersion: 'latest' },
    rules: {
      'import/no-extraneous-dependencies': ['error', { devDependencies: DEVELOPMENT_FILES }],
      'import/no-restricted-paths': ['error', { zones: IMPORT_ZONES }],
      'no-empty': 'error',
      'no-nested-ternary': 'error',
      'prefer-const': 'error',
    },
  },
  {
    files: ['functions/src/domain/**'],
    rules: {
      'no-restricted-imports': [
        'error',
        { patterns: ['firebase*', '@firebase/*', 'react*', 'expo*', 'node:*'] },
      ],
    },
  },
  {
    files: ['services/**'],
    rules: { 'no-restricted-imports': ['error', { paths: ['react'] }] },
  },
  {
    files: ['functions/**', ...DEVELOPMENT_FILES],
    languageOptions: { globals: globals.node },
  },
  {
    files: ['__tests__/**'],
    extends: [jestPlugin.configs['flat/recommended']],
    rules: { 'jest/expect-expect': ['error', { assertFunctionNames: ['expect*', 'assert*'] }] },
  },
]);
