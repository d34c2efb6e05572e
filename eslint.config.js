const { readdirSync } = require('node:fs');
const path = require('node:path');

const { defineConfig, globalIgnores } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');

/** The directories of src/ that each directory of src/ may import, besides itself. */
const ALLOWED_IMPORTS = {
  app: ['features'],
  features: ['components', 'services', 'store', 'platform', 'i18n', 'utils', 'constants'],
  components: ['i18n', 'utils', 'constants'],
  services: ['store', 'platform', 'utils', 'constants'],
  store: ['utils', 'constants'],
  platform: ['i18n', 'utils', 'constants'],
  i18n: ['utils', 'constants'],
  utils: ['constants'],
  constants: [],
};

const layerZones = Object.entries(ALLOWED_IMPORTS).map(([layer, allowedLayers]) => ({
  target: `./src/${layer}`,
  from: './src',
  // The generated API contract has no logic, so every layer may read it.
  except: [layer, ...allowedLayers, 'services/generated', 'global.css'].map((name) => `./${name}`),
}));

const featureZones = readdirSync(path.join(__dirname, 'src/features')).map((feature) => ({
  target: `./src/features/${feature}`,
  from: './src/features',
  except: [...new Set([`./${feature}`, './segments'])],
}));

const releaseZone = {
  target: ['./src', './index.ts'],
  from: ['./dev', './test', './e2e', './server'],
};

const TEST_FILES = ['test/**', 'e2e/**', '**/*.test.{ts,tsx}'];

module.exports = defineConfig([
  globalIgnores(['server', '**/dist', '**/.expo', 'android', 'ios', 'playwright-report']),
  expoConfig,
  {
    settings: { 'import/resolver': { typescript: true } },
    rules: {
      // TypeScript checks these, and the plugin parses every imported package to repeat it.
      'import/namespace': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
      'import/order': [
        'error',
        {
          groups: ['builtin', 'external', 'internal', ['parent', 'sibling', 'index']],
          pathGroups: [{ pattern: '@/**', group: 'internal' }],
          alphabetize: { order: 'asc', caseInsensitive: true },
          'newlines-between': 'always',
        },
      ],
    },
  },
  {
    files: ['**/*.js'],
    languageOptions: { globals: { __dirname: 'readonly' } },
  },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: TEST_FILES,
    rules: {
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      '@typescript-eslint/no-explicit-any': 'error',
      'import/no-restricted-paths': [
        'error',
        { basePath: __dirname, zones: [...layerZones, ...featureZones, releaseZone] },
      ],
    },
  },
  {
    files: ['src/**'],
    rules: {
      'no-console': 'error',
      'no-restricted-globals': ['error', '__DEV__', 'document', 'localStorage'],
      'no-restricted-imports': [
        'error',
        { name: 'date-fns', message: 'Import date-fns/<function>: Metro bundles a whole index.' },
        { name: '@expo/vector-icons', message: 'Use Icon: the index bundles every icon font.' },
      ],
    },
  },
]);
