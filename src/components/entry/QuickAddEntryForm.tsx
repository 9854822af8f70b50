import { SodiumUnitControl } from '@/components/food/SodiumField';
import { ChoiceDialog } from '@/components/ui/ChoiceDialog';
import { FieldLabel } from '@/components/ui/FieldLabel';
import { FormTextField } from '@/components/ui/FormTextField';
import { LabelledRow } from '@/components/ui/LabelledRow';
import { formatMg } from '@/domain/amountText';
import { useQuickAddEditForm } from '@/hooks/forms/useQuickAddEditForm';
import type { EditedQuickAdd } from '@/hooks/queries/entries';

import { DateTimeField } from './DateTimeRow';
import { EntryFormScreen } from './EntryFormScreen';
import { LabelFields } from './LabelFields';

export function QuickAddEntryForm({ entry, savedFood }: EditedQuickAdd) {
  const { form, hasChanges, submission, submitForm, correction, saveEntry, cancelCorrection } =
    useQuickAddEditForm({ entry, savedFood });
  return (
    <EntryFormScreen
      entry={entry}
      submission={submission}
      hasChanges={hasChanges}
      onSave={submitForm}
      timeField={<DateTimeField form={form} name="entryTime" storedDate={entry.date} />}
    >
      <LabelledRow>
        <FieldLabel text="Amount" />
        <SodiumUnitControl form={form} name="label.sodium" />
      </LabelledRow>
      <LabelFields form={form} />
      <FormTextField form={form} name="name" label="Label" />
      {correction && savedFood && (
        <ChoiceDialog
          title="Correct your food too?"
          message={`“${savedFood.name}” is in My Foods at ${formatMg(savedFood.sodiumMgPerServing)}, and logs that from now on unless you correct it.`}
          choices={[
            {
              label: 'Correct both',
              onPress: () => saveEntry(correction.editedEntry, correction.correctedFood),
            },
            { label: 'Only this entry', onPress: () => saveEntry(correction.editedEntry) },
          ]}
          onCancel={cancelCorrection}
        />
      )}
    </EntryFormScreen>
  );
}
