import type { Food } from '@/domain/food';
import type { FoodCategory } from '@/domain/foodCategory';

import { visitSubstringMatches, type FoodCollection } from './foodCollection';
import { listQueryReadings, type QueryReading } from './queryReadings';
import { scoreDiaristHistory } from './rankingSignals';
import { addBonus, scoreFoods, selectBest } from './scoreFoods';
import { findPostings } from './searchIndex';
import { listInflections } from './words';

export interface CollectionQuery {
  text: string;
  category: FoodCategory | null;
  logCountByFoodId: ReadonlyMap<string, number>;
}

export interface CollectionResults<Item> {
  foods: Item[];
  readings: QueryReading[];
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
  const { foods, index, foodIndexById } = collection;
  const isInCategory = (foodIndex: number) => !category || foods[foodIndex]!.category === category;
  const readings = listQueryReadings(text, (word) =>
    listInflections(word).some((form) => findPostings(index, form)),
  );

  const scored = scoreFoods(index, readings);
  if (category) scored.foodIndexes = scored.foodIndexes.filter(isInCategory);
  logCountByFoodId.forEach((logCount, foodId) => {
    const foodIndex = foodIndexById.get(foodId);
    if (foodIndex !== undefined) addBonus(scored, foodIndex, scoreDiaristHistory(logCount));
  });

  const foodIndexes = new Set(selectBest(scored, limit));
  if (foodIndexes.size < limit) {
    visitSubstringMatches(collection, text, (foodIndex) => {
      if (isInCategory(foodIndex)) foodIndexes.add(foodIndex);
      return foodIndexes.size < limit;
    });
  }
  return { foods: Array.from(foodIndexes, (foodIndex) => foods[foodIndex]!), readings };
}
