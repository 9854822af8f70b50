import type { CalendarDate } from './calendarDate';

export interface DayNote {
  date: CalendarDate;
  /** True if the user marked the day "Not fully logged". */
  isPartial: boolean;
  text: string;
}

export const PARTIAL_DAY_LABEL = 'Not fully logged';

/** A blank note is not stored. */
export function createBlankNote(date: CalendarDate): DayNote {
  return { date, isPartial: false, text: '' };
}

export function isBlankNote({ isPartial, text }: DayNote): boolean {
  return !isPartial && text === '';
}
