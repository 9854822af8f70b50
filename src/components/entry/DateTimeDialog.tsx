import { useState } from 'react';
import { Platform, StyleSheet, View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { Dialog } from '@/components/ui/Dialog';
import { SPACING } from '@/constants/spacing';
import { useClock } from '@/contexts/clock';
import { useServices } from '@/contexts/services';
import { getFirstWeekdayIndex } from '@/domain/calendarDate';
import { useSettings } from '@/hooks/queries/settings';

interface DateTimeDialogProps {
  mode: 'date' | 'time';
  initialValue: Date;
  maximumDate?: Date;
  onConfirm(value: Date): void;
  onCancel(): void;
}

export function DateTimeDialog({
  mode,
  initialValue,
  maximumDate,
  onConfirm,
  onCancel,
}: DateTimeDialogProps) {
  const { DateTimePicker } = useServices();
  const { uses24HourClock } = useClock();
  const { weekStart } = useSettings();
  const [value, setValue] = useState(initialValue);
  const pickerProps = {
    mode,
    value,
    maximumDate,
    is24Hour: uses24HourClock,
    firstDayOfWeek: getFirstWeekdayIndex(weekStart),
    onDismiss: onCancel,
  };

  // Android's picker is a dialog with its own buttons, and reports only the confirmed value.
  if (Platform.OS === 'android')
    return <DateTimePicker {...pickerProps} onValueChange={onConfirm} />;
  return (
    <Dialog title={mode === 'date' ? 'Choose a date' : 'Choose a time'} onDismiss={onCancel}>
      <DateTimePicker {...pickerProps} onValueChange={setValue} />
      <View style={styles.actions}>
        <Button label="Cancel" variant="secondary" onPress={onCancel} style={styles.action} />
        <Button label="Set" onPress={() => onConfirm(value)} style={styles.action} />
      </View>
    </Dialog>
  );
}

const styles = StyleSheet.create({
  actions: { flexDirection: 'row', gap: SPACING.sm },
  action: { flex: 1 },
});
