const { defineConfig } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');

const DEVICE_PACKAGES = {
  group: [
    '@bacons/apple-targets',
    '@react-native-async-storage/*',
    'expo-file-system',
    'expo-haptics',
    'expo-image-manipulator',
    'expo-image-picker',
    'expo-keep-awake',
    'expo-print',
    'expo-sharing',
    'react-native-android-widget',
  ],
  message: 'Import device packages only in src/utils/services and the Android widget.',
};

const IMPURE_MODULES = {
  group: [
    'react',
    'react-*',
    'expo',
    'expo-*',
    '@reduxjs/*',
    'redux-persist',
    '**/services/*',
    '**/storage/*',
    '**/store/*',
  ],
  message: 'This directory is pure: it imports no React, store or device module.',
};

const HERMES_MESSAGE = 'Hermes does not implement this API.';

module.exports = defineConfig([
  { ignores: ['android/', 'ios/', 'build/', '**/.expo/'] },
  expoConfig,
  {
    settings: { 'import/resolver': { typescript: true } },
    linterOptions: { noInlineConfig: true },
    rules: {
      'import/no-cycle': ['error', { ignoreExternal: true }],
      'import/no-restricted-paths': [
        'error',
        {
          zones: [
            { target: './src/utils', from: './src/components' },
            { target: ['./src', './index.ts'], from: ['./dev', './test', './scripts'] },
          ],
        },
      ],
      'import/order': [
        'error',
        {
          groups: [['builtin', 'external'], 'internal', ['parent', 'sibling', 'index']],
          pathGroups: [{ pattern: '@/**', group: 'internal' }],
          alphabetize: { order: 'asc', caseInsensitive: true },
          'newlines-between': 'always',
        },
      ],
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: ['test/**'],
    rules: {
      '@typescript-eslint/consistent-type-assertions': ['error', { assertionStyle: 'never' }],
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      '@typescript-eslint/no-explicit-any': 'error',
      '@typescript-eslint/no-non-null-assertion': 'error',
    },
  },
  {
    files: ['src/**'],
    rules: {
      'no-restricted-globals': ['error', '__DEV__', 'Buffer', 'document', 'localStorage'],
      'no-restricted-properties': [
        'error',
        { property: 'toSorted', message: HERMES_MESSAGE },
        { object: 'Object', property: 'groupBy', message: HERMES_MESSAGE },
        { object: 'Map', property: 'groupBy', message: HERMES_MESSAGE },
        { object: 'crypto', property: 'randomUUID', message: HERMES_MESSAGE },
        { object: 'Intl', property: 'PluralRules', message: HERMES_MESSAGE },
        { object: 'Intl', property: 'RelativeTimeFormat', message: HERMES_MESSAGE },
        { object: 'Intl', property: 'Segmenter', message: HERMES_MESSAGE },
        { property: 'localeCompare', message: 'localeCompare is slow on Hermes. Use a sort key.' },
      ],
    },
  },
  {
    files: ['src/**'],
    ignores: ['src/utils/services/**', 'src/components/widget/**'],
    rules: { 'no-restricted-imports': ['error', { patterns: [DEVICE_PACKAGES] }] },
  },
  {
    files: ['src/utils/{mix,paints,recipes,settings,text,troubleshooting,widget}/**'],
    rules: { 'no-restricted-imports': ['error', { patterns: [DEVICE_PACKAGES, IMPURE_MODULES] }] },
  },
]);
