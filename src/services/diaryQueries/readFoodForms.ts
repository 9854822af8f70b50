import type { FoodForms } from '@/domain/amounts/loggableFood';
import { parseFdcId } from '@/domain/bundledFood';
import type { DiaryRepository } from '@/repositories/diaryRepository';
import type { ProductRepository } from '@/repositories/productRepository';
import { findBundledFood, listFoodForms, loadFoodCatalog } from '@/services/foodSearch';

/** Resolves to null if no food has `foodId`. Without `products`, a packaged food is not looked up. */
export async function readFoodForms(
  repository: DiaryRepository,
  foodId: string,
  products?: ProductRepository,
): Promise<FoodForms | null> {
  const fdcId = parseFdcId(foodId);
  const food =
    fdcId === null
      ? await repository.getUserFood(foodId)
      : (findBundledFood(loadFoodCatalog(), fdcId) ?? (await products?.listProducts([fdcId]))?.[0]);
  return food ? listFoodForms(food) : null;
}
