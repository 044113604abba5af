import expo from 'eslint-config-expo/flat.js';
import { defineConfig, globalIgnores } from 'eslint/config';
import globals from 'globals';
import typescript from 'typescript-eslint';

const forbid = (files, group, message) => ({
  files,
  rules: { 'no-restricted-imports': ['error', { patterns: [{ group, message }] }] },
});
const APP = ['@/*', '@repair-record/mobile', '**/mobile/**'];
const SERVER = ['@repair-record/server', '**/server/**'];

export default defineConfig(
  globalIgnores(['build', 'server/dist', 'data', 'test-results', 'mobile/{.expo,android,ios}']),
  { files: ['mobile/**/*.{js,ts,tsx}'], extends: [expo] },
  { files: ['**/*.{ts,tsx}'], extends: [typescript.configs.recommended] },
  {
    files: ['**/*.js'],
    ignores: ['mobile/**'],
    languageOptions: { globals: globals.node },
    rules: { 'no-undef': 'error', 'no-unused-vars': 'error' },
  },
  {
    files: ['mobile/**/*.{js,ts,tsx}'],
    // The compiler already resolves every import.
    rules: { 'import/no-unresolved': 'off', 'import/namespace': 'off' },
  },
  { files: ['mobile/**/*.js'], languageOptions: { globals: { ...globals.node, ...globals.jest } } },
  { files: ['mobile/test/**'], rules: { '@typescript-eslint/no-require-imports': 'off' } },
  forbid(
    ['core/src/**'],
    [...APP, ...SERVER, 'node:*', 'react', 'react-*', 'expo', 'expo-*'],
    'core runs on both sides, so it imports neither.',
  ),
  forbid(['server/src/**'], APP, 'The server shares code with the app through core only.'),
  forbid(
    ['mobile/**/*.{ts,tsx}'],
    SERVER,
    'The app shares code with the server through core only.',
  ),
  forbid(
    ['mobile/components/{common,layout}/**'],
    [...SERVER, '**/pages/**', '@/app/*'],
    'The kit and the shell know nothing of pages.',
  ),
  forbid(
    ['mobile/services/**'],
    [...SERVER, '**/components/**', '@/app/*'],
    'Services know nothing of screens.',
  ),
);
