import { useWatch } from 'react-hook-form';

import { ServingTextField } from '@/components/food/ServingTextField';
import { SodiumUnitControl } from '@/components/food/SodiumField';
import { FormTextField } from '@/components/ui/FormTextField';
import { LabelledRow } from '@/components/ui/LabelledRow';
import { Sheet } from '@/components/ui/Sheet';
import { SubmitButton } from '@/components/ui/SubmitButton';
import { SwitchRow } from '@/components/ui/SwitchRow';
import { Text } from '@/components/ui/Text';
import type { Destination } from '@/domain/destination';
import { useQuickAddForm, type QuickAddValues } from '@/hooks/forms/useQuickAddForm';
import { useFormField, type Form } from '@/hooks/forms/useSchemaForm';

import { DateTimeField } from './DateTimeRow';
import { LabelFields } from './LabelFields';

export function QuickAddSheet({
  destination,
  initialName,
}: {
  destination: Destination;
  initialName?: string;
}) {
  const { form, hasChanges, submission, submitForm } = useQuickAddForm(destination, initialName);

  return (
    <Sheet
      submission={submission}
      hasUnsavedChanges={hasChanges}
      header={
        <LabelledRow>
          <Text role="heading" variant="title">
            {destination.into ? 'From a label' : 'Quick add'}
          </Text>
          <SodiumUnitControl form={form} name="label.sodium" />
        </LabelledRow>
      }
      footer={<SubmitButton label="Save" submission={submission} onPress={submitForm} />}
    >
      <QuickAddFields form={form} hasTime={!destination.into} />
    </Sheet>
  );
}

function QuickAddFields({ form, hasTime }: { form: Form<QuickAddValues>; hasTime: boolean }) {
  const { value: savesFood, setValue: setSavesFood } = useFormField<QuickAddValues, boolean>(
    form,
    'savesFood',
  );
  const basis = useWatch({ control: form.control, name: 'label.basis' });
  const nameLabel = savesFood ? 'Name' : 'Label (optional)';

  return (
    <>
      <LabelFields form={form} autoFocus />
      <FormTextField
        form={form}
        name="name"
        label={nameLabel}
        isLabelHidden={!savesFood}
        placeholder={savesFood ? 'Such as “Chili”' : nameLabel}
      />
      {savesFood && basis !== 'per100' && <ServingTextField form={form} name="servingText" />}
      {hasTime && <DateTimeField form={form} name="entryTime" />}
      <SwitchRow
        label="Also save as my food"
        icon="bookmark-outline"
        isOn={savesFood}
        onChange={(isOn) => {
          setSavesFood(isOn);
          form.clearErrors(['name', 'servingText']);
        }}
      />
    </>
  );
}
