import type { CameraAccess, ScannerService } from '@/services/appServices';

import { BrowserBarcodeCamera } from './BrowserBarcodeCamera';

export const CAMERA_ACCESS_STATES: readonly CameraAccess[] = [
  'granted',
  'undetermined',
  'denied',
  'unavailable',
];

export function createBrowserScanner(initialAccess: CameraAccess): ScannerService {
  let access = initialAccess;
  return {
    getAccess: async () => access,
    async requestAccess() {
      if (access === 'undetermined') access = 'granted';
      return access;
    },
    /** Acts as a user who allows the camera in the system's settings. */
    async openSettings() {
      if (access === 'denied') access = 'granted';
    },
    Camera: BrowserBarcodeCamera,
  };
}
