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

export function toCalendarDate(date: Date): CalendarDate {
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
