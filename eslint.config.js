import expoConfig from 'eslint-config-expo/flat.js';
import { defineConfig, globalIgnores } from 'eslint/config';
import { parser } from 'typescript-eslint';

const TEST_FILES = ['**/*.test.{ts,tsx}', '**/testing/**', 'e2e/**'];

const CORE = './packages/core/src';
const CORE_FOUNDATION = ['model', 'geo', 'io'];
const CORE_USE_CASES = [
  'import-export',
  'merge',
  'recovery',
  'map-catalog',
  'tracking',
  'collection',
  'search',
  'analysis',
  'diagnostics',
  'packaged-layers',
];
const toCorePaths = (directories) => directories.map((directory) => `${CORE}/${directory}`);

const NATIVE_MODULES = [
  'expo-*',
  '!expo-font',
  '!expo-status-bar',
  '@maplibre/maplibre-react-native',
  '@react-native-community/*',
  'newrelic-react-native-agent',
  'react-native-quick-crypto',
  'react-native-share',
  'react-native-zip-archive',
];

export default defineConfig(
  globalIgnores(['**/dist', '**/.expo', 'apps/mobile/{android,ios}', 'apps/preview/public']),
  expoConfig,
  {
    files: ['**/*.{ts,tsx}'],
    rules: {
      '@typescript-eslint/no-explicit-any': 'error',
      '@typescript-eslint/consistent-type-imports': 'error',
      // tsc checks that imports resolve and that their names exist.
      'import/no-unresolved': 'off',
      'import/named': 'off',
      'import/namespace': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
    },
  },
  {
    files: ['{apps,packages}/*/src/**/*.{ts,tsx}', 'scripts/**/*.ts', 'bench/**/*.ts'],
    ignores: TEST_FILES,
    languageOptions: { parser, parserOptions: { projectService: true } },
    rules: {
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      '@typescript-eslint/no-floating-promises': 'error',
      '@typescript-eslint/no-non-null-assertion': 'error',
      '@typescript-eslint/switch-exhaustiveness-check': [
        'error',
        { considerDefaultExhaustiveForUnions: true },
      ],
      'import/no-cycle': ['error', { ignoreExternal: true }],
      'import/no-restricted-paths': [
        'error',
        {
          zones: [
            {
              target: toCorePaths(CORE_FOUNDATION),
              from: toCorePaths(['storage', 'formats', ...CORE_USE_CASES]),
            },
            { target: `${CORE}/formats`, from: toCorePaths(['storage', ...CORE_USE_CASES]) },
            { target: `${CORE}/storage`, from: toCorePaths(['formats', ...CORE_USE_CASES]) },
            { target: './packages', from: './apps' },
            { target: './apps/mobile', from: ['./apps/preview', './packages/node-adapters'] },
            {
              target: [
                './apps/mobile/src/!(adapters)/**/*',
                './apps/mobile/src/*.tsx',
                './apps/preview/**/*',
              ],
              from: './apps/mobile/src/adapters',
              message: 'Only apps/mobile/index.ts imports the native adapters.',
            },
            { target: './apps/mobile/src/ui', from: './apps/mobile/src/screens' },
          ],
        },
      ],
    },
  },
  {
    files: ['packages/core/src/**'],
    ignores: TEST_FILES,
    rules: {
      'no-restricted-imports': [
        'error',
        {
          patterns: [
            { group: ['node:*', 'react*', 'expo', 'expo-*'], message: 'Core runs on every host.' },
          ],
        },
      ],
    },
  },
  {
    files: ['apps/mobile/src/**'],
    ignores: ['apps/mobile/src/adapters/**', ...TEST_FILES],
    rules: {
      'no-restricted-imports': [
        'error',
        {
          paths: [
            {
              name: 'lucide-react-native',
              allowTypeImports: true,
              message: 'Import icons one by one.',
            },
          ],
          patterns: [{ group: NATIVE_MODULES, message: 'Reach native modules through Services.' }],
        },
      ],
      'no-restricted-properties': [
        'error',
        { object: 'storage', property: 'database', message: 'SQL belongs in a core repository.' },
      ],
      'no-restricted-globals': [
        'error',
        'window',
        'document',
        'localStorage',
        'navigator',
        'fetch',
      ],
    },
  },
);
