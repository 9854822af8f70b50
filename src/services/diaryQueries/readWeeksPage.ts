import type { CalendarDate } from '@/domain/calendarDate';
import { calculateWeeklyAverages, type WeeklyAverage } from '@/domain/weeklyAverages';
import type { DiaryRepository } from '@/repositories/diaryRepository';

export interface WeeksPage {
  /** Oldest first. */
  weeks: WeeklyAverage[];
  /** The `endDate` of the next page, or null if there are no older entries. */
  nextEndDate: CalendarDate | null;
}

/** At least 26 weeks, so that the first page always fills the chart. */
const LOGGED_DAYS_PER_PAGE = 182;

export async function readWeeksPage(
  repository: DiaryRepository,
  endDate: CalendarDate,
): Promise<WeeksPage> {
  const [dayTotals, targets, { weekStart }] = await Promise.all([
    repository.listLatestDayTotals(endDate, LOGGED_DAYS_PER_PAGE),
    repository.listTargets(),
    repository.getSettings(),
  ]);
  const weeks = calculateWeeklyAverages(dayTotals, targets, weekStart);
  if (dayTotals.length < LOGGED_DAYS_PER_PAGE) return { weeks, nextEndDate: null };
  // The limit can cut through the oldest week, so the next page reads that week in full.
  return { weeks: weeks.slice(1), nextEndDate: weeks[0]!.endDate };
}
