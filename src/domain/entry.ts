import type { BundledFood, Serving } from './bundledFood';
import type { CalendarDate } from './calendarDate';
import type { FoodCategory } from './foodCategory';
import type { UserFood } from './userFood';

export const MULTIPLIERS = [0.5, 1, 2] as const;
export const DEFAULT_QUICK_ADD_NAME = 'Quick add';

export type Multiplier = (typeof MULTIPLIERS)[number];

/** The values are copies, so a later change to the food leaves them as they are. */
interface FoodSnapshot {
  nameSnapshot: string;
  servingTextSnapshot: string | null;
  categorySnapshot: FoodCategory | null;
  baseMg: number;
}

export interface FoodEntryDraft extends FoodSnapshot {
  source: 'bundled' | 'user';
  /** The food's id. The food may no longer exist. */
  foodRef: string;
  multiplier: Multiplier;
}

export interface QuickAddDraft extends FoodSnapshot {
  source: 'quick';
  /** The id of the user food that was saved with the entry, if any. */
  foodRef: string | null;
  multiplier: 1;
}

/** What was eaten. */
export type EntryDraft = FoodEntryDraft | QuickAddDraft;
export type EntrySource = EntryDraft['source'];

export type Entry = EntryDraft & {
  id: string;
  /** Equals the first ten characters of `loggedAt`. */
  date: CalendarDate;
  /** ISO 8601 with the UTC offset in force when logged, so travel keeps the wall-clock time. */
  loggedAt: string;
  sodiumMg: number;
};

export function calculateEntrySodiumMg(baseMg: number, multiplier: Multiplier): number {
  return Math.round(baseMg * multiplier);
}

/** Derives `date` and `sodiumMg`. An existing entry is a valid `draft`, so edits use this too. */
export function createEntry(id: string, draft: EntryDraft, loggedAt: string): Entry {
  return {
    ...draft,
    id,
    loggedAt,
    date: loggedAt.slice(0, 10),
    sodiumMg: calculateEntrySodiumMg(draft.baseMg, draft.multiplier),
  };
}

export function createBundledFoodDraft(
  food: BundledFood,
  serving: Serving,
  multiplier: Multiplier,
): FoodEntryDraft {
  return {
    source: 'bundled',
    foodRef: food.id,
    nameSnapshot: food.name,
    servingTextSnapshot: serving.servingText,
    categorySnapshot: food.category,
    baseMg: serving.sodiumMgPerServing,
    multiplier,
  };
}

export function createUserFoodDraft(food: UserFood, multiplier: Multiplier): FoodEntryDraft {
  return {
    source: 'user',
    foodRef: food.id,
    nameSnapshot: food.name,
    servingTextSnapshot: food.servingText,
    categorySnapshot: food.category,
    baseMg: food.sodiumMgPerServing,
    multiplier,
  };
}

export function createQuickAddDraft(name: string, sodiumMg: number): QuickAddDraft {
  return {
    source: 'quick',
    foodRef: null,
    nameSnapshot: name,
    servingTextSnapshot: null,
    categorySnapshot: null,
    baseMg: sodiumMg,
    multiplier: 1,
  };
}
