import {
  addCalendarDays,
  countDaysBetween,
  DAYS_PER_WEEK,
  type CalendarDate,
} from '@/domain/calendarDate';
import { listTargetSpans, type Target, type TargetSpan } from '@/domain/target';
import type { WeeklyAverage } from '@/domain/weeklyAverages';
import { calculateChartAxis, type ChartAxis } from '@/services/chartAxis';

/** Every x is a fraction of the plot's width, from 0 to 1. */
export interface TrendLayout {
  axis: ChartAxis;
  points: TrendPoint[];
  targetSteps: TargetStep[];
}

export interface TrendPoint {
  week: WeeklyAverage;
  x: number;
  /** True if weeks with no entries lie between this point and the previous one. */
  followsGap: boolean;
}

export interface TargetStep extends TargetSpan {
  startX: number;
  endX: number;
}

/**
 * Gives each week one column, and each run of unlogged weeks one empty column, so that a long break
 * does not squeeze the points together. `weeks` is sorted oldest first and is not empty.
 */
export function calculateTrendLayout(
  weeks: WeeklyAverage[],
  targets: Target[],
  today: CalendarDate,
): TrendLayout {
  const startDate = weeks[0]?.startDate ?? today;
  const lastWeekEndDate = weeks.at(-1)?.endDate ?? today;
  const columns = assignColumns(weeks);
  // A trailing column keeps the current target in view when it was set after the last logged week.
  const hasTrailingGap = today > lastWeekEndDate;
  const columnCount = (columns.at(-1)?.columnIndex ?? 0) + (hasTrailingGap ? 2 : 1);
  const endDate = hasTrailingGap ? today : lastWeekEndDate;

  function getDayStartX(date: CalendarDate): number {
    if (date > endDate) return 1;
    const index = columns.findLastIndex(({ week }) => week.startDate <= date);
    const { week, columnIndex } = columns[index]!;
    const elapsedDayCount = countDaysBetween(week.startDate, date);
    if (date <= week.endDate) return (columnIndex + elapsedDayCount / DAYS_PER_WEEK) / columnCount;
    // The days of a gap share its one column.
    const gapEndDate = columns[index + 1]?.week.startDate ?? addCalendarDays(endDate, 1);
    const gapDayCount = countDaysBetween(week.startDate, gapEndDate) - DAYS_PER_WEEK;
    return (columnIndex + 1 + (elapsedDayCount - DAYS_PER_WEEK) / gapDayCount) / columnCount;
  }

  const targetSteps = listTargetSpans(targets, { startDate, endDate }).map((span) => ({
    ...span,
    startX: getDayStartX(span.startDate),
    endX: getDayStartX(addCalendarDays(span.endDate, 1)),
  }));
  const points = columns.map(({ week, columnIndex, followsGap }) => ({
    week,
    followsGap,
    x: (columnIndex + 0.5) / columnCount,
  }));
  const axis = calculateChartAxis([
    ...weeks.map((week) => week.averageMg),
    ...targetSteps.map((step) => step.valueMg),
  ]);
  return { axis, points, targetSteps };
}

export function isNextWeek(week: WeeklyAverage, previousWeek: WeeklyAverage): boolean {
  return addCalendarDays(previousWeek.endDate, 1) === week.startDate;
}

function assignColumns(weeks: WeeklyAverage[]) {
  let gapCount = 0;
  return weeks.map((week, index) => {
    const previousWeek = weeks[index - 1];
    const followsGap = previousWeek !== undefined && !isNextWeek(week, previousWeek);
    if (followsGap) gapCount += 1;
    return { week, followsGap, columnIndex: index + gapCount };
  });
}
