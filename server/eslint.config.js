import js from '@eslint/js';
import importPlugin from 'eslint-plugin-import';
import { defineConfig, globalIgnores } from 'eslint/config';
import typescript from 'typescript-eslint';

const appImports = { regex: '^@/', message: 'The app and the server share code only through core/.' };
const nonProductionImports = { regex: '(^|/)(dev|test)/', message: 'Production code does not import dev/ or test/.' };

export default defineConfig([
  globalIgnores(['dist']),
  js.configs.recommended,
  typescript.configs.recommended,
  importPlugin.flatConfigs.typescript,
  {
    settings: { 'import/resolver': { typescript: true } },
    rules: {
      '@typescript-eslint/consistent-type-imports': 'error',
      '@typescript-eslint/no-unused-vars': ['error', { ignoreRestSiblings: true }],
      'import/no-cycle': ['error', { ignoreExternal: true }],
      'no-restricted-imports': ['error', { patterns: [appImports] }],
    },
  },
  {
    files: ['{src,dev,scripts,bench}/**/*.ts'],
    rules: { '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }] },
  },
  {
    files: ['src/**/*.ts'],
    rules: { 'no-restricted-imports': ['error', { patterns: [appImports, nonProductionImports] }] },
  },
]);
