import { StyleSheet, View } from 'react-native';

import type { CalendarDate } from '@/domain/calendarDate';
import type { DaySummary } from '@/domain/daySummary';

import { DayChip } from './DayChip';

interface WeekStripProps {
  days: DaySummary[];
  selectedDate: CalendarDate;
  today: CalendarDate;
  onSelectDate(date: CalendarDate): void;
}

export function WeekStrip({ days, selectedDate, today, onSelectDate }: WeekStripProps) {
  return (
    <View style={styles.strip}>
      {days.map((day) => (
        <DayChip
          key={day.date}
          day={day}
          isSelected={day.date === selectedDate}
          today={today}
          onSelectDate={onSelectDate}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({ strip: { flexDirection: 'row' } });
