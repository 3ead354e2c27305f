const { getDefaultConfig } = require('expo/metro-config');

const config = getDefaultConfig(module.path);
// The PDF reader's image decoders, character maps and symbol fonts, and the web's fonts, ship as assets.
config.resolver.assetExts.push('wasm', 'pfb', 'bcmap', 'woff2');
// Checkouts on one machine share a cache, and a DOM component's cached code holds its checkout's absolute path.
config.cacheVersion = module.path;

module.exports = config;
