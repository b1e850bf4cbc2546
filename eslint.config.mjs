import js from '@eslint/js'
import prettier from 'eslint-config-prettier'
import reactHooks from 'eslint-plugin-react-hooks'
import { defineConfig, globalIgnores } from 'eslint/config'
import globals from 'globals'
import tseslint from 'typescript-eslint'

const TEST_FILES = ['**/*.test.{ts,tsx}']

const TOOLING_IMPORTS = {
  regex: '(^|/)(dev|test|e2e|bench)/',
  message: 'The app must not import development tooling.',
}
const NATIVE_IMPORTS = {
  group: [
    '@op-engineering/op-sqlite',
    '@react-native-async-storage/async-storage',
    '@react-native-community/netinfo',
    '@react-native-documents/picker',
    'react-native-audio-api',
    'react-native-bootsplash',
    'react-native-device-info',
    'react-native-fs',
    'react-native-haptic-feedback',
    'react-native-permissions',
    'react-native-video',
    'react-native-webview',
    '**/services/native/*',
    './native/*',
    '../native/*',
  ],
  message: 'Only src/services/native may import this. Use an injected service.',
}

const WHOLE_LIBRARY_IMPORTS = {
  regex: '^(zod|date-fns)$',
  message:
    'Metro removes no unused code. Import zod/v3 or date-fns/<function>.',
}

/** Forbids `files` to import the `src` directories named in `layers`. */
function restrictImports(files, layers, { allowNative = false } = {}) {
  const layerImports = layers.map((layer) => ({
    regex: `^(@|(\\.\\./)*\\.\\.)/${layer}/`,
    message: `Imports point from screens to features to services, components and utils.`,
  }))
  const patterns = [
    TOOLING_IMPORTS,
    WHOLE_LIBRARY_IMPORTS,
    ...(allowNative ? [] : [NATIVE_IMPORTS]),
    ...layerImports,
  ]
  return {
    files,
    ignores: TEST_FILES,
    rules: { 'no-restricted-imports': ['error', { patterns }] },
  }
}

const MISSING_IN_HERMES = 'Hermes does not implement this.'
const hermesRules = {
  'no-restricted-globals': [
    'error',
    ...['URL', 'URLSearchParams'].map((name) => ({
      name,
      message: `React Native's ${name} misparses addresses. Import it from react-native-url-polyfill.`,
    })),
    ...['crypto', 'TextDecoder', 'structuredClone', 'Iterator'].map((name) => ({
      name,
      message: MISSING_IN_HERMES,
    })),
  ],
  'no-restricted-properties': [
    'error',
    ...[
      { property: 'toSorted' },
      { property: 'throwIfAborted' },
      { object: 'signal', property: 'reason' },
      { object: 'Object', property: 'groupBy' },
      { object: 'Map', property: 'groupBy' },
      { object: 'AbortSignal' },
      {
        object: 'Intl',
        allowProperties: ['Collator', 'DateTimeFormat', 'NumberFormat'],
      },
    ].map((restriction) => ({ ...restriction, message: MISSING_IN_HERMES })),
  ],
}

export default defineConfig(
  globalIgnores([
    'android',
    'ios',
    'build',
    'coverage',
    'vendor',
    'src/features/browser/generated',
  ]),
  js.configs.recommended,
  {
    files: ['**/*.{js,mjs}'],
    languageOptions: { globals: globals.node },
  },
  {
    files: ['**/*.{ts,tsx,mts}'],
    extends: [
      tseslint.configs.recommended,
      reactHooks.configs.flat.recommended,
    ],
  },
  {
    files: ['App.tsx', 'src/**/*.{ts,tsx}'],
    ignores: TEST_FILES,
    languageOptions: { parserOptions: { projectService: true } },
    rules: {
      ...hermesRules,
      eqeqeq: 'error',
      'no-console': 'error',
      '@typescript-eslint/no-floating-promises': 'error',
      '@typescript-eslint/explicit-function-return-type': [
        'error',
        { allowExpressions: true },
      ],
    },
  },
  {
    // The page script runs in the web view, which has the standard globals.
    files: ['src/features/browser/pageScript/**/*.ts'],
    rules: { 'no-restricted-globals': 'off' },
  },
  restrictImports(['App.tsx', 'src/**'], []),
  restrictImports(['src/features/**'], ['screens']),
  restrictImports(
    ['src/{components,services,utils,types,i18n}/**'],
    ['screens', 'features']
  ),
  restrictImports(['src/services/native/**'], ['screens', 'features'], {
    allowNative: true,
  }),
  prettier
)
