import { getWeekRange, type WeekStart } from '@/domain/calendarDate';
import type { DaySummary } from '@/domain/daySummary';
import { summarizeReportPeriod } from '@/domain/periodSummary';

import { getReportDayState, type ReportDayState } from './reportDayState';

/** A week is not compared with a target, because a target applies to a day. */
export type BarState = ReportDayState | 'average';

export interface ChartBar {
  state: BarState;
  valueMg: number;
  firstDayIndex: number;
  dayCount: number;
}

export function listDailyBars(days: DaySummary[]): ChartBar[] {
  return days.map((day, index) => ({
    state: getReportDayState(day),
    valueMg: day.totalMg,
    firstDayIndex: index,
    dayCount: 1,
  }));
}

/** The first and the last week are cut to `days`. Partly logged days count only if a week has no other. */
export function listWeeklyBars(days: DaySummary[], weekStart: WeekStart): ChartBar[] {
  const bars: ChartBar[] = [];
  let firstDayIndex = 0;
  while (firstDayIndex < days.length) {
    const { endDate } = getWeekRange(days[firstDayIndex]!.date, weekStart);
    const weekDays = days.slice(firstDayIndex).filter((day) => day.date <= endDate);
    bars.push({ ...summarizeWeek(weekDays), firstDayIndex, dayCount: weekDays.length });
    firstDayIndex += weekDays.length;
  }
  return bars;
}

function summarizeWeek(days: DaySummary[]): Pick<ChartBar, 'state' | 'valueMg'> {
  const { withPartialDays, withoutPartialDays, partialDayCount } = summarizeReportPeriod(days);
  if (withoutPartialDays.loggedDayCount > 0) {
    return { state: 'average', valueMg: withoutPartialDays.averageMg };
  }
  return { state: partialDayCount > 0 ? 'partial' : 'empty', valueMg: withPartialDays.averageMg };
}
