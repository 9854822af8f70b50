import { createServingDraft } from '@/domain/amounts/amountInput';
import { toLoggableBundledFood } from '@/domain/amounts/loggableFood';
import { copyDraftToFood } from '@/domain/foodForm';
import { createIngredient, createRecipeFields } from '@/domain/recipe';
import { createUserFood, type UserFood } from '@/domain/userFood';
import { loadFoodCatalog } from '@/services/foodSearch';

import { FOOD_CREATED_AT } from './demoFoods';
import { createRandom } from './random';

const FOOD_COUNT = 5000;
const RECIPE_COUNT = 500;
const INGREDIENT_COUNT = 12;

/** Returns 5,000 copies of catalog foods, and 500 recipes of random ones. */
export function createManyUserFoods(): UserFood[] {
  const random = createRandom(1);
  const drafts = loadFoodCatalog().foods.map((food) => {
    const form = toLoggableBundledFood(food);
    return createServingDraft(form, form.servings[0], 1);
  });
  const pickDraft = () => random.pickItem(drafts);
  const foodFields = Array.from({ length: FOOD_COUNT }, () => copyDraftToFood(pickDraft()));
  const recipeFields = Array.from({ length: RECIPE_COUNT }, () => {
    const ingredients = Array.from({ length: INGREDIENT_COUNT }, () =>
      createIngredient(pickDraft()),
    );
    const { name, category } = copyDraftToFood(pickDraft());
    return createRecipeFields(name, category, { ingredients, servingCount: 6 });
  });
  return [...foodFields, ...recipeFields].map((fields, index) =>
    createUserFood(`demo-food-${index}`, fields, FOOD_CREATED_AT),
  );
}
