import { FoodHeading } from '@/components/food/FoodHeading';
import { SodiumField } from '@/components/food/SodiumField';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { FieldLabel } from '@/components/ui/FieldLabel';
import { FormScreen } from '@/components/ui/FormScreen';
import { TextField } from '@/components/ui/TextField';
import type { Entry } from '@/domain/entry';
import { useEntryForm } from '@/hooks/forms/useEntryForm';

import { DateTimeRow } from './DateTimeRow';
import { MultiplierButtons } from './MultiplierButtons';

export function EntryForm({ entry }: { entry: Entry }) {
  const { values, setField, getFieldProps, hasChanges, submission, submitForm, removeEntry } =
    useEntryForm(entry);
  return (
    <FormScreen
      title="Edit entry"
      submission={submission}
      hasChanges={hasChanges}
      onSave={submitForm}
    >
      {entry.source === 'quick' || entry.foodRef === null ? (
        <Card>
          <FieldLabel text="Sodium" />
          <SodiumField
            value={values.amount}
            onChange={(amount) => setField('amount', amount)}
            {...getFieldProps('amount')}
          />
          <TextField
            label="Label"
            value={values.name}
            onChangeText={(name) => setField('name', name)}
            {...getFieldProps('name')}
          />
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
            selectedMultiplier={values.multiplier}
            onPress={(multiplier) => setField('multiplier', multiplier)}
          />
        </Card>
      )}
      <Card>
        <DateTimeRow
          value={values.entryTime}
          onChange={(entryTime) => setField('entryTime', { ...values.entryTime, ...entryTime })}
        />
      </Card>
      <Button
        label="Delete entry"
        icon="trash-outline"
        variant="danger"
        isDisabled={submission.isLocked}
        onPress={removeEntry}
      />
    </FormScreen>
  );
}
