import {
  AndroidConfig,
  type ConfigPlugin,
  withAndroidManifest,
  withGradleProperties,
} from 'expo/config-plugins';

/** The CAMERA permission implies that both are required, unless the manifest says otherwise. */
const CAMERA_FEATURES = ['android.hardware.camera', 'android.hardware.camera.autofocus'];
/** This entry makes Google Play services download its scanner UI when the app is installed. */
const MODULE_DOWNLOAD_KEY = 'com.google.mlkit.vision.DEPENDENCIES';

function makeCameraOptional({ manifest }: AndroidConfig.Manifest.AndroidManifest): void {
  const otherFeatures = (manifest['uses-feature'] ?? []).filter(
    ({ $ }) => !CAMERA_FEATURES.includes($['android:name']),
  );
  const cameraFeatures = CAMERA_FEATURES.map((name) => ({
    $: { 'android:name': name, 'android:required': 'false' as const },
  }));
  manifest['uses-feature'] = [...otherFeatures, ...cameraFeatures];
}

function removeModuleDownload(manifest: AndroidConfig.Manifest.AndroidManifest): void {
  const application = AndroidConfig.Manifest.getMainApplicationOrThrow(manifest);
  AndroidConfig.Manifest.removeMetaDataItemFromMainApplication(application, MODULE_DOWNLOAD_KEY);
  const attributes = { 'android:name': MODULE_DOWNLOAD_KEY, 'tools:node': 'remove' };
  application['meta-data'] = [...(application['meta-data'] ?? []), { $: attributes }];
}

/** Limits expo-camera to the bundled barcode model, and lets a phone without a camera install. */
const withAndroidBarcodeScanner: ConfigPlugin = (config) => {
  config = withAndroidManifest(config, (modConfig) => {
    makeCameraOptional(modConfig.modResults);
    removeModuleDownload(modConfig.modResults);
    return modConfig;
  });
  // The precompiled library ignores this property, so package.json lists it in buildFromSource.
  return withGradleProperties(config, (modConfig) => {
    modConfig.modResults = AndroidConfig.BuildProperties.updateAndroidBuildProperty(
      modConfig.modResults,
      'expo.camera.document-scanner-enabled',
      'false',
    );
    return modConfig;
  });
};

export default withAndroidBarcodeScanner;
