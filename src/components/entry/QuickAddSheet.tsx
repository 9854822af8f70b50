import { StyleSheet, View } from 'react-native';

import { ServingTextField } from '@/components/food/ServingTextField';
import { SodiumField, SodiumUnitControl } from '@/components/food/SodiumField';
import { FormTextField } from '@/components/ui/FormTextField';
import { Sheet } from '@/components/ui/Sheet';
import { SubmitButton } from '@/components/ui/SubmitButton';
import { SwitchRow } from '@/components/ui/SwitchRow';
import { Text } from '@/components/ui/Text';
import { SPACING } from '@/constants/spacing';
import type { CalendarDate } from '@/domain/calendarDate';
import { useQuickAddForm, type QuickAddValues } from '@/hooks/forms/useQuickAddForm';
import { useFormField, type Form } from '@/hooks/forms/useSchemaForm';

import { DateTimeField } from './DateTimeRow';

export function QuickAddSheet({ date }: { date: CalendarDate | undefined }) {
  const { form, hasChanges, submission, submitForm } = useQuickAddForm(date);

  return (
    <Sheet
      submission={submission}
      hasUnsavedChanges={hasChanges}
      header={
        <View style={styles.titleRow}>
          <Text role="heading" variant="title">
            Quick add
          </Text>
          <SodiumUnitControl form={form} name="sodium" />
        </View>
      }
      footer={<SubmitButton label="Save" submission={submission} onPress={submitForm} />}
    >
      <QuickAddFields form={form} />
    </Sheet>
  );
}

function QuickAddFields({ form }: { form: Form<QuickAddValues> }) {
  const { value: savesFood, setValue: setSavesFood } = useFormField<QuickAddValues, boolean>(
    form,
    'savesFood',
  );
  const nameLabel = savesFood ? 'Name' : 'Label (optional)';

  return (
    <>
      <SodiumField form={form} name="sodium" autoFocus />
      <FormTextField
        form={form}
        name="name"
        label={nameLabel}
        isLabelHidden={!savesFood}
        placeholder={savesFood ? 'Such as “Chili”' : nameLabel}
      />
      {savesFood && <ServingTextField form={form} name="servingText" />}
      <DateTimeField form={form} name="entryTime" />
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

const styles = StyleSheet.create({
  titleRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: SPACING.sm,
  },
});
