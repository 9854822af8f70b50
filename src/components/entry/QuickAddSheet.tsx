import { StyleSheet, View } from 'react-native';

import { ServingTextField } from '@/components/food/ServingTextField';
import { SodiumField, SodiumUnitControl } from '@/components/food/SodiumField';
import { SaveButton } from '@/components/ui/SaveButton';
import { Sheet } from '@/components/ui/Sheet';
import { SwitchRow } from '@/components/ui/SwitchRow';
import { Text } from '@/components/ui/Text';
import { TextField } from '@/components/ui/TextField';
import { SPACING } from '@/constants/spacing';
import type { CalendarDate } from '@/domain/calendarDate';
import type { SodiumInput } from '@/domain/sodiumInput';
import { useQuickAddForm } from '@/hooks/forms/useQuickAddForm';

import { DateTimeRow } from './DateTimeRow';

export function QuickAddSheet({ date }: { date: CalendarDate | undefined }) {
  const form = useQuickAddForm(date);
  const { values, setField, getFieldProps, savesFood } = form;
  const amountProps = {
    value: values.amount,
    onChange: (amount: SodiumInput) => setField('amount', amount),
  };
  const nameLabel = savesFood ? 'Name' : 'Label (optional)';

  return (
    <Sheet
      submission={form.submission}
      hasUnsavedChanges={form.hasChanges}
      footer={<SaveButton submission={form.submission} onPress={form.submitForm} />}
    >
      <View style={styles.titleRow}>
        <Text role="heading" variant="title">
          Quick add
        </Text>
        <SodiumUnitControl {...amountProps} />
      </View>
      <SodiumField {...amountProps} {...getFieldProps('amount')} autoFocus />
      <TextField
        label={nameLabel}
        isLabelHidden={!savesFood}
        placeholder={savesFood ? 'Such as “Chili”' : nameLabel}
        value={values.name}
        onChangeText={(name) => setField('name', name)}
        {...getFieldProps('name')}
      />
      {savesFood && (
        <ServingTextField
          value={values.servingText}
          onChangeText={(servingText) => setField('servingText', servingText)}
          {...getFieldProps('servingText')}
        />
      )}
      <DateTimeRow value={form.entryTime} onChange={form.setEntryTime} />
      <SwitchRow
        label="Also save as my food"
        icon="bookmark-outline"
        isOn={savesFood}
        onChange={form.changeSavesFood}
      />
    </Sheet>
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
