import { addCalendarDays, type CalendarDate } from './calendarDate';
import { formatDate, formatRelativeDate } from './dateText';
import type { Entry } from './entry';
import { getEntryTime, getHour } from './entryTime';

export const DAY_PARTS = ['Night', 'Morning', 'Afternoon', 'Evening'] as const;

export type DayPart = (typeof DAY_PARTS)[number];

const START_HOURS: Record<DayPart, number> = { Night: 0, Morning: 4, Afternoon: 11, Evening: 17 };

/** The entries of one part of one day. */
export interface Meal {
  date: CalendarDate;
  part: DayPart;
  entries: Entry[];
}

export function getDayPart(hour: number): DayPart {
  return DAY_PARTS.findLast((part) => START_HOURS[part] <= hour)!;
}

export function getEntryDayPart({ loggedAt }: Entry): DayPart {
  return getDayPart(getHour(getEntryTime(loggedAt).time));
}

/** Returns the meals from earliest to latest. Each keeps the order of `entries`. */
export function groupMeals(entries: Entry[]): Meal[] {
  const dates = [...new Set(entries.map(({ date }) => date))].sort();
  return dates.flatMap((date) => {
    const dayEntries = entries.filter((entry) => entry.date === date);
    return DAY_PARTS.map((part) => ({
      date,
      part,
      entries: dayEntries.filter((entry) => getEntryDayPart(entry) === part),
    })).filter((meal) => meal.entries.length > 0);
  });
}

/** Returns "Yesterday morning", "Monday morning" or "Sat, Jan 2 morning". */
export function formatMealName({ date, part }: Meal, today: CalendarDate): string {
  if (date === today) return part;
  const usesWeekday = date < addCalendarDays(today, -1) && date > addCalendarDays(today, -7);
  const day = usesWeekday ? formatDate(date, 'weekday') : formatRelativeDate(date, today);
  return `${day} ${part.toLowerCase()}`;
}
