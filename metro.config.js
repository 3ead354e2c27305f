/** The PDF reader's image decoders and symbol fonts ship as assets. */
const { getDefaultConfig } = require('expo/metro-config');

const config = getDefaultConfig(module.path);
config.resolver.assetExts.push('wasm', 'pfb');

module.exports = config;
