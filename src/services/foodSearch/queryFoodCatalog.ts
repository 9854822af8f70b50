import type { BundledFood } from '@/domain/bundledFood';
import type { Food } from '@/domain/food';
import type { Product } from '@/domain/product';
import type { UserFood } from '@/domain/userFood';

import type { FoodCatalog } from './foodCatalog';
import { findFoodById } from './foodCollection';
import { createSynonymFinder } from './matchedSynonym';
import { searchCollection, type CollectionQuery } from './searchCollection';
import { listCorrections } from './spelling';
import { getUserFoodCollection } from './userFoodSearch';

export interface FoodQuery extends CollectionQuery {
  userFoods: UserFood[];
  /** The packaged foods that the user has logged lately. */
  loggedProducts: Product[];
}

export interface BundledMatch {
  food: BundledFood;
  matchedSynonym: string | null;
}

export interface FoodSearchResults {
  /** Only for empty text with no category. The other lists do not repeat these foods. */
  recentFoods: Food[];
  userFoods: UserFood[];
  bundledMatches: BundledMatch[];
  /** Set when nothing matched and the results are for this nearest spelling. */
  correctedText: string | null;
}

export const MAX_RESULT_COUNT = 100;
const MAX_RECENT_FOOD_COUNT = 8;

function listRecentFoods(catalog: FoodCatalog, query: FoodQuery): Food[] {
  if (query.text.trim() !== '' || query.category) return [];
  const userFoodCollection = getUserFoodCollection(query.userFoods);
  return [...query.logCountByFoodId.keys()]
    .flatMap<Food>(
      (id) =>
        findFoodById(userFoodCollection, id) ??
        findFoodById(catalog, id) ??
        query.loggedProducts.filter((product) => product.id === id),
    )
    .slice(0, MAX_RECENT_FOOD_COUNT);
}

function findMatches(catalog: FoodCatalog, query: FoodQuery): FoodSearchResults {
  const recentFoods = listRecentFoods(catalog, query);
  const isNotRecent = (food: Food) => !recentFoods.includes(food);

  const userFoodResults = searchCollection(
    getUserFoodCollection(query.userFoods),
    query,
    MAX_RESULT_COUNT,
  );
  const userFoods = userFoodResults.foods
    .filter(isNotRecent)
    .slice(0, MAX_RESULT_COUNT - recentFoods.length);

  const bundled = searchCollection(catalog, query, MAX_RESULT_COUNT);
  const findMatchedSynonym = createSynonymFinder(bundled.variants);
  const bundledMatches = bundled.foods
    .filter(isNotRecent)
    .slice(0, MAX_RESULT_COUNT - recentFoods.length - userFoods.length)
    .map((food) => ({ food, matchedSynonym: findMatchedSynonym(food) }));

  return { recentFoods, userFoods, bundledMatches, correctedText: null };
}

function hasMatches({ userFoods, bundledMatches }: FoodSearchResults): boolean {
  return userFoods.length > 0 || bundledMatches.length > 0;
}

export function queryFoodCatalog(catalog: FoodCatalog, query: FoodQuery): FoodSearchResults {
  const results = findMatches(catalog, query);
  if (hasMatches(results)) return results;

  const userFoodIndex = getUserFoodCollection(query.userFoods).index;
  for (const correctedText of listCorrections(catalog.index, userFoodIndex, query.text)) {
    const correctedResults = findMatches(catalog, { ...query, text: correctedText });
    if (hasMatches(correctedResults)) return { ...correctedResults, correctedText };
  }
  return results;
}
