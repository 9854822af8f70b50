import { registerApp } from '@/registerApp';
import { createDeviceServices } from '@/services/device/deviceServices';

registerApp(createDeviceServices());
