import * as v from 'valibot';

import { isDateInRange, type DateRange } from '@/domain/calendarDate';
import type { DiarySnapshot } from '@/domain/diarySnapshot';
import type { Entry } from '@/domain/entry';
import { DEFAULT_SETTINGS } from '@/domain/settings';
import { getReplacedTargetRange } from '@/domain/target';
import type { UserFood } from '@/domain/userFood';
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
  const omitUserFood = (id: string) => diary.userFoods.filter((food) => food.id !== id);
  const putUserFood = (food: UserFood) => [...omitUserFood(food.id), v.parse(userFoodSchema, food)];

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
    addEntries: async (entries) => commitChanges({ entries: appendEntries(entries) }),
    addEntryWithUserFood: async (entry, userFood) =>
      commitChanges({ entries: appendEntries([entry]), userFoods: putUserFood(userFood) }),
    async updateEntry(entry) {
      const index = diary.entries.findIndex(({ id }) => id === entry.id);
      if (index === -1) throw new Error(`No entry has id ${entry.id}`);
      commitChanges({ entries: diary.entries.with(index, v.parse(entrySchema, entry)) });
    },
    deleteEntry: async (id) =>
      commitChanges({ entries: diary.entries.filter((entry) => entry.id !== id) }),

    getLoggedDateRange: async () => getDateRange(diary.entries),
    listDayTotals: async (range) => calculateDayTotals(filterEntries(range)),
    listLatestDayTotals: async (limit) =>
      calculateDayTotals(diary.entries).reverse().slice(0, limit).reverse(),
    countLoggedDaysAfter: async (date, limit) =>
      calculateDayTotals(diary.entries)
        .filter((day) => date === null || day.date > date)
        .slice(0, limit).length,
    listSodiumSources: async (range) => calculateSodiumSources(filterEntries(range)),

    getUserFood: async (id) => copyValue(diary.userFoods.find((food) => food.id === id) ?? null),
    listUserFoods: async () => copyValue(diary.userFoods),
    saveUserFood: async (userFood) => commitChanges({ userFoods: putUserFood(userFood) }),
    deleteUserFood: async (id) => commitChanges({ userFoods: omitUserFood(id) }),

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

function assertUnique(keys: string[]) {
  if (new Set(keys).size !== keys.length) throw new Error('Two records have the same key');
}

function omitExisting<Row>(rows: Row[], existingRows: Row[], keyField: keyof Row): Row[] {
  const existingKeys = new Set(existingRows.map((row) => row[keyField]));
  return rows.filter((row) => !existingKeys.has(row[keyField]));
}
