/** What app.json can't say. */
const { AndroidConfig, withAndroidManifest, withDangerousMod, XML } = require('expo/config-plugins');
const path = require('node:path');

const withApplicationAttributes = (config, attributes) =>
  withAndroidManifest(config, (android) => {
    Object.assign(AndroidConfig.Manifest.getMainApplicationOrThrow(android.modResults).$, attributes);
    return android;
  });

/** The app is in English, and a mirrored layout would move the drawing away from the finger. */
const withLeftToRight = (config) => withApplicationAttributes(config, { 'android:supportsRtl': 'false' });

/** Android's system backup stops altogether past 25 MB, so it leaves out the app's second copy of each plan. */
const WITHOUT_BACKUPS = { exclude: { $: { domain: 'file', path: 'backups/' } } };
const BACKUP_RULES = {
  // Android 11 and older
  full_backup_content: { 'full-backup-content': WITHOUT_BACKUPS },
  data_extraction_rules: { 'data-extraction-rules': { 'cloud-backup': WITHOUT_BACKUPS } },
};

async function writeBackupRules(android) {
  for (const [name, xml] of Object.entries(BACKUP_RULES)) {
    const file = path.join(android.modRequest.platformProjectRoot, `app/src/main/res/xml/${name}.xml`);
    await XML.writeXMLAsync({ path: file, xml });
  }
  return android;
}

const withBackupRules = (config) =>
  withApplicationAttributes(withDangerousMod(config, ['android', writeBackupRules]), {
    'android:fullBackupContent': '@xml/full_backup_content',
    'android:dataExtractionRules': '@xml/data_extraction_rules',
  });

/** The static web build uses relative addresses, so it runs from any folder of any server. */
const withRelativeAddresses = (config) => ({ ...config, experiments: { ...config.experiments, baseUrl: '.' } });

module.exports = ({ config }) =>
  process.env.STATIC_WEB_BUILD ? withRelativeAddresses(config) : withBackupRules(withLeftToRight(config));
