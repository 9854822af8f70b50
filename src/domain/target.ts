import {
  addCalendarDays,
  getLatestTravelDate,
  type CalendarDate,
  type DateRange,
} from './calendarDate';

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

/** Returns the history after `target` is saved. Records after `getLatestTravelDate` are kept. */
export function applyTarget(targets: Target[], target: Target): Target[] {
  const { effectiveFrom } = target;
  const earlierTargets = targets.filter((other) => other.effectiveFrom < effectiveFrom);
  const laterTargets = targets.filter(
    (other) => other.effectiveFrom > getLatestTravelDate(effectiveFrom),
  );
  const hasNothingToClear =
    target.mode === 'none' && !getTargetForDate(earlierTargets, effectiveFrom);
  return [...earlierTargets, ...(hasNothingToClear ? [] : [target]), ...laterTargets];
}

export function isSameTarget(left: TargetValue, right: TargetValue): boolean {
  return left.mode === right.mode && left.valueMg === right.valueMg;
}

export function isTargetMet(totalMg: number, { mode, valueMg }: ActiveTarget): boolean {
  return mode === 'under' ? totalMg <= valueMg : totalMg >= valueMg;
}

/** Leaves out each record that repeats the target before it. */
function listTargetChanges(targets: Target[]): Target[] {
  return targets.filter((target, index) => !isSameTarget(target, targets[index - 1] ?? NO_TARGET));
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
