import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { Card } from '@/components/ui/Card';
import { Text } from '@/components/ui/Text';
import { SPACING } from '@/constants/spacing';
import { formatCount, formatInteger, formatMg } from '@/domain/amountText';
import { isDateInRange, type CalendarDate } from '@/domain/calendarDate';
import { formatDateRange, formatShortDate } from '@/domain/dateText';
import { includesLoggedDay } from '@/domain/periodSummary';
import type { TargetSpan } from '@/domain/target';
import { formatTarget } from '@/domain/targetText';
import { TREND_WEEK_COUNT, type WeeklyAverage } from '@/domain/weeklyAverages';
import { useTargets } from '@/hooks/queries/targets';

import { TargetLineLegend } from './TargetLineLegend';
import { TrendChart } from './TrendChart';
import { calculateTrendLayout, isNextWeek } from './trendLayout';

/** `weeks` is sorted oldest first. */
export function TrendCard({ weeks, today }: { weeks: WeeklyAverage[]; today: CalendarDate }) {
  const targets = useTargets();

  const [selectedStartDate, setSelectedStartDate] = useState<CalendarDate | null>(null);
  const chartWeeks = weeks.slice(-TREND_WEEK_COUNT);
  const week = chartWeeks.find(({ startDate }) => startDate === selectedStartDate) ?? weeks.at(-1);
  if (!week) return null;

  const selectedIndex = chartWeeks.indexOf(week);
  const layout = calculateTrendLayout(chartWeeks, targets, today);
  const heading = formatHeading(week, today);

  // The legend names the latest step of each mode.
  const legendSteps = layout.targetSteps.filter(
    (step) => step === layout.targetSteps.findLast(({ mode }) => mode === step.mode),
  );

  return (
    <Card style={styles.card}>
      <View accessible>
        <Text variant="secondary" color="textMuted">
          {heading}
        </Text>
        <Text variant="number">
          {formatInteger(week.averageMg)}
          <Text color="textMuted" maxScale={1.5}>
            {' mg'}
          </Text>
        </Text>
        <Text variant="secondary" color="textMuted">
          {formatComparison(week, weeks[weeks.indexOf(week) - 1])}
        </Text>
      </View>
      <TrendChart
        layout={layout}
        label={`Chart of the average per logged day over ${formatCount(chartWeeks.length, 'week')}`}
        valueText={`${heading}: ${formatMg(week.averageMg)}`}
        selectedIndex={selectedIndex}
        onSelectWeek={({ startDate }) => setSelectedStartDate(startDate)}
      />
      {legendSteps.map((step) => (
        <TargetLineLegend key={step.mode} mode={step.mode} text={formatStep(step, today)} />
      ))}
    </Card>
  );
}

function formatStep(step: TargetSpan, today: CalendarDate): string {
  if (step.startDate > today)
    return `${formatTarget(step)}, from ${formatShortDate(step.startDate, today)}`;
  return step.endDate < today
    ? `${formatTarget(step)}, until ${formatShortDate(step.endDate, today)}`
    : formatTarget(step);
}

function formatHeading(week: WeeklyAverage, today: CalendarDate): string {
  if (!isDateInRange(today, week)) return `Average per logged day, ${formatDateRange(week, today)}`;
  return `This week’s average per logged day${includesLoggedDay(week.days, today) ? ', so far' : ''}`;
}

function formatComparison(week: WeeklyAverage, previousWeek: WeeklyAverage | undefined): string {
  if (!previousWeek || !isNextWeek(week, previousWeek)) return 'Nothing logged the week before';
  const differenceMg = week.averageMg - previousWeek.averageMg;
  if (differenceMg === 0) return 'Same as the week before';
  return `${formatMg(Math.abs(differenceMg))} ${differenceMg < 0 ? 'below' : 'above'} the week before`;
}

const styles = StyleSheet.create({ card: { gap: SPACING.sm } });
