import { openDatabaseAsync } from 'expo-sqlite';

import { openDeviceDatabase } from '@/services/device/deviceDatabase';

jest.mock('expo-sqlite', () => ({ openDatabaseAsync: jest.fn() }));

// Another name or directory would open an empty diary on every phone that has one.
test('opens sodiary.db in the default directory', async () => {
  await openDeviceDatabase();
  expect(openDatabaseAsync).toHaveBeenCalledWith('sodiary.db');
});
