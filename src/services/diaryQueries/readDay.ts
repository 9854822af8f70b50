import {
  addCalendarDays,
  DAYS_PER_WEEK,
  getLatestTravelDate,
  getWeekRange,
  type CalendarDate,
} from '@/domain/calendarDate';
import { groupMeals, type Meal } from '@/domain/dayParts';
import type { DaySummary } from '@/domain/daySummary';
import type { Entry } from '@/domain/entry';
import {
  listUsualMeals,
  rankRecentFoods,
  toRepeatableMeal,
  type RecentFood,
  type RepeatableMeal,
  type UserFoodById,
} from '@/domain/recentFoods';
import type { DiaryRepository } from '@/repositories/diaryRepository';

import { readDaySummaries } from './readDaySummaries';

export interface Day {
  summary: DaySummary;
  week: DaySummary[];
  /** Meals and their entries are oldest first, so that a new entry leaves the index of the others unchanged. */
  meals: RepeatableMeal[];
  recentFoods: RecentFood[];
  /** The meal that is offered for each part of the day that has no entry yet. */
  usualMeals: RepeatableMeal[];
  /** Yesterday's date, if it is empty although the diary was in use in the week before. */
  missedDate: CalendarDate | null;
  isBackupDue: boolean;
}

const BACKUP_PROMPT_CHANGE_COUNT = 30;
const RECENT_ENTRY_LIMIT = 100;
const RECENT_FOOD_LIMIT = 12;

/** Reads everything that Today and Day Detail show. Its cost does not grow with the diary. */
export async function readDay(
  repository: DiaryRepository,
  date: CalendarDate,
  today: CalendarDate,
  currentHour: number,
): Promise<Day> {
  const settings = await repository.getSettings();

  const yesterday = addCalendarDays(today, -1);
  const [week, entries, recentEntries, [lastTotal], unsavedChanges] = await Promise.all([
    readDaySummaries(repository, getWeekRange(date, settings.weekStart)),
    repository.listEntries({ startDate: date, endDate: date }),
    repository.listRecentEntries(getLatestTravelDate(today), RECENT_ENTRY_LIMIT),
    repository.listLatestDayTotals(yesterday, 1),
    repository.getUnsavedChanges(),
  ]);
  const userFoodById = await readReferencedFoods(repository, [...entries, ...recentEntries]);

  const usualMeals = listUsualMeals(listWholeMeals(recentEntries), date);
  const isYesterdayMissed =
    lastTotal !== undefined &&
    lastTotal.date < yesterday &&
    lastTotal.date >= addCalendarDays(yesterday, -DAYS_PER_WEEK);
  return {
    summary: week.find((day) => day.date === date)!,
    week,
    meals: groupMeals(entries).map((meal) => toRepeatableMeal(meal, userFoodById)),
    recentFoods: rankRecentFoods(recentEntries, userFoodById, currentHour).slice(
      0,
      RECENT_FOOD_LIMIT,
    ),
    usualMeals: usualMeals.map((meal) => toRepeatableMeal(meal, userFoodById)),
    missedDate: isYesterdayMissed && settings.dismissedEmptyDate !== yesterday ? yesterday : null,
    isBackupDue: unsavedChanges.count >= BACKUP_PROMPT_CHANGE_COUNT,
  };
}

async function readReferencedFoods(
  repository: DiaryRepository,
  entries: Entry[],
): Promise<UserFoodById> {
  const foodRefs = new Set(entries.flatMap(({ foodRef }) => foodRef ?? []));
  const foods = await repository.listUserFoods([...foodRefs]);
  return new Map(foods.map((food) => [food.id, food]));
}

/** The limit can cut through the oldest meal. */
function listWholeMeals(recentEntries: Entry[]): Meal[] {
  const meals = groupMeals([...recentEntries].reverse());
  return recentEntries.length < RECENT_ENTRY_LIMIT ? meals : meals.slice(1);
}
