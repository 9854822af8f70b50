import { AndroidConfig } from 'expo/config-plugins';

import type { AndroidManifest, AndroidProject } from './androidProject';
import type { ReleaseCheck } from './releaseCheck';
import { findUnreviewedPackages } from './reviewedPackages';

// The expected values are not imported from plugins/, so that a wrong value there fails a check.
const ALLOWED_PERMISSIONS = ['android.permission.CAMERA', 'android.permission.VIBRATE'];
const INTERNET_PERMISSION = 'android.permission.INTERNET';
const DATABASE_DIRECTORY_PATTERN = /filesDir\.canonicalPath \+ File\.separator \+ "SQLite"/;
const DATABASE_PATHS = ['', '-wal', '-shm', '-journal'].map(
  (suffix) => `file:SQLite/sodiary.db${suffix}`,
);
const STORAGE_DOMAINS = ['root', 'file', 'database', 'sharedpref', 'external'];

function listPermissions({ manifest }: AndroidManifest) {
  return [
    ...(manifest['uses-permission'] ?? []),
    ...(manifest['uses-permission-sdk-23'] ?? []),
  ].map(({ $ }) => ({ name: $['android:name'], mergeRule: $['tools:node'] }));
}

/** Follows Gradle's manifest merger: "remove" in the main manifest wins, except over "replace". */
export function findReleasePermissions({ mainManifest, mergedManifests }: AndroidProject) {
  const blockedNames = listPermissions(mainManifest)
    .filter(({ mergeRule }) => mergeRule === 'remove')
    .map(({ name }) => name);

  return [{ name: 'The main manifest', content: mainManifest }, ...mergedManifests].flatMap(
    (file) =>
      listPermissions(file.content)
        .filter(
          ({ name, mergeRule }) => !ALLOWED_PERMISSIONS.includes(name) && mergeRule !== 'remove',
        )
        .filter(({ name, mergeRule }) => !blockedNames.includes(name) || mergeRule === 'replace')
        .map(({ name }) => `${file.name} requests ${name}`),
  );
}

export function findOfflineDebugBuilds({ debugManifests }: AndroidProject) {
  if (debugManifests.length === 0) {
    return ['The project has no debug manifest'];
  }
  return debugManifests
    .filter(
      ({ content }) =>
        !listPermissions(content).some(
          ({ name, mergeRule }) => name === INTERNET_PERMISSION && mergeRule === 'replace',
        ),
    )
    .map(({ name }) => `${name} does not restore ${INTERNET_PERMISSION}`);
}

export function findEnabledBackup({ mainManifest }: AndroidProject) {
  const application = AndroidConfig.Manifest.getMainApplicationOrThrow(mainManifest);
  const allowBackup = application.$['android:allowBackup'];
  return allowBackup === 'false' ? [] : [`android:allowBackup is ${allowBackup}, expected false`];
}

export function findExtractableDomains({ extractionRules }: AndroidProject) {
  if (extractionRules === null) {
    return ['The main manifest has no android:dataExtractionRules'];
  }
  const exclusions = extractionRules['cloud-backup']?.[0]?.exclude ?? [];
  return STORAGE_DOMAINS.filter(
    (domain) => !exclusions.some(({ $ }) => $.domain === domain && $.path === '.'),
  ).map((domain) => `<cloud-backup> does not exclude the domain ${domain}`);
}

export function findTransferViolations({ extractionRules, sqliteModuleSource }: AndroidProject) {
  if (!DATABASE_DIRECTORY_PATTERN.test(sqliteModuleSource)) {
    return ["expo-sqlite's default directory is not SQLite/ in filesDir"];
  }
  const { include = [], exclude = [] } = extractionRules?.['device-transfer']?.[0] ?? {};
  const includedPaths = include.map(({ $ }) => `${$.domain}:${$.path}`);
  return [
    ...DATABASE_PATHS.filter((path) => !includedPaths.includes(path)).map(
      (path) => `<device-transfer> does not include ${path}`,
    ),
    ...includedPaths
      .filter((path) => !DATABASE_PATHS.includes(path))
      .map((path) => `<device-transfer> includes ${path}`),
    // An exclusion takes precedence over an inclusion.
    ...exclude.map(({ $ }) => `<device-transfer> excludes ${$.domain}:${$.path}`),
  ];
}

export const ANDROID_CHECKS: ReleaseCheck<AndroidProject>[] = [
  {
    name: 'Android: a release requests only CAMERA and VIBRATE',
    findViolations: findReleasePermissions,
  },
  { name: 'Android: debug builds can reach Metro', findViolations: findOfflineDebugBuilds },
  { name: 'Android: allowBackup is false', findViolations: findEnabledBackup },
  { name: 'Android: cloud backups exclude all data', findViolations: findExtractableDomains },
  { name: 'Android: a transfer carries only the database', findViolations: findTransferViolations },
  { name: 'Android: only reviewed packages are linked', findViolations: findUnreviewedPackages },
];
