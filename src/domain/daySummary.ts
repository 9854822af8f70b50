import { listDates, type CalendarDate, type DateRange } from './calendarDate';
import type { DayNote } from './dayNote';
import { getTargetForDate, isTargetMet, type ActiveTarget, type Target } from './target';

export interface DayTotal {
  date: CalendarDate;
  totalMg: number;
  entryCount: number;
}

export type DayState = 'met' | 'notMet' | 'noTarget' | 'empty';

export interface DaySummary extends DayTotal {
  target: ActiveTarget | null;
  state: DayState;
  /** It changes neither `state` nor any average. */
  note?: DayNote;
}

export function summarizeDay(dayTotal: DayTotal, targets: Target[]): DaySummary {
  const target = getTargetForDate(targets, dayTotal.date);
  return { ...dayTotal, target, state: getDayState(dayTotal, target) };
}

/** Returns one summary for each date in `range`, oldest first, including dates with no entries. */
export function summarizeDays(
  range: DateRange,
  dayTotals: DayTotal[],
  targets: Target[],
  dayNotes: DayNote[] = [],
): DaySummary[] {
  const totalByDate = new Map(dayTotals.map((dayTotal) => [dayTotal.date, dayTotal]));
  const noteByDate = new Map(dayNotes.map((note) => [note.date, note]));
  return listDates(range).map((date) => ({
    ...summarizeDay(totalByDate.get(date) ?? { date, totalMg: 0, entryCount: 0 }, targets),
    note: noteByDate.get(date),
  }));
}

/** Returns the filled fraction of the ring, from 0 to 1. It is 0 without a target. */
export function calculateRingFill({ totalMg, target }: DaySummary): number {
  return target ? Math.min(totalMg / target.valueMg, 1) : 0;
}

function getDayState({ totalMg, entryCount }: DayTotal, target: ActiveTarget | null): DayState {
  if (entryCount === 0) return 'empty';
  if (!target) return 'noTarget';
  return isTargetMet(totalMg, target) ? 'met' : 'notMet';
}

/** A day later than today opens only if it has entries, which it can after travel west. */
export function canOpenDay(day: DaySummary, today: CalendarDate): boolean {
  return day.date <= today || day.entryCount > 0;
}
