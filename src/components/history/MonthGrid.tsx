import { StyleSheet, View } from 'react-native';

import { Text } from '@/components/ui/Text';
import { getWeekRange, listDates, type CalendarDate, type DateRange } from '@/domain/calendarDate';
import { formatDate } from '@/domain/dateText';
import type { DaySummary } from '@/domain/daySummary';
import { useSettings } from '@/hooks/queries/settings';

import { CalendarCell, CELL_HEIGHT } from './CalendarCell';
import { buildMonthGrid, countMonthRows } from './monthLayout';

const WEEKDAY_ROW_HEIGHT = 24;

export function MonthGrid({ days, today }: { days: DaySummary[]; today: CalendarDate }) {
  const { weekStart } = useSettings();
  return (
    <View>
      <View aria-hidden style={[styles.row, styles.weekdays]}>
        {listDates(getWeekRange(today, weekStart)).map((date) => (
          <Text
            key={date}
            variant="caption"
            weight="medium"
            color="textMuted"
            align="center"
            style={styles.column}
          >
            {formatDate(date, 'weekdayInitial')}
          </Text>
        ))}
      </View>
      {buildMonthGrid(days, weekStart).map((week, rowIndex) => (
        <View key={rowIndex} style={styles.row}>
          {week.map((day, columnIndex) => (
            <View key={columnIndex} style={styles.column}>
              {day && <CalendarCell day={day} today={today} />}
            </View>
          ))}
        </View>
      ))}
    </View>
  );
}

/** Has the grid's height, so that the list does not jump when a month's totals arrive. */
export function MonthGridPlaceholder({ range }: { range: DateRange }) {
  const { weekStart } = useSettings();
  return (
    <View style={{ height: WEEKDAY_ROW_HEIGHT + countMonthRows(range, weekStart) * CELL_HEIGHT }} />
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row' },
  weekdays: { height: WEEKDAY_ROW_HEIGHT },
  column: { flex: 1 },
});
