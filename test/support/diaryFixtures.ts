import { addCalendarDays } from '@/domain/calendarDate';
import { createUserFoodDraft } from '@/domain/entry';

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
  return buildEntry({ ...createUserFoodDraft(food, 1), ...overrides });
}
