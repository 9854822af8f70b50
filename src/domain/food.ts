import type { BundledFood } from './bundledFood';
import type { UserFood } from './userFood';

export type Food = BundledFood | UserFood;

export function isBundledFood(food: Food): food is BundledFood {
  return 'fdcId' in food;
}
