import { format } from 'date-fns/format';

import {
  addCalendarDays,
  parseCalendarDate,
  type CalendarDate,
  type DateRange,
} from './calendarDate';
import { getHour, type TimeOfDay } from './entryTime';

const DATE_PATTERNS = {
  weekdayInitial: 'EEEEE',
  weekday: 'EEEE',
  dayOfMonth: 'd',
  monthDay: 'MMM d',
  monthDayYear: 'MMM d, yyyy',
  monthYear: 'MMMM yyyy',
  shortWeekdayMonthDay: 'EEE, MMM d',
  weekdayMonthDay: 'EEEE, MMMM d',
  weekdayMonthDayYear: 'EEEE, MMMM d, yyyy',
} as const;

export function formatDate(date: CalendarDate, pattern: keyof typeof DATE_PATTERNS): string {
  return format(parseCalendarDate(date), DATE_PATTERNS[pattern]);
}

/** Returns "Jan 5", with the year if it is not the year of `today`. */
export function formatShortDate(date: CalendarDate, today: CalendarDate): string {
  return formatDate(date, isSameYear(date, today) ? 'monthDay' : 'monthDayYear');
}

/** Returns "Today", "Yesterday", "Tue, Jan 5" or, in another year, "Dec 5, 2025". */
export function formatRelativeDate(date: CalendarDate, today: CalendarDate): string {
  if (date === today) return 'Today';
  if (date === addCalendarDays(today, -1)) return 'Yesterday';
  return formatDate(date, isSameYear(date, today) ? 'shortWeekdayMonthDay' : 'monthDayYear');
}

/** Returns "Jan 4 – 10" or "Dec 28 – Jan 3", with the year if it is not the year of `today`. */
export function formatDateRange({ startDate, endDate }: DateRange, today: CalendarDate): string {
  const isOneMonth = startDate.slice(0, 7) === endDate.slice(0, 7);
  const endText = formatDate(endDate, isOneMonth ? 'dayOfMonth' : 'monthDay');
  const yearSuffix = isSameYear(endDate, today) ? '' : `, ${endDate.slice(0, 4)}`;
  return `${formatDate(startDate, 'monthDay')} – ${endText}${yearSuffix}`;
}

/** Returns "Jan 4, 2026 – Jan 3, 2027", or one date if the range is one day. */
export function formatFullDateRange({ startDate, endDate }: DateRange): string {
  const startText = formatDate(startDate, 'monthDayYear');
  if (startDate === endDate) return startText;
  return `${startText} – ${formatDate(endDate, 'monthDayYear')}`;
}

export function formatTimeOfDay(time: TimeOfDay, uses24HourClock: boolean): string {
  if (uses24HourClock) return time;
  const hour = getHour(time);
  return `${hour % 12 || 12}:${time.slice(3)} ${hour < 12 ? 'AM' : 'PM'}`;
}

function isSameYear(left: CalendarDate, right: CalendarDate): boolean {
  return left.slice(0, 4) === right.slice(0, 4);
}
