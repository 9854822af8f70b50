import { createUserFoodRepeat } from './amounts/amountInput';
import type { CalendarDate } from './calendarDate';
import { DAY_PARTS, type Meal } from './dayParts';
import { DEFAULT_QUICK_ADD_NAME, getOpenedFoodId, type Entry, type EntryDraft } from './entry';
import { getEntryTime, getHour } from './entryTime';
import { normalizeName } from './textInput';
import type { UserFood } from './userFood';

export interface RecentFood {
  /** The food's id, or a key made from the label of a quick add. */
  key: string;
  /** The entry that logging the food again creates. */
  draft: EntryDraft;
}

export type UserFoodById = ReadonlyMap<string, UserFood>;

/** A meal, and the entries that logging it again creates. */
export interface RepeatableMeal extends Meal {
  drafts: EntryDraft[];
}

/** How a food was last logged, and how often lately. */
export interface FoodUsage {
  lastEntry: Entry;
  logCount: number;
}

/** An entry counts half as much as one that is this many entries newer. */
const HALF_LIFE_ENTRY_COUNT = 40;

/** An entry logged within this many hours of the current hour belongs to the same meal. */
const SAME_MEAL_HOUR_COUNT = 1;
const SAME_MEAL_WEIGHT = 3;
const HOURS_PER_DAY = 24;

/**
 * Ranks the foods in `entries` (newest first) by frequency and recency, best first. With
 * `currentHour`, entries from that time of day count more, so breakfast foods rank first at breakfast.
 */
export function rankRecentFoods(
  entries: Entry[],
  userFoodById: UserFoodById,
  currentHour?: number,
): RecentFood[] {
  const groups = new Map<string, { lastEntry: Entry; score: number }>();
  entries.forEach((entry, index) => {
    const key = getOpenedFoodId(entry) ?? `label:${normalizeName(entry.nameSnapshot)}`;
    const group = groups.get(key) ?? { lastEntry: entry, score: 0 };
    group.score += 0.5 ** (index / HALF_LIFE_ENTRY_COUNT) * getMealWeight(entry, currentHour);
    groups.set(key, group);
  });
  return [...groups]
    .sort(([, left], [, right]) => right.score - left.score)
    .flatMap(([key, { lastEntry }]) => {
      const draft = createRepeatDraft(lastEntry, userFoodById);
      return draft ? [{ key, draft }] : [];
    });
}

/** A meal is repeated whole, so an entry whose food is gone is copied as it is. */
export function toRepeatableMeal(meal: Meal, userFoodById: UserFoodById): RepeatableMeal {
  return {
    ...meal,
    drafts: meal.entries.map((entry) => createRepeatDraft(entry, userFoodById) ?? entry),
  };
}

/** Returns the latest meal of several foods before `date`, for each part in which `date` has none. */
export function listUsualMeals(meals: Meal[], date: CalendarDate): Meal[] {
  return DAY_PARTS.flatMap((part) => {
    const partMeals = meals.filter((meal) => meal.part === part);
    if (partMeals.some((meal) => meal.date === date)) return [];
    return partMeals.findLast((meal) => meal.date < date && meal.entries.length >= 2) ?? [];
  });
}

function getMealWeight(entry: Entry, currentHour: number | undefined): number {
  if (currentHour === undefined) return 1;
  const hourCount = Math.abs(getHour(getEntryTime(entry.loggedAt).time) - currentHour);
  return Math.min(hourCount, HOURS_PER_DAY - hourCount) <= SAME_MEAL_HOUR_COUNT
    ? SAME_MEAL_WEIGHT
    : 1;
}

/** Returns null for an unlabelled quick add and for a user food that has been deleted. */
function createRepeatDraft(entry: Entry, userFoodById: UserFoodById): EntryDraft | null {
  if (entry.source === 'bundled') return entry;
  if (entry.foodRef === null) return entry.nameSnapshot === DEFAULT_QUICK_ADD_NAME ? null : entry;
  const userFood = userFoodById.get(entry.foodRef);
  return userFood ? createUserFoodRepeat(userFood, entry) : null;
}
