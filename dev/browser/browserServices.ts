import type { AppServices } from '@/services/appServices';
import { createDeviceServices } from '@/services/device/deviceServices';

import { BrowserDateTimePicker } from './BrowserDateTimePicker';
import { browserFileService } from './browserFileService';
import { createBrowserScanner } from './browserScanner';
import { installBrowserShims } from './browserShims';
import { emulateFontScaling } from './fontScaling';
import { readPreviewOptions } from './previewOptions';
import { createPreviewProducts } from './previewProducts';
import { createPreviewRepository } from './previewRepository';

/** The device's services, with stand-ins for what a browser lacks. */
export function createBrowserServices(): AppServices {
  installBrowserShims();
  const options = readPreviewOptions();
  emulateFontScaling(options.fontScale);
  const deviceServices = createDeviceServices();
  const clockOffsetMs = options.startTime ? options.startTime.getTime() - Date.now() : 0;
  const getCurrentTime = () => new Date(Date.now() + clockOffsetMs);

  return {
    ...deviceServices,
    repository: createPreviewRepository(options, getCurrentTime()),
    products: createPreviewProducts(options.productFault),
    scanner: createBrowserScanner(options.cameraAccess),
    clock: { ...deviceServices.clock, getCurrentTime, hasTimeZoneChanged: () => false },
    files: browserFileService,
    reloadApp: async () => window.location.reload(),
    DateTimePicker: BrowserDateTimePicker,
  };
}
