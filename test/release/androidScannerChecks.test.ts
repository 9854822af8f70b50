import {
  findDocumentScanner,
  findModuleDownload,
  findRequiredCameraFeatures,
  findUnblockedNetworkPermissions,
} from '../../scripts/release/androidScannerChecks';

function createProject(elements) {
  const application = [{ $: { 'android:name': '.MainApplication' } }];
  return { mainManifest: { manifest: { application, ...elements } } };
}

test('reports a camera feature that is not declared optional', () => {
  const $ = { 'android:name': 'android.hardware.camera', 'android:required': 'false' };

  expect(findRequiredCameraFeatures(createProject({ 'uses-feature': [{ $ }] }))).toEqual([
    expect.stringContaining('android.hardware.camera.autofocus'),
  ]);
});

test('reports a network permission that is not removed', () => {
  const $ = { 'android:name': 'android.permission.INTERNET', 'tools:node': 'remove' };

  expect(findUnblockedNetworkPermissions(createProject({ 'uses-permission': [{ $ }] }))).toEqual([
    expect.stringContaining('ACCESS_NETWORK_STATE'),
  ]);
});

test('reports a manifest that keeps the download of the scanner UI', () => {
  expect(findModuleDownload(createProject({}))).toHaveLength(1);
});

test.each([
  ['', ['expo-camera'], 'gradle.properties'],
  ['expo.camera.document-scanner-enabled=false', [], 'buildFromSource'],
])('reports a linked document scanner (%#)', (gradleProperties, sourceBuiltPackageNames, cause) => {
  expect(findDocumentScanner({ gradleProperties, sourceBuiltPackageNames })).toEqual([
    expect.stringContaining(cause),
  ]);
});
