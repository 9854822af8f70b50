import { useState } from 'react';
import type { FieldPathByValue, FieldValues } from 'react-hook-form';
import { Keyboard, View } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { InlineError } from '@/components/ui/InlineError';
import { Pressable } from '@/components/ui/Pressable';
import { Text } from '@/components/ui/Text';
import { RADIUS, SPACING } from '@/constants/spacing';
import { useClock } from '@/contexts/clock';
import { createStylesHook } from '@/contexts/theme';
import { toCalendarDate } from '@/domain/calendarDate';
import { formatRelativeDate, formatTimeOfDay } from '@/domain/dateText';
import { parseEntryTime, toTimeOfDay, type EntryTime } from '@/domain/entryTime';
import { useFormField, type Form } from '@/hooks/forms/useSchemaForm';

import { DateTimeDialog } from './DateTimeDialog';

interface DateTimeRowProps {
  /** A field that is omitted follows the clock. */
  value: Partial<EntryTime>;
  onChange(value: Partial<EntryTime>): void;
}

/** Chooses an entry's date and time. It never moves the date into the future. */
export function DateTimeRow({ value, onChange }: DateTimeRowProps) {
  const styles = useStyles();
  const { today, timeOfDay, uses24HourClock } = useClock();
  const [openMode, setOpenMode] = useState<'date' | 'time' | null>(null);
  const [isDateInvalid, setIsDateInvalid] = useState(false);
  const date = value.date ?? today;
  const time = value.time ?? timeOfDay;
  // After travel west an entry can be dated later than today, and it may keep that date.
  const latestDate = date > today ? date : today;

  function openDialog(mode: 'date' | 'time') {
    Keyboard.dismiss();
    setIsDateInvalid(false);
    setOpenMode(mode);
  }

  function confirmDialog(pickedValue: Date) {
    setOpenMode(null);
    const pickedDate = toCalendarDate(pickedValue);
    // A chosen time belongs to the date shown, even if midnight passes before the save.
    if (openMode === 'time') onChange({ date, time: toTimeOfDay(pickedValue) });
    else if (pickedDate > latestDate) setIsDateInvalid(true);
    else onChange({ ...value, date: pickedDate });
  }

  return (
    <View style={styles.container}>
      <View style={styles.row}>
        <View style={styles.caption}>
          <Icon name="time-outline" />
          <Text>When</Text>
        </View>
        <View style={styles.values}>
          <ValueButton
            name="Date"
            text={formatRelativeDate(date, today)}
            onPress={() => openDialog('date')}
          />
          <ValueButton
            name="Time"
            text={formatTimeOfDay(time, uses24HourClock)}
            onPress={() => openDialog('time')}
          />
        </View>
      </View>
      {isDateInvalid && <InlineError message="Choose today or an earlier date" attemptCount={1} />}
      {openMode && (
        <DateTimeDialog
          mode={openMode}
          initialValue={parseEntryTime({ date, time })}
          maximumDate={
            openMode === 'date' ? parseEntryTime({ date: latestDate, time: '23:59' }) : undefined
          }
          onConfirm={confirmDialog}
          onCancel={() => setOpenMode(null)}
        />
      )}
    </View>
  );
}

interface DateTimeFieldProps<Values extends FieldValues> {
  form: Form<Values>;
  name: FieldPathByValue<Values, Partial<EntryTime>>;
}

export function DateTimeField<Values extends FieldValues>({
  form,
  name,
}: DateTimeFieldProps<Values>) {
  const { value, setValue } = useFormField<Values, Partial<EntryTime>>(form, name);
  return <DateTimeRow value={value} onChange={setValue} />;
}

function ValueButton({ name, text, onPress }: { name: string; text: string; onPress(): void }) {
  const styles = useStyles();
  return (
    <Pressable label={`${name}: ${text}`} onPress={onPress} style={styles.valueButton}>
      <Text weight="medium">{text}</Text>
    </Pressable>
  );
}

const useStyles = createStylesHook((colors) => ({
  container: { gap: 6 },
  row: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: SPACING.sm },
  caption: { flexGrow: 1, flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  values: { maxWidth: '100%', flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
  valueButton: {
    justifyContent: 'center',
    paddingHorizontal: SPACING.md,
    borderRadius: RADIUS.field,
    backgroundColor: colors.surfaceRaised,
  },
}));
