import type { FoodCategory } from './foodCategory';

export interface UserFood {
  id: string;
  name: string;
  category: FoodCategory | null;
  servingText: string;
  sodiumMgPerServing: number;
  createdAt: string;
  updatedAt: string;
}

export type UserFoodFields = Omit<UserFood, 'id' | 'createdAt' | 'updatedAt'>;

export function createUserFood(id: string, fields: UserFoodFields, now: Date): UserFood {
  return { ...fields, id, createdAt: now.toISOString(), updatedAt: now.toISOString() };
}

export function reviseUserFood(
  food: UserFood,
  changes: Partial<UserFoodFields>,
  now: Date,
): UserFood {
  return { ...food, ...changes, updatedAt: now.toISOString() };
}
