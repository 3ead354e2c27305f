/** Babel for the device tests. Most files compile the same for iOS and Android, so the two share that work. */
const { createTransformer } = require('babel-jest');

/** Jest has no `import()`, and on a device Metro makes it a late `require` too. */
const importAsRequire = ({ template }) => ({
  visitor: {
    Import({ parentPath: call }) {
      call.replaceWith(template.expression.ast`Promise.resolve().then(() => require(${call.node.arguments[0]}))`);
    },
  },
});

const babelFor = (platform) =>
  createTransformer({ caller: { name: 'metro', bundler: 'jest', platform }, plugins: [importAsRequire] });

const BABEL = { ios: babelFor('ios'), android: babelFor('android') };

/** Outside a release build, this variable is all that Babel fills in by platform. */
const babelOf = (source, { config }) => BABEL[source.includes('EXPO_OS') ? config.haste.defaultPlatform : 'ios'];

const getCacheKey = (source, file, options) =>
  babelOf(source, options).getCacheKey(source, file, { ...options, configString: '' });

const compiled = {};

module.exports = {
  getCacheKey,
  process: (source, file, options) =>
    (compiled[getCacheKey(source, file, options)] ??= babelOf(source, options).process(source, file, options)),
};
