import type { DayState } from '@/domain/daySummary';

export const DAY_STATE_LABELS: Record<DayState, string> = {
  met: 'met',
  notMet: 'not met',
  noTarget: 'no target',
  empty: 'not logged',
};
