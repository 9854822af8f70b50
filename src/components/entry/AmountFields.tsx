import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { FieldLabel } from '@/components/ui/FieldLabel';
import { SPACING } from '@/constants/spacing';
import { calculateAmountMg } from '@/domain/amounts/amount';
import { getSelection, type AmountInput } from '@/domain/amounts/amountInput';
import type { FoodForms } from '@/domain/amounts/loggableFood';
import { listServingChoices, toOtherAmountInput } from '@/domain/amounts/unitChoices';
import type { FormField } from '@/hooks/forms/useSchemaForm';

import { MultiplierButtons, type MultiplierButtonsProps } from './MultiplierButtons';
import { OtherAmountFields } from './OtherAmountFields';
import { SaltChoice } from './SaltChoice';
import { UnitChips } from './UnitChips';

interface AmountFieldsProps extends Omit<MultiplierButtonsProps, 'baseMg'> {
  forms: FoodForms;
  field: FormField<AmountInput>;
  /** Shown between the choice of food and serving and the amount itself. */
  timeRow?: ReactNode;
  /** Shown beside "Other amount". */
  secondaryAction?: ReactNode;
}

/** Chooses the salt form and either ½, 1 or 2 of a serving, or any quantity of any unit. */
export function AmountFields({
  forms,
  field,
  timeRow,
  secondaryAction,
  ...buttonProps
}: AmountFieldsProps) {
  const { value, setValue } = field;
  const { food, unit } = getSelection(forms, value);
  const isOtherAmount = value.quantityText !== null;
  return (
    <>
      <SaltChoice forms={forms} field={field} />
      {!isOtherAmount && !food.product && (
        <UnitChips label="Serving" choices={listServingChoices(food)} field={field} />
      )}
      {timeRow}
      {isOtherAmount ? (
        <OtherAmountFields forms={forms} field={field} />
      ) : (
        <View style={styles.servings}>
          {buttonProps.selectedMultiplier === undefined && (
            <FieldLabel text="Tap an amount to add it" />
          )}
          <MultiplierButtons {...buttonProps} baseMg={calculateAmountMg({ quantity: 1, unit })} />
          <View style={styles.actions}>
            <Button
              label="Other amount"
              icon="calculator-outline"
              variant="plain"
              onPress={() => setValue(toOtherAmountInput(food, value))}
            />
            {secondaryAction}
          </View>
        </View>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  servings: { gap: SPACING.sm },
  actions: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-evenly' },
});
