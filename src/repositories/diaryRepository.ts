import { NewerDatabaseError } from '@/db/errors';
import type { CalendarDate, DateRange } from '@/domain/calendarDate';
import type { DayTotal } from '@/domain/daySummary';
import type { DiaryChange } from '@/domain/diaryChange';
import type { DiarySnapshot, MergeSummary } from '@/domain/diarySnapshot';
import type { Entry } from '@/domain/entry';
import type { Settings } from '@/domain/settings';
import type { SodiumSource } from '@/domain/sodiumSources';
import type { Target } from '@/domain/target';
import type { UserFood } from '@/domain/userFood';

/** Receives the completed fraction of a long operation, from 0 to 1. */
export type ProgressListener = (fraction: number) => void;

/**
 * The diary's storage. Calls run one at a time, in call order. A write is atomic and rejects if it
 * fails. The first call opens and migrates the database; if that fails, the next call tries again.
 *
 * "Oldest first" and "newest first" order entries by the instant of `loggedAt`, then by id.
 */
export interface DiaryRepository {
  getEntry(id: string): Promise<Entry | null>;
  /** Oldest first. Without `range`, returns every entry. */
  listEntries(range?: DateRange): Promise<Entry[]>;
  /** Newest first. */
  listRecentEntries(limit: number): Promise<Entry[]>;
  /** Returns the most recently inserted entry whose `foodRef` is in `foodRefs`. */
  findLastEntryForFoods(foodRefs: string[]): Promise<Entry | null>;
  countEntries(): Promise<number>;
  /** Rejects if an inserted record exists already, or an updated one does not. */
  applyChange(change: DiaryChange): Promise<void>;

  /** Returns the first and the last date that have an entry. */
  getLoggedDateRange(): Promise<DateRange | null>;
  /** Ascending by date. Dates with no entries are omitted. */
  listDayTotals(range: DateRange): Promise<DayTotal[]>;
  /** Returns the last `limit` dates up to `endDate` that have an entry, ascending by date. */
  listLatestDayTotals(endDate: CalendarDate, limit: number): Promise<DayTotal[]>;
  /** Counts the dates after `date` (all dates if null) that have an entry, stopping at `limit`. */
  countLoggedDaysAfter(date: CalendarDate | null, limit: number): Promise<number>;
  /**
   * Groups the entries in `range` by `foodRef`, or by name if they have none. Name and category are
   * those of the group's most recently inserted entry. Descending by `totalMg`.
   */
  listSodiumSources(range: DateRange): Promise<SodiumSource[]>;

  getUserFood(id: string): Promise<UserFood | null>;
  /** Ascending by name, ignoring ASCII case, then by id. Without `ids`, returns every food. */
  listUserFoods(ids?: string[]): Promise<UserFood[]>;

  /** Ascending by `effectiveFrom`. */
  listTargets(): Promise<Target[]>;
  /** Replaces the records in `getReplacedTargetRange(target.effectiveFrom)`. */
  setTarget(target: Target): Promise<void>;

  getSettings(): Promise<Settings>;
  updateSettings(changes: Partial<Settings>): Promise<void>;

  readSnapshot(): Promise<DiarySnapshot>;
  /** Returns what `mergeSnapshot` would add, without writing. */
  previewMerge(snapshot: DiarySnapshot): Promise<MergeSummary>;
  /** Adds the records that the diary does not have. It overwrites and deletes nothing. */
  mergeSnapshot(snapshot: DiarySnapshot, onProgress?: ProgressListener): Promise<MergeSummary>;
}

/** Tells whether a call failed because a later release wrote the diary. */
export function isNewerDatabaseError(error: unknown): boolean {
  return error instanceof NewerDatabaseError;
}
