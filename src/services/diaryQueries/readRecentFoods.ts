import { getLatestTravelDate, type CalendarDate } from '@/domain/calendarDate';
import { rankRecentFoods, type RecentFood } from '@/domain/recentFoods';
import type { DiaryRepository } from '@/repositories/diaryRepository';

/** Ranks the foods of the last `entryLimit` entries. It reads only the user foods that they refer to. */
export async function readRecentFoods(
  repository: DiaryRepository,
  today: CalendarDate,
  entryLimit: number,
  currentHour?: number,
): Promise<RecentFood[]> {
  const entries = await repository.listRecentEntries(getLatestTravelDate(today), entryLimit);
  const foodRefs = new Set(entries.flatMap(({ foodRef }) => foodRef ?? []));
  return rankRecentFoods(entries, await repository.listUserFoods([...foodRefs]), currentHour);
}
