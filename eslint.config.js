const { defineConfig } = require('eslint/config');
const expo = require('eslint-config-expo/flat');
const globals = require('globals');

// A folder may import from those before it, never from those after.
const LAYERS = [
  'collage',
  'constants',
  'i18n',
  'services',
  'stores',
  'context',
  'hooks',
  'components',
  'features',
  'app',
].map((layer) => `src/${layer}`);
const FEATURES = ['drafts', 'editor', 'export', 'quiz', 'settings'];

const zones = [
  ...LAYERS.slice(0, -1).map((target, index) => ({ target, from: LAYERS.slice(index + 1) })),
  ...FEATURES.map((name) => ({
    target: `src/features/${name}`,
    from: 'src/features',
    except: [name],
    message: 'Features meet in screens.',
  })),
  {
    target: [
      ...LAYERS.filter((layer) => layer !== 'src/services'),
      'src/services/*.ts',
      'src/services/storage',
    ],
    from: 'src/services/device',
    message: 'Only entry points choose services.',
  },
  { target: ['src', 'index.ts'], from: ['dev', 'test'] },
];

module.exports = defineConfig([
  { ignores: ['**/dist', '**/.expo', 'android', 'ios', 'test-results', 'coverage'] },
  expo,
  {
    rules: {
      'import/no-restricted-paths': ['error', { zones }],
      'import/order': [
        'error',
        {
          groups: ['builtin', 'external', 'internal', ['parent', 'sibling', 'index']],
          pathGroups: [{ pattern: '@/**', group: 'internal' }],
          pathGroupsExcludedImportTypes: [],
          'newlines-between': 'always',
          alphabetize: { order: 'asc', caseInsensitive: true },
        },
      ],
    },
  },
  {
    files: ['**/*.{ts,tsx,mts}'],
    languageOptions: { parser: require('@typescript-eslint/parser') },
  },
  {
    files: ['**/*.{ts,tsx}'],
    rules: {
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      '@typescript-eslint/no-explicit-any': 'error',
    },
  },
  { files: ['**/*.js'], languageOptions: { globals: globals.node } },
  { files: ['test/**/*.js'], languageOptions: { globals: globals.jest } },
]);
