import expo from 'eslint-config-expo/flat.js';
import { defineConfig, globalIgnores } from 'eslint/config';
import globals from 'globals';

// Each layer may import only those after it. Screens and hooks get services through context.
const LAYERS = ['navigation', 'screens', 'components', 'hooks', 'utils', 'constants', 'sync'].map(
  (name) => `src/${name}`,
);

const zones = [
  { target: ['src', 'functions', 'App.js', 'index.js'], from: ['dev', 'test'] },
  { target: 'functions', from: 'src' },
  { target: 'functions/domain', from: 'functions', except: ['./domain'] },
  { target: 'src', from: 'functions', except: ['./domain'] },
  { target: 'src/services', from: LAYERS.slice(0, -1) },
  ...LAYERS.map((target, index) => ({ target, from: ['src/services', ...LAYERS.slice(0, index)] })),
];

const forbid = (...group) => ({ 'no-restricted-imports': ['error', { patterns: [{ group }] }] });

export default defineConfig([
  globalIgnores(['test/.run', '**/.expo', 'android', 'ios']),
  expo,
  {
    rules: {
      'no-unused-vars': ['error', { ignoreRestSiblings: true }],
      'import/no-restricted-paths': ['error', { zones }],
    },
  },
  {
    files: ['src/**', 'App.js', 'index.js'],
    ignores: ['src/services/report.js'],
    rules: { 'no-console': 'error' },
  },
  { files: ['src/**'], ignores: ['src/services/**'], rules: forbid('firebase/*') },
  { files: ['src/sync/**', 'functions/domain/**'], rules: forbid('firebase*', 'react*', 'expo*') },
  { files: ['{dev,functions,test}/**/*.{js,jsx,cjs}'], languageOptions: { globals: globals.node } },
  { files: ['test/native/**'], languageOptions: { globals: globals.jest } },
]);
