import { getWeekRange, type CalendarDate } from '@/domain/calendarDate';
import { summarizeDay, summarizeDays, type DaySummary } from '@/domain/daySummary';
import type { Entry } from '@/domain/entry';
import type { RecentFood } from '@/domain/recentFoods';
import type { DiaryRepository } from '@/repositories/diaryRepository';

import { readRecentFoods } from './readRecentFoods';

export interface Day {
  summary: DaySummary;
  week: DaySummary[];
  /** Oldest first, so that a new entry leaves the index of the others unchanged. */
  entries: Entry[];
  recentFoods: RecentFood[];
  isBackupDue: boolean;
}

const BACKUP_PROMPT_CHANGE_COUNT = 30;
const RECENT_ENTRY_LIMIT = 100;
const RECENT_FOOD_LIMIT = 12;

/** Reads everything that Today and Day Detail show. Its cost does not grow with the diary. */
export async function readDay(
  repository: DiaryRepository,
  date: CalendarDate,
  today: CalendarDate,
  currentHour?: number,
): Promise<Day> {
  const settings = await repository.getSettings();
  const weekRange = getWeekRange(date, settings.weekStart);
  const [targets, entries, weekTotals, recentFoods, unsavedChanges] = await Promise.all([
    repository.listTargets(),
    repository.listEntries({ startDate: date, endDate: date }),
    repository.listDayTotals(weekRange),
    readRecentFoods(repository, today, RECENT_ENTRY_LIMIT, currentHour),
    repository.getUnsavedChanges(),
  ]);
  const dayTotal = weekTotals.find((total) => total.date === date);
  return {
    summary: summarizeDay(dayTotal ?? { date, totalMg: 0, entryCount: 0 }, targets),
    week: summarizeDays(weekRange, weekTotals, targets),
    entries,
    recentFoods: recentFoods.slice(0, RECENT_FOOD_LIMIT),
    isBackupDue: unsavedChanges.count >= BACKUP_PROMPT_CHANGE_COUNT,
  };
}
