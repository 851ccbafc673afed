import { tanstackConfig } from '@tanstack/eslint-config'
import { createTypeScriptImportResolver } from 'eslint-import-resolver-typescript'
import reactHooks from 'eslint-plugin-react-hooks'
import tseslint from 'typescript-eslint'

const TEST_FILES = ['**/*.test.{ts,tsx}', 'mobile/test/**']

const DATABASE_IMPORTS = {
  group: ['drizzle-orm', 'drizzle-orm/*'],
  message: 'SQL belongs in a store or in src/db.',
}
const PLATFORM_IMPORTS = {
  group: [
    'expo',
    'expo-*',
    'react-native',
    'react-native-*',
    'react-dom',
    '@tanstack/react-router',
    'node:*',
  ],
  message: 'Shared packages reach the device through the Platform interface.',
}
const REACT_IMPORTS = {
  group: ['react', 'react-*'],
  message: 'Core has no interface code.',
}

function restrictImports(files, patterns, ignores = []) {
  return {
    files,
    ignores: [...TEST_FILES, ...ignores],
    rules: { 'no-restricted-imports': ['error', { patterns }] },
  }
}

export default [
  ...tanstackConfig,
  {
    ignores: [
      '.cache',
      '**/.expo',
      '**/.tanstack',
      'test-results',
      'src/routeTree.gen.ts',
      '**/*-env.d.ts',
    ],
  },
  {
    files: ['**/*.{js,ts,tsx}'],
    plugins: { 'react-hooks': reactHooks },
    settings: {
      'import-x/resolver-next': [
        createTypeScriptImportResolver({
          project: ['tsconfig.json', 'mobile/tsconfig.json'],
          noWarnOnMultipleProjects: true,
        }),
      ],
    },
    rules: {
      'react-hooks/rules-of-hooks': 'error',
      'react-hooks/exhaustive-deps': 'error',
      'import/no-cycle': ['error', { ignoreExternal: true }],
      // An adapter that implements an asynchronous port may have nothing to await.
      '@typescript-eslint/require-await': 'off',
      '@typescript-eslint/no-explicit-any': 'error',
      '@typescript-eslint/no-floating-promises': 'error',
    },
  },
  {
    files: ['{src,packages,mobile}/**/*.{ts,tsx}'],
    ignores: TEST_FILES,
    rules: {
      'import/no-restricted-paths': [
        'error',
        {
          zones: [
            {
              target: ['./src', './packages', './mobile'],
              from: ['./dev', './test', './bench'],
            },
            {
              target: ['./packages/core', './packages/tokens'],
              from: ['./packages/client', './src', './mobile'],
            },
            {
              target: './packages/client',
              from: './src',
              except: ['./app-router.ts'],
            },
            { target: ['./packages/client', './src'], from: './mobile' },
            { target: './mobile', from: './src' },
            {
              target: [
                './src/routes/**',
                './src/components/**',
                './src/features/*/components/**',
              ],
              from: [
                './src/db/**',
                './src/features/*/*-{service,store,router,jobs}.ts',
              ],
            },
            {
              target: './src/features/*/*-store.ts',
              from: './src/features/*/*-{service,router}.ts',
            },
          ],
        },
      ],
    },
  },
  { files: ['**/*.js'], ...tseslint.configs.disableTypeChecked },
  {
    // Expo, Metro and Jest load their configuration with require().
    files: ['mobile/**/*.js', 'dev/phone/*.js'],
    rules: { 'import/no-commonjs': 'off' },
  },
  restrictImports(
    ['src/**/*.{ts,tsx}'],
    [DATABASE_IMPORTS],
    ['src/db/**', '**/*-store.ts'],
  ),
  restrictImports(
    ['packages/client/**/*.{ts,tsx}'],
    [DATABASE_IMPORTS, PLATFORM_IMPORTS],
  ),
  restrictImports(
    ['packages/core/**/*.ts'],
    [DATABASE_IMPORTS, PLATFORM_IMPORTS, REACT_IMPORTS],
  ),
]
