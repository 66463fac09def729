import { defineConfig, globalIgnores } from 'eslint/config';
import expoConfig from 'eslint-config-expo/flat.js';
import typescript from 'typescript-eslint';

const TEST_FILES = ['**/test/**', 'acceptance/**'];

const NO_STAND_INS = {
  regex: '(^|/)(dev|test|acceptance|bench)/',
  message: 'Production code imports nothing from dev/ or from tests.',
};
const NO_SERVER = { regex: '(^|/)server(/|$)', message: 'Only the server imports the server.' };
const NO_MOBILE = { regex: '(^|/)mobile(/|$)', message: 'Only the app imports the app.' };
const NO_ICON_INDEX = {
  regex: '^phosphor-react-native$',
  allowTypeImports: true,
  message: 'Import phosphor-react-native/src/icons/<Name>. The package root adds 5.6 MB.',
};
const NO_DRIZZLE = { regex: '^drizzle-orm', message: 'Only repositories use Drizzle.' };

function restrictImports(files, ...patterns) {
  return {
    files: [files],
    rules: { 'no-restricted-imports': ['error', { patterns: [NO_STAND_INS, ...patterns] }] },
  };
}

/** The direction is app → ui → state → api → core, and only entry points import adapters. */
function restrictAppLayer(layer, forbiddenLayers) {
  return restrictImports(`mobile/${layer}/**`, NO_SERVER, NO_ICON_INDEX, {
    regex: `^(\\.\\./)+(${forbiddenLayers.join('|')})(/|$)`,
    message: `${layer}/ must not import ${forbiddenLayers.join(', ')}.`,
  });
}

export default defineConfig(
  globalIgnores(['**/dist', '**/.build', '**/.expo', 'mobile/android', 'mobile/ios']),
  expoConfig,
  {
    rules: {
      eqeqeq: 'error',
      'max-params': ['error', 3],
      // tsc checks these, and it understands package exports.
      'import/no-unresolved': 'off',
      'import/named': 'off',
      'import/namespace': 'off',
      'import/default': 'off',
      'import/export': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
      'import/order': [
        'error',
        {
          groups: ['builtin', ['external', 'internal'], 'parent', 'sibling', 'index'],
          alphabetize: { order: 'asc', caseInsensitive: true },
        },
      ],
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: [...TEST_FILES, 'vitest.config.ts'],
    extends: [typescript.configs.recommended],
    languageOptions: {
      parserOptions: {
        project: ['core/tsconfig.json', 'tsconfig.json', 'tsconfig.app.json'],
        tsconfigRootDir: import.meta.dirname,
      },
    },
    rules: {
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      '@typescript-eslint/no-floating-promises': 'error',
      '@typescript-eslint/no-non-null-assertion': 'error',
      '@typescript-eslint/no-require-imports': ['error', { allow: ['\\.png$'] }],
      '@typescript-eslint/switch-exhaustiveness-check': 'error',
      'no-empty': 'error',
    },
  },
  {
    // Metro inlines environment variables, but Node does not.
    ignores: ['mobile/**', 'dev/browser/**', 'dev/phone/**'],
    rules: { 'expo/no-env-var-destructuring': 'off', 'expo/no-dynamic-env-var': 'off' },
  },
  {
    // Nest injects through constructor and handler parameters.
    files: ['server/src/**/*.{service,controller}.ts'],
    rules: { 'max-params': 'off' },
  },
  {
    // Vitest reads a fixture's dependencies from its destructuring pattern, which may be empty.
    files: TEST_FILES,
    rules: { 'no-empty-pattern': 'off' },
  },
  {
    // Node has these and Hermes does not, so no test would notice them.
    files: ['core/src/**', 'mobile/**'],
    ignores: TEST_FILES,
    rules: {
      'no-restricted-globals': ['error', 'crypto', 'Buffer'],
      'no-restricted-properties': [
        'error',
        { property: 'toSorted' },
        { property: 'groupBy' },
        { object: 'Intl', allowProperties: ['Collator', 'DateTimeFormat', 'NumberFormat'] },
      ],
      'no-restricted-syntax': [
        'error',
        {
          selector:
            'MemberExpression[object.callee.property.name=/^(keys|values|entries)$/][object.arguments.length=0]',
          message: 'Hermes has no iterator helpers. Convert the iterator to an array first.',
        },
      ],
    },
  },
  restrictImports('core/src/**', NO_SERVER, NO_MOBILE, {
    regex: '^(node:|react|expo)',
    message: 'core runs on both the phone and the server.',
  }),
  restrictImports('server/src/**', NO_MOBILE),
  restrictImports('server/src/**/*.service.ts', NO_MOBILE, NO_DRIZZLE),
  restrictImports('server/src/**/*.controller.ts', NO_MOBILE, NO_DRIZZLE, {
    regex: '\\.repository$',
    message: 'A controller calls a service.',
  }),
  restrictImports('mobile/*.{ts,tsx}', NO_SERVER),
  restrictAppLayer('adapters', ['app']),
  restrictAppLayer('app', ['adapters']),
  restrictAppLayer('ui', ['adapters', 'app']),
  restrictAppLayer('state', ['adapters', 'app', 'ui']),
  restrictAppLayer('api', ['adapters', 'app', 'ui', 'state', 'theme', 'i18n']),
  restrictAppLayer('theme', ['adapters', 'app', 'ui', 'state', 'api', 'i18n']),
  restrictAppLayer('i18n', ['adapters', 'app', 'ui', 'state', 'api', 'theme']),
);
