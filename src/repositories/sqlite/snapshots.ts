import type { SqlDatabase } from '@/db/sqlDatabase';
import { planMerge, type MergeSummary } from '@/domain/diaryMerge';
import type { DiarySnapshot } from '@/domain/diarySnapshot';
import type { MergeOptions } from '@/repositories/diaryRepository';

import { writeChange } from './changes';
import { selectDayNotes, writeDayNote } from './dayNotes';
import { selectEntriesInInsertionOrder } from './entries';
import { selectWrittenSettings, writeSettings } from './settings';
import { replaceTargets, selectTargets } from './targets';
import { selectUserFoods } from './userFoods';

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
