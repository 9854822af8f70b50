import { formatMg } from './amountText';
import { addCalendarDays, type CalendarDate } from './calendarDate';
import { formatDate, formatFullDateRange } from './dateText';
import type { DaySummary } from './daySummary';
import {
  isSameTarget,
  isTargetMet,
  NO_TARGET,
  type ActiveTarget,
  type Target,
  type TargetMode,
  type TargetValue,
} from './target';

export const TARGET_MODE_LABELS: Record<TargetMode, string> = {
  none: 'None',
  under: 'Stay under',
  atLeast: 'Reach at least',
};

export function formatTarget({ mode, valueMg }: TargetValue): string {
  return mode === 'none' ? 'No target' : `${TARGET_MODE_LABELS[mode]} ${formatMg(valueMg)}`;
}

/** Says which days change if the record at `index` is removed from `targets`. */
export function describeTargetRemoval(targets: Target[], index: number): string {
  const target = targets[index]!;
  const replacement = targets[index - 1] ?? NO_TARGET;
  if (isSameTarget(target, replacement))
    return 'No day changes, because this repeats the target before it.';
  const nextDate = targets[index + 1]?.effectiveFrom;
  const days = nextDate
    ? formatFullDateRange({
        startDate: target.effectiveFrom,
        endDate: addCalendarDays(nextDate, -1),
      })
    : `Every day from ${formatDate(target.effectiveFrom, 'monthDayYear')}`;
  return `${days} will change to “${formatTarget(replacement)}”. Your entries stay as they are.`;
}

export function formatTargetCaption(totalMg: number, target: ActiveTarget): string {
  const isMet = isTargetMet(totalMg, target);
  const difference = formatMg(Math.abs(target.valueMg - totalMg));
  if (target.mode === 'under') return isMet ? `${difference} left` : `over by ${difference}`;
  return isMet ? 'Reached' : `${difference} to go`;
}

/** Returns null without a target, and for a day that ended with no entries: nothing remains of it. */
export function formatDayCaption(day: DaySummary, today: CalendarDate): string | null {
  if (!day.target || (day.state === 'empty' && day.date < today)) return null;
  return formatTargetCaption(day.totalMg, day.target);
}

/** Returns the day's total and state as a phrase, for screen readers. */
export function describeDayResult(day: DaySummary, isToday: boolean): string {
  if (day.state === 'empty') return 'no entries';
  const total = `${formatMg(day.totalMg)}${isToday ? ' so far' : ''}`;
  if (!day.target) return `${total}, no target`;
  if (day.state === 'met') return `${total}, target met`;
  return `${total}, target not met, ${formatTargetCaption(day.totalMg, day.target)}`;
}
