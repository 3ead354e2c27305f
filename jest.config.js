/** Plain tests run in Node; those under __tests__/native run twice, as iOS and as Android. */
const { availableParallelism } = require('node:os');

const ESM_PACKAGES = [
  'react-native',
  '@react-native',
  'expo',
  '@expo',
  '@react-navigation',
  'standard-navigation',
  '@shopify/flash-list',
  'uuid',
  'immer',
  '@reduxjs',
  'react-redux',
  'clipper2-ts',
  'rbush',
  'quickselect',
  'polylabel',
  'tinyqueue',
  'robust-predicates',
  'earcut',
  'three',
  '@exodus/bytes',
];

/** Without the engine Babel rewrites classes, each Clipper gets its own shape, and Node 20's optimiser runs out of memory. */
const AS_FOR_DEVICES = { name: 'metro', bundler: 'metro', platform: 'ios', engine: 'hermes' };

const common = {
  moduleNameMapper: { '^@/(.*)$': '<rootDir>/$1' },
  transformIgnorePatterns: [
    `/node_modules/(?!${ESM_PACKAGES.join('|')})`,
    '/node_modules/react-native-reanimated/plugin/',
    '/node_modules/@react-native/babel-preset/',
  ],
};

const device = (platform) => ({
  ...common,
  displayName: platform,
  preset: `jest-expo/${platform}`,
  testMatch: ['<rootDir>/__tests__/native/**/*.test.ts?(x)'],
  transform: { '\\.[jt]sx?$': '<rootDir>/__tests__/native/transformer.js' },
  transformIgnorePatterns: [...common.transformIgnorePatterns, '/Renderer/implementations/'],
  moduleNameMapper: { ...common.moduleNameMapper, '\\.(pfb|wasm)$': '<rootDir>/__tests__/support/asset.ts' },
  setupFilesAfterEnv: ['<rootDir>/__tests__/support/device.ts'],
});

module.exports = {
  testTimeout: 60_000,
  // Jest's default leaves one core idle, which is half of a small machine.
  maxWorkers: Math.min(4, availableParallelism()),
  projects: [
    {
      ...common,
      displayName: 'node',
      testEnvironment: 'node',
      testMatch: ['<rootDir>/__tests__/**/*.test.ts'],
      testPathIgnorePatterns: ['<rootDir>/__tests__/native/'],
      transform: { '\\.[jt]sx?$': ['babel-jest', { caller: AS_FOR_DEVICES }] },
      // Globals are slow to reach in Jest's sandbox, and geometry reaches for this one all the time.
      sandboxInjectedGlobals: ['Math'],
    },
    device('ios'),
    device('android'),
  ],
};
