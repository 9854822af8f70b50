import { isRunningInExpoGo } from 'expo';
import { setOptions } from 'expo-splash-screen';

import { registerApp } from '@/registerApp';

jest.mock('expo', () => ({ isRunningInExpoGo: jest.fn(), registerRootComponent: jest.fn() }));
jest.mock('expo-router', () => ({}));
jest.mock('expo-splash-screen', () => ({ preventAutoHideAsync: jest.fn(), setOptions: jest.fn() }));
jest.mock('@/components/app/AppProviders', () => ({}));
jest.mock('@/routeContext', () => ({}));

test.each([
  [true, 0],
  [false, 1],
])('if isRunningInExpoGo is %s, sets the splash options %i times', (isExpoGo, callCount) => {
  setOptions.mockClear();
  isRunningInExpoGo.mockReturnValue(isExpoGo);
  registerApp({});
  expect(setOptions).toHaveBeenCalledTimes(callCount);
});
