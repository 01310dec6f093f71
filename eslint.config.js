const { defineConfig, globalIgnores } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');

const TEST_FILES = ['test/**', '**/*.test.{ts,tsx}'];
const FIREBASE_PACKAGES = ['firebase', 'firebase/*', '@firebase/*', 'firebase-admin', 'firebase-functions'];
const COLOR_PATTERN = '/^(#([0-9a-f]{3,4}|[0-9a-f]{6}|[0-9a-f]{8})$|(rgb|hsl)a?\\()/i';

/** Imports run one way: screen, hook, service, domain. Each `target` may not import from its `from`. */
const IMPORT_ZONES = [
  { target: ['src/screens', 'src/components'], from: 'src/services' },
  { target: 'src/components', from: 'src/screens' },
  { target: 'src/hooks', from: ['src/screens', 'src/components'] },
  {
    target: ['src/services', 'src/forms'],
    from: ['src/hooks', 'src/screens', 'src/components', 'src/context'],
  },
  { target: ['index.ts', 'src'], from: ['functions', 'dev', 'test', 'bench'] },
  { target: 'functions', from: ['src', 'dev', 'test', 'bench'] },
  { target: 'domain', from: ['src', 'functions', 'dev', 'test', 'bench'] },
];

function restrictPackages(files, group, message) {
  return {
    files,
    ignores: TEST_FILES,
    rules: { 'no-restricted-imports': ['error', { patterns: [{ group, message }] }] },
  };
}

module.exports = defineConfig([
  globalIgnores([
    '**/dist/',
    // A link to the pdf.js build in node_modules.
    'dev/public/',
    'functions/dist-dev/',
    '**/.expo/',
    '.tmp/',
    'android/',
    'ios/',
    'coverage/',
    'screenshots/',
  ]),
  expoConfig,
  {
    files: ['**/*.js'],
    languageOptions: { globals: { __dirname: 'readonly' } },
  },
  {
    files: ['**/*.{ts,tsx}'],
    settings: { 'import/ignore': ['node_modules'] },
    rules: {
      '@typescript-eslint/ban-ts-comment': 'error',
      '@typescript-eslint/no-explicit-any': 'error',
      'import/no-cycle': ['error', { ignoreExternal: true }],
      // TypeScript checks these, and ESLint would parse every dependency to repeat it.
      'import/namespace': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: TEST_FILES,
    rules: {
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      'import/no-restricted-paths': ['error', { basePath: __dirname, zones: IMPORT_ZONES }],
    },
  },
  restrictPackages(
    ['src/screens/**', 'src/components/**'],
    FIREBASE_PACKAGES.map((name) => `/${name}`),
    'Screens and components reach Firebase through a hook.',
  ),
  restrictPackages(
    ['domain/**'],
    [...FIREBASE_PACKAGES, 'react', 'react-*', 'expo', 'expo-*', 'node:*'].map((name) => `/${name}`),
    'The domain package has no React, no Firebase and no I/O.',
  ),
  {
    files: ['src/**/*.{ts,tsx}'],
    ignores: ['src/theme/**', ...TEST_FILES],
    rules: {
      'no-restricted-syntax': [
        'error',
        { selector: `Literal[value=${COLOR_PATTERN}]`, message: 'Take colours from src/theme.' },
      ],
    },
  },
]);
