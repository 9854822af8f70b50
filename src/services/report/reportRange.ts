import {
  addCalendarDays,
  getRangeEndingOn,
  type CalendarDate,
  type DateRange,
} from '@/domain/calendarDate';

export const REPORT_DAY_COUNTS = [7, 30, 90] as const;

/** Ends yesterday, because today's unfinished total would distort the average. */
export function getReportRange(today: CalendarDate, dayCount: number): DateRange {
  return getRangeEndingOn(addCalendarDays(today, -1), dayCount);
}
