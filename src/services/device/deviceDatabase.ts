import { openDatabaseAsync } from 'expo-sqlite';

import type { SqlDatabase } from '@/db/sqlDatabase';

/** Uses expo-sqlite's default directory, to which the backup rules in plugins/ refer. */
export function openDeviceDatabase(): Promise<SqlDatabase> {
  return openDatabaseAsync('sodiary.db');
}
