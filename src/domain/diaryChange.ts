import type { CalendarDate } from './calendarDate';
import type { Entry } from './entry';
import type { UserFood } from './userFood';

export interface DiaryRecords {
  entries: Entry[];
  userFoods: UserFood[];
}

/** A record that is only in `before` is deleted, only in `after` is inserted, and in both is updated. */
export interface DiaryChange {
  before: DiaryRecords;
  after: DiaryRecords;
}

export function createChange(
  before: Partial<DiaryRecords>,
  after: Partial<DiaryRecords>,
): DiaryChange {
  const noRecords = { entries: [], userFoods: [] };
  return { before: { ...noRecords, ...before }, after: { ...noRecords, ...after } };
}

export function invertChange({ before, after }: DiaryChange): DiaryChange {
  return { before: after, after: before };
}

/** Returns the keys under which `change` counts as unsaved: each entry's date and each food's id. */
export function listUnsavedKeys(change: DiaryChange): string[] {
  const foodIds = [...change.before.userFoods, ...change.after.userFoods].map(({ id }) => id);
  return [...new Set([...listChangedDates(change), ...foodIds])];
}

export function listChangedIds({ before, after }: DiaryChange): string[] {
  return [before, after].flatMap(({ entries, userFoods }) =>
    [...entries, ...userFoods].map(({ id }) => id),
  );
}

export function listChangedDates({ before, after }: DiaryChange): CalendarDate[] {
  return [...before.entries, ...after.entries].map(({ date }) => date);
}
