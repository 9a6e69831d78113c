const { defineConfig, globalIgnores } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');
const reactNative = require('eslint-plugin-react-native');
const globals = require('globals');
const typescript = require('typescript-eslint');

const UI_LAYERS = ['hooks', 'providers', 'services', 'lib', 'constants', 'domain'];

/** The root directories that each directory may import, besides itself. */
const ALLOWED_IMPORTS = {
  app: ['components', ...UI_LAYERS],
  components: ['assets', ...UI_LAYERS],
  hooks: UI_LAYERS,
  providers: UI_LAYERS,
  platform: ['lib', 'constants', 'domain'],
  services: ['lib', 'domain'],
  lib: ['locales', 'constants', 'domain'],
  constants: [],
  domain: [],
  server: ['domain'],
};

const PLATFORM_FREE_DIRECTORIES = ['services', 'lib', 'constants', 'domain', 'server'];

const layerRules = Object.entries(ALLOWED_IMPORTS).map(([directory, allowed]) => {
  const patterns = [
    {
      regex: `^@/(?!(${[directory, ...allowed].join('|')})/)`,
      message: `${directory}/ may not import this layer.`,
    },
    { regex: '^\\.', message: 'Import through @/.' },
  ];
  if (PLATFORM_FREE_DIRECTORIES.includes(directory)) {
    patterns.push({ regex: '^@?(react|expo)', message: `${directory}/ must run under Node.` });
  }
  return { files: [`${directory}/**`], rules: { 'no-restricted-imports': ['error', { patterns }] } };
});

module.exports = defineConfig([
  globalIgnores(['dist', '**/.expo', 'dev/public', 'test-results', '**/expo-env.d.ts']),
  expoConfig,
  {
    plugins: { 'react-native': reactNative },
    rules: {
      'import/order': [
        'error',
        {
          groups: ['builtin', 'external', 'internal', ['parent', 'sibling']],
          alphabetize: { order: 'asc' },
          'newlines-between': 'always',
        },
      ],
      // A browser renders bare text inside a View; a phone crashes.
      'react-native/no-raw-text': ['error', { skip: ['Amount'] }],
      // TypeScript checks these, and much faster.
      'import/default': 'off',
      'import/named': 'off',
      'import/namespace': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
    },
    settings: { 'import/internal-regex': '^@/' },
  },
  { files: ['**/*.js', 'test/**'], languageOptions: { globals: { ...globals.node, ...globals.jest } } },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: ['test/**', 'bench/peers/**'],
    languageOptions: { parser: typescript.parser, parserOptions: { project: './tsconfig.json' } },
    rules: {
      '@typescript-eslint/consistent-type-imports': 'error',
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      '@typescript-eslint/no-explicit-any': 'error',
      '@typescript-eslint/no-floating-promises': 'error',
      '@typescript-eslint/no-misused-promises': 'error',
      '@typescript-eslint/no-unsafe-argument': 'error',
      '@typescript-eslint/no-unsafe-assignment': 'error',
      '@typescript-eslint/no-unsafe-return': 'error',
    },
  },
  // The types of Drizzle's column builders can only be inferred.
  {
    files: ['**/database/**/columns.ts'],
    rules: { '@typescript-eslint/explicit-function-return-type': 'off' },
  },
  // The peers' packages are not part of the root install.
  { files: ['bench/peers/**'], rules: { 'import/no-unresolved': 'off' } },
  ...layerRules,
]);
