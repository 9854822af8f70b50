import { openDatabaseAsync } from 'expo-sqlite';

import type { SqlDatabase } from '@/db/sqlDatabase';

/** Uses expo-sqlite's default directory, which a config plugin excludes from iCloud backups. */
export function openDeviceDatabase(): Promise<SqlDatabase> {
  return openDatabaseAsync('sodiary.db');
}
