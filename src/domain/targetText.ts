import { formatMg } from './amountText';
import type { DaySummary } from './daySummary';
import { isTargetMet, type ActiveTarget, type TargetMode } from './target';

export const TARGET_MODE_LABELS: Record<TargetMode, string> = {
  none: 'None',
  under: 'Stay under',
  atLeast: 'Reach at least',
};

export function formatTarget({ mode, valueMg }: ActiveTarget): string {
  return `${TARGET_MODE_LABELS[mode]} ${formatMg(valueMg)}`;
}

export function formatTargetCaption(totalMg: number, target: ActiveTarget): string {
  const isMet = isTargetMet(totalMg, target);
  const difference = formatMg(Math.abs(target.valueMg - totalMg));
  if (target.mode === 'under') return isMet ? `${difference} left` : `over by ${difference}`;
  return isMet ? 'Reached' : `${difference} to go`;
}

/** Returns the day's total and state as a phrase, for screen readers. */
export function describeDayResult(day: DaySummary, isToday: boolean): string {
  if (day.state === 'empty') return 'no entries';
  const total = `${formatMg(day.totalMg)}${isToday ? ' so far' : ''}`;
  if (!day.target) return `${total}, no target`;
  if (day.state === 'met') return `${total}, target met`;
  return `${total}, target not met, ${formatTargetCaption(day.totalMg, day.target)}`;
}
