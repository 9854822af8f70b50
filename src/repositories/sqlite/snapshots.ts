import type { SqlDatabase } from '@/db/sqlDatabase';
import { replaceRows } from '@/db/table';
import type { DiaryChange } from '@/domain/diaryChange';
import { planMerge, type MergeSummary } from '@/domain/diaryMerge';
import type { DiarySnapshot } from '@/domain/diarySnapshot';
import type { MergeOptions, ProgressListener } from '@/repositories/diaryRepository';

import { selectDayNotes, writeDayNote } from './dayNotes';
import { ENTRIES_TABLE, selectEntriesInInsertionOrder } from './entries';
import { selectWrittenSettings, writeSettings } from './settings';
import { replaceTargets, selectTargets } from './targets';
import { selectUserFoods, USER_FOODS_TABLE } from './userFoods';

/** Entries keep their insertion order, so a restored diary has the same last-used servings. */
export async function selectSnapshot(database: SqlDatabase): Promise<DiarySnapshot> {
  return {
    entries: await selectEntriesInInsertionOrder(database),
    userFoods: await selectUserFoods(database),
    targets: await selectTargets(database),
    dayNotes: await selectDayNotes(database),
    settings: await selectWrittenSettings(database),
  };
}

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

export async function mergeSnapshot(
  database: SqlDatabase,
  snapshot: DiarySnapshot,
  { winner = 'device', onProgress }: MergeOptions = {},
): Promise<MergeSummary> {
  const plan = planMerge(await selectSnapshot(database), snapshot, winner);
  await replaceTargets(database, plan.targets);
  await writeSettings(database, plan.settings);
  for (const note of plan.dayNotes) await writeDayNote(database, note);
  await writeChange(database, plan.change, onProgress);
  onProgress?.(1);
  return plan.summary;
}
