import { min } from 'date-fns/min';

import { addCalendarDays, parseCalendarDate, toCalendarDate } from '@/domain/calendarDate';
import type { DayNote } from '@/domain/dayNote';
import type { DiarySnapshot } from '@/domain/diarySnapshot';
import { createEntry } from '@/domain/entry';
import { formatLoggedAt } from '@/domain/entryTime';
import type { TargetValue } from '@/domain/target';

import { DEMO_USER_FOODS } from './demoFoods';
import type { Meal } from './demoMeals';
import { createRandom, type Random } from './random';

/** Describes a diary relative to today. A day's age is the number of days before today. */
export interface DemoPlan {
  pastDayCount: number;
  getPastMeals(age: number, random: Random): Meal[];
  todayMeals: Meal[];
  /** Oldest first. */
  targets: (TargetValue & { age: number })[];
  /** Oldest first. */
  dayNotes?: (Omit<DayNote, 'date'> & { age: number })[];
  lastBackupAge?: number;
}

const SEED = 20_260_427;

export function buildDemoDiary(plan: DemoPlan, now: Date): DiarySnapshot {
  const random = createRandom(SEED);
  const getDate = (age: number) => addCalendarDays(toCalendarDate(now), -age);
  const entries: DiarySnapshot['entries'] = [];

  for (let age = plan.pastDayCount; age >= 0; age -= 1) {
    const meals = age === 0 ? plan.todayMeals : plan.getPastMeals(age, random);
    const mealsInOrder = [...meals].sort((left, right) => left.minuteOfDay - right.minuteOfDay);
    for (const { minuteOfDay, drafts } of mealsInOrder) {
      const mealTime = parseCalendarDate(getDate(age));
      mealTime.setHours(0, minuteOfDay);
      // A meal that is still to come is logged at `now`, so today's total is the same at any hour.
      const loggedAt = formatLoggedAt(min([mealTime, now]));
      for (const draft of drafts) {
        entries.push(createEntry(formatEntryId(entries.length), draft, loggedAt));
      }
    }
  }

  const foodRefs = new Set(entries.map((entry) => entry.foodRef));
  return {
    entries,
    userFoods: DEMO_USER_FOODS.filter((food) => foodRefs.has(food.id)),
    targets: plan.targets.map(({ age, ...value }) => ({ ...value, effectiveFrom: getDate(age) })),
    dayNotes: (plan.dayNotes ?? []).map(({ age, ...note }) => ({ ...note, date: getDate(age) })),
    settings: plan.lastBackupAge ? { lastBackupDate: getDate(plan.lastBackupAge) } : {},
  };
}

/** Has the length of a real id, so that file sizes are realistic, and orders a meal's entries. */
function formatEntryId(index: number): string {
  return `00000000-0000-4000-8000-${String(index).padStart(12, '0')}`;
}
