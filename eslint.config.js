import js from '@eslint/js';
import reactHooks from 'eslint-plugin-react-hooks';
import {defineConfig, globalIgnores} from 'eslint/config';
import typescript from 'typescript-eslint';

const TESTS = ['**/*.test.{ts,tsx}', '**/*.spec.ts'];
const RELATIVE_IMPORT = {regex: '^\\.', message: 'Import from the workspace root, as in @skyperch/domain/tiers.'};

/** What each workspace's source may import of ours. Only tests, e2e and bench reach the stand-ins in dev. */
const ALLOWED_IMPORTS = {
  domain: ['domain/'],
  server: ['server/', 'domain/'],
  map: ['map/', 'domain/'],
  app: ['app/', 'domain/', 'map/page$', 'map/data/', 'map/messages/'],
};

const workspaceBoundaries = Object.entries(ALLOWED_IMPORTS).map(([workspace, allowed]) => ({
  files: [`${workspace}/**`],
  ignores: TESTS,
  rules: {
    'no-restricted-imports': ['error', {patterns: [RELATIVE_IMPORT, {regex: `^@skyperch/(?!${allowed.join('|')})`, message: `${workspace} may not depend on this workspace.`}]}],
  },
}));

export default defineConfig(
  globalIgnores(['**/dist/', '**/.cache/', '**/.expo/']),
  js.configs.recommended,
  typescript.configs.recommendedTypeChecked,
  {
    languageOptions: {parserOptions: {projectService: true}},
    linterOptions: {reportUnusedDisableDirectives: 'error'},
    rules: {
      eqeqeq: 'error',
      'no-console': 'error',
      'no-restricted-imports': ['error', {patterns: [RELATIVE_IMPORT]}],
      '@typescript-eslint/explicit-function-return-type': ['error', {allowExpressions: true}],
      '@typescript-eslint/no-empty-object-type': ['error', {allowInterfaces: 'with-single-extends'}],
      '@typescript-eslint/no-namespace': ['error', {allowDeclarations: true}],
      '@typescript-eslint/no-non-null-assertion': 'error',
      '@typescript-eslint/no-unused-vars': ['error', {argsIgnorePattern: '^_', ignoreRestSiblings: true}],
    },
  },
  workspaceBoundaries,
  {
    files: ['app/**/*.{ts,tsx}', 'dev/app/**/*.{ts,tsx}'],
    plugins: {'react-hooks': reactHooks},
    rules: {
      'react-hooks/rules-of-hooks': 'error',
      'react-hooks/exhaustive-deps': 'error',
      'no-restricted-syntax': ['error', {selector: 'JSXAttribute > JSXExpressionContainer > :function', message: 'Name the handler instead of writing it inline.'}],
    },
  },
  {
    files: ['app/**', 'dev/app/**', 'domain/**'],
    rules: {'no-restricted-properties': ['error', {property: 'toSorted', message: 'Hermes lacks it: sort a copy.'}]},
  },
  {files: ['bench/**', 'dev/commands/**', '**/scripts/**'], rules: {'no-console': 'off'}},
  {
    files: [...TESTS, '**/*.{js,cjs,mjs}'],
    extends: [typescript.configs.disableTypeChecked],
    rules: {'@typescript-eslint/explicit-function-return-type': 'off', '@typescript-eslint/no-non-null-assertion': 'off'},
  },
  {files: ['**/*.cjs'], languageOptions: {sourceType: 'commonjs', globals: {process: 'readonly'}}, rules: {'@typescript-eslint/no-require-imports': 'off'}},
);
