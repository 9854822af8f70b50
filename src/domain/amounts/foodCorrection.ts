import type { UserFood, UserFoodFields } from '../userFood';
import { PER_100_SERVING_TEXT, type LabelValue } from './labelAmount';

/**
 * Returns the fields of `food` after the label from which it was saved changes from `previous` to
 * `next`, or null if that leaves the food as it is.
 */
export function correctSavedFood(
  food: UserFood,
  previous: LabelValue,
  next: LabelValue,
  servingText = '1 serving',
): UserFoodFields | null {
  const isPer100 = next.basis === 'per100';
  const isSameServing = isPer100 === (previous.basis === 'per100');
  if (isSameServing && next.labelMg === previous.labelMg) return null;

  const { servingGrams, ...fields } = food;
  const serving = isSameServing
    ? { servingGrams }
    : { servingText: isPer100 ? PER_100_SERVING_TEXT : servingText };
  return { ...fields, ...serving, sodiumMgPerServing: next.labelMg };
}
