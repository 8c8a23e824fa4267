import { defineConfig, globalIgnores } from 'eslint/config';
import expoConfig from 'eslint-config-expo/flat.js';
import { configs as typescriptConfigs } from 'typescript-eslint';

export default defineConfig([
  globalIgnores(['**/dist/', '**/.expo/', '.data/', 'storybook-static/', 'test-results/']),
  expoConfig,
  {
    linterOptions: { noInlineConfig: true },
    rules: {
      'max-lines': ['error', 300],
      'import/order': [
        'error',
        {
          alphabetize: { order: 'asc', caseInsensitive: true },
          groups: ['builtin', ['external', 'internal', 'unknown'], 'parent', ['sibling', 'index']],
        },
      ],
      // TypeScript checks these, and the rules are slow because they parse every dependency.
      'import/default': 'off',
      'import/named': 'off',
      'import/namespace': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
      'import/no-unresolved': 'off',
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    extends: [{ rules: typescriptConfigs.recommended.at(-1).rules }],
    rules: {
      '@typescript-eslint/no-unused-vars': [
        'error',
        { argsIgnorePattern: '^_', ignoreRestSiblings: true },
      ],
    },
  },
  {
    files: ['{contracts,server,mobile}/src/**/*.{ts,tsx}'],
    ignores: ['**/*.test.*'],
    languageOptions: { parserOptions: { projectService: true } },
    rules: {
      '@typescript-eslint/no-floating-promises': 'error',
      '@typescript-eslint/await-thenable': 'error',
    },
  },
  {
    files: ['server/**', 'dev/*.ts', 'dev/{server,seed}/**', 'test/**', 'benchmarks/**'],
    rules: { 'expo/no-dynamic-env-var': 'off', 'expo/no-env-var-destructuring': 'off' },
  },
  { files: ['**/app.config.js'], languageOptions: { globals: { __dirname: 'readonly' } } },
]);
