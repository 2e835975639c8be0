import js from '@eslint/js';
import expo from 'eslint-config-expo/flat.js';
import { defineConfig, globalIgnores } from 'eslint/config';
import globals from 'globals';

/** Keeps a folder from importing the named top-level folders. */
const mayNotImport = (folder, others) => ({
  files: [`${folder}/**/*.{js,jsx}`],
  rules: {
    'import/no-restricted-paths': [
      'error',
      { zones: others.map((other) => ({ target: folder, from: other })) },
    ],
  },
});

export default defineConfig([
  globalIgnores(['dist', '.expo', 'test-results', 'playwright-report', 'coverage']),
  js.configs.recommended,
  expo,
  {
    languageOptions: { ecmaVersion: 'latest', globals: globals.node },
    settings: { 'import/resolver': { typescript: { project: 'jsconfig.json' } } },
    rules: {
      eqeqeq: ['error', 'smart'],
      'no-unused-vars': ['error', { argsIgnorePattern: '^_', ignoreRestSiblings: true }],
      'prefer-const': 'error',
      // These parse every imported package, which takes minutes and finds nothing the tests miss.
      'import/namespace': 'off',
      'import/default': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
    },
  },
  { files: ['client/**', 'meeting/**', 'rules/**', 'server/**'], rules: { 'no-console': 'error' } },
  {
    files: ['client/**/*.test.*', 'client/testing/**'],
    languageOptions: { globals: globals.jest },
  },
  // Playwright names its fixture callback `use`.
  { files: ['e2e/**'], rules: { 'react-hooks/rules-of-hooks': 'off' } },
  mayNotImport('rules', ['client', 'meeting', 'server']),
  mayNotImport('client', ['meeting', 'server']),
  mayNotImport('meeting', ['client', 'server']),
  mayNotImport('server', ['client', 'meeting']),
]);
