import { NewerDatabaseError } from '@/db/errors';
import type { Gtin } from '@/domain/barcode';
import type { CalendarDate, DateRange } from '@/domain/calendarDate';
import type { DayNote } from '@/domain/dayNote';
import type { DayTotal } from '@/domain/daySummary';
import type { DiaryChange } from '@/domain/diaryChange';
import type { ConflictWinner, MergeSummary } from '@/domain/diaryMerge';
import type { DiarySnapshot } from '@/domain/diarySnapshot';
import type { Entry } from '@/domain/entry';
import type { FoodUsage } from '@/domain/recentFoods';
import type { Settings } from '@/domain/settings';
import type { SodiumSource } from '@/domain/sodiumSources';
import type { Target } from '@/domain/target';
import type { UserFood } from '@/domain/userFood';

/** Receives the completed fraction of a long operation, from 0 to 1. */
export type ProgressListener = (fraction: number) => void;

export interface UnsavedChanges {
  count: number;
  /** Identifies the latest change. It is 0 if there is none. */
  lastSequence: number;
}

export interface MergeOptions {
  winner?: ConflictWinner;
  onProgress?: ProgressListener;
}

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
  /** Newest first. Entries dated after `endDate` are left out. */
  listRecentEntries(endDate: CalendarDate, limit: number): Promise<Entry[]>;
  /** Groups the last `entryLimit` inserted entries by `getOpenedFoodId`, latest first. */
  listFoodUsage(entryLimit: number, foodId?: string): Promise<FoodUsage[]>;
  countEntries(): Promise<number>;
  /** Rejects if an inserted record exists already, or an updated one does not. */
  applyChange(change: DiaryChange): Promise<void>;

  /** Returns the first and the last date that have an entry. */
  getLoggedDateRange(): Promise<DateRange | null>;
  /** Ascending by date. Dates with no entries are omitted. */
  listDayTotals(range: DateRange): Promise<DayTotal[]>;
  /** Returns the last `limit` dates up to `endDate` that have an entry, ascending by date. */
  listLatestDayTotals(endDate: CalendarDate, limit: number): Promise<DayTotal[]>;

  /**
   * Groups the entries in `range` by their exact name. Source and category are
   * those of the group's most recently inserted entry. Descending by `totalMg`.
   */
  listSodiumSources(range: DateRange): Promise<SodiumSource[]>;

  getUserFood(id: string): Promise<UserFood | null>;
  /** Of several foods with that barcode, returns the one that was changed last. */
  findUserFoodByBarcode(gtin: Gtin): Promise<UserFood | null>;
  /** Ascending by name, ignoring ASCII case, then by id. Without `ids`, returns every food. */
  listUserFoods(ids?: string[]): Promise<UserFood[]>;

  /** Ascending by `effectiveFrom`. */
  listTargets(): Promise<Target[]>;
  /** Changes the history as `applyTarget` does. */
  setTarget(target: Target): Promise<void>;
  deleteTarget(effectiveFrom: CalendarDate): Promise<void>;

  /** Ascending by date. */
  listDayNotes(range: DateRange): Promise<DayNote[]>;
  /** Replaces the note of its date. A blank note removes it. */
  setDayNote(note: DayNote): Promise<void>;

  getSettings(): Promise<Settings>;
  updateSettings(changes: Partial<Settings>): Promise<void>;

  /** Returns the days, foods and targets that have changed since the last `clearUnsavedChanges`. */
  getUnsavedChanges(): Promise<UnsavedChanges>;
  /** Clears the changes up to `lastSequence` and writes `settings`, in one transaction. */
  clearUnsavedChanges(lastSequence: number, settings: Partial<Settings>): Promise<void>;

  readSnapshot(): Promise<DiarySnapshot>;
  /** Returns what `mergeSnapshot` would add, without writing. */
  previewMerge(snapshot: DiarySnapshot): Promise<MergeSummary>;
  /** Applies `planMerge`. The merged records are in a file, so they do not count as unsaved. */
  mergeSnapshot(snapshot: DiarySnapshot, options?: MergeOptions): Promise<MergeSummary>;
}

/** Returns whether a call failed because a later release wrote the diary. */
export function isNewerDatabaseError(error: unknown): boolean {
  return error instanceof NewerDatabaseError;
}
