import type { SqlDatabase } from '@/db/sqlDatabase';
import type { UnsavedChanges } from '@/repositories/diaryRepository';

/** A replaced row gets a new sequence, so a change during a backup is not cleared with it. */
export async function recordUnsavedChanges(database: SqlDatabase, keys: string[]): Promise<void> {
  await database.runAsync('REPLACE INTO unsaved_changes (key) SELECT value FROM json_each(?)', [
    JSON.stringify(keys),
  ]);
}

export async function selectUnsavedChanges(database: SqlDatabase): Promise<UnsavedChanges> {
  const sql =
    'SELECT count(*) AS count, coalesce(max(sequence), 0) AS lastSequence FROM unsaved_changes';
  return (await database.getFirstAsync<UnsavedChanges>(sql, []))!;
}

export async function deleteUnsavedChanges(
  database: SqlDatabase,
  lastSequence: number,
): Promise<void> {
  await database.runAsync('DELETE FROM unsaved_changes WHERE sequence <= ?', [lastSequence]);
}
