import {
  addCalendarDays,
  countDaysBetween,
  getRangeEndingOn,
  type CalendarDate,
  type DateRange,
} from '@/domain/calendarDate';

export const REPORT_DAY_COUNTS = [7, 30, 90] as const;

/** A leap year. */
const MAX_DAY_COUNT = 366;
const MAX_SHORT_RANGE_DAY_COUNT = Math.max(...REPORT_DAY_COUNTS);

/** Returns yesterday, because today's unfinished total would distort the average. */
export function getLastReportDate(today: CalendarDate): CalendarDate {
  return addCalendarDays(today, -1);
}

export function getReportRange(today: CalendarDate, dayCount: number): DateRange {
  return getRangeEndingOn(getLastReportDate(today), dayCount);
}

/** Returns why a report cannot cover the range, or null. */
export function validateReportRange(
  { startDate, endDate }: DateRange,
  today: CalendarDate,
): string | null {
  if (startDate >= today || endDate >= today) return 'Choose yesterday or an earlier date';
  if (startDate > endDate) return 'The start date is after the end date';
  if (countDaysBetween(startDate, endDate) >= MAX_DAY_COUNT) return 'Choose a year or less';
  return null;
}

/** A long range is charted by week, and its daily totals are grouped by month. */
export function isLongRange(dayCount: number): boolean {
  return dayCount > MAX_SHORT_RANGE_DAY_COUNT;
}
