import js from '@eslint/js';
import { defineConfig } from 'eslint/config';
import typescript from 'typescript-eslint';

/** The directories of src/ that each one may import. */
const ALLOWED_IMPORTS = {
  routers: ['middleware', 'services', 'schemas', 'core'],
  middleware: ['services', 'schemas', 'db', 'core'],
  workers: ['services', 'core'],
  services: ['models', 'schemas', 'db', 'core'],
  schemas: ['core'],
  models: ['core'],
  db: ['core'],
  integrations: ['core'],
  core: [],
};
const EXPRESS_LAYERS = ['routers', 'middleware'];
/** These describe lower layers' values without depending on their code. */
const TYPE_IMPORTING_LAYERS = ['core', 'models'];

const NON_PRODUCTION_PATTERN = {
  regex: '^(\\.\\./)+(dev|tests|benchmarks|scripts)/',
  message: 'The production build compiles src/ alone.',
};

function createBoundaryConfig([layer, allowedLayers]) {
  const forbiddenLayers = Object.keys(ALLOWED_IMPORTS).filter(
    (name) => name !== layer && !allowedLayers.includes(name),
  );
  const layerPattern = {
    regex: `^(\\.\\./)+(${forbiddenLayers.join('|')})/`,
    allowTypeImports: TYPE_IMPORTING_LAYERS.includes(layer),
    message: `${layer}/ may import only: ${allowedLayers.join(', ') || 'packages'}.`,
  };
  const paths = EXPRESS_LAYERS.includes(layer)
    ? []
    : [{ name: 'express', message: 'Only routers/ and middleware/ handle HTTP.' }];
  return {
    files: [`src/${layer}/**`],
    rules: {
      '@typescript-eslint/no-restricted-imports': [
        'error',
        { paths, patterns: [NON_PRODUCTION_PATTERN, layerPattern] },
      ],
    },
  };
}

export default defineConfig(
  { ignores: ['dist'] },
  js.configs.recommended,
  typescript.configs.recommended,
  {
    files: ['{src,dev,scripts,benchmarks}/**/*.ts'],
    extends: [typescript.configs.recommendedTypeChecked],
    languageOptions: {
      parserOptions: { projectService: true, tsconfigRootDir: import.meta.dirname },
    },
    rules: {
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
    },
  },
  {
    rules: {
      '@typescript-eslint/no-unused-vars': [
        'error',
        { argsIgnorePattern: '^_', ignoreRestSiblings: true },
      ],
      eqeqeq: 'error',
      'max-lines': ['error', { max: 250, skipBlankLines: true }],
    },
  },
  {
    files: ['src/**'],
    rules: {
      '@typescript-eslint/no-restricted-imports': ['error', { patterns: [NON_PRODUCTION_PATTERN] }],
    },
  },
  Object.entries(ALLOWED_IMPORTS).map(createBoundaryConfig),
);
