import { getEntryDayPart } from '@/domain/dayParts';
import { createIngredient } from '@/domain/recipe';
import type { RecipeTemplate } from '@/domain/recipeForm';
import type { NewRecipeParams } from '@/hooks/ui/navigation';

import { useFormQuery } from './screenQuery';

const DEFAULT_CATEGORY = 'Meals';
const DEFAULT_SERVING_COUNT = 4;

export function useRecipeTemplate({ name = '', mealDate, mealPart }: NewRecipeParams) {
  return useFormQuery(
    ['recipeTemplate', name, mealDate, mealPart],
    async (repository): Promise<RecipeTemplate> => {
      const entries = mealDate
        ? await repository.listEntries({ startDate: mealDate, endDate: mealDate })
        : [];
      const ingredients = entries
        .filter((entry) => getEntryDayPart(entry) === mealPart)
        .map(createIngredient);
      const servingCount = mealDate ? 1 : DEFAULT_SERVING_COUNT;
      return { name, category: DEFAULT_CATEGORY, recipe: { ingredients, servingCount } };
    },
  );
}
