import { FoodHeading } from '@/components/food/FoodHeading';
import { KeyValueRow } from '@/components/ui/KeyValueRow';
import { useClock } from '@/contexts/clock';
import { getSelection, parseAmountInput, toAmountInput } from '@/domain/amounts/amountInput';
import { formatMg } from '@/domain/amountText';
import { createChange } from '@/domain/diaryChange';
import { createEntry } from '@/domain/entry';
import { getEntryTime, moveLoggedAt } from '@/domain/entryTime';
import { useAmountForm } from '@/hooks/forms/useAmountForm';
import { createUpdateEntryWrite, type EditedFoodEntry } from '@/hooks/queries/entries';
import { useFormWrite } from '@/hooks/queries/submission';

import { AmountFields } from './AmountFields';
import { DateTimeField } from './DateTimeRow';
import { EntryFormScreen } from './EntryFormScreen';

export function FoodEntryForm({ entry, forms }: EditedFoodEntry) {
  const { today } = useClock();
  const submission = useFormWrite();
  const initialAmount = {
    ...toAmountInput(entry, entry.foodRef),
    unitText: forms[0].servings[0].text,
  };
  const { form, hasChanges, amountField, handleSubmit } = useAmountForm(forms, {
    amount: initialAmount,
    entryTime: getEntryTime(entry.loggedAt),
  });
  const { value, setValue, isDirty } = amountField;
  const result = parseAmountInput(forms, value);

  const submitForm = handleSubmit(({ amount, entryTime }) => {
    const editedEntry = createEntry(
      entry.id,
      isDirty ? amount : entry,
      moveLoggedAt(entry.loggedAt, entryTime),
    );
    submission.submit(
      createUpdateEntryWrite(createChange({ entries: [entry] }, { entries: [editedEntry] }), today),
    );
  });

  return (
    <EntryFormScreen
      entry={entry}
      submission={submission}
      hasChanges={hasChanges}
      onSave={submitForm}
      timeField={<DateTimeField form={form} name="entryTime" storedDate={entry.date} />}
    >
      <FoodHeading food={getSelection(forms, value).food} />
      <AmountFields
        forms={forms}
        field={amountField}
        selectedMultiplier={value.multiplier}
        onPress={(multiplier) => setValue({ ...value, multiplier })}
      />
      {value.quantityText !== null && result.isValid && (
        <KeyValueRow name="That comes to" value={formatMg(result.draft.baseMg)} />
      )}
    </EntryFormScreen>
  );
}
