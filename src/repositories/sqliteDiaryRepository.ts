import { createDatabaseQueue } from '@/db/databaseQueue';
import type { SqlDatabase } from '@/db/sqlDatabase';
import { deleteRow, insertRows, replaceRow, updateRow } from '@/db/table';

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
    addEntries: (entries) => write((db) => insertRows(db, ENTRIES_TABLE, entries)),
    addEntryWithUserFood: (entry, userFood) =>
      write(async (db) => {
        await replaceRow(db, USER_FOODS_TABLE, userFood);
        await insertRows(db, ENTRIES_TABLE, [entry]);
      }),
    updateEntry: (entry) => write((db) => updateRow(db, ENTRIES_TABLE, entry)),
    deleteEntry: (id) => write((db) => deleteRow(db, ENTRIES_TABLE, id)),

    getLoggedDateRange: () => read(selectLoggedDateRange),
    listDayTotals: (range) => read((db) => selectDayTotals(db, range)),
    listLatestDayTotals: (limit) => read((db) => selectLatestDayTotals(db, limit)),
    countLoggedDaysAfter: (date, limit) => read((db) => countLoggedDaysAfter(db, date, limit)),
    listSodiumSources: (range) => read((db) => selectSodiumSources(db, range)),

    getUserFood: (id) => read((db) => selectUserFood(db, id)),
    listUserFoods: () => read(selectUserFoods),
    saveUserFood: (userFood) => write((db) => replaceRow(db, USER_FOODS_TABLE, userFood)),
    deleteUserFood: (id) => write((db) => deleteRow(db, USER_FOODS_TABLE, id)),

    listTargets: () => read(selectTargets),
    setTarget: (target) => write((db) => saveTarget(db, target)),

    getSettings: () => read(selectSettings),
    updateSettings: (changes) => write((db) => writeSettings(db, changes)),

    readSnapshot: () => read(selectSnapshot),
    previewMerge: (snapshot) => read((db) => previewMerge(db, snapshot)),
    mergeSnapshot: (snapshot, onProgress) => write((db) => mergeSnapshot(db, snapshot, onProgress)),
  };
}
