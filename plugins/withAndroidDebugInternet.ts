import { AndroidConfig, type ConfigPlugin, withDangerousMod } from 'expo/config-plugins';
import path from 'node:path';

const { readAndroidManifestAsync, writeAndroidManifestAsync } = AndroidConfig.Manifest;

const DEBUG_BUILD_TYPES = ['debug', 'debugOptimized'];
const INTERNET_PERMISSION = 'android.permission.INTERNET';

export function addInternetPermission({ manifest }: AndroidConfig.Manifest.AndroidManifest): void {
  const otherPermissions = (manifest['uses-permission'] ?? []).filter(
    (permission) => permission.$['android:name'] !== INTERNET_PERMISSION,
  );
  // A build type's manifest outranks the main one, so "replace" discards its removal marker.
  const attributes = { 'android:name': INTERNET_PERMISSION, 'tools:node': 'replace' };
  manifest['uses-permission'] = [...otherPermissions, { $: attributes }];
}

/** Restores INTERNET, which the app config blocks, in the build types that load from Metro. */
const withAndroidDebugInternet: ConfigPlugin = (config) =>
  withDangerousMod(config, [
    'android',
    async (modConfig) => {
      const sourceDirectory = path.join(modConfig.modRequest.platformProjectRoot, 'app/src');
      for (const buildType of DEBUG_BUILD_TYPES) {
        const manifestPath = path.join(sourceDirectory, buildType, 'AndroidManifest.xml');
        const manifest = await readAndroidManifestAsync(manifestPath);
        addInternetPermission(manifest);
        await writeAndroidManifestAsync(manifestPath, manifest);
      }
      return modConfig;
    },
  ]);

export default withAndroidDebugInternet;
