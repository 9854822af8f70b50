import * as v from 'valibot';

import { Card } from '@/components/ui/Card';
import { FormScreen } from '@/components/ui/FormScreen';
import { FormTextField } from '@/components/ui/FormTextField';
import { SwitchRow } from '@/components/ui/SwitchRow';
import { Text } from '@/components/ui/Text';
import { useClock } from '@/contexts/clock';
import { formatShortDate } from '@/domain/dateText';
import { PARTIAL_DAY_LABEL, type DayNote } from '@/domain/dayNote';
import { MAX_NOTE_LENGTH } from '@/domain/limits';
import { noteFieldSchema } from '@/hooks/forms/fieldSchemas';
import { useFormField, useSchemaForm } from '@/hooks/forms/useSchemaForm';
import { createDayNoteWrite } from '@/hooks/queries/dayNotes';
import { useFormWrite } from '@/hooks/queries/submission';

const dayNoteFormSchema = v.object({
  date: v.string(),
  isPartial: v.boolean(),
  text: noteFieldSchema,
});

export function DayNoteForm({ note }: { note: DayNote }) {
  const { today } = useClock();
  const submission = useFormWrite();
  const { form, hasChanges, handleSubmit } = useSchemaForm(dayNoteFormSchema, note);
  const isPartial = useFormField<DayNote, boolean>(form, 'isPartial');
  return (
    <FormScreen
      title={`Note for ${formatShortDate(note.date, today)}`}
      submission={submission}
      hasChanges={hasChanges}
      onSave={handleSubmit((values) => submission.submit(createDayNoteWrite(values)))}
    >
      <Card>
        <SwitchRow
          label={PARTIAL_DAY_LABEL}
          icon="remove-circle-outline"
          isOn={isPartial.value}
          onChange={isPartial.setValue}
        />
        <Text variant="secondary" color="textMuted">
          The report shows such a day as partly logged, and does not count it as met.
        </Text>
      </Card>
      <FormTextField
        form={form}
        name="text"
        label="Note (optional)"
        placeholder="Such as “Ate out in the evening”"
        multiline
        returnKeyType="default"
        hint={`Up to ${MAX_NOTE_LENGTH} characters`}
      />
    </FormScreen>
  );
}
