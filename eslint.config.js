const reactNative = require('@react-native/eslint-config/flat');
const globals = require('globals');
const typescript = require('typescript-eslint');

const TESTS = ['**/*.test.{ts,tsx}', '**/testing/**'];

// These exist in Node and browsers, so code that uses them passes every test and crashes on a phone.
const MISSING_FROM_HERMES = [
  'Buffer',
  'TextDecoder',
  'crypto',
  'document',
  'indexedDB',
  'localStorage',
  'location',
  'navigator',
  'process',
  'structuredClone',
  'window',
];

module.exports = [
  {ignores: ['**/dist/', 'app/ios/', 'test-results/', 'playwright-report/']},
  ...reactNative,
  ...typescript.configs.recommended.map(config => ({
    ...config,
    files: ['**/*.{ts,tsx}'],
  })),
  {
    files: ['**/*.{ts,tsx}'],
    rules: {
      '@typescript-eslint/consistent-type-imports': [
        'error',
        {disallowTypeAnnotations: false},
      ],
      '@typescript-eslint/no-unused-vars': [
        'error',
        {argsIgnorePattern: '^_', ignoreRestSiblings: true},
      ],
      'no-void': ['error', {allowAsStatement: true}],
    },
  },
  {
    files: ['**/*.{js,mjs}'],
    languageOptions: {
      globals: globals.node,
      parserOptions: {requireConfigFile: false},
    },
  },
  {files: TESTS, rules: {'@typescript-eslint/no-require-imports': 'off'}},
  {
    files: ['domain/**/*.ts', 'app/*.{ts,tsx}', 'app/src/**/*.{ts,tsx}'],
    ignores: [...TESTS, '**/*.web.{ts,tsx}'],
    rules: {
      'no-restricted-globals': ['error', ...MISSING_FROM_HERMES],
      'no-restricted-properties': [
        'error',
        {
          object: 'Intl',
          property: 'Segmenter',
          message: 'Hermes has none: use textLength.',
        },
        {
          object: 'Platform',
          message: 'Put what differs in a device service with a .web twin.',
        },
      ],
    },
  },
];
