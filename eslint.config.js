import js from '@eslint/js';
import reactHooks from 'eslint-plugin-react-hooks';
import {defineConfig} from 'eslint/config';
import globals from 'globals';
import typescript from 'typescript-eslint';

const TEST_FILES = ['**/*.test.ts', 'test/**'];

const NO_TOOLING = {
  regex: '(^|/)(dev|test|bench)/',
  message: 'Product code must not import dev/, test/ or bench/.',
};
const NO_PLATFORM = {
  regex: '^(react|@react-native|expo|node:|@/)',
  message: 'packages/books must not import React, React Native, Node or the app.',
};
const NO_PRESENTATION = {
  regex: '(^|/)(presentation|components)/',
  message: 'Domain, data and sync code must not import presentation code.',
};
const NO_PHONE_SERVICES = {
  regex: 'services/phone',
  message: 'Only index.js imports the phone services; use useServices().',
};

function restrictImports(files, patterns) {
  return {files, ignores: TEST_FILES, rules: {'no-restricted-imports': ['error', {patterns}]}};
}

const MISSING_ON_HERMES = [
  {property: 'toSorted', message: 'Missing on Hermes.'},
  {object: 'Object', property: 'groupBy', message: 'Missing on Hermes.'},
];

export default defineConfig(
  {ignores: ['build/', 'android/', 'ios/', '.expo/', 'test-results/']},
  js.configs.recommended,
  {files: ['**/*.{js,cjs,mjs}'], languageOptions: {globals: globals.node}},
  {
    files: ['**/*.{ts,tsx}'],
    extends: [typescript.configs.recommended],
    rules: {
      eqeqeq: 'error',
      '@typescript-eslint/consistent-type-imports': ['error', {fixStyle: 'inline-type-imports'}],
      '@typescript-eslint/no-unused-vars': ['error', {ignoreRestSiblings: true}],
    },
  },
  {
    files: ['{src,packages,backend}/**/*.{ts,tsx}'],
    ignores: TEST_FILES,
    rules: {'@typescript-eslint/no-non-null-assertion': 'error'},
  },
  {files: ['{src,dev}/**/*.{ts,tsx}'], extends: [reactHooks.configs.flat.recommended]},
  restrictImports(['backend/**', 'index.js'], [NO_TOOLING]),
  restrictImports(['src/**'], [NO_TOOLING, NO_PHONE_SERVICES]),
  restrictImports(
    ['src/features/*/{domain,data}/**', 'src/sync/**'],
    [NO_TOOLING, NO_PHONE_SERVICES, NO_PRESENTATION],
  ),
  restrictImports(['packages/books/**'], [NO_TOOLING, NO_PLATFORM]),
  {
    files: ['{src,packages}/**'],
    ignores: TEST_FILES,
    rules: {'no-restricted-properties': ['error', ...MISSING_ON_HERMES]},
  },
  {
    files: ['packages/books/**'],
    ignores: TEST_FILES,
    rules: {
      'no-restricted-syntax': [
        'error',
        {
          selector:
            "NewExpression[callee.name='Date'][arguments.length=0], MemberExpression[object.name='Date'][property.name='now']",
          message: 'packages/books must not read the clock; take the time as a parameter.',
        },
      ],
    },
  },
);
