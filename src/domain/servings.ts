import type { BundledFood, Serving } from './bundledFood';

/** Returns every serving of `food`: the one with `preferredText` first, then the default one. */
export function listServings(
  food: BundledFood,
  preferredText: string | null,
): [Serving, ...Serving[]] {
  const servings = [food, ...food.alternateServings];
  const first = servings.find(({ servingText }) => servingText === preferredText) ?? food;
  return [first, ...servings.filter((serving) => serving !== first)];
}
