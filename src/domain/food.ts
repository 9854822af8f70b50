import type { BundledFood } from './bundledFood';
import type { Product } from './product';
import type { UserFood } from './userFood';

export type Food = BundledFood | Product | UserFood;

export function isBundledFood(food: Food): food is BundledFood {
  return 'alternateServings' in food;
}

export function isProduct(food: Food): food is Product {
  return 'brand' in food;
}
