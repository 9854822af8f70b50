import type { SqlDatabase } from '@/db/sqlDatabase';
import { replaceRow, selectRows, type Table } from '@/db/table';
import { DEFAULT_SETTINGS, type Settings } from '@/domain/settings';

interface SettingRow {
  name: string;
  valueJson: string;
}

const SETTINGS_TABLE: Table<SettingRow> = {
  name: 'settings',
  columnByField: { name: 'name', valueJson: 'value_json' },
};

/** A setting has a row only once it is written, so a restore can tell which ones are unchanged. */
export async function selectWrittenSettings(database: SqlDatabase): Promise<Partial<Settings>> {
  const rows = await selectRows(database, SETTINGS_TABLE, '', []);
  return Object.fromEntries(rows.map((row) => [row.name, JSON.parse(row.valueJson)]));
}

export async function selectSettings(database: SqlDatabase): Promise<Settings> {
  return { ...DEFAULT_SETTINGS, ...(await selectWrittenSettings(database)) };
}

export async function writeSettings(database: SqlDatabase, changes: Partial<Settings>) {
  for (const [name, value] of Object.entries(changes)) {
    if (value === undefined) continue;
    await replaceRow(database, SETTINGS_TABLE, { name, valueJson: JSON.stringify(value) });
  }
}
