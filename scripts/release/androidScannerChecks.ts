import { AndroidConfig } from 'expo/config-plugins';

import type { AndroidProject } from './androidProject';
import type { ReleaseCheck } from './releaseCheck';

// The expected values are not imported from plugins/, so that a wrong value there fails a check.
const CAMERA_FEATURES = ['android.hardware.camera', 'android.hardware.camera.autofocus'];
const MODULE_DOWNLOAD_KEY = 'com.google.mlkit.vision.DEPENDENCIES';
const DOCUMENT_SCANNER_SETTING = 'expo.camera.document-scanner-enabled=false';
/** ML Kit's Maven dependencies request these, in manifests that are not in node_modules. */
const NETWORK_PERMISSIONS = [
  'android.permission.INTERNET',
  'android.permission.ACCESS_NETWORK_STATE',
];

function hasAttribute(elements: { $: object }[] = [], name: string, key: string, value: string) {
  return elements
    .map(({ $ }) => $ as Record<string, string>)
    .some((attributes) => attributes['android:name'] === name && attributes[key] === value);
}

export function findRequiredCameraFeatures({ mainManifest: { manifest } }: AndroidProject) {
  return CAMERA_FEATURES.filter(
    (name) => !hasAttribute(manifest['uses-feature'], name, 'android:required', 'false'),
  ).map((name) => `The main manifest does not declare ${name} as optional`);
}

export function findUnblockedNetworkPermissions({ mainManifest: { manifest } }: AndroidProject) {
  return NETWORK_PERMISSIONS.filter(
    (name) => !hasAttribute(manifest['uses-permission'], name, 'tools:node', 'remove'),
  ).map((name) => `The main manifest does not remove ${name}`);
}

export function findModuleDownload({ mainManifest }: AndroidProject) {
  const application = AndroidConfig.Manifest.getMainApplicationOrThrow(mainManifest);
  return hasAttribute(application['meta-data'], MODULE_DOWNLOAD_KEY, 'tools:node', 'remove')
    ? []
    : [`The main manifest does not remove ${MODULE_DOWNLOAD_KEY}`];
}

export function findDocumentScanner({ gradleProperties, sourceBuiltPackageNames }: AndroidProject) {
  if (!gradleProperties.split('\n').includes(DOCUMENT_SCANNER_SETTING)) {
    return [`gradle.properties lacks ${DOCUMENT_SCANNER_SETTING}`];
  }
  return sourceBuiltPackageNames.includes('expo-camera')
    ? []
    : ['buildFromSource lacks expo-camera, whose precompiled library links the document scanner'];
}

export const ANDROID_SCANNER_CHECKS: ReleaseCheck<AndroidProject>[] = [
  { name: 'Android: a camera is optional', findViolations: findRequiredCameraFeatures },
  { name: 'Android: ML Kit has no network', findViolations: findUnblockedNetworkPermissions },
  { name: 'Android: no scanner UI is downloaded', findViolations: findModuleDownload },
  { name: 'Android: the document scanner is not linked', findViolations: findDocumentScanner },
];
