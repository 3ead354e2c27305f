/** What app.json can't say. */
const { AndroidConfig, withAndroidManifest } = require('expo/config-plugins');

/** The app is in English, and a mirrored layout would move the drawing away from the finger. */
const withLeftToRight = (config) =>
  withAndroidManifest(config, (android) => {
    AndroidConfig.Manifest.getMainApplicationOrThrow(android.modResults).$['android:supportsRtl'] = 'false';
    return android;
  });

/** The static web build uses relative addresses, so it runs from any folder of any server. */
const withRelativeAddresses = (config) => ({ ...config, experiments: { ...config.experiments, baseUrl: '.' } });

module.exports = ({ config }) =>
  process.env.STATIC_WEB_BUILD ? withRelativeAddresses(config) : withLeftToRight(config);
