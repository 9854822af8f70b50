import type { FoodForms } from '@/domain/amounts/loggableFood';
import type { Entry } from '@/domain/entry';
import type { FoodUsage } from '@/domain/recentFoods';
import type { UserFood } from '@/domain/userFood';
import { FOOD_USAGE_ENTRY_LIMIT, readFoodForms } from '@/services/diaryQueries/readFoodForms';

import { useFormQuery, useScreenQuery } from './screenQuery';

export interface SearchContext {
  userFoods: UserFood[];
  usages: FoodUsage[];
}

/** Reads the user's inputs to search: their foods, and how they log each food. */
export function useSearchContext() {
  return useScreenQuery(
    ['searchContext'],
    ['entries', 'userFoods'],
    async (repository): Promise<SearchContext> => {
      const [userFoods, usages] = await Promise.all([
        repository.listUserFoods(),
        repository.listFoodUsage(FOOD_USAGE_ENTRY_LIMIT),
      ]);
      return { userFoods, usages };
    },
  );
}

export interface PickedFood {
  forms: FoodForms;
  lastEntry: Entry | undefined;
}

export function usePickedFood(foodId: string) {
  return useFormQuery(['pickedFood', foodId], async (repository): Promise<PickedFood | null> => {
    const [forms, [usage]] = await Promise.all([
      readFoodForms(repository, foodId),
      repository.listFoodUsage(FOOD_USAGE_ENTRY_LIMIT, foodId),
    ]);
    return forms && { forms, lastEntry: usage?.lastEntry };
  });
}
