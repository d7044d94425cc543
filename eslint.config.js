const expo = require('eslint-config-expo/flat');
const { defineConfig, globalIgnores } = require('eslint/config');

const TESTS = ['tests/**', '**/*.test.{ts,tsx}'];

const asyncStorage = {
  regex: '^@react-native-async-storage/',
  message: 'Use services/storage.ts.',
};
const frameworks = {
  regex: '^@?(react|expo|firebase)',
  message: 'The domain is plain TypeScript, shared by phone and server.',
};

function folders(...names) {
  return {
    regex: `^(@/|\\./|(\\.\\./)+)(${names.join('|')})/`,
    message: 'Imports point one way: app, then components, hooks and contexts, services, domain.',
  };
}

function forbidImports(files, patterns) {
  return { files, ignores: TESTS, rules: { 'no-restricted-imports': ['error', { patterns }] } };
}

const TOOLING = ['dev', 'scripts', 'tests'];
const SCREENS = ['app', 'components', 'hooks', 'contexts'];

module.exports = defineConfig([
  globalIgnores([
    '.cache',
    '**/.expo',
    '**/dist',
    'android',
    'ios',
    'functions/lib',
    'test-results',
  ]),
  expo,
  {
    files: ['**/*.{ts,tsx}'],
    rules: {
      'no-nested-ternary': 'error',
      '@typescript-eslint/no-explicit-any': 'error',
      '@typescript-eslint/no-unused-vars': ['error', { ignoreRestSiblings: true }],
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: TESTS,
    rules: {
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
    },
  },
  { files: ['**/*.config.js'], languageOptions: { globals: { __dirname: 'readonly' } } },

  forbidImports(['dev/**', 'scripts/**'], [asyncStorage]),
  forbidImports(['index.{ts,tsx}', 'app/**'], [asyncStorage, folders(...TOOLING, 'functions')]),
  forbidImports(
    ['components/**', 'hooks/**', 'contexts/**'],
    [asyncStorage, folders(...TOOLING, 'functions', 'app')],
  ),
  forbidImports(['services/**'], [asyncStorage, folders(...TOOLING, ...SCREENS, 'functions')]),
  forbidImports(['services/storage.ts'], [folders(...TOOLING, ...SCREENS, 'functions')]),
  forbidImports(
    ['constants/**', 'functions/**'],
    [asyncStorage, folders(...TOOLING, ...SCREENS, 'services')],
  ),
  forbidImports(
    ['domain/**'],
    [frameworks, folders(...TOOLING, ...SCREENS, 'functions', 'services', 'constants')],
  ),
]);
