import { getWeekRange, type DateRange, type WeekStart } from './calendarDate';
import { summarizeDays, type DaySummary, type DayTotal } from './daySummary';
import { summarizePeriod, type PeriodSummary } from './periodSummary';
import type { Target } from './target';

export const TREND_WEEK_COUNT = 12;

export interface WeeklyAverage extends DateRange, PeriodSummary {
  days: DaySummary[];
}

/** Returns the weeks that have an entry, oldest first. `dayTotals` is sorted by ascending date. */
export function calculateWeeklyAverages(
  dayTotals: DayTotal[],
  targets: Target[],
  weekStart: WeekStart,
): WeeklyAverage[] {
  const weeks: { range: DateRange; dayTotals: DayTotal[] }[] = [];
  for (const dayTotal of dayTotals) {
    const lastWeek = weeks.at(-1);
    if (lastWeek && dayTotal.date <= lastWeek.range.endDate) {
      lastWeek.dayTotals.push(dayTotal);
    } else {
      weeks.push({ range: getWeekRange(dayTotal.date, weekStart), dayTotals: [dayTotal] });
    }
  }
  return weeks.map((week) => {
    const days = summarizeDays(week.range, week.dayTotals, targets);
    return { ...week.range, ...summarizePeriod(days), days };
  });
}
