import type { CalendarDate } from '@/domain/calendarDate';
import { formatDate } from '@/domain/dateText';
import type { DaySummary } from '@/domain/daySummary';
import { describeDayResult } from '@/domain/targetText';

/** Returns the sentence that a screen reader speaks for a day chip or a calendar cell. */
export function describeDay(day: DaySummary, today: CalendarDate): string {
  const result = describeDayResult(day, day.date === today);
  return `${formatDate(day.date, 'weekdayMonthDayYear')}, ${result}${day.note?.isPartial ? ', not fully logged' : ''}`;
}
