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
