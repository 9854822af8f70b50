import { getEntryDayPart } from '@/domain/dayParts';
import { MAX_NAME_LENGTH } from '@/domain/limits';
import { createIngredient } from '@/domain/recipe';
import type { RecipeTemplate } from '@/domain/recipeForm';
import { truncateText } from '@/domain/textInput';
import type { NewRecipeParams } from '@/hooks/ui/navigation';

import { useFormQuery } from './screenQuery';

const DEFAULT_CATEGORY = 'Meals';
const DEFAULT_SERVING_COUNT = 4;
const COPY_SUFFIX = ' (copy)';

/** Resolves to null if the recipe to duplicate no longer exists. */
export function useRecipeTemplate({ name = '', copyOf, mealDate, mealPart }: NewRecipeParams) {
  return useFormQuery(
    ['recipeTemplate', name, copyOf, mealDate, mealPart],
    async (repository): Promise<RecipeTemplate | null> => {
      if (copyOf) {
        const food = await repository.getUserFood(copyOf);
        if (!food?.recipe) return null;
        const copyName =
          truncateText(food.name, MAX_NAME_LENGTH - COPY_SUFFIX.length) + COPY_SUFFIX;
        return { name: copyName, category: food.category, recipe: food.recipe };
      }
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
