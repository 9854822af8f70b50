import * as v from 'valibot';

import { isDateInRange, type DateRange } from '@/domain/calendarDate';
import type { DiarySnapshot } from '@/domain/diarySnapshot';
import type { Entry } from '@/domain/entry';
import { DEFAULT_SETTINGS } from '@/domain/settings';
import { getReplacedTargetRange } from '@/domain/target';
import type { DiaryRepository } from '@/repositories/diaryRepository';
import {
  entrySchema,
  settingsSchema,
  targetSchema,
  userFoodSchema,
} from '@/services/backup/recordSchemas';

import {
  calculateDayTotals,
  calculateSodiumSources,
  getDateRange,
  sortEntries,
  sortUserFoods,
} from './inMemoryQueries';

/** Refuses the same records as the database's constraints, by way of the backup schemas. */
export function createInMemoryDiaryRepository(): DiaryRepository {
  let diary: DiarySnapshot = { entries: [], userFoods: [], targets: [], settings: {} };

  /** Replaces `diary` in one assignment, after every check, so a write that throws has no effect. */
  function commitChanges(changes: Partial<DiarySnapshot>) {
    const { entries, userFoods, targets, settings } = { ...diary, ...changes };
    assertUnique(entries.map((entry) => entry.id));
    assertUnique(userFoods.map((food) => food.id));
    assertUnique(targets.map((target) => target.effectiveFrom));
    diary = {
      entries,
      userFoods: sortUserFoods(userFoods),
      targets: [...targets].sort((a, b) => a.effectiveFrom.localeCompare(b.effectiveFrom)),
      settings,
    };
  }

  const filterEntries = (range?: DateRange) =>
    diary.entries.filter((entry) => !range || isDateInRange(entry.date, range));
  const appendEntries = (entries: Entry[]) => [
    ...diary.entries,
    ...v.parse(v.array(entrySchema), entries),
  ];

  function planMerge(snapshot: DiarySnapshot) {
    const entries = omitExisting(snapshot.entries, diary.entries, 'id');
    const userFoods = omitExisting(snapshot.userFoods, diary.userFoods, 'id');
    const targets = omitExisting(snapshot.targets, diary.targets, 'effectiveFrom');
    const settings = { ...snapshot.settings, ...diary.settings };
    const summary = {
      entryCount: entries.length,
      entryDateRange: getDateRange(entries),
      userFoodCount: userFoods.length,
      targetCount: targets.length,
      settingCount: Object.keys(settings).length - Object.keys(diary.settings).length,
    };
    return { entries, userFoods, targets, settings, summary };
  }

  return {
    getEntry: async (id) => copyValue(diary.entries.find((entry) => entry.id === id) ?? null),
    listEntries: async (range) => copyValue(sortEntries(filterEntries(range))),
    listRecentEntries: async (limit) =>
      copyValue(sortEntries(diary.entries).reverse().slice(0, limit)),
    findLastEntryForFoods: async (foodRefs) =>
      copyValue(
        diary.entries.findLast(({ foodRef }) => foodRef && foodRefs.includes(foodRef)) ?? null,
      ),
    countEntries: async () => diary.entries.length,
    applyChange: async ({ before, after }) =>
      commitChanges({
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
      }),

    getLoggedDateRange: async () => getDateRange(diary.entries),
    listDayTotals: async (range) => calculateDayTotals(filterEntries(range)),
    listLatestDayTotals: async (endDate, limit) =>
      calculateDayTotals(filterEntries({ startDate: '', endDate }))
        .reverse()
        .slice(0, limit)
        .reverse(),
    countLoggedDaysAfter: async (date, limit) =>
      calculateDayTotals(diary.entries)
        .filter((day) => date === null || day.date > date)
        .slice(0, limit).length,
    listSodiumSources: async (range) => calculateSodiumSources(filterEntries(range)),

    getUserFood: async (id) => copyValue(diary.userFoods.find((food) => food.id === id) ?? null),
    listUserFoods: async (ids) =>
      copyValue(diary.userFoods.filter((food) => !ids || ids.includes(food.id))),

    listTargets: async () => copyValue(diary.targets),
    async setTarget(target) {
      const range = getReplacedTargetRange(target.effectiveFrom);
      const keptTargets = diary.targets.filter((row) => !isDateInRange(row.effectiveFrom, range));
      commitChanges({ targets: [...keptTargets, v.parse(targetSchema, target)] });
    },

    getSettings: async () => ({ ...DEFAULT_SETTINGS, ...diary.settings }),
    updateSettings: async (changes) =>
      commitChanges({
        settings: { ...diary.settings, ...copyValue(v.parse(settingsSchema, changes)) },
      }),

    readSnapshot: async () => copyValue(diary),
    previewMerge: async (snapshot) => planMerge(snapshot).summary,
    async mergeSnapshot(snapshot, onProgress) {
      const { entries, userFoods, targets, settings, summary } = planMerge(snapshot);
      commitChanges({
        entries: appendEntries(entries),
        userFoods: [...diary.userFoods, ...v.parse(v.array(userFoodSchema), userFoods)],
        targets: [...diary.targets, ...v.parse(v.array(targetSchema), targets)],
        settings: v.parse(settingsSchema, settings),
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

function omitExisting<Row>(rows: Row[], existingRows: Row[], keyField: keyof Row): Row[] {
  const existingKeys = new Set(existingRows.map((row) => row[keyField]));
  return rows.filter((row) => !existingKeys.has(row[keyField]));
}
