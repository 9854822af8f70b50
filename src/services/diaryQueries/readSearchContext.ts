import { parseFdcId } from '@/domain/bundledFood';
import { getOpenedFoodId, type Entry } from '@/domain/entry';
import { FOOD_USAGE_ENTRY_LIMIT } from '@/domain/limits';
import type { UserFood } from '@/domain/userFood';
import type { AppServices } from '@/services/appServices';
import { findBundledFood, loadFoodCatalog, type FoodQuery } from '@/services/foodSearch';

/** The user's inputs to search. */
export interface SearchContext extends Omit<FoodQuery, 'text' | 'category'> {
  lastEntryByFoodId: ReadonlyMap<string, Entry>;
}

export async function readSearchContext(
  { repository, products, logError }: Pick<AppServices, 'repository' | 'products' | 'logError'>,
  userFoods: UserFood[],
): Promise<SearchContext> {
  const usages = await repository.listFoodUsage(FOOD_USAGE_ENTRY_LIMIT);
  const foodUsages = usages.map((usage) => [getOpenedFoodId(usage.lastEntry)!, usage] as const);
  const productFdcIds = foodUsages
    .flatMap(([foodId]) => parseFdcId(foodId) ?? [])
    .filter((fdcId) => !findBundledFood(loadFoodCatalog(), fdcId));
  // The other foods stay searchable if the product file cannot be opened.
  const loggedProducts =
    productFdcIds.length === 0
      ? []
      : await products.listProducts(productFdcIds).catch((error) => {
          logError('listProducts', error);
          return [];
        });
  return {
    userFoods,
    loggedProducts,
    logCountByFoodId: new Map(foodUsages.map(([foodId, { logCount }]) => [foodId, logCount])),
    lastEntryByFoodId: new Map(foodUsages.map(([foodId, { lastEntry }]) => [foodId, lastEntry])),
  };
}
