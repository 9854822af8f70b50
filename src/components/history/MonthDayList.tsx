import { StyleSheet, View } from 'react-native';

import { DayStateBadge, getDayStateIcon } from '@/components/day/DayStateBadge';
import { describeDay } from '@/components/day/describeDay';
import { ListRow } from '@/components/ui/ListRow';
import { Text } from '@/components/ui/Text';
import { DAY_STATE_COLORS } from '@/constants/dayStateColors';
import { SPACING } from '@/constants/spacing';
import { formatMg } from '@/domain/amountText';
import type { CalendarDate } from '@/domain/calendarDate';
import { formatDate } from '@/domain/dateText';
import { PARTIAL_DAY_LABEL } from '@/domain/dayNote';
import { canOpenDay, type DaySummary } from '@/domain/daySummary';
import { openDay } from '@/hooks/ui/navigation';

/** Replaces the grid at large text, newest day first. */
export function MonthDayList({ days, today }: { days: DaySummary[]; today: CalendarDate }) {
  const openableDays = days.filter((day) => canOpenDay(day, today)).reverse();
  return (
    <View>
      {openableDays.map((day) => (
        <ListRow
          key={day.date}
          label={describeDay(day, today)}
          title={formatDate(day.date, 'shortWeekdayMonthDay')}
          subtitle={day.note?.isPartial ? PARTIAL_DAY_LABEL : undefined}
          detail={
            <View style={styles.result}>
              <DayStateBadge state={day.state} icon={getDayStateIcon(day)} size={24} />
              <Text weight="medium" color={DAY_STATE_COLORS[day.state].text} style={styles.total}>
                {day.state === 'empty' ? 'No entries' : formatMg(day.totalMg)}
              </Text>
            </View>
          }
          accessoryIcon="chevron-forward"
          onPress={() => openDay(day.date)}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  result: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  total: { flexShrink: 1 },
});
