import { FoodHeading } from '@/components/food/FoodHeading';
import { SodiumField } from '@/components/food/SodiumField';
import { Card } from '@/components/ui/Card';
import { ChoiceDialog } from '@/components/ui/ChoiceDialog';
import { FieldLabel } from '@/components/ui/FieldLabel';
import { FormScreen } from '@/components/ui/FormScreen';
import { FormTextField } from '@/components/ui/FormTextField';
import { SubmitButton } from '@/components/ui/SubmitButton';
import { formatMg } from '@/domain/amountText';
import type { Multiplier } from '@/domain/entry';
import { useEntryForm, type EntryFormValues } from '@/hooks/forms/useEntryForm';
import { useFormField } from '@/hooks/forms/useSchemaForm';
import { createDeleteEntryWrite, type EditedEntry } from '@/hooks/queries/entries';

import { DateTimeField } from './DateTimeRow';
import { MultiplierButtons } from './MultiplierButtons';

export function EntryForm({ entry, savedFood }: EditedEntry) {
  const {
    form,
    hasChanges,
    submission,
    submitForm,
    unconfirmedEntry,
    saveEntry,
    cancelConfirmation,
  } = useEntryForm({ entry, savedFood });
  const multiplier = useFormField<EntryFormValues, Multiplier>(form, 'multiplier');
  return (
    <FormScreen
      title="Edit entry"
      submission={submission}
      hasChanges={hasChanges}
      onSave={submitForm}
    >
      {entry.source === 'quick' ? (
        <Card>
          <FieldLabel text="Sodium" />
          <SodiumField form={form} name="sodium" />
          <FormTextField form={form} name="name" label="Label" />
        </Card>
      ) : (
        <Card>
          <FoodHeading
            foodId={entry.foodRef}
            name={entry.nameSnapshot}
            category={entry.categorySnapshot}
            servingText={entry.servingTextSnapshot}
          />
          <MultiplierButtons
            baseMg={entry.baseMg}
            selectedMultiplier={multiplier.value}
            onPress={multiplier.setValue}
          />
        </Card>
      )}
      <Card>
        <DateTimeField form={form} name="entryTime" storedDate={entry.date} />
      </Card>
      <SubmitButton
        label="Delete entry"
        icon="trash-outline"
        variant="danger"
        action="delete"
        submission={submission}
        onPress={() => submission.submit(createDeleteEntryWrite(entry))}
      />
      {unconfirmedEntry && savedFood && (
        <ChoiceDialog
          title="Correct your food too?"
          message={`“${savedFood.name}” is in My Foods at ${formatMg(savedFood.sodiumMgPerServing)}, and logs that from now on unless you correct it.`}
          choices={[
            { label: 'Correct both', onPress: () => saveEntry(unconfirmedEntry, [savedFood]) },
            { label: 'Only this entry', onPress: () => saveEntry(unconfirmedEntry) },
          ]}
          onCancel={cancelConfirmation}
        />
      )}
    </FormScreen>
  );
}
