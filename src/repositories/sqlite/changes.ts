import type { SqlDatabase } from '@/db/sqlDatabase';
import { replaceRows } from '@/db/table';
import type { DiaryChange } from '@/domain/diaryChange';
import type { ProgressListener } from '@/repositories/diaryRepository';

import { ENTRIES_TABLE } from './entries';
import { USER_FOODS_TABLE } from './userFoods';

/** `onProgress` follows the inserted entries, which are nearly all of a large change. */
export async function writeChange(
  database: SqlDatabase,
  { before, after }: DiaryChange,
  onProgress?: ProgressListener,
): Promise<void> {
  await replaceRows(database, USER_FOODS_TABLE, before.userFoods, after.userFoods);
  await replaceRows(database, ENTRIES_TABLE, before.entries, after.entries, (rowCount) =>
    onProgress?.(rowCount / after.entries.length),
  );
}
