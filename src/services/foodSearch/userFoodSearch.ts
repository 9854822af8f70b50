import type { UserFood } from '@/domain/userFood';

import { buildSearchIndex } from './buildSearchIndex';
import { createFoodCollection, type FoodCollection } from './foodCollection';
import { searchCollection } from './searchCollection';

/** Screens pass the same array on every keystroke, and a new one after an edit. */
const collectionCache = new WeakMap<UserFood[], FoodCollection<UserFood>>();

export function getUserFoodCollection(userFoods: UserFood[]): FoodCollection<UserFood> {
  const collection =
    collectionCache.get(userFoods) ?? createFoodCollection(userFoods, buildSearchIndex(userFoods));
  collectionCache.set(userFoods, collection);
  return collection;
}

/** Returns every user food that matches `text`, in the order of `userFoods`. */
export function filterUserFoods(userFoods: UserFood[], text: string): UserFood[] {
  const query = { text, category: null, logCountByFoodId: new Map() };
  const { foods } = searchCollection(getUserFoodCollection(userFoods), query, userFoods.length);
  const matches = new Set(foods);
  return userFoods.filter((food) => matches.has(food));
}
