import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { FieldLabel } from '@/components/ui/FieldLabel';
import { FormScreen } from '@/components/ui/FormScreen';
import { TextField } from '@/components/ui/TextField';
import { SPACING } from '@/constants/spacing';
import { hasFoodFormChanged, parseFoodForm, type FoodFormValues } from '@/domain/foodForm';
import type { UserFood } from '@/domain/userFood';
import { useFormValues } from '@/hooks/useFormValues';
import { useSubmission } from '@/hooks/useSubmission';
import { useUserFoodActions } from '@/hooks/useUserFoods';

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
  const { buildUserFood, saveUserFood, deleteUserFood } = useUserFoodActions();
  const submission = useSubmission();
  const { values, setField, getFieldProps, focusField, showErrors } = useFormValues(initialValues, [
    'name',
    'servingText',
    'amount',
  ]);
  const [savedFood, setSavedFood] = useState<UserFood | null>(null);
  const [isConfirmingDelete, setIsConfirmingDelete] = useState(false);

  function submitForm() {
    const result = parseFoodForm(values);
    if (!result.isValid) return showErrors(result.errors);
    submission.submitTask(async () => {
      const food = buildUserFood(result.fields, existingFood);
      await saveUserFood(food);
      setSavedFood(food);
    });
  }

  return (
    <FormScreen
      title={existingFood ? 'Edit food' : 'New food'}
      submission={submission}
      hasChanges={hasFoodFormChanged(values, initialValues)}
      onSave={submitForm}
      onClose={savedFood && onSaved ? () => onSaved(savedFood) : undefined}
    >
      <Card>
        <TextField
          label="Name"
          placeholder="Such as “Chili”"
          value={values.name}
          onChangeText={(name) => setField('name', name)}
          autoFocus={initialValues.name === ''}
          returnKeyType="next"
          submitBehavior="submit"
          onSubmitEditing={() => focusField('servingText')}
          {...getFieldProps('name')}
        />
        <ServingTextField
          value={values.servingText}
          onChangeText={(servingText) => setField('servingText', servingText)}
          autoFocus={initialValues.name !== '' && initialValues.servingText === ''}
          returnKeyType="next"
          submitBehavior="submit"
          onSubmitEditing={() => focusField('amount')}
          {...getFieldProps('servingText')}
        />
        <View style={styles.amountHeader}>
          <FieldLabel text="Per serving" />
          <SodiumUnitControl
            value={values.amount}
            onChange={(amount) => setField('amount', amount)}
          />
        </View>
        <SodiumField
          value={values.amount}
          onChange={(amount) => setField('amount', amount)}
          {...getFieldProps('amount')}
        />
      </Card>
      <FieldLabel text="Category (optional)" />
      <View style={styles.categories}>
        <CategoryChips
          noCategoryLabel="None"
          value={values.category}
          onChange={(category) => setField('category', category)}
        />
      </View>
      {existingFood && (
        <Button
          label="Delete food"
          icon="trash-outline"
          variant="danger"
          isDisabled={submission.isLocked}
          onPress={() => setIsConfirmingDelete(true)}
        />
      )}
      {existingFood && isConfirmingDelete && (
        <DeleteFoodDialog
          food={existingFood}
          onConfirm={() => {
            setIsConfirmingDelete(false);
            submission.submitTask(() => deleteUserFood(existingFood));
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
