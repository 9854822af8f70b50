import { useServices } from '@/contexts/services';
import type { FoodForms } from '@/domain/amounts/loggableFood';
import type { Entry } from '@/domain/entry';
import { FOOD_USAGE_ENTRY_LIMIT } from '@/domain/limits';
import { lookUpBarcode } from '@/services/diaryQueries/lookUpBarcode';
import { readFoodForms } from '@/services/diaryQueries/readFoodForms';

import { useFormQuery, useScreenQuery } from './screenQuery';

export interface PickedFood {
  forms: FoodForms;
  lastEntry: Entry | undefined;
}

export function usePickedFood(foodId: string) {
  const { products } = useServices();
  return useFormQuery(['pickedFood', foodId], async (repository): Promise<PickedFood | null> => {
    const [forms, [usage]] = await Promise.all([
      readFoodForms(repository, foodId, products),
      repository.listFoodUsage(FOOD_USAGE_ENTRY_LIMIT, foodId),
    ]);
    return forms && { forms, lastEntry: usage?.lastEntry };
  });
}

export function useBarcodeResult(digits: string) {
  const services = useServices();
  return useScreenQuery(['barcode', digits], ['userFoods'], () => lookUpBarcode(services, digits));
}
