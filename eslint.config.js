import expo from 'eslint-config-expo/flat.js';
import { defineConfig, globalIgnores } from 'eslint/config';
import typescript from 'typescript-eslint';

const TESTS = ['**/test/**', 'e2e/**'];
const UI = ['react', 'react-*', 'expo', 'expo-*', '!expo-server-sdk'];

/** Imports run one way: contract <- agent <- mobile and simulator; contract <- server. */
function forbid(files, group, ignores = []) {
  const patterns = [{ group, message: 'This crosses a boundary: see docs/architecture.md.' }];
  return {
    files,
    ignores: [...TESTS, ...ignores],
    rules: { 'no-restricted-imports': ['error', { patterns }] },
  };
}

export default defineConfig(
  globalIgnores(['**/dist', '**/.expo', '**/.cache', '.fdm', 'apps/mobile/android', 'test-results']),
  {
    files: ['apps/mobile/**'],
    extends: [expo],
    settings: { 'import/resolver': { typescript: { project: 'apps/mobile/tsconfig.json' } } },
  },
  { files: ['**/*.{ts,tsx,js,mjs}'], extends: [typescript.configs.strict] },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: TESTS,
    languageOptions: { parserOptions: { projectService: true } },
    rules: {
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      '@typescript-eslint/no-floating-promises': 'error',
    },
  },
  { files: TESTS, rules: { '@typescript-eslint/no-non-null-assertion': 'off' } },
  // Metro, Babel, Tailwind and Jest load CommonJS.
  {
    files: ['apps/mobile/**/*.js', 'apps/mobile/test/**'],
    rules: { '@typescript-eslint/no-require-imports': 'off' },
  },
  forbid(['packages/contract/**'], ['@fdm/*', 'node:*', ...UI]),
  forbid(['packages/agent/**'], ['@fdm/simulator', '@fdm/server', 'node:*', ...UI]),
  forbid(['packages/simulator/**'], ['@fdm/server', 'node:*', ...UI]),
  forbid(['apps/server/**'], ['@fdm/agent', '@fdm/simulator', ...UI], ['apps/server/src/demo/**']),
  forbid(['apps/mobile/**'], ['@fdm/simulator', '@fdm/server'], ['apps/mobile/demo/**']),
);
