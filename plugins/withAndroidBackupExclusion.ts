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

function buildExtractionRules() {
  const exclude = STORAGE_DOMAINS.map((domain) => ({ $: { domain, path: '.' } }));
  return {
    'data-extraction-rules': { 'cloud-backup': { exclude }, 'device-transfer': { exclude } },
  };
}

/**
 * Excludes all app data from cloud backups and device-to-device transfers. From Android 12,
 * allowBackup="false" alone no longer stops a transfer.
 */
const withAndroidBackupExclusion: ConfigPlugin = (config) => {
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

export default withAndroidBackupExclusion;
