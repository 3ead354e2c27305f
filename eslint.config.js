/** Expo's rules, the layering of the folders, and what Hermes lacks. */
const expo = require('eslint-config-expo/flat');
const { defineConfig } = require('eslint/config');

const hermesLacks = require('./scripts/hermesLacks');

/** A folder imports only from its own row and the rows below it. */
const LAYERS = [
  ['app'],
  ['components'],
  ['hooks', 'contexts'],
  ['store'],
  ['services'],
  ['core/formats', 'core/tools'],
  ['core/drawing'],
  ['core/furniture'],
  ['core/plan'],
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

/** The few of a browser's and Node's globals that a device has too. */
const ON_DEVICES =
  /^(__DEV__|console|performance|queueMicrotask|AbortController|URL|Text(En|De)coder|(set|clear)(Timeout|Interval)|(request|cancel)AnimationFrame)$/;
const HOST_GLOBALS = expo.flatMap(({ languageOptions }) => Object.keys(languageOptions?.globals ?? {}));
const MISSING_GLOBALS = new Set([...hermesLacks.globals, ...HOST_GLOBALS.filter((name) => !ON_DEVICES.test(name))]);

/** An array's method on an iterator, as in `map.values().filter(…)`. */
const ITERATOR_HELPER =
  'MemberExpression[object.callee.property.name=/^(entries|keys|values|matchAll)$/]' +
  '[object.callee.object.name!="Object"][property.name!="next"]';

/** These run in a browser, or in the web view of a device. */
const DOM_FILES = ['**/*.web.{ts,tsx}', 'services/raster/painting/*.ts'];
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
    ignores: DOM_FILES,
    rules: {
      'no-restricted-globals': ['error', ...[...MISSING_GLOBALS].map((name) => ({ name, message }))],
      'no-restricted-properties': [
        'error',
        ...Object.entries(hermesLacks.members).flatMap(([object, names]) =>
          names.map((property) => ({ object, property, message })),
        ),
        // zod has a `union` of its own.
        ...Object.values(hermesLacks.methods).flatMap((names) =>
          names.map((property) => ({ property, allowObjects: ['z'], message })),
        ),
      ],
      'no-restricted-syntax': ['error', { selector: ITERATOR_HELPER, message }],
    },
  },
  { files: ['scripts/*.js'], languageOptions: { globals: { __dirname: 'readonly' } } },
  ...layerRules,
]);
