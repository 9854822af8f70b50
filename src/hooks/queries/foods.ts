import { useClock } from '@/contexts/clock';
import { getLatestTravelDate } from '@/domain/calendarDate';
import { rankRecentFoods } from '@/domain/recentFoods';
import type { UserFood } from '@/domain/userFood';
import { readServingChoices } from '@/services/diaryQueries/readServingChoices';

import { useFormQuery, useScreenQuery } from './screenQuery';

const SEARCH_ENTRY_LIMIT = 300;

export interface SearchContext {
  userFoods: UserFood[];
  logCounts: [foodId: string, logCount: number][];
}

/** Reads the user's inputs to search: their foods, and how often they log each food. */
export function useSearchContext() {
  const { today } = useClock();
  return useScreenQuery(
    ['searchContext', today],
    ['entries', 'userFoods'],
    async (repository): Promise<SearchContext> => {
      const [userFoods, entries] = await Promise.all([
        repository.listUserFoods(),
        repository.listRecentEntries(getLatestTravelDate(today), SEARCH_ENTRY_LIMIT),
      ]);
      return {
        userFoods,
        logCounts: rankRecentFoods(entries, userFoods).map(({ key, logCount }) => [key, logCount]),
      };
    },
  );
}

export function useServingChoices(foodId: string) {
  return useFormQuery(['servingChoices', foodId], (repository) =>
    readServingChoices(repository, foodId),
  );
}
