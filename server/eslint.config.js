import js from '@eslint/js';
import { defineConfig } from 'eslint/config';
import tseslint from 'typescript-eslint';

const devImports = { group: ['**/dev/**'], message: 'Production code must not import dev/.' };
const ioImports = {
  group: ['**/database/**', '**/http/**', '**/modules/**', '**/adapters/**'],
  message: 'domain/ has no I/O.',
};

export default defineConfig([
  { ignores: ['dist'] },
  js.configs.recommended,
  tseslint.configs.strict,
  {
    rules: {
      eqeqeq: 'error',
      curly: 'error',
      '@typescript-eslint/no-unused-vars': ['error', { ignoreRestSiblings: true }],
    },
  },
  {
    files: ['src/**', 'dev/**', 'scripts/**', 'bench/**'].map((directory) => `${directory}/*.ts`),
    ignores: ['**/*.test.ts'],
    rules: { '@typescript-eslint/explicit-module-boundary-types': 'error' },
  },
  { files: ['src/**/*.ts'], rules: { 'no-restricted-imports': ['error', { patterns: [devImports] }] } },
  {
    files: ['src/domain/**/*.ts'],
    rules: { 'no-restricted-imports': ['error', { patterns: [devImports, ioImports] }] },
  },
]);
