import '@expo/metro-runtime';
import { Platform } from 'react-native';

import { registerApp } from '@/registerApp';
import { createDeviceServices } from '@/services/device/deviceServices';

import { createBrowserServices } from './browser/browserServices';

registerApp(Platform.OS === 'web' ? createBrowserServices() : createDeviceServices());
