import { CategoryChips } from '@/components/food/CategoryChips';
import { DeleteFoodButton } from '@/components/food/DeleteFoodDialog';
import { Button } from '@/components/ui/Button';
import { ChipGroup } from '@/components/ui/ChipGroup';
import { FormScreen } from '@/components/ui/FormScreen';
import { FormTextField } from '@/components/ui/FormTextField';
import { InlineError } from '@/components/ui/InlineError';
import type { FoodCategory } from '@/domain/foodCategory';
import type { RecipeFormValues, RecipeTemplate } from '@/domain/recipeForm';
import type { UserFood } from '@/domain/userFood';
import { useRecipeForm } from '@/hooks/forms/useRecipeForm';
import { useFormField } from '@/hooks/forms/useSchemaForm';

import { IngredientList } from './IngredientList';
import { RecipeSummary } from './RecipeSummary';

interface RecipeFormProps {
  template: RecipeTemplate;
  existingFood?: UserFood;
  /** Leaves the screen after a save. The default goes back. */
  onSaved?(food: UserFood): void;
}

export function RecipeForm({ template, existingFood, onSaved }: RecipeFormProps) {
  const {
    form,
    editedFood,
    duplicateRecipe,
    inputs,
    changeInputs,
    openIngredientSearch,
    error,
    hasChanges,
    submission,
    submitForm,
  } = useRecipeForm(template, existingFood);
  const category = useFormField<RecipeFormValues, FoodCategory | null>(form, 'category');
  const savedFood = submission.variables?.change?.after.userFoods[0];

  return (
    <FormScreen
      title={editedFood ? 'Edit recipe' : 'New recipe'}
      saveLabel="Save recipe"
      error={error && <InlineError {...error} />}
      submission={submission}
      hasChanges={hasChanges}
      onSave={submitForm}
      onClose={savedFood && onSaved ? () => onSaved(savedFood) : undefined}
    >
      <FormTextField
        form={form}
        name="name"
        label="Name"
        placeholder="Such as “Chicken soup”"
        autoFocus={template.name === ''}
      />
      <RecipeSummary form={form} ingredients={inputs.map(({ ingredient }) => ingredient)} />
      <IngredientList inputs={inputs} onChange={changeInputs} onAdd={openIngredientSearch} />
      <FormTextField
        form={form}
        name="weightText"
        label="Cooked weight (optional)"
        inputMode="decimal"
        unit="g"
        hint="With the weight of the whole dish, you can log it in g and oz."
      />
      <ChipGroup label="Category (optional)">
        <CategoryChips noCategoryLabel="None" value={category.value} onChange={category.setValue} />
      </ChipGroup>
      {editedFood && (
        <>
          <Button
            label="Duplicate recipe"
            icon="copy-outline"
            variant="secondary"
            onPress={duplicateRecipe}
          />
          <DeleteFoodButton food={editedFood} submission={submission} />
        </>
      )}
    </FormScreen>
  );
}
