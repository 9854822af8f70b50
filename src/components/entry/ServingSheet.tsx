import { router } from 'expo-router';
import { useWatch } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';

import { FoodHeading } from '@/components/food/FoodHeading';
import { Button } from '@/components/ui/Button';
import { InlineReadError } from '@/components/ui/QueryFallback';
import { Sheet } from '@/components/ui/Sheet';
import { SubmitButton, WriteError } from '@/components/ui/SubmitButton';
import { Text } from '@/components/ui/Text';
import { SPACING } from '@/constants/spacing';
import { useClock } from '@/contexts/clock';
import {
  createServingDraft,
  getSelection,
  parseAmountInput,
  type AmountInput,
} from '@/domain/amounts/amountInput';
import type { FoodForms } from '@/domain/amounts/loggableFood';
import { formatMg } from '@/domain/amountText';
import type { Gtin } from '@/domain/barcode';
import type { Destination } from '@/domain/destination';
import type { EntryDraft } from '@/domain/entry';
import { copyDraftToFood } from '@/domain/foodForm';
import { useAmountForm } from '@/hooks/forms/useAmountForm';
import { useCreateAddWrite } from '@/hooks/queries/additions';
import { useFormWrite } from '@/hooks/queries/submission';
import { getNewFoodHref } from '@/hooks/ui/navigation';
import { useInitialEntryTime } from '@/hooks/ui/entryTime';
import { useResultCaption } from '@/hooks/ui/useResultCaption';

import { AmountFields } from './AmountFields';
import { DateTimeField } from './DateTimeRow';
import { ProductLabel } from './ProductLabel';

interface ServingSheetProps {
  forms: FoodForms;
  initialAmount: AmountInput;
  destination: Destination;
  /** The barcode that opened the sheet. A copy of the food takes it over. */
  barcode?: Gtin;
}

export function ServingSheet({ forms, initialAmount, destination, barcode }: ServingSheetProps) {
  const { today } = useClock();
  const createAddWrite = useCreateAddWrite();
  const submission = useFormWrite();
  const initialValues = {
    amount: initialAmount,
    entryTime: useInitialEntryTime(destination),
  };
  const { form, amountField, handleSubmit } = useAmountForm(forms, initialValues);
  const entryTime = useWatch({ control: form.control, name: 'entryTime' });
  const { into } = destination;
  const { getCaption, errorCount } = useResultCaption(entryTime.date ?? today, submission.isLocked);

  const { food, unit } = getSelection(forms, amountField.value);
  const { quantityText } = amountField.value;
  const servingUnit = quantityText === null ? unit : food.servings[0];
  const addEntry = (draft: EntryDraft) =>
    submission.submit(createAddWrite(draft, { ...entryTime, into }));
  const openFoodCopy = () =>
    router.replace(
      getNewFoodHref(
        { ...copyDraftToFood(createServingDraft(food, servingUnit, 1)), barcode },
        { ...entryTime, into, ...(quantityText && { unitText: unit.text, quantityText }) },
      ),
    );

  const result = parseAmountInput(forms, amountField.value);
  const caption = result.isValid && !into && getCaption(result.draft.baseMg);
  const otherAmountFooter = (
    <View style={styles.footer}>
      <SubmitButton
        label={result.isValid ? `Add ${formatMg(result.draft.baseMg)}` : 'Add'}
        submission={submission}
        onPress={handleSubmit(({ amount }) => addEntry(amount))}
      />
      <Text variant="secondary" color="textMuted" align="center" maxScale={1.3}>
        {caption ? `${caption} after this` : ' '}
      </Text>
    </View>
  );

  return (
    <Sheet
      submission={submission}
      hasUnsavedChanges={Boolean(quantityText) && quantityText !== initialAmount.quantityText}
      header={<FoodHeading food={food} />}
      footer={
        quantityText !== null
          ? otherAmountFooter
          : submission.status === 'error' && <WriteError submission={submission} action="save" />
      }
    >
      {food.product && <ProductLabel product={food.product} onCorrect={openFoodCopy} />}
      <AmountFields
        forms={forms}
        field={amountField}
        timeRow={!into && <DateTimeField form={form} name="entryTime" />}
        secondaryAction={
          food.source === 'bundled' && (
            <Button
              label="Save as my food"
              icon="bookmark-outline"
              variant="plain"
              onPress={openFoodCopy}
            />
          )
        }
        getCaption={into ? undefined : getCaption}
        isDisabled={submission.isLocked}
        pendingMultiplier={
          submission.status === 'pending'
            ? submission.variables?.addedDrafts?.[0]?.multiplier
            : undefined
        }
        onPress={(multiplier) => addEntry(createServingDraft(food, unit, multiplier))}
      />
      <InlineReadError errorCount={errorCount} />
    </Sheet>
  );
}

const styles = StyleSheet.create({ footer: { gap: SPACING.xs } });
