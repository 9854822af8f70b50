import { format } from 'date-fns/format';
import { lightFormat } from 'date-fns/lightFormat';
import { parseISO } from 'date-fns/parseISO';
import isDeepEqual from 'fast-deep-equal';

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

export function toEntryTime(date: Date): EntryTime {
  return { date: toCalendarDate(date), time: toTimeOfDay(date) };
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
  const current = toEntryTime(now);
  const { date = current.date, time = current.time } = selection;
  // In the repeated hour of a clock change, parsing the wall-clock time could give the other instant.
  if (date === current.date && time === current.time) return formatLoggedAt(now);
  const instant = parseEntryTime({ date, time });
  instant.setSeconds(now.getSeconds(), now.getMilliseconds());
  return formatLoggedAt(instant);
}

/**
 * Returns `loggedAt` moved by `changes`, with the device's UTC offset at that time. An entry from
 * another zone keeps its offset within its date, so that it stays in order with that day's others.
 */
export function moveLoggedAt(loggedAt: string, changes: Partial<EntryTime>): string {
  const previousTime = getEntryTime(loggedAt);
  const entryTime = { ...previousTime, ...changes };
  const instant = parseISO(loggedAt);
  const isInDeviceZone = isDeepEqual(previousTime, toEntryTime(instant));
  if (
    entryTime.date === previousTime.date &&
    (entryTime.time === previousTime.time || !isInDeviceZone)
  ) {
    const secondsAndOffset = loggedAt.slice(16);
    return `${entryTime.date}T${entryTime.time}${secondsAndOffset}`;
  }
  const movedInstant = parseEntryTime(entryTime);
  movedInstant.setSeconds(instant.getSeconds(), instant.getMilliseconds());
  return formatLoggedAt(movedInstant);
}

const EARLIEST_ENTRY_DATE = '1900-01-01';
/** A time this far ahead of the clock needs no confirmation, because users round times up. */
const MAX_UNCONFIRMED_LEAD_MS = 15 * 60_000;

/** Returns why an entry cannot have `date`, or null. It may keep its `storedDate`, even a later one. */
export function validateEntryDate(
  date: CalendarDate,
  today: CalendarDate,
  storedDate?: CalendarDate,
): string | null {
  if (date === storedDate) return null;
  if (date < EARLIEST_ENTRY_DATE) return 'Choose a date in 1900 or later';
  return date > today ? 'Choose today or an earlier date' : null;
}

/** Returns whether `entryTime` is later on the date of `now`, in which case yesterday may be meant. */
export function isLaterToday(entryTime: EntryTime, now: EntryTime): boolean {
  const leadMs = parseEntryTime(entryTime).getTime() - parseEntryTime(now).getTime();
  return entryTime.date === now.date && leadMs > MAX_UNCONFIRMED_LEAD_MS;
}
