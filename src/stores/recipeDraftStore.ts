import { create } from 'zustand';

import { MAX_INGREDIENT_COUNT } from '@/domain/limits';
import type { Ingredient } from '@/domain/recipe';
import type { IngredientInput } from '@/domain/recipeForm';

interface RecipeDraftState {
  /** Identifies the opening of the Recipe Editor that owns `inputs`. */
  editorId: string | null;
  inputs: IngredientInput[];
}

/** The ingredients of the recipe being edited, to which Search and its sheets add. */
export const useRecipeDraftStore = create<RecipeDraftState>(() => ({ editorId: null, inputs: [] }));

/** Returns false, and adds nothing, if the recipe is full. */
export function addIngredient(ingredient: Ingredient): boolean {
  const { inputs } = useRecipeDraftStore.getState();
  if (inputs.length >= MAX_INGREDIENT_COUNT) return false;
  useRecipeDraftStore.setState({ inputs: [...inputs, { ingredient }] });
  return true;
}
