import { reloadAppAsync } from 'expo';
import { randomUUID } from 'expo-crypto';
import { impactAsync, ImpactFeedbackStyle } from 'expo-haptics';
import { openBrowserAsync } from 'expo-web-browser';

import { createSqliteDiaryRepository } from '@/repositories/sqliteDiaryRepository';
import { createSqliteProductRepository } from '@/repositories/sqliteProductRepository';
import type { AppServices } from '@/services/appServices';

import { createDeviceClock } from './deviceClock';
import { openDeviceDatabase } from './deviceDatabase';
import { DeviceDateTimePicker } from './DeviceDateTimePicker';
import { logDeviceError } from './deviceErrorLog';
import { deviceFileService } from './deviceFileService';
import { openDeviceProductDatabase } from './deviceProductDatabase';
import { deviceScanner } from './deviceScanner';

export function createDeviceServices(): AppServices {
  return {
    repository: createSqliteDiaryRepository(openDeviceDatabase),
    products: createSqliteProductRepository(openDeviceProductDatabase),
    scanner: deviceScanner,
    clock: createDeviceClock(),
    files: deviceFileService,
    generateId: randomUUID,
    openLink: async (url) => {
      await openBrowserAsync(url);
    },
    playHaptic: () => {
      // A phone without a vibrator rejects, and the write that caused the haptic has succeeded.
      impactAsync(ImpactFeedbackStyle.Light).catch((error) => logDeviceError('playHaptic', error));
    },
    reloadApp: () => reloadAppAsync(),
    logError: logDeviceError,
    DateTimePicker: DeviceDateTimePicker,
  };
}
