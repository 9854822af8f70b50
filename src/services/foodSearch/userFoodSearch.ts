import type { UserFood } from '@/domain/userFood';

import { buildNameIndex } from './buildSearchIndex';
import { loadFoodCatalog } from './foodCatalog';
import { createFoodCollection, type FoodCollection } from './foodCollection';
import { interpretQuery } from './interpretQuery';
import { searchCollection } from './searchCollection';

/** Screens pass the same array on every keystroke, and a new one after an edit. */
const collectionCache = new WeakMap<UserFood[], FoodCollection<UserFood>>();

export function getUserFoodCollection(userFoods: UserFood[]): FoodCollection<UserFood> {
  const collection =
    collectionCache.get(userFoods) ?? createFoodCollection(userFoods, buildNameIndex(userFoods));
  collectionCache.set(userFoods, collection);
  return collection;
}

/** Returns every user food that matches `text`, in the order of `userFoods`. */
export function filterUserFoods(userFoods: UserFood[], text: string): UserFood[] {
  if (text.trim() === '') return userFoods;
  const collection = getUserFoodCollection(userFoods);
  // The catalog's vocabulary keeps a real word, such as "beer", from being respelled.
  const terms = interpretQuery(text, [loadFoodCatalog().index, collection.index]);
  const { foods } = searchCollection(
    collection,
    { text, category: null, logCountByFoodId: new Map() },
    { terms, limit: userFoods.length, allowsPartialMatches: false },
  );
  const matches = new Set(foods);
  return userFoods.filter((food) => matches.has(food));
}
