import expoConfig from 'eslint-config-expo/flat.js';
import { defineConfig, globalIgnores } from 'eslint/config';
import globals from 'globals';
import { configs as typescriptConfigs } from 'typescript-eslint';

const TEST_FILES = ['**/*.{test,spec,bench}.{ts,tsx}', '**/testing/**', '**/tests/**', 'e2e/**'];

const APP_LAYERS = [
  ['screens'],
  ['components'],
  ['hooks'],
  ['store'],
  ['services'],
  ['api', 'domain'],
];

const getAppDirectory = (name) => `mobile/src/${name}`;

const layerZones = APP_LAYERS.slice(1).map((layer, index) => ({
  target: layer.map(getAppDirectory),
  from: APP_LAYERS.slice(0, index + 1)
    .flat()
    .map(getAppDirectory),
  message: `Imports point one way: ${APP_LAYERS.join(' → ')}.`,
}));

const shippedCodeZone = {
  target: ['mobile', 'backoffice'],
  from: ['dev', 'e2e', 'benchmarks'],
  message: 'Shipped code must build without the development tooling.',
};

function restrictPaths(zones) {
  return ['error', { basePath: import.meta.dirname, zones }];
}

export default defineConfig([
  globalIgnores([
    '**/.expo/',
    '**/dist/',
    '**/generated/',
    '{mobile,dev/app}/{android,ios}/',
    'dev/.state/',
    'playwright-report/',
    'server/',
    'test-results/',
  ]),
  expoConfig,
  {
    settings: { react: { version: '19.2' } },
    rules: {
      'import/no-restricted-paths': restrictPaths([shippedCodeZone]),
      // Playwright requires a fixture's first parameter to be an object pattern.
      'no-empty-pattern': ['error', { allowObjectPatternsAsParameters: true }],
      'no-nested-ternary': 'error',
    },
  },
  { files: ['**/*.{js,cjs,mjs}'], languageOptions: { globals: globals.node } },
  {
    files: ['**/*.{ts,tsx,mts}'],
    extends: [typescriptConfigs.recommended],
    rules: {
      '@typescript-eslint/no-namespace': ['error', { allowDeclarations: true }],
      // The type checker and the test runners report these, and faster.
      'import/namespace': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
      'import/no-unresolved': 'off',
    },
  },
  {
    files: ['**/*.{ts,tsx,mts}'],
    ignores: TEST_FILES,
    rules: {
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      'import/no-restricted-paths': restrictPaths([shippedCodeZone, ...layerZones]),
    },
  },
]);
