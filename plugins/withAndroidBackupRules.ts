import {
  AndroidConfig,
  type ConfigPlugin,
  withAndroidManifest,
  withDangerousMod,
  XML,
} from 'expo/config-plugins';
import path from 'node:path';

const RULES_RESOURCE_NAME = 'data_extraction_rules';
const STORAGE_DOMAINS = ['root', 'file', 'database', 'sharedpref', 'external'];
/** expo-sqlite's default directory is SQLite/ in filesDir. A journal can hold part of the diary. */
const DATABASE_PATHS = ['', '-wal', '-shm', '-journal'].map(
  (suffix) => `SQLite/sodiary.db${suffix}`,
);

function buildExtractionRules() {
  const exclude = STORAGE_DOMAINS.map((domain) => ({ $: { domain, path: '.' } }));
  // A section with an <include> leaves out every other file.
  const include = DATABASE_PATHS.map((filePath) => ({ $: { domain: 'file', path: filePath } }));
  return {
    'data-extraction-rules': { 'cloud-backup': { exclude }, 'device-transfer': { include } },
  };
}

/**
 * Excludes all app data from cloud backups, and limits a device-to-device transfer to the database.
 * These rules apply from Android 12. Before that, allowBackup="false" disables both.
 */
const withAndroidBackupRules: ConfigPlugin = (config) => {
  config = withAndroidManifest(config, (modConfig) => {
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(modConfig.modResults);
    application.$['android:dataExtractionRules'] = `@xml/${RULES_RESOURCE_NAME}`;
    return modConfig;
  });
  return withDangerousMod(config, [
    'android',
    async (modConfig) => {
      const resourceDirectory = await AndroidConfig.Paths.getResourceFolderAsync(
        modConfig.modRequest.projectRoot,
      );
      await XML.writeXMLAsync({
        path: path.join(resourceDirectory, 'xml', `${RULES_RESOURCE_NAME}.xml`),
        xml: buildExtractionRules(),
      });
      return modConfig;
    },
  ]);
};

export default withAndroidBackupRules;
