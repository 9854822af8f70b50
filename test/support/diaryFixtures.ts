import { createServingDraft } from '@/domain/amounts/amountInput';
import { toLoggableUserFood } from '@/domain/amounts/loggableFood';
import { addCalendarDays } from '@/domain/calendarDate';

import { buildEntry } from './factories';

/** Returns one entry for each date in `totalMgByDate`. */
export function buildDays(totalMgByDate) {
  return Object.entries(totalMgByDate).map(([date, sodiumMg]) => buildEntry({ date, sodiumMg }));
}

/** Returns one entry on each of `dayCount` consecutive days, the last of which is `endDate`. */
export function buildConsecutiveDays(endDate, dayCount, sodiumMg = 1000) {
  return Array.from({ length: dayCount }, (_, index) =>
    buildEntry({ date: addCalendarDays(endDate, index + 1 - dayCount), sodiumMg }),
  );
}

export function buildUserFoodEntry(food, overrides = {}) {
  const form = toLoggableUserFood(food);
  return buildEntry({ ...createServingDraft(form, form.servings[0], 1), ...overrides });
}
