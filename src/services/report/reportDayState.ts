import type { DayState, DaySummary } from '@/domain/daySummary';
import { isPartlyLogged } from '@/domain/periodSummary';

export type ReportDayState = DayState | 'partial';

export const DAY_STATE_LABELS: Record<ReportDayState, string> = {
  met: 'met',
  notMet: 'not met',
  noTarget: 'no target',
  partial: 'partly logged',
  empty: 'not logged',
};

export function getReportDayState(day: DaySummary): ReportDayState {
  return isPartlyLogged(day) ? 'partial' : day.state;
}
