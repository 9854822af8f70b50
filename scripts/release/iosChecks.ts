import type { IosProject, PrivacyManifest } from './iosProject';
import type { ReleaseCheck } from './releaseCheck';
import { findUnreviewedPackages } from './reviewedPackages';

const CAMERA_USAGE_KEY = 'NSCameraUsageDescription';
const DATABASE_DIRECTORY_PATTERN = /documentDirectory[^"]*appendingPathComponent\("SQLite"/;

function listApiReasons(manifest: PrivacyManifest): string[] {
  return (manifest.NSPrivacyAccessedAPITypes ?? []).flatMap((api) =>
    api.NSPrivacyAccessedAPITypeReasons.map(
      (reason) => `${api.NSPrivacyAccessedAPIType} ${reason}`,
    ),
  );
}

export function findUsageDescriptions({ infoPlist }: IosProject) {
  return Object.keys(infoPlist)
    .filter((key) => key.includes('UsageDescription') && key !== CAMERA_USAGE_KEY)
    .map((key) => `Info.plist has ${key}`);
}

/** expo-camera terminates the app if it reads the permission without this key. */
export function findMissingCameraReason({ infoPlist }: IosProject) {
  return infoPlist[CAMERA_USAGE_KEY] ? [] : [`Info.plist lacks ${CAMERA_USAGE_KEY}`];
}

export function findTrackingDeclarations({ privacyManifest, libraryPrivacyManifests }: IosProject) {
  const files = [
    { name: 'The privacy manifest of the app', content: privacyManifest },
    ...libraryPrivacyManifests,
  ];
  return files.flatMap(({ name, content }) =>
    [
      content.NSPrivacyTracking && 'NSPrivacyTracking',
      content.NSPrivacyTrackingDomains?.length && 'NSPrivacyTrackingDomains',
      content.NSPrivacyCollectedDataTypes?.length && 'NSPrivacyCollectedDataTypes',
    ]
      .filter(Boolean)
      .map((key) => `${name} declares ${key}`),
  );
}

export function findUndeclaredApiReasons({ privacyManifest, libraryPrivacyManifests }: IosProject) {
  const declaredReasons = listApiReasons(privacyManifest);
  return libraryPrivacyManifests.flatMap(({ name, content }) =>
    listApiReasons(content)
      .filter((reason) => !declaredReasons.includes(reason))
      .map((reason) => `${name} declares ${reason}, which ios.privacyManifests lacks`),
  );
}

export function findMissingBackupExclusion({ appDelegateSource, sqliteModuleSource }: IosProject) {
  if (!DATABASE_DIRECTORY_PATTERN.test(sqliteModuleSource)) {
    return ['The default directory of expo-sqlite is no longer Documents/SQLite'];
  }
  const hasExclusion =
    DATABASE_DIRECTORY_PATTERN.test(appDelegateSource) &&
    appDelegateSource.includes('isExcludedFromBackup = true');
  return hasExclusion ? [] : ['AppDelegate.swift does not exclude Documents/SQLite from backups'];
}

/** The bundle size check measures bytecode without debug information, which needs this setting. */
export function findMissingSourceMap({ releaseBuildSettings }: IosProject) {
  return releaseBuildSettings.SOURCEMAP_FILE
    ? []
    : ['The Release configuration has no SOURCEMAP_FILE'];
}

export const IOS_CHECKS: ReleaseCheck<IosProject>[] = [
  { name: 'iOS: the camera has a usage description', findViolations: findMissingCameraReason },
  { name: 'iOS: no other usage description', findViolations: findUsageDescriptions },
  { name: 'iOS: no tracking or data collection', findViolations: findTrackingDeclarations },
  { name: 'iOS: required-reason APIs are declared', findViolations: findUndeclaredApiReasons },
  { name: 'iOS: backups exclude the database', findViolations: findMissingBackupExclusion },
  { name: 'iOS: a release writes a source map', findViolations: findMissingSourceMap },
  { name: 'iOS: only reviewed packages are linked', findViolations: findUnreviewedPackages },
];
