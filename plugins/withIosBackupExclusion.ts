import { CodeGenerator, type ConfigPlugin, withAppDelegate } from 'expo/config-plugins';

// The attribute is set on expo-sqlite's default directory, not on the database file, so that it
// also covers the -wal and -shm files that SQLite deletes and recreates.
const EXCLUSION_SOURCE = `    do {
      var databaseDirectory = try FileManager.default
        .url(for: .documentDirectory, in: .userDomainMask, appropriateFor: nil, create: true)
        .appendingPathComponent("SQLite", isDirectory: true)
      try FileManager.default.createDirectory(at: databaseDirectory, withIntermediateDirectories: true)
      var resourceValues = URLResourceValues()
      resourceValues.isExcludedFromBackup = true
      try databaseDirectory.setResourceValues(resourceValues)
    } catch {
      NSLog("Could not set isExcludedFromBackup on Documents/SQLite: %@", error.localizedDescription)
    }`;

/** Inserts the exclusion into didFinishLaunchingWithOptions, before React Native starts. */
export function addBackupExclusion(appDelegateSource: string): string {
  return CodeGenerator.mergeContents({
    src: appDelegateSource,
    newSrc: EXCLUSION_SOURCE,
    tag: 'sodiary-backup-exclusion',
    anchor: /let delegate = ReactNativeDelegate\(\)/,
    offset: 0,
    comment: '    //',
  }).contents;
}

/** Keeps the database out of iCloud and computer backups of the device. */
const withIosBackupExclusion: ConfigPlugin = (config) =>
  withAppDelegate(config, (modConfig) => {
    modConfig.modResults.contents = addBackupExclusion(modConfig.modResults.contents);
    return modConfig;
  });

export default withIosBackupExclusion;
