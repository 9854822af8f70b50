import {
  findEnabledBackup,
  findExtractableDomains,
  findOfflineDebugBuilds,
  findReleasePermissions,
  findTransferViolations,
} from '../../scripts/release/androidChecks';

function createManifest(permissionName, mergeRule, tagName = 'uses-permission') {
  const attributes = {
    'android:name': `android.permission.${permissionName}`,
    'tools:node': mergeRule,
  };
  return { manifest: { [tagName]: [{ $: attributes }] } };
}

function findPermissions(mainManifest, ...otherManifests) {
  const mergedManifests = otherManifests.map((content) => ({ name: 'library', content }));
  return findReleasePermissions({ mainManifest, mergedManifests });
}

describe('release permissions', () => {
  test.each(['CAMERA', 'VIBRATE'])('accepts %s', (permissionName) => {
    expect(findPermissions(createManifest(permissionName))).toEqual([]);
  });

  test('reports another permission in the main manifest', () => {
    expect(findPermissions(createManifest('INTERNET'))).toEqual([
      'The main manifest requests android.permission.INTERNET',
    ]);
  });

  test.each(['uses-permission', 'uses-permission-sdk-23'])(
    "reports a library's <%s>",
    (tagName) => {
      expect(
        findPermissions(
          createManifest('VIBRATE'),
          createManifest('RECORD_AUDIO', undefined, tagName),
        ),
      ).toEqual(['library requests android.permission.RECORD_AUDIO']);
    },
  );

  test("accepts a library's permission that the main manifest removes", () => {
    expect(
      findPermissions(createManifest('RECORD_AUDIO', 'remove'), createManifest('RECORD_AUDIO')),
    ).toEqual([]);
  });

  test('reports a removed permission that another manifest restores', () => {
    expect(
      findPermissions(createManifest('INTERNET', 'remove'), createManifest('INTERNET', 'replace')),
    ).toHaveLength(1);
  });
});

test('reports a debug manifest that does not restore INTERNET', () => {
  const debugManifests = [{ name: 'debug', content: createManifest('VIBRATE') }];

  expect(findOfflineDebugBuilds({ debugManifests })).toEqual([
    'debug does not restore android.permission.INTERNET',
  ]);
});

test('reports a project without a debug manifest', () => {
  expect(findOfflineDebugBuilds({ debugManifests: [] })).toHaveLength(1);
});

test.each(['true', undefined])('reports allowBackup=%s', (allowBackup) => {
  const attributes = { 'android:name': '.MainApplication', 'android:allowBackup': allowBackup };
  const mainManifest = { manifest: { application: [{ $: attributes }] } };

  expect(findEnabledBackup({ mainManifest })).toHaveLength(1);
});

test('reports missing extraction rules', () => {
  expect(findExtractableDomains({ extractionRules: null })).toHaveLength(1);
});

test('reports a storage domain that is only partly excluded', () => {
  const exclude = [{ $: { domain: 'file', path: 'notes.txt' } }];

  expect(findExtractableDomains({ extractionRules: { 'cloud-backup': [{ exclude }] } })).toContain(
    '<cloud-backup> does not exclude the domain file',
  );
});

describe('device transfer', () => {
  const sqliteModuleSource = 'filesDir.canonicalPath + File.separator + "SQLite"';
  const createRule = (path) => ({ $: { domain: 'file', path } });
  const include = ['', '-wal', '-shm', '-journal'].map((suffix) =>
    createRule(`SQLite/sodiary.db${suffix}`),
  );
  const findViolations = (section, source = sqliteModuleSource) =>
    findTransferViolations({
      extractionRules: { 'device-transfer': [section] },
      sqliteModuleSource: source,
    });

  test('accepts the database and its journals', () => {
    expect(findViolations({ include })).toEqual([]);
  });

  test.each([
    [{ include: include.slice(1) }, 'does not include file:SQLite/sodiary.db'],
    [{ include: [...include, createRule('.')] }, 'includes file:.'],
    [{ include, exclude: [createRule('.')] }, 'excludes file:.'],
  ])('reports incorrect rules (%#)', (section, message) => {
    expect(findViolations(section)).toEqual([`<device-transfer> ${message}`]);
  });

  test('reports that expo-sqlite uses another directory', () => {
    expect(findViolations({ include }, 'noBackupFilesDir')).toHaveLength(1);
  });
});
