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

// Hermes, or the Safari of an older iPad, has none of these, and no test here would notice.
const TOO_NEW = [
  ...['toSorted', 'toReversed', 'toSpliced', 'toWellFormed', 'isWellFormed', 'groupBy'],
  ...['withResolvers', 'fromAsync', 'canParse', 'union', 'intersection', 'difference'],
  ...['Segmenter', 'ListFormat', 'PluralRules', 'RelativeTimeFormat', 'DisplayNames'],
].map((property) => ({ property, message: 'Some phones lack it.' }));

const BROWSER_ONLY = ['window', 'document', 'navigator', 'location', 'localStorage', 'crypto'].map(
  (name) => ({ name, message: 'Phones lack it. Use it in a .web twin.' }),
);

const TESTS = ['**/*.test.*', 'client/testing/**'];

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
  {
    files: ['client/**', 'meeting/**', 'rules/**'],
    ignores: TESTS,
    rules: { 'no-restricted-properties': ['error', ...TOO_NEW] },
  },
  {
    files: ['client/**', 'rules/**'],
    ignores: [...TESTS, '**/*.web.*'],
    rules: { 'no-restricted-globals': ['error', ...BROWSER_ONLY] },
  },
  {
    files: ['client/app/**', 'client/components/**'],
    ignores: TESTS,
    rules: {
      'no-restricted-imports': [
        'error',
        {
          patterns: [{ group: ['@/services/api', '@/config/endpoints/*'], message: 'Use a hook.' }],
        },
      ],
    },
  },
  // Playwright names its fixture callback `use`.
  { files: ['e2e/**'], rules: { 'react-hooks/rules-of-hooks': 'off' } },
  mayNotImport('rules', ['client', 'meeting', 'server']),
  mayNotImport('client', ['meeting', 'server']),
  mayNotImport('meeting', ['client', 'server']),
  mayNotImport('server', ['client', 'meeting']),
]);
