import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { Card } from '@/components/ui/Card';
import { Text } from '@/components/ui/Text';
import { SPACING } from '@/constants/spacing';
import { formatCount, formatInteger, formatMg } from '@/domain/amountText';
import { isDateInRange, type CalendarDate } from '@/domain/calendarDate';
import { formatDateRange } from '@/domain/dateText';
import { includesLoggedDay } from '@/domain/periodSummary';
import { getTargetForDate } from '@/domain/target';
import { formatTarget } from '@/domain/targetText';
import { calculateTrendLayout, isNextWeek } from '@/domain/trendLayout';
import type { WeeklyAverage } from '@/domain/weeklyAverages';
import { useTargets } from '@/hooks/useTargets';

import { TargetLineLegend } from './TargetLineLegend';
import { TrendChart } from './TrendChart';

/** `weeks` is sorted oldest first. */
export function TrendCard({ weeks, today }: { weeks: WeeklyAverage[]; today: CalendarDate }) {
  const targets = useTargets();
  const [selectedStartDate, setSelectedStartDate] = useState<CalendarDate | null>(null);
  const week = weeks.find(({ startDate }) => startDate === selectedStartDate) ?? weeks.at(-1);
  if (!week) return null;

  const selectedIndex = weeks.indexOf(week);
  const layout = calculateTrendLayout(weeks, targets, today);
  const heading = formatHeading(week, today);
  const comparison = formatComparison(week, weeks[selectedIndex - 1]);
  const target = getTargetForDate(targets, today);
  const targetText = target ? formatTarget(target) : 'Earlier target';

  return (
    <Card style={styles.card}>
      <View accessible>
        <Text variant="secondary" color="textMuted">
          {heading}
        </Text>
        <View style={styles.figures}>
          <Text variant="figure">
            {formatInteger(week.averageMg)}
            <Text color="textMuted" maxScale={1.5}>
              {' mg'}
            </Text>
          </Text>
          {comparison && (
            <Text variant="secondary" color="textMuted" style={styles.comparison}>
              {comparison}
            </Text>
          )}
        </View>
      </View>
      <TrendChart
        layout={layout}
        label={`Chart of the average per logged day over ${formatCount(weeks.length, 'week')}`}
        valueText={`${heading}: ${formatMg(week.averageMg)}`}
        selectedIndex={selectedIndex}
        onSelectWeek={({ startDate }) => setSelectedStartDate(startDate)}
      />
      {layout.targetSteps.length > 0 && <TargetLineLegend text={targetText} />}
    </Card>
  );
}

function formatHeading(week: WeeklyAverage, today: CalendarDate): string {
  if (!isDateInRange(today, week)) return `Average per logged day, ${formatDateRange(week, today)}`;
  return `This week’s average per logged day${includesLoggedDay(week.days, today) ? ', so far' : ''}`;
}

function formatComparison(
  week: WeeklyAverage,
  previousWeek: WeeklyAverage | undefined,
): string | null {
  if (!previousWeek || !isNextWeek(week, previousWeek)) return null;
  const differenceMg = week.averageMg - previousWeek.averageMg;
  if (differenceMg === 0) return 'Same as the week before';
  return `${formatMg(Math.abs(differenceMg))} ${differenceMg < 0 ? 'below' : 'above'} the week before`;
}

const styles = StyleSheet.create({
  card: { gap: SPACING.sm },
  figures: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    justifyContent: 'space-between',
    columnGap: SPACING.sm,
  },
  comparison: { flexShrink: 1 },
});
