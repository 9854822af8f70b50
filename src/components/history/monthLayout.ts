import { eachMonthOfInterval } from 'date-fns/eachMonthOfInterval';

import {
  countDaysBetween,
  DAYS_PER_WEEK,
  getMonthRange,
  getWeekRange,
  parseCalendarDate,
  toCalendarDate,
  type CalendarDate,
  type DateRange,
  type WeekStart,
} from '@/domain/calendarDate';
import type { DaySummary } from '@/domain/daySummary';

/** Returns the first date of each month from that of `today` back to the first logged one. */
export function listHistoryMonths(loggedRange: DateRange, today: CalendarDate): CalendarDate[] {
  const start = parseCalendarDate(loggedRange.startDate < today ? loggedRange.startDate : today);
  const end = parseCalendarDate(today);
  return eachMonthOfInterval({ start, end }).map(toCalendarDate).reverse();
}

export function countMonthRows({ startDate, endDate }: DateRange, weekStart: WeekStart): number {
  const cellCount =
    countLeadingCells(startDate, weekStart) + countDaysBetween(startDate, endDate) + 1;
  return Math.ceil(cellCount / DAYS_PER_WEEK);
}

/** Splits the days of one month into rows of seven. Null stands for a day of another month. */
export function buildMonthGrid(days: DaySummary[], weekStart: WeekStart): (DaySummary | null)[][] {
  const firstDate = days[0]?.date;
  if (firstDate === undefined) return [];
  const offset = countLeadingCells(firstDate, weekStart);
  return Array.from(
    { length: countMonthRows(getMonthRange(firstDate), weekStart) },
    (_row, rowIndex) =>
      Array.from(
        { length: DAYS_PER_WEEK },
        (_cell, columnIndex) => days[rowIndex * DAYS_PER_WEEK + columnIndex - offset] ?? null,
      ),
  );
}

function countLeadingCells(firstDate: CalendarDate, weekStart: WeekStart): number {
  return countDaysBetween(getWeekRange(firstDate, weekStart).startDate, firstDate);
}
