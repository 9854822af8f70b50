import type { SqlDatabase } from '@/db/sqlDatabase';
import { insertRows } from '@/db/table';
import type { DiarySnapshot, MergeSummary } from '@/domain/diarySnapshot';

import type { ProgressListener } from '../diaryRepository';
import { ENTRIES_TABLE, selectEntriesInInsertionOrder, selectEntryIds } from './entries';
import { selectWrittenSettings, writeSettings } from './settings';
import { selectTargets, TARGETS_TABLE } from './targets';
import { selectUserFoods, USER_FOODS_TABLE } from './userFoods';

/** Entries keep their insertion order, so a restored diary has the same last-used servings. */
export async function selectSnapshot(database: SqlDatabase): Promise<DiarySnapshot> {
  return {
    entries: await selectEntriesInInsertionOrder(database),
    userFoods: await selectUserFoods(database),
    targets: await selectTargets(database),
    settings: await selectWrittenSettings(database),
  };
}

export async function previewMerge(database: SqlDatabase, snapshot: DiarySnapshot) {
  return summarizeRecords(await findMissingRecords(database, snapshot));
}

export async function mergeSnapshot(
  database: SqlDatabase,
  snapshot: DiarySnapshot,
  onProgress?: ProgressListener,
): Promise<MergeSummary> {
  const records = await findMissingRecords(database, snapshot);
  await insertRows(database, USER_FOODS_TABLE, records.userFoods);
  await insertRows(database, TARGETS_TABLE, records.targets);
  await writeSettings(database, records.settings);
  await insertRows(database, ENTRIES_TABLE, records.entries, (rowCount) => {
    onProgress?.(rowCount / records.entries.length);
  });
  if (records.entries.length === 0) onProgress?.(1);
  return summarizeRecords(records);
}

async function findMissingRecords(
  database: SqlDatabase,
  snapshot: DiarySnapshot,
): Promise<DiarySnapshot> {
  const entryIds = new Set(await selectEntryIds(database));
  const userFoodIds = new Set((await selectUserFoods(database)).map((food) => food.id));
  const targetDates = new Set((await selectTargets(database)).map((row) => row.effectiveFrom));
  const writtenSettings = await selectWrittenSettings(database);
  return {
    entries: snapshot.entries.filter((entry) => !entryIds.has(entry.id)),
    userFoods: snapshot.userFoods.filter((food) => !userFoodIds.has(food.id)),
    targets: snapshot.targets.filter((target) => !targetDates.has(target.effectiveFrom)),
    settings: Object.fromEntries(
      Object.entries(snapshot.settings).filter(([name]) => !(name in writtenSettings)),
    ),
  };
}

function summarizeRecords({ entries, userFoods, targets, settings }: DiarySnapshot): MergeSummary {
  const dates = [...new Set(entries.map((entry) => entry.date))].sort();
  const [startDate, endDate] = [dates.at(0), dates.at(-1)];
  return {
    entryCount: entries.length,
    entryDateRange: startDate && endDate ? { startDate, endDate } : null,
    userFoodCount: userFoods.length,
    targetCount: targets.length,
    settingCount: Object.keys(settings).length,
  };
}
