import { StyleSheet, View } from 'react-native';

import { Card } from '@/components/ui/Card';
import { InlineReadError } from '@/components/ui/QueryFallback';
import { Text } from '@/components/ui/Text';
import { SPACING } from '@/constants/spacing';
import { useTheme } from '@/contexts/theme';
import { formatCount, formatMg } from '@/domain/amountText';
import { getMonthRange, type CalendarDate } from '@/domain/calendarDate';
import { formatDate } from '@/domain/dateText';
import type { DaySummary } from '@/domain/daySummary';
import { includesLoggedDay, summarizePeriod } from '@/domain/periodSummary';
import { useDaySummaries } from '@/hooks/queries/days';

import { MonthDayList } from './MonthDayList';
import { MonthGrid, MonthGridPlaceholder } from './MonthGrid';

interface MonthCardProps {
  firstDate: CalendarDate;
  today: CalendarDate;
}

/** Each month reads its own totals, so History reads only the months near the screen. */
export function MonthCard({ firstDate, today }: MonthCardProps) {
  const { isLargeText } = useTheme();
  const range = getMonthRange(firstDate);
  const query = useDaySummaries(range);
  const MonthDays = isLargeText ? MonthDayList : MonthGrid;
  return (
    <Card style={styles.card}>
      <View style={styles.header}>
        <Text role="heading" variant="amount">
          {formatDate(firstDate, 'monthYear')}
        </Text>
        <Text variant="secondary" color="textMuted" style={styles.summary}>
          {query.data ? formatMonthSummary(query.data, today) : ' '}
        </Text>
      </View>
      {query.data && <MonthDays days={query.data} today={today} />}
      {!query.data && query.errorCount === 0 && <MonthGridPlaceholder range={range} />}
      <InlineReadError errorCount={query.errorCount} />
    </Card>
  );
}

function formatMonthSummary(days: DaySummary[], today: CalendarDate): string {
  const { averageMg, loggedDayCount, targetDayCount, metDayCount } = summarizePeriod(
    days.filter(({ date }) => date <= today),
  );
  if (loggedDayCount === 0)
    return days.some(({ entryCount }) => entryCount > 0) ? ' ' : 'No entries';
  const dayCountText =
    targetDayCount === 0
      ? `${formatCount(loggedDayCount, 'day')} logged`
      : `${formatCount(metDayCount, 'day')} met`;
  const suffix = includesLoggedDay(days, today) ? ' so far' : '';
  return `avg ${formatMg(averageMg)} · ${dayCountText}${suffix}`;
}

const styles = StyleSheet.create({
  card: { gap: SPACING.sm, marginBottom: SPACING.md, padding: SPACING.xs, paddingTop: SPACING.md },
  header: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    justifyContent: 'space-between',
    columnGap: SPACING.sm,
    paddingHorizontal: SPACING.sm,
  },
  summary: { flexShrink: 1 },
});
