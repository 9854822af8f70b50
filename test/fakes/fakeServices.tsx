import { View } from 'react-native';

import type { DateTimePickerProps } from '@/services/appServices';

import { interceptRepository } from '../../dev/browser/storageFaults';

export const PICKER_LABEL = 'System date and time picker';

/** Exposes the picker's props on a host element, where `fireEvent` can call them. */
function FakeDateTimePicker(props: DateTimePickerProps) {
  return <View aria-label={PICKER_LABEL} {...props} />;
}

export const CAMERA_LABEL = 'Camera';

function FakeCamera(props) {
  return <View aria-label={CAMERA_LABEL} {...props} />;
}

export const NO_PRODUCTS = {
  searchProducts: async () => [],
  findProductByBarcode: async () => null,
  listProducts: async () => [],
  findBrands: async () => [],
  countProducts: async () => 0,
};

/** Makes the calls of the repository methods that match a pattern fail or take time. */
export function createStorageFaults() {
  let injectFault = async (_methodName: string) => {};
  return {
    beforeCall: (methodName: string) => injectFault(methodName),
    fail(methodPattern: RegExp, error = new Error('Injected storage fault')) {
      injectFault = async (methodName) => {
        if (methodPattern.test(methodName)) throw error;
      };
    },
    delay(methodPattern: RegExp, delayMs: number) {
      injectFault = async (methodName) => {
        if (methodPattern.test(methodName)) await new Promise((done) => setTimeout(done, delayMs));
      };
    },
    clear() {
      injectFault = async () => {};
    },
  };
}

/** Continues across restarts of the app on one diary. */
let idCount = 0;

/** The clock reads Jest's fake time, so advancing the timers moves it. */
export function createFakeServices({
  repository,
  products,
  cameraAccess,
  faults,
  uses24HourClock,
}) {
  return {
    repository: interceptRepository(repository, faults.beforeCall),
    products,
    scanner: {
      getAccess: jest.fn().mockResolvedValue(cameraAccess),
      requestAccess: jest.fn(),
      openSettings: jest.fn().mockResolvedValue(undefined),
      Camera: FakeCamera,
    },
    clock: {
      getCurrentTime: () => new Date(),
      uses24HourClock: () => uses24HourClock,
      hasTimeZoneChanged: jest.fn().mockReturnValue(false),
    },
    files: {
      shareTextFile: jest.fn().mockResolvedValue(undefined),
      saveTextFile: jest.fn().mockResolvedValue(true),
      sharePdf: jest.fn().mockResolvedValue(undefined),
      pickFile: jest.fn().mockResolvedValue(null),
    },
    generateId: () => `generated-${String((idCount += 1)).padStart(6, '0')}`,
    openLink: jest.fn().mockResolvedValue(undefined),
    playHaptic: jest.fn(),
    reloadApp: jest.fn().mockResolvedValue(undefined),
    logError: jest.fn(),
    DateTimePicker: FakeDateTimePicker,
  };
}
