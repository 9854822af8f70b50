import { rankRecentFoods } from '@/domain/recentFoods';
import type { DiaryRepository } from '@/repositories/diaryRepository';

import { useDiaryQuery } from './useDiaryQuery';

const RECENT_ENTRY_LIMIT = 300;

async function readSearchContext(repository: DiaryRepository) {
  const [userFoods, entries] = await Promise.all([
    repository.listUserFoods(),
    repository.listRecentEntries(RECENT_ENTRY_LIMIT),
  ]);
  const logCounts = rankRecentFoods(entries, userFoods).map(
    ({ key, logCount }) => [key, logCount] as const,
  );
  return { userFoods, logCounts };
}

export type SearchContext = Awaited<ReturnType<typeof readSearchContext>>;

/** Reads the user's own inputs to search: their foods, and how often they log each food. */
export function useSearchContext() {
  return useDiaryQuery(readSearchContext);
}
