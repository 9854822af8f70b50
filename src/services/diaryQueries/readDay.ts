import { BACKUP_PROMPT_DAY_COUNT, getBackupPromptStartDate } from '@/domain/backupPrompt';
import { getWeekRange, type CalendarDate } from '@/domain/calendarDate';
import { summarizeDay, summarizeDays, type DaySummary } from '@/domain/daySummary';
import type { Entry } from '@/domain/entry';
import { rankRecentFoods, type RecentFood } from '@/domain/recentFoods';
import type { Settings } from '@/domain/settings';
import type { Target } from '@/domain/target';
import type { DiaryRepository } from '@/repositories/diaryRepository';

export interface Day {
  summary: DaySummary;
  week: DaySummary[];
  /** Newest first. */
  entries: Entry[];
  recentFoods: RecentFood[];
  isBackupDue: boolean;
}

const RECENT_ENTRY_LIMIT = 100;
const RECENT_FOOD_LIMIT = 12;

/** Reads everything that Today and Day Detail show. Its cost does not grow with the diary. */
export async function readDay(
  repository: DiaryRepository,
  date: CalendarDate,
  targets: Target[],
  settings: Settings,
  currentHour?: number,
): Promise<Day> {
  const weekRange = getWeekRange(date, settings.weekStart);
  const [entries, weekTotals, recentEntries, userFoods, unsavedDayCount] = await Promise.all([
    repository.listEntries({ startDate: date, endDate: date }),
    repository.listDayTotals(weekRange),
    repository.listRecentEntries(RECENT_ENTRY_LIMIT),
    repository.listUserFoods(),
    repository.countLoggedDaysAfter(getBackupPromptStartDate(settings), BACKUP_PROMPT_DAY_COUNT),
  ]);
  const dayTotal = weekTotals.find((total) => total.date === date);
  return {
    summary: summarizeDay(dayTotal ?? { date, totalMg: 0, entryCount: 0 }, targets),
    week: summarizeDays(weekRange, weekTotals, targets),
    entries: entries.reverse(),
    recentFoods: rankRecentFoods(recentEntries, userFoods, currentHour).slice(0, RECENT_FOOD_LIMIT),
    isBackupDue: unsavedDayCount >= BACKUP_PROMPT_DAY_COUNT,
  };
}
