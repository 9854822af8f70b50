import { addDays } from 'date-fns/addDays';
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { eachDayOfInterval } from 'date-fns/eachDayOfInterval';
import { endOfMonth } from 'date-fns/endOfMonth';
import { isValid } from 'date-fns/isValid';
import { lightFormat } from 'date-fns/lightFormat';
import { parseISO } from 'date-fns/parseISO';
import { startOfMonth } from 'date-fns/startOfMonth';
import { startOfWeek } from 'date-fns/startOfWeek';

/** A local date as YYYY-MM-DD. String order equals chronological order. */
export type CalendarDate = string;

/** Both bounds are inclusive. */
export interface DateRange {
  startDate: CalendarDate;
  endDate: CalendarDate;
}

export const WEEK_STARTS = ['mon', 'sun'] as const;

export type WeekStart = (typeof WEEK_STARTS)[number];

export const DAYS_PER_WEEK = 7;

/** The calendar dates in force on Earth at one instant differ by at most two days. */
const MAX_TRAVEL_DAY_COUNT = 2;

/** String order holds only for years of four digits, so date arithmetic stops at these. */
const FIRST_DATE = '1000-01-01';
export const LAST_DATE = '9999-12-31';

export function toCalendarDate(date: Date): CalendarDate {
  if (date.getFullYear() < 1000) return FIRST_DATE;
  if (date.getFullYear() > 9999) return LAST_DATE;
  return lightFormat(date, 'yyyy-MM-dd');
}

/** Returns local midnight. `new Date(date)` would return UTC midnight, the previous day in the west. */
export function parseCalendarDate(date: CalendarDate): Date {
  return parseISO(date);
}

export function isCalendarDate(text: string): boolean {
  return /^[1-9]\d{3}-\d{2}-\d{2}$/.test(text) && isValid(parseISO(text));
}

export function addCalendarDays(date: CalendarDate, dayCount: number): CalendarDate {
  return toCalendarDate(addDays(parseCalendarDate(date), dayCount));
}

/** After travel west, a record can be dated up to this date. A later one implies a wrong clock. */
export function getLatestTravelDate(today: CalendarDate): CalendarDate {
  return addCalendarDays(today, MAX_TRAVEL_DAY_COUNT);
}

export function countDaysBetween(startDate: CalendarDate, endDate: CalendarDate): number {
  return differenceInCalendarDays(parseCalendarDate(endDate), parseCalendarDate(startDate));
}

export function listDates({ startDate, endDate }: DateRange): CalendarDate[] {
  const interval = { start: parseCalendarDate(startDate), end: parseCalendarDate(endDate) };
  return eachDayOfInterval(interval).map(toCalendarDate);
}

export function isDateInRange(date: CalendarDate, { startDate, endDate }: DateRange): boolean {
  return date >= startDate && date <= endDate;
}

export function getRangeEndingOn(endDate: CalendarDate, dayCount: number): DateRange {
  return { startDate: addCalendarDays(endDate, 1 - dayCount), endDate };
}

export function getFirstWeekdayIndex(weekStart: WeekStart): 0 | 1 {
  return weekStart === 'sun' ? 0 : 1;
}

export function getWeekRange(date: CalendarDate, weekStart: WeekStart): DateRange {
  const weekStartsOn = getFirstWeekdayIndex(weekStart);
  const startDate = toCalendarDate(startOfWeek(parseCalendarDate(date), { weekStartsOn }));
  return { startDate, endDate: addCalendarDays(startDate, DAYS_PER_WEEK - 1) };
}

export function getMonthRange(date: CalendarDate): DateRange {
  const localDate = parseCalendarDate(date);
  return {
    startDate: toCalendarDate(startOfMonth(localDate)),
    endDate: toCalendarDate(endOfMonth(localDate)),
  };
}
