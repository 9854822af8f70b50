import { calculateAmountMg, type Amount, type FoodUnit } from './amounts/amount';
import { createUnit } from './amounts/derivedUnits';
import { formatMg } from './amountText';
import type { EntryDraft } from './entry';
import type { FoodCategory } from './foodCategory';
import { MAX_INGREDIENT_COUNT, MAX_SERVING_MG } from './limits';
import type { UserFoodFields } from './userFood';

/** A copy of a food at an amount, so a later change to the food leaves it as it is. */
export interface Ingredient {
  name: string;
  category: FoodCategory | null;
  amount: Amount;
}

export interface Recipe {
  ingredients: Ingredient[];
  servingCount: number;
  /** The weight of the whole dish, with which it can be logged in grams. */
  cookedGrams?: number;
}

const RECIPE_SERVING_TEXT = '1 serving';

export function createIngredient(draft: EntryDraft): Ingredient {
  const { nameSnapshot, categorySnapshot, servingTextSnapshot, baseMg, multiplier } = draft;
  return {
    name: nameSnapshot,
    category: categorySnapshot,
    amount: draft.amount ?? {
      quantity: multiplier,
      unit: createUnit(servingTextSnapshot ?? RECIPE_SERVING_TEXT, baseMg),
    },
  };
}

/** Returns the whole dish as a unit, unrounded. */
export function createDishUnit(ingredients: Ingredient[]): FoodUnit {
  const sodiumMg = ingredients.reduce(
    (sum, { amount }) => sum + amount.quantity * amount.unit.sodiumMg,
    0,
  );
  return { text: 'whole recipe', sodiumMg, size: null };
}

export function calculateRecipeTotalMg(ingredients: Ingredient[]): number {
  return calculateAmountMg({ quantity: 1, unit: createDishUnit(ingredients) });
}

export function calculateRecipeServingMg({ ingredients, servingCount }: Recipe): number {
  return calculateAmountMg({ quantity: 1 / servingCount, unit: createDishUnit(ingredients) });
}

/** Returns why `recipe` cannot be saved, or null. */
export function validateRecipe(recipe: Recipe): string | null {
  if (recipe.ingredients.length === 0) return 'Add at least one ingredient';
  if (recipe.ingredients.length > MAX_INGREDIENT_COUNT) return INGREDIENT_LIMIT_MESSAGE;
  const servingMg = calculateRecipeServingMg(recipe);
  return servingMg > MAX_SERVING_MG
    ? `That is ${formatMg(servingMg)} a serving. A serving can hold up to ${formatMg(MAX_SERVING_MG)}`
    : null;
}

export const INGREDIENT_LIMIT_MESSAGE = `A recipe can have up to ${MAX_INGREDIENT_COUNT} ingredients`;

/** Derives the fields by which a recipe is an ordinary user food. */
export function createRecipeFields(
  name: string,
  category: FoodCategory | null,
  recipe: Recipe,
): UserFoodFields {
  return {
    name,
    category,
    recipe,
    servingText: RECIPE_SERVING_TEXT,
    sodiumMgPerServing: calculateRecipeServingMg(recipe),
    ...(recipe.cookedGrams && { servingGrams: recipe.cookedGrams / recipe.servingCount }),
  };
}
