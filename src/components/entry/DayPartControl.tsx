import { View, type StyleProp, type ViewStyle } from 'react-native';

import { SegmentedControl } from '@/components/ui/SegmentedControl';
import type { CalendarDate } from '@/domain/calendarDate';
import { getDayPart } from '@/domain/dayParts';
import { getHour, type TimeOfDay } from '@/domain/entryTime';
import { useEntryTimeOfDay } from '@/hooks/ui/entryTime';
import { setBackfillTime } from '@/stores/backfillStore';

/** The time that an entry gets when only the part of its day is chosen. */
const DAY_PART_TIMES = { Morning: '08:00', Afternoon: '13:00', Evening: '19:00' };

/** Keeps the control on one line, because Search shows it together with the keyboard. */
const MAX_TEXT_SCALE = 1.3;

export function DayPartControl({
  time,
  onChange,
}: {
  time: TimeOfDay;
  onChange(time: TimeOfDay): void;
}) {
  const selectedPart = getDayPart(getHour(time));
  const options = Object.entries(DAY_PART_TIMES).map(([part, partTime]) => ({
    label: part,
    value: part === selectedPart ? time : partTime,
  }));
  return (
    <SegmentedControl
      label="Part of the day"
      options={options}
      value={time}
      onChange={onChange}
      maxTextScale={MAX_TEXT_SCALE}
    />
  );
}

/** Chooses the time of the foods that one tap adds to the past day `date`. */
export function BackfillTimeControl({
  date,
  style,
}: {
  date: CalendarDate;
  style: StyleProp<ViewStyle>;
}) {
  const time = useEntryTimeOfDay(date);
  return (
    <View style={style}>
      <DayPartControl
        time={time}
        onChange={(nextTime) => setBackfillTime({ date, time: nextTime })}
      />
    </View>
  );
}
