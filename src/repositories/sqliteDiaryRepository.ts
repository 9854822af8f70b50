import { createDatabaseQueue } from '@/db/databaseQueue';
import type { SqlDatabase } from '@/db/sqlDatabase';
import { replaceRows } from '@/db/table';

import type { DiaryRepository } from './diaryRepository';
import {
  ENTRIES_TABLE,
  selectEntries,
  selectEntry,
  selectLastEntryForFoods,
  selectRecentEntries,
} from './sqlite/entries';
import {
  countEntries,
  countLoggedDaysAfter,
  selectDayTotals,
  selectLatestDayTotals,
  selectLoggedDateRange,
  selectSodiumSources,
} from './sqlite/entryAggregates';
import { selectSettings, writeSettings } from './sqlite/settings';
import { mergeSnapshot, previewMerge, selectSnapshot } from './sqlite/snapshots';
import { saveTarget, selectTargets } from './sqlite/targets';
import { selectUserFood, selectUserFoods, USER_FOODS_TABLE } from './sqlite/userFoods';

export function createSqliteDiaryRepository(
  openDatabase: () => Promise<SqlDatabase>,
): DiaryRepository {
  const { read, write } = createDatabaseQueue(openDatabase);
  return {
    getEntry: (id) => read((db) => selectEntry(db, id)),
    listEntries: (range) => read((db) => selectEntries(db, range)),
    listRecentEntries: (limit) => read((db) => selectRecentEntries(db, limit)),
    findLastEntryForFoods: (foodRefs) => read((db) => selectLastEntryForFoods(db, foodRefs)),
    countEntries: () => read(countEntries),
    applyChange: ({ before, after }) =>
      write(async (db) => {
        await replaceRows(db, USER_FOODS_TABLE, before.userFoods, after.userFoods);
        await replaceRows(db, ENTRIES_TABLE, before.entries, after.entries);
      }),

    getLoggedDateRange: () => read(selectLoggedDateRange),
    listDayTotals: (range) => read((db) => selectDayTotals(db, range)),
    listLatestDayTotals: (endDate, limit) =>
      read((db) => selectLatestDayTotals(db, endDate, limit)),
    countLoggedDaysAfter: (date, limit) => read((db) => countLoggedDaysAfter(db, date, limit)),
    listSodiumSources: (range) => read((db) => selectSodiumSources(db, range)),

    getUserFood: (id) => read((db) => selectUserFood(db, id)),
    listUserFoods: (ids) => read((db) => selectUserFoods(db, ids)),

    listTargets: () => read(selectTargets),
    setTarget: (target) => write((db) => saveTarget(db, target)),

    getSettings: () => read(selectSettings),
    updateSettings: (changes) => write((db) => writeSettings(db, changes)),

    readSnapshot: () => read(selectSnapshot),
    previewMerge: (snapshot) => read((db) => previewMerge(db, snapshot)),
    mergeSnapshot: (snapshot, onProgress) => write((db) => mergeSnapshot(db, snapshot, onProgress)),
  };
}
