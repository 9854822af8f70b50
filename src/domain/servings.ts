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

/** Returns the serving of `food` whose weight is closest to `grams`. A tie goes to the default. */
export function findClosestServing(food: BundledFood, grams: number): Serving {
  const getDistance = (serving: Serving) => Math.abs(serving.servingGrams - grams);
  return food.alternateServings.reduce(
    (closest, serving) => (getDistance(serving) < getDistance(closest) ? serving : closest),
    food,
  );
}
