import stylistic from '@stylistic/eslint-plugin';
import reactHooks from 'eslint-plugin-react-hooks';
import {defineConfig} from 'eslint/config';
import typescript from 'typescript-eslint';

const forbidDirectories = (names, message) => ({regex: `^(\\.\\.?|#server|@|@repside)/(\\.\\./)*(${names.join('|')})(/|$)`, message});
const restrictImports = (files, ...patterns) => ({files, rules: {'no-restricted-imports': ['error', {patterns}]}});

const noTooling = {regex: '^(#|(\\.\\./)+)(dev|test)/', message: 'Production code must not import dev/ or test/.'};
const serverBoundaries = [noTooling, forbidDirectories(['mobile'], 'server/ and mobile/ share only contract/.')];
const mobileBoundaries = [noTooling, forbidDirectories(['server'], 'server/ and mobile/ share only contract/.')];

const multilineCommas = Object.fromEntries(['arrays', 'objects', 'imports', 'exports', 'functions'].map((kind) => [kind, 'always-multiline']));

export default defineConfig([
  {ignores: ['**/dist/', '**/.expo/', '.data/', 'test-results/', 'mobile/generated/', '**/*-env.d.ts']},
  typescript.configs.recommended,
  stylistic.configs.customize({semi: true, arrowParens: true, braceStyle: '1tbs', blockSpacing: false, quoteProps: 'as-needed'}),
  {
    rules: {
      '@stylistic/object-curly-spacing': ['error', 'never'],
      '@stylistic/comma-dangle': ['error', {...multilineCommas, generics: 'ignore'}],
      '@stylistic/max-len': ['error', {code: 160, ignoreStrings: true, ignoreTemplateLiterals: true, ignoreRegExpLiterals: true}],
      '@stylistic/jsx-one-expression-per-line': 'off',
      '@stylistic/multiline-ternary': 'off',
      '@typescript-eslint/consistent-type-imports': ['error', {fixStyle: 'inline-type-imports'}],
      '@typescript-eslint/no-unused-vars': ['error', {ignoreRestSiblings: true}],
      eqeqeq: 'error',
    },
  },
  {
    files: ['{server,contract,mobile,dev}/**/*.{ts,tsx}'],
    rules: {'@typescript-eslint/explicit-module-boundary-types': 'error'},
  },
  {files: ['**/*.{js,cjs}', 'test/mobile/**'], rules: {'@typescript-eslint/no-require-imports': 'off'}},
  {
    files: ['{mobile,dev/app}/**/*.{ts,tsx}'],
    plugins: {'react-hooks': reactHooks},
    rules: {'react-hooks/rules-of-hooks': 'error', 'react-hooks/exhaustive-deps': 'error'},
  },
  restrictImports(['contract/**'], noTooling, forbidDirectories(['mobile', 'server'], 'contract/ must not import either side.')),
  restrictImports(['server/**'], ...serverBoundaries),
  restrictImports(['server/{api,jobs}/**'], ...serverBoundaries, forbidDirectories(['db/schema', 'adapters'], 'Call a service.')),
  restrictImports(['server/services/**'], ...serverBoundaries, forbidDirectories(['api', 'jobs', 'adapters'], 'Services use rules, db and ports.')),
  restrictImports(['server/rules/**'], ...serverBoundaries, forbidDirectories(['api', 'jobs', 'adapters', 'services', 'db'], 'Rules do no I/O.')),
  restrictImports(['mobile/**'], ...mobileBoundaries),
  restrictImports(['mobile/{hooks,utils}/**'], ...mobileBoundaries, forbidDirectories(['components/screens'], 'Screens import hooks, not the reverse.')),
  restrictImports(
    ['mobile/components/blocks/**'],
    ...mobileBoundaries,
    forbidDirectories(['components/screens', 'generated/@tanstack', 'generated/sdk.gen'], 'Blocks never fetch and never import screens.'),
  ),
]);
