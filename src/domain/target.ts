import { addCalendarDays, type CalendarDate, type DateRange } from './calendarDate';

export const ACTIVE_TARGET_MODES = ['under', 'atLeast'] as const;

export type ActiveTargetMode = (typeof ACTIVE_TARGET_MODES)[number];
export type TargetMode = ActiveTargetMode | 'none';

export interface ActiveTarget {
  mode: ActiveTargetMode;
  valueMg: number;
}

export type TargetValue = ActiveTarget | { mode: 'none'; valueMg: null };

/** One record of the target history. It is in force until the next record's `effectiveFrom`. */
export type Target = TargetValue & { effectiveFrom: CalendarDate };

export type TargetSpan = ActiveTarget & DateRange;

export const NO_TARGET: TargetValue = { mode: 'none', valueMg: null };

/** Returns the target in force on `date`. `targets` is sorted by ascending `effectiveFrom`. */
export function getTargetForDate(targets: Target[], date: CalendarDate): ActiveTarget | null {
  const target = targets.findLast(({ effectiveFrom }) => effectiveFrom <= date);
  if (!target || target.mode === 'none') return null;
  return { mode: target.mode, valueMg: target.valueMg };
}

/** The calendar dates in force on Earth at one instant differ by at most two days. */
const MAX_TRAVEL_DAY_COUNT = 2;

/**
 * Returns the dates whose records a target saved on `today` replaces. After travel west, an earlier
 * save can be dated later than today. A record beyond that implies a wrong clock, so it is kept.
 */
export function getReplacedTargetRange(today: CalendarDate): DateRange {
  return { startDate: today, endDate: addCalendarDays(today, MAX_TRAVEL_DAY_COUNT) };
}

export function isTargetMet(totalMg: number, { mode, valueMg }: ActiveTarget): boolean {
  return mode === 'under' ? totalMg <= valueMg : totalMg >= valueMg;
}

/** Leaves out each record that repeats the target before it. */
export function listTargetChanges(targets: Target[]): Target[] {
  return targets.filter((target, index) => {
    const previousTarget = targets[index - 1] ?? NO_TARGET;
    return target.mode !== previousTarget.mode || target.valueMg !== previousTarget.valueMg;
  });
}

/** Returns the parts of `range` that have a target, oldest first, one span for each change. */
export function listTargetSpans(targets: Target[], range: DateRange): TargetSpan[] {
  const changes = listTargetChanges(targets);
  return changes.flatMap((target, index) => {
    const nextDate = changes[index + 1]?.effectiveFrom;
    const isReplacedInRange = nextDate !== undefined && nextDate <= range.endDate;
    const endDate = isReplacedInRange ? addCalendarDays(nextDate, -1) : range.endDate;
    const startDate =
      target.effectiveFrom > range.startDate ? target.effectiveFrom : range.startDate;
    if (target.mode === 'none' || startDate > endDate) return [];
    return [{ mode: target.mode, valueMg: target.valueMg, startDate, endDate }];
  });
}
