import js from '@eslint/js';
import {createTypeScriptImportResolver} from 'eslint-import-resolver-typescript';
import {importX} from 'eslint-plugin-import-x';
import reactHooks from 'eslint-plugin-react-hooks';
import {defineConfig, globalIgnores} from 'eslint/config';
import globals from 'globals';
import {readdirSync} from 'node:fs';
import tseslint from 'typescript-eslint';

/** For each directory of src, the other directories that it may import. */
const ALLOWED_IMPORTS = {
  domain: [],
  services: ['domain'],
  theme: ['domain'],
  format: ['domain', 'services'],
  platform: ['domain', 'services'],
  store: ['domain', 'services'],
  actions: ['domain', 'services', 'format', 'store'],
  hooks: ['domain', 'services', 'format', 'store', 'actions', 'theme'],
  components: ['domain', 'services', 'format', 'store', 'actions', 'theme', 'hooks'],
  screens: ['domain', 'services', 'format', 'store', 'actions', 'theme', 'hooks', 'components'],
  navigation: ['domain', 'services', 'format', 'theme', 'hooks', 'components', 'screens'],
};

const layerZones = Object.entries(ALLOWED_IMPORTS).map(([layer, allowedLayers]) => ({
  target: `src/${layer}`,
  from: 'src',
  except: [layer, ...allowedLayers],
}));

const screenZones = readdirSync(new URL('src/screens', import.meta.url)).map(screen => ({
  target: `src/screens/${screen}`,
  from: 'src/screens',
  except: [screen],
}));

const NETWORK_GLOBALS = ['fetch', 'XMLHttpRequest', 'WebSocket', 'EventSource', 'navigator'];
const TEST_FILES = ['**/*.test.{ts,tsx}', 'test/**'];

export default defineConfig(
  globalIgnores(['build', 'coverage', 'ios', 'test-results', 'vendor']),
  js.configs.recommended,
  {files: ['**/*.{js,mjs}'], languageOptions: {globals: globals.node}},
  {
    files: ['**/*.{ts,tsx,mts}'],
    extends: [
      tseslint.configs.strictTypeChecked,
      tseslint.configs.stylisticTypeChecked,
      reactHooks.configs.flat.recommended,
    ],
    languageOptions: {parserOptions: {project: 'tsconfig.eslint.json'}},
    rules: {
      curly: ['error', 'multi-line'],
      eqeqeq: 'error',
      '@typescript-eslint/consistent-type-imports': 'error',
      '@typescript-eslint/no-confusing-void-expression': ['error', {ignoreArrowShorthand: true}],
      '@typescript-eslint/restrict-template-expressions': ['error', {allowNumber: true, allowNullish: false}],
      '@typescript-eslint/switch-exhaustiveness-check': 'error',
    },
  },
  {
    files: ['src/**/*.{ts,tsx}'],
    ignores: TEST_FILES,
    plugins: {'import-x': importX},
    settings: {
      'import-x/extensions': ['.ts', '.tsx'],
      'import-x/resolver-next': [createTypeScriptImportResolver()],
    },
    rules: {
      '@typescript-eslint/explicit-function-return-type': ['error', {allowExpressions: true}],
      'import-x/no-cycle': ['error', {ignoreExternal: true}],
      'import-x/no-restricted-paths': [
        'error',
        {
          zones: [
            ...layerZones,
            ...screenZones,
            {target: 'src/*.tsx', from: 'src/platform'},
            {target: 'src', from: ['bench', 'dev', 'test']},
          ],
        },
      ],
      'no-restricted-globals': [
        'error',
        {
          globals: NETWORK_GLOBALS.map(name => ({name, message: 'The app makes no network requests.'})),
          checkGlobalObject: true,
          globalObjects: ['global'],
        },
      ],
    },
  },
  {
    // React Navigation's types need type aliases and a global namespace.
    files: ['src/navigation/routes.ts'],
    rules: {
      '@typescript-eslint/consistent-type-definitions': 'off',
      '@typescript-eslint/no-namespace': 'off',
    },
  },
  {
    // Tests have no type annotations, and fakes implement asynchronous interfaces synchronously.
    files: TEST_FILES,
    rules: {
      '@typescript-eslint/no-unsafe-argument': 'off',
      '@typescript-eslint/no-unsafe-assignment': 'off',
      '@typescript-eslint/no-unsafe-call': 'off',
      '@typescript-eslint/no-unsafe-member-access': 'off',
      '@typescript-eslint/no-unsafe-return': 'off',
      '@typescript-eslint/require-await': 'off',
    },
  },
);
