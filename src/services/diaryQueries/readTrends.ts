import { getRangeEndingOn, type CalendarDate, type WeekStart } from '@/domain/calendarDate';
import { selectTopSources, type TopSource } from '@/domain/sodiumSources';
import type { Target } from '@/domain/target';
import { calculateWeeklyAverages, type WeeklyAverage } from '@/domain/weeklyAverages';
import type { DiaryRepository } from '@/repositories/diaryRepository';

export interface Trends {
  /** Oldest first. */
  weeks: WeeklyAverage[];
  hasOlderWeeks: boolean;
  topSources: TopSource[];
}

interface TrendsOptions {
  today: CalendarDate;
  targets: Target[];
  weekStart: WeekStart;
  pageCount: number;
}

export const TOP_SOURCES_DAY_COUNT = 30;

/** At least 26 weeks, so that the first page always fills the chart. */
const LOGGED_DAYS_PER_PAGE = 182;

export async function readTrends(
  repository: DiaryRepository,
  { today, targets, weekStart, pageCount }: TrendsOptions,
): Promise<Trends> {
  const dayLimit = pageCount * LOGGED_DAYS_PER_PAGE;
  const [dayTotals, sources] = await Promise.all([
    repository.listLatestDayTotals(dayLimit),
    repository.listSodiumSources(getRangeEndingOn(today, TOP_SOURCES_DAY_COUNT)),
  ]);
  const weeks = calculateWeeklyAverages(dayTotals, targets, weekStart);
  const hasOlderWeeks = dayTotals.length === dayLimit;
  return {
    // The limit can cut through the oldest week, whose average would then be wrong.
    weeks: hasOlderWeeks ? weeks.slice(1) : weeks,
    hasOlderWeeks,
    topSources: selectTopSources(sources),
  };
}
