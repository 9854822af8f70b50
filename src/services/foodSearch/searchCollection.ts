import type { Food } from '@/domain/food';
import type { FoodCategory } from '@/domain/foodCategory';

import { visitSubstringMatches, type FoodCollection } from './foodCollection';
import { listQueryVariants, type QueryVariant } from './queryVariants';
import { scoreLogHistory, TYPED_SODIUM_CLAIM_BONUS } from './rankingSignals';
import { addBonus, inheritScore, scoreFoods, selectBest, type ScoredFoods } from './scoreFoods';
import { findPostings } from './searchIndex';
import { findLowSodiumPhrase } from './synonyms';
import { listInflections, splitWords } from '@/domain/words';

export interface CollectionQuery {
  text: string;
  category: FoodCategory | null;
  logCountByFoodId: ReadonlyMap<string, number>;
}

export interface CollectionResults<Item> {
  foods: Item[];
  variants: QueryVariant[];
}

function boostTypedSodiumClaim(
  scored: ScoredFoods,
  collection: FoodCollection<Food>,
  text: string,
): void {
  const phrase = findLowSodiumPhrase(splitWords(text));
  if (!phrase) return;
  visitSubstringMatches(collection, phrase, (foodIndex) => {
    addBonus(scored, foodIndex, TYPED_SODIUM_CLAIM_BONUS);
    return true;
  });
}

/**
 * The user reaches an unsalted record through its salted form, and searches by that name again,
 * so a logged unsalted record starts from the score of its salted form.
 */
function boostLoggedFoods(
  scored: ScoredFoods,
  { foodIndexById, saltedIndexesByFoodId }: FoodCollection<Food>,
  logCountByFoodId: ReadonlyMap<string, number>,
): void {
  for (const foodId of logCountByFoodId.keys()) {
    saltedIndexesByFoodId
      .get(foodId)
      ?.forEach((saltedIndex) => inheritScore(scored, foodIndexById.get(foodId)!, saltedIndex));
  }
  logCountByFoodId.forEach((logCount, foodId) => {
    const foodIndex = foodIndexById.get(foodId);
    if (foodIndex !== undefined) addBonus(scored, foodIndex, scoreLogHistory(logCount));
  });
}

/**
 * Returns the `limit` best foods: the word matches by score, then the plain substring matches in
 * list order. Empty text is a substring of every name.
 */
export function searchCollection<Item extends Food>(
  collection: FoodCollection<Item>,
  { text, category, logCountByFoodId }: CollectionQuery,
  limit: number,
): CollectionResults<Item> {
  const { foods, index } = collection;
  const isInCategory = (foodIndex: number) => !category || foods[foodIndex]!.category === category;
  const variants = listQueryVariants(text, (word) =>
    listInflections(word).some((form) => findPostings(index, form)),
  );

  const scored = scoreFoods(index, variants);
  boostTypedSodiumClaim(scored, collection, text);
  boostLoggedFoods(scored, collection, logCountByFoodId);
  if (category) scored.foodIndexes = scored.foodIndexes.filter(isInCategory);

  const foodIndexes = new Set(selectBest(scored, limit));
  if (foodIndexes.size < limit) {
    visitSubstringMatches(collection, text, (foodIndex) => {
      if (isInCategory(foodIndex)) foodIndexes.add(foodIndex);
      return foodIndexes.size < limit;
    });
  }
  return { foods: Array.from(foodIndexes, (foodIndex) => foods[foodIndex]!), variants };
}
