import * as v from 'valibot';

import { isDateInRange, type DateRange } from '@/domain/calendarDate';
import { isBlankNote } from '@/domain/dayNote';
import { listUnsavedKeys } from '@/domain/diaryChange';
import { planMerge } from '@/domain/diaryMerge';
import type { DiarySnapshot } from '@/domain/diarySnapshot';
import { DEFAULT_SETTINGS } from '@/domain/settings';
import { applyTarget } from '@/domain/target';
import type { DiaryRepository } from '@/repositories/diaryRepository';
import {
  dayNoteSchema,
  entrySchema,
  settingsSchema,
  targetSchema,
  userFoodSchema,
} from '@/services/backup/recordSchemas';

import {
  calculateDayTotals,
  calculateFoodUsage,
  calculateSodiumSources,
  getDateRange,
  sortEntries,
  sortUserFoods,
} from './inMemoryQueries';

/** Rejects the same records as the database's constraints, by way of the backup schemas. */
export function createInMemoryDiaryRepository(): DiaryRepository {
  let diary: DiarySnapshot = {
    entries: [],
    userFoods: [],
    targets: [],
    dayNotes: [],
    settings: {},
  };

  /** Replaces `diary` in one assignment, after every check, so a write that throws has no effect. */
  function commitChanges(changes: Partial<DiarySnapshot>) {
    const { entries, userFoods, targets, dayNotes, settings } = { ...diary, ...changes };
    assertUnique(entries.map((entry) => entry.id));
    assertUnique(userFoods.map((food) => food.id));
    assertUnique(targets.map((target) => target.effectiveFrom));
    diary = {
      entries,
      userFoods: sortUserFoods(userFoods),
      targets: [...targets].sort((a, b) => a.effectiveFrom.localeCompare(b.effectiveFrom)),
      dayNotes: [...dayNotes].sort((a, b) => a.date.localeCompare(b.date)),
      settings,
    };
  }

  const filterEntries = (range?: DateRange) =>
    diary.entries.filter((entry) => !range || isDateInRange(entry.date, range));
  function replaceChanged({ before, after }) {
    return {
      entries: replaceRecords(
        diary.entries,
        before.entries,
        v.parse(v.array(entrySchema), after.entries),
      ),
      userFoods: replaceRecords(
        diary.userFoods,
        before.userFoods,
        v.parse(v.array(userFoodSchema), after.userFoods),
      ),
    };
  }

  const sequenceByUnsavedKey = new Map();
  let changeCount = 0;
  function commitUnsavedChanges(changes, keys) {
    commitChanges(changes);
    for (const key of keys) sequenceByUnsavedKey.set(key, (changeCount += 1));
  }
  const commitTargets = (targets) =>
    commitUnsavedChanges({ targets: v.parse(v.array(targetSchema), targets) }, ['targets']);
  const replaceNotes = (notes) => ({
    dayNotes: [
      ...new Map(
        [...diary.dayNotes, ...v.parse(v.array(dayNoteSchema), notes)].map((note) => [
          note.date,
          note,
        ]),
      ).values(),
    ].filter((note) => !isBlankNote(note)),
  });
  const mergeSettings = (changes) => ({
    settings: { ...diary.settings, ...copyValue(v.parse(settingsSchema, changes)) },
  });

  return {
    getEntry: async (id) => copyValue(diary.entries.find((entry) => entry.id === id) ?? null),
    listEntries: async (range) => copyValue(sortEntries(filterEntries(range))),
    listRecentEntries: async (endDate, limit) =>
      copyValue(
        sortEntries(filterEntries({ startDate: '', endDate }))
          .reverse()
          .slice(0, limit),
      ),
    listFoodUsage: async (entryLimit, foodId) =>
      copyValue(
        calculateFoodUsage(
          diary.entries.slice(Math.max(diary.entries.length - entryLimit, 0)),
          foodId,
        ),
      ),
    countEntries: async () => diary.entries.length,
    applyChange: async (change) =>
      commitUnsavedChanges(replaceChanged(change), listUnsavedKeys(change)),

    getLoggedDateRange: async () => getDateRange(diary.entries),
    listDayTotals: async (range) => calculateDayTotals(filterEntries(range)),
    listLatestDayTotals: async (endDate, limit) =>
      calculateDayTotals(filterEntries({ startDate: '', endDate }))
        .reverse()
        .slice(0, limit)
        .reverse(),

    listSodiumSources: async (range) => calculateSodiumSources(filterEntries(range)),

    getUserFood: async (id) => copyValue(diary.userFoods.find((food) => food.id === id) ?? null),
    findUserFoodByBarcode: async (gtin) =>
      copyValue(
        diary.userFoods
          .filter(({ barcode }) => barcode === gtin)
          .sort((a, b) => b.updatedAt.localeCompare(a.updatedAt) || a.id.localeCompare(b.id))[0] ??
          null,
      ),
    listUserFoods: async (ids) =>
      copyValue(diary.userFoods.filter((food) => !ids || ids.includes(food.id))),

    listTargets: async () => copyValue(diary.targets),
    setTarget: async (target) => commitTargets(applyTarget(diary.targets, target)),
    deleteTarget: async (date) =>
      commitTargets(diary.targets.filter(({ effectiveFrom }) => effectiveFrom !== date)),

    listDayNotes: async (range) =>
      copyValue(diary.dayNotes.filter(({ date }) => isDateInRange(date, range))),
    setDayNote: async (note) => commitUnsavedChanges(replaceNotes([note]), [note.date]),

    getSettings: async () => ({ ...DEFAULT_SETTINGS, ...diary.settings }),
    updateSettings: async (changes) => commitChanges(mergeSettings(changes)),

    getUnsavedChanges: async () => ({
      count: sequenceByUnsavedKey.size,
      lastSequence: Math.max(0, ...sequenceByUnsavedKey.values()),
    }),
    async clearUnsavedChanges(lastSequence, settings) {
      commitChanges(mergeSettings(settings));
      for (const [key, sequence] of sequenceByUnsavedKey)
        if (sequence <= lastSequence) sequenceByUnsavedKey.delete(key);
    },

    readSnapshot: async () => copyValue(diary),
    previewMerge: async (snapshot) => planMerge(diary, snapshot, 'device').summary,
    async mergeSnapshot(snapshot, { winner = 'device', onProgress } = {}) {
      const { change, targets, dayNotes, settings, summary } = planMerge(diary, snapshot, winner);
      commitChanges({
        ...replaceChanged(change),
        ...mergeSettings(settings),
        ...replaceNotes(dayNotes),
        targets: v.parse(v.array(targetSchema), targets),
      });
      onProgress?.(1);
      return summary;
    },
  };
}

/** Like a database, every read returns new objects. Properties that are undefined are dropped. */
function copyValue<Value>(value: Value): Value {
  return JSON.parse(JSON.stringify(value));
}

function replaceRecords(records, previousRecords, nextRecords) {
  const hasId = (list, id) => list.some((record) => record.id === id);
  const updatedRecords = nextRecords.filter(({ id }) => hasId(previousRecords, id));
  if (!updatedRecords.every(({ id }) => hasId(records, id)))
    throw new Error('An updated record does not exist');
  const keptRecords = records.flatMap((record) =>
    hasId(previousRecords, record.id)
      ? (updatedRecords.findLast(({ id }) => id === record.id) ?? [])
      : record,
  );
  return [...keptRecords, ...nextRecords.filter((record) => !updatedRecords.includes(record))];
}

function assertUnique(keys: string[]) {
  if (new Set(keys).size !== keys.length) throw new Error('Two records have the same key');
}
