import { addBackupExclusion } from '../../plugins/withIosBackupExclusion';
import {
  findMissingBackupExclusion,
  findMissingCameraReason,
  findMissingSourceMap,
  findTrackingDeclarations,
  findUndeclaredApiReasons,
  findUsageDescriptions,
} from '../../scripts/release/iosChecks';

const TEMPLATE_APP_DELEGATE_SOURCE = 'let delegate = ReactNativeDelegate()';
const SQLITE_MODULE_SOURCE = 'config.documentDirectory?.appendingPathComponent("SQLite")';

function createPrivacyManifest(reasons) {
  return {
    NSPrivacyAccessedAPITypes: [
      { NSPrivacyAccessedAPIType: 'DiskSpace', NSPrivacyAccessedAPITypeReasons: reasons },
    ],
  };
}

test('reports a usage description other than that of the camera', () => {
  const infoPlist = {
    CFBundleName: 'Sodiary',
    NSCameraUsageDescription: 'Scan a label',
    NSMicrophoneUsageDescription: 'Record',
  };

  expect(findUsageDescriptions({ infoPlist })).toEqual([
    'Info.plist has NSMicrophoneUsageDescription',
  ]);
});

test('reports a missing camera usage description', () => {
  expect(findMissingCameraReason({ infoPlist: {} })).toHaveLength(1);
});

test.each([
  ['NSPrivacyTracking', true],
  ['NSPrivacyTrackingDomains', ['tracker.example']],
  ['NSPrivacyCollectedDataTypes', [{}]],
])("reports %s in the app's privacy manifest", (key, value) => {
  expect(
    findTrackingDeclarations({ privacyManifest: { [key]: value }, libraryPrivacyManifests: [] }),
  ).toEqual([`The privacy manifest of the app declares ${key}`]);
});

test('reports a library that tracks', () => {
  const libraryPrivacyManifests = [{ name: 'library', content: { NSPrivacyTracking: true } }];

  expect(findTrackingDeclarations({ privacyManifest: {}, libraryPrivacyManifests })).toEqual([
    'library declares NSPrivacyTracking',
  ]);
});

test("reports a library's API reason that the app does not declare", () => {
  const project = {
    privacyManifest: createPrivacyManifest(['E174.1']),
    libraryPrivacyManifests: [
      { name: 'library', content: createPrivacyManifest(['E174.1', '85F4.1']) },
    ],
  };

  expect(findUndeclaredApiReasons(project)).toEqual([expect.stringContaining('DiskSpace 85F4.1')]);
});

test('reports an AppDelegate without the backup exclusion', () => {
  const project = {
    appDelegateSource: TEMPLATE_APP_DELEGATE_SOURCE,
    sqliteModuleSource: SQLITE_MODULE_SOURCE,
  };

  expect(findMissingBackupExclusion(project)).toEqual([expect.stringContaining('AppDelegate')]);
});

test('reports a changed default directory in expo-sqlite', () => {
  const project = {
    appDelegateSource: addBackupExclusion(TEMPLATE_APP_DELEGATE_SOURCE),
    sqliteModuleSource: SQLITE_MODULE_SOURCE.replace('SQLite', 'Databases'),
  };

  expect(findMissingBackupExclusion(project)).toEqual([expect.stringContaining('expo-sqlite')]);
});

test('reports a release configuration without SOURCEMAP_FILE', () => {
  expect(findMissingSourceMap({ releaseBuildSettings: {} })).toHaveLength(1);
});
