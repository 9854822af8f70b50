import type { PermissionResponse } from 'expo';
import { Linking } from 'react-native';

import type { CameraAccess, ScannerService } from '@/services/appServices';

import { DeviceBarcodeCamera } from './DeviceBarcodeCamera';
import { loadExpoCamera } from './loadExpoCamera';

/**
 * Never returns `unavailable`: expo-camera's isAvailableAsync exists only on the web. Android
 * reports a missing camera through the view's `onError`, and every iPhone has one.
 */
function getCameraAccess({ granted, canAskAgain }: PermissionResponse): CameraAccess {
  if (granted) return 'granted';
  return canAskAgain ? 'undetermined' : 'denied';
}

export const deviceScanner: ScannerService = {
  getAccess: async () => getCameraAccess(await loadExpoCamera().Camera.getCameraPermissionsAsync()),
  requestAccess: async () =>
    getCameraAccess(await loadExpoCamera().Camera.requestCameraPermissionsAsync()),
  openSettings: () => Linking.openSettings(),
  Camera: DeviceBarcodeCamera,
};
