import { useState } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';

import { DateTimeDialog } from '@/components/entry/DateTimeDialog';
import { Button } from '@/components/ui/Button';
import { SPACING } from '@/constants/spacing';
import { toCalendarDate, type CalendarDate, type DateRange } from '@/domain/calendarDate';
import { formatDate } from '@/domain/dateText';
import { parseEntryTime } from '@/domain/entryTime';

const BOUNDS = [
  { name: 'startDate', label: 'Start' },
  { name: 'endDate', label: 'End' },
] as const;

interface DateRangeFieldsProps {
  range: DateRange;
  maximumDate: CalendarDate;
  onChange(range: DateRange): void;
}

/** Accepts any pair of dates, because moving a range passes through invalid ones. */
export function DateRangeFields({ range, maximumDate, onChange }: DateRangeFieldsProps) {
  const [editedBound, setEditedBound] = useState<keyof DateRange | null>(null);
  return (
    <View style={styles.row}>
      {BOUNDS.map(({ name, label }) => (
        <Button
          key={name}
          label={`${label}: ${formatDate(range[name], 'monthDayYear')}`}
          variant="secondary"
          style={styles.button}
          onPress={() => {
            Keyboard.dismiss();
            setEditedBound(name);
          }}
        />
      ))}
      {editedBound && (
        <DateTimeDialog
          mode="date"
          initialValue={parseEntryTime({ date: range[editedBound], time: '12:00' })}
          maximumDate={parseEntryTime({ date: maximumDate, time: '23:59' })}
          onConfirm={(value) => {
            setEditedBound(null);
            onChange({ ...range, [editedBound]: toCalendarDate(value) });
          }}
          onCancel={() => setEditedBound(null)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
  button: { flexGrow: 1, flexShrink: 1 },
});
