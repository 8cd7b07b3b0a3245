import js from '@eslint/js'
import tanstackQuery from '@tanstack/eslint-plugin-query'
import prettier from 'eslint-config-prettier'
import reactHooks from 'eslint-plugin-react-hooks'
import globals from 'globals'
import tseslint from 'typescript-eslint'

const TEST_FILES = ['**/*.test.{ts,tsx}', '**/test/**', 'e2e/**']

const DEVELOPMENT_IMPORTS = {
  group: ['**/dev/**', '**/test/**'],
  message: 'Production code must not import from dev/ or test/.',
}

const NATIVE_SERVICE_IMPORTS = {
  group: [
    '**/services/native/**',
    '**/specs/*',
    '@op-engineering/op-sqlite',
    '@react-native-async-storage/*',
    '@react-native-clipboard/*',
    '@react-native-community/netinfo',
    '@react-native-documents/*',
    '@sayem314/*',
    '@sentry/react-native',
    'onnxruntime-react-native',
    'react-native-audio-api',
    'react-native-biometrics',
    'react-native-bootsplash',
    'react-native-device-info',
    'react-native-fs',
    'react-native-geolocation-service',
    'react-native-haptic-feedback',
    'react-native-html-to-pdf',
    'react-native-localize',
    'react-native-permissions',
    'react-native-quick-*',
    'react-native-share',
    'whisper.rn/*',
  ],
  allowTypeImports: true,
  message: 'Only services/native/ may import a native service library.',
}

export default [
  { ignores: ['.cache', '**/dist', 'src/mobile/{android,ios,vendor}'] },
  js.configs.recommended,
  ...tseslint.configs.recommended,
  { files: ['**/*.js'], languageOptions: { globals: globals.node } },
  {
    files: ['src/mobile/*.config.js'],
    rules: { '@typescript-eslint/no-require-imports': 'off' },
  },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: TEST_FILES,
    rules: {
      '@typescript-eslint/explicit-function-return-type': [
        'error',
        { allowExpressions: true },
      ],
    },
  },
  {
    files: ['src/mobile/**/*.{ts,tsx}'],
    plugins: { 'react-hooks': reactHooks, '@tanstack/query': tanstackQuery },
    rules: {
      ...reactHooks.configs.recommended.rules,
      ...tanstackQuery.configs.recommended.rules,
      // Query functions close over runtime singletons, which are not cache keys.
      '@tanstack/query/exhaustive-deps': 'off',
    },
  },
  {
    files: ['src/*/src/**', 'src/mobile/index.js'],
    ignores: TEST_FILES,
    rules: {
      'no-restricted-imports': ['error', { patterns: [DEVELOPMENT_IMPORTS] }],
    },
  },
  {
    files: ['src/mobile/src/**', 'src/mobile/*.tsx'],
    ignores: [...TEST_FILES, 'src/mobile/src/services/native/**'],
    rules: {
      'no-restricted-imports': [
        'error',
        { patterns: [DEVELOPMENT_IMPORTS, NATIVE_SERVICE_IMPORTS] },
      ],
    },
  },
  {
    // The system log is readable outside the app, so it must hold no user text.
    files: ['src/{mobile,keyboard}/src/**'],
    rules: { 'no-console': 'error' },
  },
  prettier,
]
