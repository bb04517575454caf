const expoConfig = require('eslint-config-expo/flat');
const { defineConfig, globalIgnores } = require('eslint/config');
const typescriptEslint = require('typescript-eslint');

const FEATURES = [
  'home',
  'activity',
  'itemDetail',
  'debate',
  'recordSearch',
  'member',
  'summary',
  'upgrade',
  'settings',
];

// A layer imports only the layers after it. Features share one rank and never import each other.
const LAYERS = [
  ['navigation'],
  ['profile'],
  FEATURES,
  ['components'],
  ['theme'],
  ['queries'],
  ['store'],
  ['services'],
  ['api'],
  ['billing'],
  ['model'],
];

const layerZones = LAYERS.flatMap((directories, rank) =>
  directories.map((directory) => ({
    target: `./app/${directory}`,
    from: LAYERS.slice(0, rank + 1)
      .flat()
      .filter((other) => other !== directory)
      .map((other) => `./app/${other}`)
      .concat('./app/App.tsx'),
  })),
);

const HERMES_MESSAGE = 'Hermes does not implement this API.';

module.exports = defineConfig([
  globalIgnores(['**/dist/', '**/.expo/', 'ios/', 'android/', 'screenshots/']),
  expoConfig,
  { settings: { 'import/internal-regex': '^@/' } },
  {
    files: ['**/*.ts', '**/*.tsx'],
    rules: {
      ...typescriptEslint.configs.strict.at(-1).rules,
      '@typescript-eslint/consistent-type-imports': ['error', { fixStyle: 'inline-type-imports' }],
      'import/order': [
        'error',
        {
          groups: ['builtin', 'external', 'internal', 'parent', 'sibling'],
          alphabetize: { order: 'asc', caseInsensitive: true },
        },
      ],
    },
  },
  {
    files: ['**/*.ts', '**/*.tsx'],
    ignores: ['**/*.test.ts', '**/*.test.tsx'],
    rules: {
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
    },
  },
  {
    files: ['index.ts', 'app/**'],
    languageOptions: { parserOptions: { projectService: true } },
    rules: {
      'no-console': 'error',
      'import/no-cycle': ['error', { ignoreExternal: true }],
      '@typescript-eslint/no-floating-promises': 'error',
      '@typescript-eslint/switch-exhaustiveness-check': 'error',
      'import/no-restricted-paths': [
        'error',
        {
          zones: [...layerZones, { target: ['./app', './index.ts'], from: ['./dev', './test'] }],
        },
      ],
      'no-restricted-imports': [
        'error',
        { name: '@expo/vector-icons', message: 'Import @expo/vector-icons/Ionicons.' },
      ],
    },
  },
  {
    files: ['app/**', 'dev/**', 'test/fakes/**'],
    rules: {
      'no-restricted-properties': [
        'error',
        { property: 'toSorted', message: HERMES_MESSAGE },
        { object: 'RegExp', property: 'escape', message: HERMES_MESSAGE },
        ...['Segmenter', 'RelativeTimeFormat', 'PluralRules', 'ListFormat'].map((property) => ({
          object: 'Intl',
          property,
          message: HERMES_MESSAGE,
        })),
      ],
      'no-restricted-syntax': [
        'error',
        { selector: 'Literal[regex.flags=/v/]', message: HERMES_MESSAGE },
      ],
    },
  },
  {
    files: ['**/*.js'],
    languageOptions: { globals: { __dirname: 'readonly' } },
  },
]);
