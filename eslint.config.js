/** Expo's rules, the layering of the folders, and what Hermes lacks. */
const expo = require('eslint-config-expo/flat');
const { defineConfig } = require('eslint/config');

/** A folder imports only from its own row and the rows below it. */
const LAYERS = [
  ['app'],
  ['components'],
  ['hooks', 'contexts'],
  ['store'],
  ['services'],
  ['core/formats', 'core/tools'],
  ['core/drawing'],
  ['core/plan', 'core/furniture'],
  ['core/geometry', 'core/units'],
  ['data', 'config', 'types'],
];
const FIRST_PURE_LAYER = LAYERS.findIndex((row) => row[0].startsWith('core/'));

const FRAMEWORKS = {
  regex: '^(react|expo|redux|@react|@expo|@reduxjs|@shopify)',
  message: 'core/ and the folders below it stay free of React, Expo and Redux.',
};
const PARENT_PATHS = { regex: '^\\.\\./', message: 'Import from another folder with @/.' };
const ALL_ICON_FONTS = { regex: '^@expo/vector-icons$', message: 'This ships every icon font. Import Ionicons alone.' };

const layerRules = LAYERS.map((row, index) => {
  const above = LAYERS.slice(0, index).flat();
  const patterns = [PARENT_PATHS, index >= FIRST_PURE_LAYER ? FRAMEWORKS : ALL_ICON_FONTS];
  if (above.length > 0) {
    patterns.push({
      regex: `^@/(${above.join('|')})(/|$)`,
      message: 'A folder imports only from the layers below it.',
    });
  }
  return {
    files: row.map((folder) => `${folder}/**/*.{ts,tsx}`),
    rules: { 'no-restricted-imports': ['error', { patterns }] },
  };
});

const IMPORT_ORDER = {
  groups: [['builtin', 'external'], 'internal', ['parent', 'sibling', 'index']],
  pathGroups: [{ pattern: '@/**', group: 'internal' }],
  'newlines-between': 'always',
  alphabetize: { order: 'asc', caseInsensitive: true },
};

const message = 'Hermes, the engine on devices, lacks this.';
const SOURCE = ['index.ts', ...LAYERS.flat().map((folder) => `${folder}/**/*.{ts,tsx}`)];

module.exports = defineConfig([
  { ignores: ['dist', 'dist-*', '.expo', 'ios', 'android', 'test-results', 'playwright-report'] },
  expo,
  {
    // TypeScript checks these already, and they take most of the linter's time.
    rules: {
      'import/namespace': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
    },
  },
  {
    files: SOURCE,
    rules: {
      'no-console': 'error',
      'import/order': ['error', IMPORT_ORDER],
      'max-lines': ['error', 300],
      '@typescript-eslint/no-explicit-any': 'error',
    },
  },
  {
    files: SOURCE,
    ignores: ['**/*.web.{ts,tsx}'],
    rules: {
      'no-restricted-globals': [
        'error',
        ...['crypto', 'WebAssembly', 'structuredClone'].map((name) => ({ name, message })),
      ],
      'no-restricted-properties': [
        'error',
        ...['toSorted', 'toReversed', 'toSpliced', 'with'].map((property) => ({ property, message })),
        ...['Object', 'Map'].map((object) => ({ object, property: 'groupBy', message })),
        { object: 'Array', property: 'fromAsync', message },
      ],
    },
  },
  { files: ['scripts/*.js'], languageOptions: { globals: { __dirname: 'readonly' } } },
  ...layerRules,
]);
