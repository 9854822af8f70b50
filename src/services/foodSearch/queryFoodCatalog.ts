import type { BundledFood } from '@/domain/bundledFood';
import type { Food } from '@/domain/food';
import type { Product } from '@/domain/product';
import type { UserFood } from '@/domain/userFood';

import type { FoodCatalog } from './foodCatalog';
import { findFoodById } from './foodCollection';
import { createSynonymFinder, findCorrections } from './explainMatch';
import { interpretQuery, type InterpretedTerm } from './interpretQuery';
import { searchCollection, type CollectionQuery } from './searchCollection';
import { splitSearchWords } from './termMatcher';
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
  terms: InterpretedTerm[];
  /** The terms that the first of `bundledMatches` lacks. Empty unless they are closest matches. */
  unmatchedTerms: InterpretedTerm[];
  /** True if the first USDA food has every term in its name and at most one synonym. */
  isDirectMatch: boolean;
  /** The respellings that the first food needed, by typed word. */
  corrections: ReadonlyMap<string, string>;
  /** The text with `corrections` applied, or null if there are none. */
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

/** `realWords` are never respelled. */
export function queryFoodCatalog(
  catalog: FoodCatalog,
  query: FoodQuery,
  realWords: string[] = [],
): FoodSearchResults {
  const recentFoods = listRecentFoods(catalog, query);
  const isNotRecent = (food: Food) => !recentFoods.includes(food);
  const userFoodCollection = getUserFoodCollection(query.userFoods);
  const terms = interpretQuery(query.text, [catalog.index, userFoodCollection.index], realWords);
  const options = { terms, limit: MAX_RESULT_COUNT, allowsPartialMatches: false };

  const userFoods = searchCollection(userFoodCollection, query, options)
    .foods.filter(isNotRecent)
    .slice(0, MAX_RESULT_COUNT - recentFoods.length);

  const bundled = searchCollection(catalog, query, { ...options, allowsPartialMatches: true });
  const findSynonym = createSynonymFinder(terms);
  const bundledMatches = bundled.foods
    .filter(isNotRecent)
    .slice(0, MAX_RESULT_COUNT - recentFoods.length - userFoods.length)
    .map((food) => ({
      food,
      // A getter, because this tokenizes the food's texts and only a few of the rows are shown.
      get matchedSynonym() {
        return (terms.length > 0 && food.synonyms && findSynonym(food).synonym) || null;
      },
    }));

  const [firstFood] = bundled.foods;
  const bundledTexts = firstFood ? [firstFood.name, ...(firstFood.synonyms ?? [])] : [];
  const corrections = findCorrections(
    terms,
    bundled.unmatchedTerms.length === 0 && firstFood
      ? bundledTexts
      : [userFoods[0]?.name ?? '', ...bundledTexts],
  );
  const correctedWords = splitSearchWords(query.text).map((word) => corrections.get(word) ?? word);
  return {
    recentFoods,
    userFoods,
    bundledMatches,
    terms,
    unmatchedTerms: bundled.unmatchedTerms,
    isDirectMatch: firstFood !== undefined && findSynonym(firstFood).unmatchedCount === 0,
    corrections,
    correctedText: corrections.size > 0 ? correctedWords.join(' ') : null,
  };
}
