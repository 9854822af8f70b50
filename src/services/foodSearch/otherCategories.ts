import type { Food } from '@/domain/food';

import { loadFoodCatalog } from './foodCatalog';
import { queryFoodCatalog, type FoodQuery, type FoodSearchResults } from './queryFoodCatalog';

const MAX_OTHER_CATEGORY_COUNT = 5;

/** Returns the best foods that the category of `query` hides: the user's, and USDA's if it hides their best. */
export function listOtherCategoryFoods(query: FoodQuery, results: FoodSearchResults): Food[] {
  if (query.category === null || query.text.trim() === '') return [];
  const { userFoods, bundledMatches } = queryFoodCatalog(loadFoodCatalog(), {
    ...query,
    category: null,
  });
  const [bestMatch] = bundledMatches;
  const hidesBestMatch = bestMatch?.food !== results.bundledMatches[0]?.food;
  return [...userFoods, ...(hidesBestMatch ? bundledMatches.map(({ food }) => food) : [])]
    .filter(({ category }) => category !== query.category)
    .slice(0, MAX_OTHER_CATEGORY_COUNT);
}
