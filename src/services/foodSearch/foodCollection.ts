import type { Food } from '@/domain/food';

import type { SearchIndex } from './searchIndex';
import { foldText } from '@/domain/words';

/** A list of foods prepared for search: the bundled catalog, or the user's own foods. */
export interface FoodCollection<Item extends Food> {
  foods: readonly Item[];
  index: SearchIndex;
  foodIndexById: ReadonlyMap<string, number>;
  /** The folded names, one on each line, so that one native scan finds a substring in any. */
  foldedNames: string;
  foodIndexByLineOffset: ReadonlyMap<number, number>;
}

export function createFoodCollection<Item extends Food>(
  foods: readonly Item[],
  index: SearchIndex,
): FoodCollection<Item> {
  const foldedNames = foldText(foods.map(({ name }) => `${name.replace(/\n/g, ' ')}\n`).join(''));
  const foodIndexById = new Map<string, number>();
  const foodIndexByLineOffset = new Map<number, number>();
  let lineOffset = 0;
  foods.forEach((food, foodIndex) => {
    foodIndexById.set(food.id, foodIndex);
    foodIndexByLineOffset.set(lineOffset, foodIndex);
    lineOffset = foldedNames.indexOf('\n', lineOffset) + 1;
  });
  return { foods, index, foodIndexById, foldedNames, foodIndexByLineOffset };
}

export function findFoodById<Item extends Food>(
  { foods, foodIndexById }: FoodCollection<Item>,
  foodId: string,
): Item | undefined {
  const foodIndex = foodIndexById.get(foodId);
  return foodIndex === undefined ? undefined : foods[foodIndex];
}

/**
 * Visits, in list order, each food whose folded name contains the folded `text`, for as long as
 * `visit` returns true.
 */
export function visitSubstringMatches(
  { foldedNames, foodIndexByLineOffset }: FoodCollection<Food>,
  text: string,
  visit: (foodIndex: number) => boolean,
): void {
  const substring = foldText(text).replace(/\n/g, ' ').trim();
  let matchOffset = foldedNames.indexOf(substring);
  while (matchOffset >= 0 && matchOffset < foldedNames.length) {
    const lineOffset = matchOffset === 0 ? 0 : foldedNames.lastIndexOf('\n', matchOffset - 1) + 1;
    if (!visit(foodIndexByLineOffset.get(lineOffset)!)) return;
    matchOffset = foldedNames.indexOf(substring, foldedNames.indexOf('\n', matchOffset) + 1);
  }
}
