import { useState } from 'react';
import type { FieldPathByValue, FieldValues } from 'react-hook-form';
import { Keyboard, View } from 'react-native';

import { ChoiceDialog } from '@/components/ui/ChoiceDialog';
import { Icon } from '@/components/ui/Icon';
import { InlineError } from '@/components/ui/InlineError';
import { Pressable } from '@/components/ui/Pressable';
import { Text } from '@/components/ui/Text';
import { RADIUS, SPACING } from '@/constants/spacing';
import { useClock } from '@/contexts/clock';
import { createStylesHook } from '@/contexts/theme';
import { addCalendarDays, getLatestTravelDate, type CalendarDate } from '@/domain/calendarDate';
import { formatRelativeDate, formatTimeOfDay } from '@/domain/dateText';
import {
  isLaterToday,
  parseEntryTime,
  toEntryTime,
  validateEntryDate,
  type EntryTime,
} from '@/domain/entryTime';
import { useFormField, type Form } from '@/hooks/forms/useSchemaForm';

import { DateTimeDialog } from './DateTimeDialog';
import { DayPartControl } from './DayPartControl';

interface DateTimeRowProps {
  /** A field that is omitted follows the clock. */
  value: Partial<EntryTime>;
  onChange(value: EntryTime): void;
  /** The date of the entry being edited. It stays valid even if it is later than today. */
  storedDate?: CalendarDate;
}

/** Chooses an entry's date and time. It never moves the date into the future. */
export function DateTimeRow({ value, onChange, storedDate }: DateTimeRowProps) {
  const styles = useStyles();
  const { today, timeOfDay, uses24HourClock } = useClock();
  /** `shownTime` is what the row showed on opening, which midnight must not change. */
  const [dialog, setDialog] = useState<{ mode: 'date' | 'time'; shownTime: EntryTime } | null>(
    null,
  );
  const [dateError, setDateError] = useState<string | null>(null);
  const [laterTime, setLaterTime] = useState<EntryTime | null>(null);
  const date = value.date ?? today;
  const time = value.time ?? timeOfDay;
  const isAfterTravel =
    storedDate !== undefined && storedDate > today && storedDate <= getLatestTravelDate(today);
  const maximumDate = isAfterTravel ? storedDate : today;

  function openDialog(mode: 'date' | 'time') {
    Keyboard.dismiss();
    setDateError(null);
    // The date picker opens at today for a date that a wrong clock gave.
    const initialDate = mode === 'date' && date > maximumDate ? today : date;
    setDialog({ mode, shownTime: { date: initialDate, time } });
  }

  function confirmDialog(pickedValue: Date) {
    const { mode, shownTime } = dialog!;
    const entryTime = { ...shownTime, [mode]: toEntryTime(pickedValue)[mode] };
    const error = validateEntryDate(entryTime.date, today, storedDate);
    setDialog(null);
    setDateError(error);
    if (mode === 'time' && isLaterToday(entryTime, { date: today, time: timeOfDay }))
      setLaterTime(entryTime);
    else if (!error) onChange(entryTime);
  }

  function chooseDay(entryTime: EntryTime) {
    setLaterTime(null);
    onChange(entryTime);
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
      {date < today && (
        <DayPartControl time={time} onChange={(nextTime) => onChange({ date, time: nextTime })} />
      )}
      {dateError && <InlineError message={dateError} attemptCount={1} />}
      {dialog && (
        <DateTimeDialog
          mode={dialog.mode}
          initialValue={parseEntryTime(dialog.shownTime)}
          maximumDate={
            dialog.mode === 'date'
              ? parseEntryTime({ date: maximumDate, time: '23:59' })
              : undefined
          }
          onConfirm={confirmDialog}
          onCancel={() => setDialog(null)}
        />
      )}
      {laterTime && (
        <ChoiceDialog
          title="Yesterday, or later today?"
          message={`${formatTimeOfDay(laterTime.time, uses24HourClock)} is still to come today.`}
          choices={[
            {
              label: 'Yesterday',
              onPress: () => chooseDay({ ...laterTime, date: addCalendarDays(laterTime.date, -1) }),
            },
            { label: 'Later today', onPress: () => chooseDay(laterTime) },
          ]}
          onCancel={() => setLaterTime(null)}
        />
      )}
    </View>
  );
}

interface DateTimeFieldProps<Values extends FieldValues> {
  form: Form<Values>;
  name: FieldPathByValue<Values, Partial<EntryTime>>;
  storedDate?: CalendarDate;
}

export function DateTimeField<Values extends FieldValues>({
  form,
  name,
  storedDate,
}: DateTimeFieldProps<Values>) {
  const { value, setValue } = useFormField<Values, Partial<EntryTime>>(form, name);
  return <DateTimeRow value={value} onChange={setValue} storedDate={storedDate} />;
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
  container: { gap: SPACING.sm },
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
