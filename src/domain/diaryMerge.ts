import isDeepEqual from 'fast-deep-equal';

import type { DateRange } from './calendarDate';
import type { DayNote } from './dayNote';
import type { DiaryChange } from './diaryChange';
import type { DiarySnapshot } from './diarySnapshot';
import type { Entry } from './entry';
import type { Settings } from './settings';
import { isSameTarget, type Target } from './target';
import { normalizeName } from './textInput';
import type { UserFood } from './userFood';

/** Whose version of a record is kept where the diary and a backup file differ. */
export type ConflictWinner = 'device' | 'file';

export interface Conflict<Value> {
  device: Value;
  file: Value;
}

export interface MergeSummary {
  /** The counts are of the records that the diary does not have. */
  entryCount: number;
  /** The dates of those entries; null if `entryCount` is 0. */
  entryDateRange: DateRange | null;
  userFoodCount: number;
  dayNoteCount: number;
  settingCount: number;
  addedTargets: Target[];
  conflicts: {
    targets: Conflict<Target>[];
    entries: Conflict<Entry>[];
    userFoods: Conflict<UserFood>[];
    dayNotes: Conflict<DayNote>[];
  };
}

export interface MergePlan {
  summary: MergeSummary;
  change: DiaryChange;
  /** The whole target history after the merge. */
  targets: Target[];
  /** The notes to write. */
  dayNotes: DayNote[];
  settings: Partial<Settings>;
}

/** Adds the records missing from `device`. None is overwritten unless `winner` is 'file'. */
export function planMerge(
  device: DiarySnapshot,
  file: DiarySnapshot,
  winner: ConflictWinner,
): MergePlan {
  const deviceFoodIdByFileId = matchRecreatedFoods(device.userFoods, file.userFoods);
  const foods = compareRecords(
    device.userFoods,
    file.userFoods.map((food) => ({ ...food, id: deviceFoodIdByFileId.get(food.id) ?? food.id })),
    getId,
    (left, right) =>
      isDeepEqual({ ...left, createdAt: right.createdAt, updatedAt: right.updatedAt }, right),
  );
  const remapFoodRef = (entry: Entry): Entry => {
    const foodRef = entry.foodRef && deviceFoodIdByFileId.get(entry.foodRef);
    return foodRef ? { ...entry, foodRef } : entry;
  };
  const entries = compareRecords(
    device.entries,
    file.entries.map(remapFoodRef),
    getId,
    // An entry on the device keeps the id of its deleted food, which the file still has.
    (deviceEntry, fileEntry) => isDeepEqual(remapFoodRef(deviceEntry), fileEntry),
  );
  const dayNotes = compareRecords(device.dayNotes, file.dayNotes, ({ date }) => date, isDeepEqual);
  const targets = mergeTargets(device.targets, file.targets, winner);
  const settings = Object.fromEntries(
    Object.entries(file.settings).filter(([name]) => !(name in device.settings)),
  );

  const listOverwritten = <Value>(conflicts: Conflict<Value>[], side: ConflictWinner) =>
    winner === 'file' ? conflicts.map((conflict) => conflict[side]) : [];
  const dates = entries.added.map(({ date }) => date).sort();
  return {
    settings,
    targets: targets.merged,
    dayNotes: [...listOverwritten(dayNotes.conflicts, 'file'), ...dayNotes.added],
    change: {
      before: {
        entries: listOverwritten(entries.conflicts, 'device'),
        userFoods: listOverwritten(foods.conflicts, 'device'),
      },
      after: {
        entries: [...listOverwritten(entries.conflicts, 'file'), ...entries.added],
        userFoods: [...listOverwritten(foods.conflicts, 'file'), ...foods.added],
      },
    },
    summary: {
      entryCount: entries.added.length,
      entryDateRange: dates.length > 0 ? { startDate: dates[0]!, endDate: dates.at(-1)! } : null,
      userFoodCount: foods.added.length,
      dayNoteCount: dayNotes.added.length,
      // Every file has a lastBackupDate, which the user does not set.
      settingCount: Object.keys(settings).filter((name) => name !== 'lastBackupDate').length,
      addedTargets: targets.added,
      conflicts: {
        targets: targets.conflicts,
        entries: entries.conflicts,
        userFoods: foods.conflicts,
        dayNotes: dayNotes.conflicts,
      },
    },
  };
}

export function countConflicts({ conflicts }: MergeSummary): number {
  return Object.values(conflicts).flat().length;
}

const getId = ({ id }: { id: string }) => id;

function compareRecords<Value>(
  deviceRecords: Value[],
  fileRecords: Value[],
  getKey: (record: NoInfer<Value>) => string,
  isSame: (left: Value, right: Value) => boolean,
) {
  const deviceRecordByKey = new Map(deviceRecords.map((record) => [getKey(record), record]));
  return {
    added: fileRecords.filter((file) => !deviceRecordByKey.has(getKey(file))),
    conflicts: fileRecords.flatMap((file) => {
      const device = deviceRecordByKey.get(getKey(file));
      return device && !isSame(device, file) ? [{ device, file }] : [];
    }),
  };
}

/** Maps the id of a file's food to that of the device's food with the same name and serving. */
function matchRecreatedFoods(deviceFoods: UserFood[], fileFoods: UserFood[]): Map<string, string> {
  const getKey = ({ name, servingText }: UserFood) =>
    `${normalizeName(name)} ${normalizeName(servingText)}`;
  const deviceIds = new Set(deviceFoods.map(getId));
  const fileIds = new Set(fileFoods.map(getId));
  const unmatchedIdByKey = new Map(
    deviceFoods.filter(({ id }) => !fileIds.has(id)).map((food) => [getKey(food), food.id]),
  );

  const deviceIdByFileId = new Map<string, string>();
  for (const food of fileFoods.filter(({ id }) => !deviceIds.has(id))) {
    const deviceId = unmatchedIdByKey.get(getKey(food));
    if (deviceId !== undefined) deviceIdByFileId.set(food.id, deviceId);
    unmatchedIdByKey.delete(getKey(food));
  }
  return deviceIdByFileId;
}

/**
 * The device's history covers every date from its first active target on, so a record of the file is
 * an addition only if it is earlier. A `none` record before that target has no effect and is ignored.
 */
function mergeTargets(deviceTargets: Target[], fileTargets: Target[], winner: ConflictWinner) {
  const firstDate = deviceTargets.find(({ mode }) => mode !== 'none')?.effectiveFrom;
  const isCoveredByDevice = ({ effectiveFrom }: Target) =>
    firstDate !== undefined && effectiveFrom >= firstDate;
  const earlierTargets = fileTargets.filter((target) => !isCoveredByDevice(target));
  const added = earlierTargets.filter(
    (target) => !deviceTargets.some((other) => isDeepEqual(other, target)),
  );
  const conflicts = fileTargets.filter(isCoveredByDevice).flatMap((file) => {
    const device = deviceTargets.findLast(
      ({ effectiveFrom }) => effectiveFrom <= file.effectiveFrom,
    )!;
    return isSameTarget(device, file) ? [] : [{ device, file }];
  });

  const targets = [
    ...(added.length > 0
      ? [...earlierTargets, ...deviceTargets.filter(isCoveredByDevice)]
      : deviceTargets),
    ...(winner === 'file' ? fileTargets : []),
  ];
  const merged = [...new Map(targets.map((target) => [target.effectiveFrom, target])).values()];
  return {
    added,
    conflicts,
    merged: merged.sort((left, right) => left.effectiveFrom.localeCompare(right.effectiveFrom)),
  };
}
