import { format } from 'date-fns/format';
import { lightFormat } from 'date-fns/lightFormat';
import { parseISO } from 'date-fns/parseISO';

import { toCalendarDate, type CalendarDate } from './calendarDate';

/** A wall-clock time as HH:mm. */
export type TimeOfDay = string;

export interface EntryTime {
  date: CalendarDate;
  time: TimeOfDay;
}

export function toTimeOfDay(date: Date): TimeOfDay {
  return lightFormat(date, 'HH:mm');
}

export function getHour(time: TimeOfDay): number {
  return Number(time.slice(0, 2));
}

export function formatLoggedAt(date: Date): string {
  return format(date, "yyyy-MM-dd'T'HH:mm:ss.SSSxxx");
}

/** Returns the wall-clock date and time at which the entry was logged, in any device time zone. */
export function getEntryTime(loggedAt: string): EntryTime {
  return { date: loggedAt.slice(0, 10), time: loggedAt.slice(11, 16) };
}

export function parseEntryTime({ date, time }: EntryTime): Date {
  return parseISO(`${date}T${time}`);
}

/**
 * Returns `loggedAt` for a new entry. `now` supplies the fields that `selection` omits, and the
 * seconds, which order entries within one minute.
 */
export function createLoggedAt(selection: Partial<EntryTime>, now: Date): string {
  const current = { date: toCalendarDate(now), time: toTimeOfDay(now) };
  const { date = current.date, time = current.time } = selection;
  // In the repeated hour of a clock change, parsing the wall-clock time could give the other instant.
  if (date === current.date && time === current.time) return formatLoggedAt(now);
  const instant = parseEntryTime({ date, time });
  instant.setSeconds(now.getSeconds(), now.getMilliseconds());
  return formatLoggedAt(instant);
}

/**
 * Returns `loggedAt` moved to `entryTime`. Within one date the stored UTC offset is kept, so an
 * entry that is edited after travel stays in order with the other entries of its day.
 */
export function moveLoggedAt(loggedAt: string, entryTime: EntryTime): string {
  if (entryTime.date !== getEntryTime(loggedAt).date) {
    return formatLoggedAt(parseEntryTime(entryTime));
  }
  const secondsAndOffset = loggedAt.slice(16);
  return `${entryTime.date}T${entryTime.time}${secondsAndOffset}`;
}
