import type { Gtin } from './barcode';
import type { FoodCategory } from './foodCategory';
import type { Recipe } from './recipe';

export interface UserFood {
  id: string;
  name: string;
  category: FoodCategory | null;
  servingText: string;
  servingGrams?: number;
  /** A scan of this barcode gives this food, and not USDA's product. */
  barcode?: Gtin;
  sodiumMgPerServing: number;
  /** Set for a recipe. The serving's sodium and weight are derived from it. */
  recipe?: Recipe;
  createdAt: string;
  updatedAt: string;
}

export type UserFoodFields = Omit<UserFood, 'id' | 'createdAt' | 'updatedAt'>;

export function createUserFood(id: string, fields: UserFoodFields, now: Date): UserFood {
  return { ...fields, id, createdAt: now.toISOString(), updatedAt: now.toISOString() };
}

export function reviseUserFood(food: UserFood, fields: UserFoodFields, now: Date): UserFood {
  return { ...fields, id: food.id, createdAt: food.createdAt, updatedAt: now.toISOString() };
}
