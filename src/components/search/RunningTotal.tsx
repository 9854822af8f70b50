import { StyleSheet, View } from 'react-native';

import { ProgressRing } from '@/components/day/ProgressRing';
import { Button } from '@/components/ui/Button';
import { InlineReadError } from '@/components/ui/QueryFallback';
import { Text } from '@/components/ui/Text';
import { SPACING } from '@/constants/spacing';
import { useClock } from '@/contexts/clock';
import { useTheme } from '@/contexts/theme';
import { formatEntryCount, formatMg } from '@/domain/amountText';
import type { CalendarDate } from '@/domain/calendarDate';
import { formatShortDate } from '@/domain/dateText';
import type { DaySummary } from '@/domain/daySummary';
import { formatDayCaption } from '@/domain/targetText';
import { useDaySummary } from '@/hooks/queries/days';
import { useGoBack } from '@/hooks/ui/useGoBack';

/** The footer shares the screen with the keyboard, so its text grows less. */
const MAX_TEXT_SCALE = 1.3;

export function RunningTotal({ date }: { date: CalendarDate }) {
  const { day, errorCount } = useDaySummary(date);
  const goBack = useGoBack();
  return (
    <View style={styles.row}>
      <View style={styles.fill}>
        {day && <DayTotal day={day} />}
        <InlineReadError errorCount={errorCount} />
      </View>
      <Button label="Done" variant="secondary" onPress={goBack} style={styles.done} />
    </View>
  );
}

function DayTotal({ day }: { day: DaySummary }) {
  const { today } = useClock();
  const { isLargeText } = useTheme();
  const dateText = day.date === today ? 'Today' : `${formatShortDate(day.date, today)} ·`;
  return (
    <View accessible style={styles.row}>
      {!isLargeText && <ProgressRing day={day} size={32} strokeWidth={4} />}
      <View style={styles.fill}>
        <Text
          weight="semibold"
          maxScale={MAX_TEXT_SCALE}
        >{`${dateText} ${formatMg(day.totalMg)}`}</Text>
        <Text variant="secondary" color="textMuted" maxScale={MAX_TEXT_SCALE}>
          {formatDayCaption(day, today) ?? formatEntryCount(day.entryCount)}
        </Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  fill: { flex: 1 },
  done: { paddingHorizontal: SPACING.xl },
});
