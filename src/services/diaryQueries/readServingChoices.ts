import { parseFdcId, type BundledFood } from '@/domain/bundledFood';
import type { UserFood } from '@/domain/userFood';
import type { DiaryRepository } from '@/repositories/diaryRepository';
import { findBundledFood, loadFoodCatalog } from '@/services/foodSearch';

export interface BundledServingChoices {
  source: 'bundled';
  food: BundledFood;
  /** USDA's record of `food` cooked without salt. */
  unsaltedFood: BundledFood | null;
  /** The record and the serving that the user last logged, of `food` and `unsaltedFood`. */
  lastFoodId: string | null;
  lastServingText: string | null;
}

export type ServingChoices = BundledServingChoices | { source: 'user'; food: UserFood };

/** Resolves to null if no food has `foodId`. */
export async function readServingChoices(
  repository: DiaryRepository,
  foodId: string,
): Promise<ServingChoices | null> {
  const fdcId = parseFdcId(foodId);
  if (fdcId === null) {
    const userFood = await repository.getUserFood(foodId);
    return userFood && { source: 'user', food: userFood };
  }
  const catalog = loadFoodCatalog();
  const food = findBundledFood(catalog, fdcId);
  if (!food) return null;
  const unsaltedFood = (food.unsaltedFdcId && findBundledFood(catalog, food.unsaltedFdcId)) || null;
  const lastEntry = await repository.findLastEntryForFoods(
    unsaltedFood ? [food.id, unsaltedFood.id] : [food.id],
  );
  return {
    source: 'bundled',
    food,
    unsaltedFood,
    lastFoodId: lastEntry?.foodRef ?? null,
    lastServingText: lastEntry?.servingTextSnapshot ?? null,
  };
}
