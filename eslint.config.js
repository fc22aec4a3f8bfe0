import { defineConfig, globalIgnores } from 'eslint/config';
import expoConfig from 'eslint-config-expo/flat.js';
import i18next from 'eslint-plugin-i18next';
import importSort from 'eslint-plugin-simple-import-sort';
import tseslint from 'typescript-eslint';

/** The app's layers, highest first. A layer imports only from the layers after it. */
const LAYERS = ['app', 'pages', 'widgets', 'features', 'entities', 'modules', 'shared'];

const DEV_AND_TEST_IMPORTS = {
  regex: '^(@tamarindo/|(\\.\\./)+((core|server|mobile)/)?)(dev|test)(/|$)',
  message: 'Shipped source must not import from dev/ or test/.',
};

function forbidWorkspaces(...workspaces) {
  return {
    regex: `^(@tamarindo/|(\\.\\./)+)(${workspaces.join('|')})(/|$)`,
    message: `This workspace must not import from ${workspaces.join(' or ')}.`,
  };
}

function restrictImports(files, ...patterns) {
  return {
    files,
    rules: {
      'no-restricted-imports': ['error', { patterns: [DEV_AND_TEST_IMPORTS, ...patterns] }],
    },
  };
}

function restrictLayerImports(layer, layerIndex) {
  const higherLayerImports = LAYERS.slice(0, layerIndex).map((higherLayer) => ({
    regex: `^@/${higherLayer}(/|$)`,
    message: `${layer} must not import from ${higherLayer}: ${LAYERS.join(' -> ')}.`,
  }));
  return restrictImports(
    [`mobile/src/${layer}/**`],
    forbidWorkspaces('server'),
    ...higherLayerImports,
    { regex: '^@/entities/[^/]+/', message: 'Import an entity through its index.ts.' },
    {
      // mobile/modules holds the native module, which is not the src/modules layer.
      regex: `^(\\.\\./)+(${LAYERS.filter((name) => name !== 'modules').join('|')})/`,
      message: 'Import another layer through the "@/" alias.',
    },
  );
}

export default defineConfig(
  globalIgnores(['**/dist/', '**/.expo/', 'mobile/ios/', 'mobile/android/', '**/test-results/']),
  { files: ['mobile/**', 'dev/preview/**'], extends: [expoConfig] },
  tseslint.configs.recommended,
  {
    plugins: { 'import-sort': importSort },
    rules: {
      curly: ['error', 'multi-line'],
      eqeqeq: 'error',
      'no-duplicate-imports': 'error',
      'import-sort/imports': 'error',
      '@typescript-eslint/consistent-type-imports': ['error', { fixStyle: 'inline-type-imports' }],
      '@typescript-eslint/no-unused-vars': [
        'error',
        { argsIgnorePattern: '^_', ignoreRestSiblings: true },
      ],
      // Metro resolves assets only through require().
      '@typescript-eslint/no-require-imports': ['error', { allow: ['\\.(png|webp|ttf|otf|wav)$'] }],
      // tsc and the test runners resolve every import already, and these rules parse all of node_modules.
      'import/no-unresolved': 'off',
      'import/namespace': 'off',
      'import/named': 'off',
      'import/default': 'off',
      'import/export': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
    },
  },
  {
    files: [
      '{core,server,mobile}/src/**',
      'mobile/{modules,plugins}/**',
      'dev/{server,preview,scripts}/**',
    ],
    rules: {
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      '@typescript-eslint/no-non-null-assertion': 'error',
      'no-nested-ternary': 'error',
    },
  },
  {
    // Jest's module factories can only use require().
    files: ['mobile/test/**'],
    rules: { '@typescript-eslint/no-require-imports': 'off' },
  },
  {
    files: ['mobile/src/**/*.tsx'],
    plugins: { i18next },
    rules: {
      'i18next/no-literal-string': [
        'error',
        {
          mode: 'jsx-only',
          callees: { exclude: ['t', 'getFieldProps', 'AppError', 'hasErrorCode'] },
          'jsx-attributes': {
            include: [
              'aria-label',
              'accessibility(Label|Hint)',
              'label',
              'title',
              'placeholder',
              'message',
            ],
          },
        },
      ],
    },
  },
  restrictImports(['core/src/**'], forbidWorkspaces('server', 'mobile')),
  restrictImports(['server/src/**'], forbidWorkspaces('mobile')),
  restrictImports(['mobile/*.ts', 'mobile/{src,modules,plugins}/**'], forbidWorkspaces('server')),
  LAYERS.map(restrictLayerImports),
);
