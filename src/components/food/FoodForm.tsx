import { router, type Href } from 'expo-router';

import { BASIS_OPTIONS } from '@/components/entry/LabelFields';
import { Card } from '@/components/ui/Card';
import { ChipGroup } from '@/components/ui/ChipGroup';
import { FieldLabel } from '@/components/ui/FieldLabel';
import { FormScreen } from '@/components/ui/FormScreen';
import { FormTextField } from '@/components/ui/FormTextField';
import { LabelledRow } from '@/components/ui/LabelledRow';
import { MenuRow } from '@/components/ui/MenuRow';
import { RowGroup } from '@/components/ui/RowGroup';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { PER_100_SERVING_TEXT } from '@/domain/amounts/labelAmount';
import type { Gtin } from '@/domain/barcode';
import type { FoodCategory } from '@/domain/foodCategory';
import type { FoodFormValues } from '@/domain/foodForm';
import type { UserFood, UserFoodFields } from '@/domain/userFood';
import { useFoodForm } from '@/hooks/forms/useFoodForm';
import { useFormField } from '@/hooks/forms/useSchemaForm';

import { BarcodeCard } from './BarcodeCard';
import { CategoryChips } from './CategoryChips';
import { DeleteFoodButton } from './DeleteFoodDialog';
import { DuplicateFoodNotice } from './DuplicateFoodNotice';
import { ServingTextField } from './ServingTextField';
import { SodiumField, SodiumUnitControl } from './SodiumField';

const FOOD_BASIS_OPTIONS = BASIS_OPTIONS.filter((option) => option.value !== 'total');

interface FoodFormProps {
  initialFields: Partial<UserFoodFields>;
  existingFood?: UserFood;
  /** Leaves the screen after a save. The default goes back. */
  onSaved?(food: UserFood): void;
  /** Offers the Recipe Editor instead, for a food that has no sodium value yet. */
  recipeHref?: Href;
}

export function FoodForm({ initialFields, existingFood, onSaved, recipeHref }: FoodFormProps) {
  const { form, hasChanges, submission, submitForm } = useFoodForm(initialFields, existingFood);
  const category = useFormField<FoodFormValues, FoodCategory | null>(form, 'category');
  const basis = useFormField<FoodFormValues, FoodFormValues['basis']>(form, 'basis');
  const barcode = useFormField<FoodFormValues, Gtin | null>(form, 'barcode');
  const isPerServing = basis.value === 'serving';
  const savedFood = submission.variables?.change?.after.userFoods[0];

  return (
    <FormScreen
      title={existingFood ? 'Edit food' : 'New food'}
      submission={submission}
      hasChanges={hasChanges}
      onSave={submitForm}
      onClose={savedFood && onSaved ? () => onSaved(savedFood) : undefined}
    >
      {barcode.value && (
        <BarcodeCard
          gtin={barcode.value}
          isUnknown={!initialFields.name}
          onRemove={() => barcode.setValue(null)}
        />
      )}
      {recipeHref && (
        <RowGroup>
          <MenuRow
            icon="restaurant-outline"
            title="Make it a recipe"
            subtitle="Work it out from its ingredients"
            onPress={() => router.replace(recipeHref)}
          />
        </RowGroup>
      )}
      <Card>
        <FormTextField
          form={form}
          name="name"
          label="Name"
          placeholder="Such as “Chili”"
          autoFocus={!initialFields.name}
          returnKeyType="next"
          submitBehavior="submit"
          onSubmitEditing={() => form.setFocus(isPerServing ? 'servingText' : 'sodium')}
        />
        <DuplicateFoodNotice form={form} editedFoodId={(existingFood ?? savedFood)?.id} />
        <LabelledRow>
          <FieldLabel text="The figure is for" />
          <SegmentedControl
            label="The figure is for"
            options={FOOD_BASIS_OPTIONS}
            value={basis.value}
            onChange={basis.setValue}
          />
        </LabelledRow>
        {isPerServing && (
          <ServingTextField
            form={form}
            name="servingText"
            autoFocus={Boolean(initialFields.name) && !initialFields.servingText}
            returnKeyType="next"
            submitBehavior="submit"
            onSubmitEditing={() => form.setFocus('sodium')}
          />
        )}
        <LabelledRow>
          <FieldLabel text={isPerServing ? 'Per serving' : `Per ${PER_100_SERVING_TEXT}`} />
          <SodiumUnitControl form={form} name="sodium" />
        </LabelledRow>
        <SodiumField form={form} name="sodium" />
        {isPerServing && (
          <FormTextField
            form={form}
            name="weightText"
            label="Serving weight (optional)"
            inputMode="decimal"
            unit="g"
            hint="With a weight, you can log this food in g and oz."
          />
        )}
      </Card>
      <ChipGroup label="Category (optional)">
        <CategoryChips noCategoryLabel="None" value={category.value} onChange={category.setValue} />
      </ChipGroup>
      {existingFood && <DeleteFoodButton food={existingFood} submission={submission} />}
    </FormScreen>
  );
}
