import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { Card } from '@/components/ui/Card';
import { FieldLabel } from '@/components/ui/FieldLabel';
import { FormScreen } from '@/components/ui/FormScreen';
import { FormTextField } from '@/components/ui/FormTextField';
import { SubmitButton } from '@/components/ui/SubmitButton';
import { SPACING } from '@/constants/spacing';
import type { FoodCategory } from '@/domain/foodCategory';
import type { FoodFormValues } from '@/domain/foodForm';
import type { UserFood } from '@/domain/userFood';
import { useFoodForm } from '@/hooks/forms/useFoodForm';
import { useFormField } from '@/hooks/forms/useSchemaForm';
import { createDeleteFoodWrite } from '@/hooks/queries/userFoods';

import { CategoryChips } from './CategoryChips';
import { DeleteFoodDialog } from './DeleteFoodDialog';
import { ServingTextField } from './ServingTextField';
import { SodiumField, SodiumUnitControl } from './SodiumField';

interface FoodFormProps {
  initialValues: FoodFormValues;
  existingFood?: UserFood;
  /** Leaves the screen after a save. The default goes back. */
  onSaved?(food: UserFood): void;
}

export function FoodForm({ initialValues, existingFood, onSaved }: FoodFormProps) {
  const { form, hasChanges, submission, submitForm } = useFoodForm(initialValues, existingFood);
  const category = useFormField<FoodFormValues, FoodCategory | null>(form, 'category');
  const savedFood = submission.variables?.change?.after.userFoods[0];
  const [isConfirmingDelete, setIsConfirmingDelete] = useState(false);

  return (
    <FormScreen
      title={existingFood ? 'Edit food' : 'New food'}
      submission={submission}
      hasChanges={hasChanges}
      onSave={submitForm}
      onClose={savedFood && onSaved ? () => onSaved(savedFood) : undefined}
    >
      <Card>
        <FormTextField
          form={form}
          name="name"
          label="Name"
          placeholder="Such as “Chili”"

          autoFocus={initialValues.name === ''}
          returnKeyType="next"
          submitBehavior="submit"
          onSubmitEditing={() => form.setFocus('servingText')}
        />
        <ServingTextField
          form={form}
          name="servingText"
          autoFocus={initialValues.name !== '' && initialValues.servingText === ''}
          returnKeyType="next"
          submitBehavior="submit"
          onSubmitEditing={() => form.setFocus('sodium')}
        />
        <View style={styles.amountHeader}>
          <FieldLabel text="Per serving" />
          <SodiumUnitControl form={form} name="sodium" />
        </View>
        <SodiumField form={form} name="sodium" />
      </Card>
      <FieldLabel text="Category (optional)" />
      <View style={styles.categories}>
        <CategoryChips noCategoryLabel="None" value={category.value} onChange={category.setValue} />
      </View>
      {existingFood && (
        <SubmitButton
          action="delete"
          label="Delete food"
          icon="trash-outline"
          variant="danger"
          submission={submission}
          onPress={() => setIsConfirmingDelete(true)}
        />
      )}
      {existingFood && isConfirmingDelete && (
        <DeleteFoodDialog
          food={existingFood}
          onConfirm={() => {
            setIsConfirmingDelete(false);
            submission.submit(createDeleteFoodWrite(existingFood));
          }}
          onCancel={() => setIsConfirmingDelete(false)}
        />
      )}
    </FormScreen>
  );
}

const styles = StyleSheet.create({
  amountHeader: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: SPACING.sm,
  },
  categories: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm, marginTop: -SPACING.sm },
});
