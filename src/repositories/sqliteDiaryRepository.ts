import { createDatabaseQueue } from '@/db/databaseQueue';
import type { SqlDatabase } from '@/db/sqlDatabase';
import { listUnsavedKeys } from '@/domain/diaryChange';
import { planMerge } from '@/domain/diaryMerge';
import { applyTarget, type Target } from '@/domain/target';

import type { DiaryRepository } from './diaryRepository';
import { writeChange } from './sqlite/changes';
import { selectDayNotes, writeDayNote } from './sqlite/dayNotes';
import { selectEntries, selectEntry, selectFoodUsage, selectRecentEntries } from './sqlite/entries';
import {
  countEntries,
  selectDayTotals,
  selectLatestDayTotals,
  selectLoggedDateRange,
  selectSodiumSources,
} from './sqlite/entryAggregates';
import { selectSettings, writeSettings } from './sqlite/settings';
import { mergeSnapshot, selectSnapshot } from './sqlite/snapshots';
import { replaceTargets, selectTargets } from './sqlite/targets';
import {
  deleteUnsavedChanges,
  recordUnsavedChanges,
  selectUnsavedChanges,
} from './sqlite/unsavedChanges';
import { selectUserFoodByBarcode, selectUserFoods } from './sqlite/userFoods';

export function createSqliteDiaryRepository(
  openDatabase: () => Promise<SqlDatabase>,
): DiaryRepository {
  const { read, write } = createDatabaseQueue(openDatabase);
  function changeTargets(transform: (targets: Target[]) => Target[]) {
    return write(async (db) => {
      await replaceTargets(db, transform(await selectTargets(db)));
      await recordUnsavedChanges(db, ['targets']);
    });
  }

  return {
    getEntry: (id) => read((db) => selectEntry(db, id)),
    listEntries: (range) => read((db) => selectEntries(db, range)),
    listRecentEntries: (endDate, limit) => read((db) => selectRecentEntries(db, endDate, limit)),
    listFoodUsage: (entryLimit, foodId) => read((db) => selectFoodUsage(db, entryLimit, foodId)),
    countEntries: () => read(countEntries),
    applyChange: (change) =>
      write(async (db) => {
        await writeChange(db, change);
        await recordUnsavedChanges(db, listUnsavedKeys(change));
      }),

    getLoggedDateRange: () => read(selectLoggedDateRange),
    listDayTotals: (range) => read((db) => selectDayTotals(db, range)),
    listLatestDayTotals: (endDate, limit) =>
      read((db) => selectLatestDayTotals(db, endDate, limit)),

    listSodiumSources: (range) => read((db) => selectSodiumSources(db, range)),

    getUserFood: (id) => read(async (db) => (await selectUserFoods(db, [id]))[0] ?? null),
    findUserFoodByBarcode: (gtin) => read((db) => selectUserFoodByBarcode(db, gtin)),
    listUserFoods: (ids) => read((db) => selectUserFoods(db, ids)),

    listTargets: () => read(selectTargets),
    setTarget: (target) => changeTargets((targets) => applyTarget(targets, target)),
    deleteTarget: (date) =>
      changeTargets((targets) => targets.filter(({ effectiveFrom }) => effectiveFrom !== date)),

    listDayNotes: (range) => read((db) => selectDayNotes(db, range)),
    setDayNote: (note) =>
      write(async (db) => {
        await writeDayNote(db, note);
        await recordUnsavedChanges(db, [note.date]);
      }),

    getSettings: () => read(selectSettings),
    updateSettings: (changes) => write((db) => writeSettings(db, changes)),

    getUnsavedChanges: () => read(selectUnsavedChanges),
    clearUnsavedChanges: (lastSequence, settings) =>
      write(async (db) => {
        await deleteUnsavedChanges(db, lastSequence);
        await writeSettings(db, settings);
      }),

    readSnapshot: () => read(selectSnapshot),
    previewMerge: (snapshot) =>
      read(async (db) => planMerge(await selectSnapshot(db), snapshot, 'device').summary),
    mergeSnapshot: (snapshot, options) => write((db) => mergeSnapshot(db, snapshot, options)),
  };
}
