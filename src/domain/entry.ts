import type { Amount } from './amounts/amount';
import { formatMultiplier } from './amountText';
import type { CalendarDate } from './calendarDate';
import type { FoodCategory } from './foodCategory';

export const MULTIPLIERS = [0.5, 1, 2] as const;
export const DEFAULT_QUICK_ADD_NAME = 'Quick add';

export const FOOD_KINDS = ['product', 'recipe'] as const;

export type FoodKind = (typeof FOOD_KINDS)[number];
export type Multiplier = (typeof MULTIPLIERS)[number];

/** The values are copies, so a later change to the food leaves them as they are. */
interface FoodSnapshot {
  nameSnapshot: string;
  servingTextSnapshot: string | null;
  categorySnapshot: FoodCategory | null;
  baseMg: number;
  /** Set for an amount other than ½, 1 or 2 servings. The serving text and `baseMg` then describe all of it. */
  amount?: Amount;
}

export interface FoodEntryDraft extends FoodSnapshot {
  source: 'bundled' | 'user';
  /** The food's id. The food may no longer exist. */
  foodRef: string;
  /** The record that was opened, where `foodRef` is its other salt form. */
  servingFoodRef?: string;
  /** Set where `source` alone does not tell where the value came from. */
  foodKind?: FoodKind;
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

export function sumEntryMg(drafts: EntryDraft[]): number {
  return drafts.reduce(
    (sum, { baseMg, multiplier }) => sum + calculateEntrySodiumMg(baseMg, multiplier),
    0,
  );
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

/** Returns the id under which the food of `draft` is searched and remembered. */
export function getOpenedFoodId(draft: EntryDraft): string | null {
  return (draft.source !== 'quick' && draft.servingFoodRef) || draft.foodRef;
}

/** Returns the serving with its multiplier. An amount of its own has no multiplier to show. */
export function formatServing({
  servingTextSnapshot,
  multiplier,
  amount,
}: EntryDraft): string | null {
  if (servingTextSnapshot === null || amount) return servingTextSnapshot;
  return `${servingTextSnapshot} × ${formatMultiplier(multiplier)}`;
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
