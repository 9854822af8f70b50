import isDeepEqual from 'fast-deep-equal';
import { useEffect, useId, useState } from 'react';
import * as v from 'valibot';

import { FOOD_CATEGORIES } from '@/domain/foodCategory';
import { MAX_INGREDIENT_COUNT } from '@/domain/limits';
import {
  createRecipeFields,
  INGREDIENT_LIMIT_MESSAGE,
  validateRecipe,
  type Ingredient,
} from '@/domain/recipe';
import {
  formatCopyName,
  getQuantityError,
  parseServingCount,
  toRecipeFormValues,
  type IngredientInput,
  type RecipeFormValues,
  type RecipeTemplate,
} from '@/domain/recipeForm';
import type { UserFood } from '@/domain/userFood';
import { useSaveFood } from '@/hooks/queries/userFoods';
import { openSearch } from '@/hooks/ui/navigation';
import { useRecipeDraftStore } from '@/stores/recipeDraftStore';
import { registerUnsavedInput } from '@/stores/unsavedInputStore';

import { createFieldSchema, nameFieldSchema, optionalQuantityFieldSchema } from './fieldSchemas';
import { useFormField, useSchemaForm } from './useSchemaForm';

const recipeFormSchema = v.object({
  name: nameFieldSchema,
  category: v.nullable(v.picklist(FOOD_CATEGORIES)),
  servingCountText: createFieldSchema(parseServingCount, ({ count }) => count),
  weightText: optionalQuantityFieldSchema,
});

export function useRecipeForm(template: RecipeTemplate, existingFood: UserFood | undefined) {
  const [editedFood, setEditedFood] = useState(existingFood);
  const { submission, saveFood } = useSaveFood(editedFood);
  const { form, hasChanges, handleSubmit } = useSchemaForm(
    recipeFormSchema,
    toRecipeFormValues(template),
  );
  const nameField = useFormField<RecipeFormValues, string>(form, 'name');
  const { inputs, setInputs, isChanged } = useIngredientInputs(template.recipe.ingredients);
  const [error, setError] = useState<{ message: string; attemptCount: number } | null>(null);
  const showError = (message: string) =>
    setError({ message, attemptCount: (error?.attemptCount ?? 0) + 1 });

  function changeInputs(nextInputs: IngredientInput[]) {
    setError(null);
    setInputs(nextInputs);
  }

  function openIngredientSearch() {
    if (inputs.length >= MAX_INGREDIENT_COUNT) return showError(INGREDIENT_LIMIT_MESSAGE);
    // This makes the editor the one that Search adds to.
    changeInputs(inputs);
    openSearch({ into: 'recipe' });
  }

  /** The form keeps its unsaved changes, and saves them as a new recipe. */
  function duplicateRecipe() {
    setEditedFood(undefined);
    nameField.setValue(formatCopyName(nameField.value));
    form.setFocus('name');
  }

  const submitForm = handleSubmit(({ name, category, servingCountText, weightText }) => {
    const recipe = {
      ingredients: inputs.map(({ ingredient }) => ingredient),
      servingCount: servingCountText,
      ...(weightText && { cookedGrams: weightText }),
    };
    const invalidInput = inputs.find(getQuantityError);
    const message = invalidInput
      ? `Check the amount of ${invalidInput.ingredient.name}`
      : validateRecipe(recipe);
    if (message) return showError(message);
    setError(null);
    saveFood(createRecipeFields(name, category, recipe));
  });

  return {
    form,
    editedFood,
    duplicateRecipe,
    inputs,
    changeInputs,
    openIngredientSearch,
    error,
    hasChanges: hasChanges || isChanged,
    submission,
    submitForm,
  };
}

function useIngredientInputs(initialIngredients: Ingredient[]) {
  const editorId = useId();
  const draftInputs = useRecipeDraftStore((state) =>
    state.editorId === editorId ? state.inputs : null,
  );
  const inputs = draftInputs ?? initialIngredients.map((ingredient) => ({ ingredient }));
  const isChanged = !isDeepEqual(
    inputs.map(({ ingredient }) => ingredient),
    initialIngredients,
  );
  useEffect(() => (isChanged ? registerUnsavedInput() : undefined), [isChanged]);
  return {
    inputs,
    isChanged,
    setInputs: (nextInputs: IngredientInput[]) =>
      useRecipeDraftStore.setState({ editorId, inputs: nextInputs }),
  };
}
