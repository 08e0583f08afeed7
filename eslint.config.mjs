import js from '@eslint/js'
import { createNodeResolver, importX } from 'eslint-plugin-import-x'
import reactHooks from 'eslint-plugin-react-hooks'
import { defineConfig, globalIgnores } from 'eslint/config'
import globals from 'globals'
import typescript from 'typescript-eslint'

import { LAYER_ZONES } from './scripts/lint/layers.mjs'
import {
  APP_IMPORT_BANS,
  CORE_IMPORT_BANS,
  HERMES_RULES,
  RAW_TEXT_IMPORT_BAN,
} from './scripts/lint/runtime-bans.mjs'

const TEST_FILES = ['**/__tests__/**', 'test/**', 'e2e/**', 'playwright.config.ts']

export default defineConfig(
  globalIgnores(['**/dist', '**/.expo', 'ios', 'android', 'test-results', 'playwright-report']),
  js.configs.recommended,
  {
    files: ['**/*.{js,mjs}'],
    languageOptions: { globals: { ...globals.node, ...globals.jest } },
  },
  {
    files: ['**/*.{ts,tsx}'],
    extends: [typescript.configs.recommended],
    rules: { eqeqeq: 'error' },
  },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: TEST_FILES,
    extends: [typescript.configs.recommendedTypeCheckedOnly],
    languageOptions: {
      parserOptions: { project: './tsconfig.json', tsconfigRootDir: import.meta.dirname },
    },
    plugins: { 'import-x': importX },
    settings: {
      'import-x/extensions': ['.ts', '.tsx'],
      'import-x/parsers': { '@typescript-eslint/parser': ['.ts', '.tsx'] },
      'import-x/resolver-next': [
        createNodeResolver({ extensions: ['.ts', '.tsx', '.js', '.json'] }),
      ],
    },
    rules: {
      'import-x/no-cycle': ['error', { ignoreExternal: true }],
      'import-x/no-restricted-paths': ['error', { zones: LAYER_ZONES }],
      '@typescript-eslint/switch-exhaustiveness-check': [
        'error',
        { considerDefaultExhaustiveForUnions: true },
      ],
      // An implementation of an asynchronous interface may have nothing to await.
      '@typescript-eslint/require-await': 'off',
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    rules: {
      '@typescript-eslint/no-unused-vars': [
        'error',
        { argsIgnorePattern: '^_', ignoreRestSiblings: true },
      ],
    },
  },
  {
    files: ['{src,dev}/**/*.{ts,tsx}'],
    extends: [reactHooks.configs.flat.recommended],
  },
  {
    files: ['index.ts', '{src,core}/**/*.{ts,tsx}'],
    ignores: TEST_FILES,
    rules: {
      ...HERMES_RULES,
      'no-restricted-imports': [
        'error',
        { paths: [...APP_IMPORT_BANS, RAW_TEXT_IMPORT_BAN], patterns: ['node:*'] },
      ],
    },
  },
  {
    files: ['src/components/atoms/{Text,Input}/**'],
    rules: { 'no-restricted-imports': ['error', { paths: APP_IMPORT_BANS }] },
  },
  {
    files: ['core/**/*.ts'],
    ignores: TEST_FILES,
    rules: { 'no-restricted-imports': ['error', CORE_IMPORT_BANS] },
  },
)
