import { View } from 'react-native';

import { Card } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { RADIUS, SPACING } from '@/constants/spacing';
import { createStylesHook } from '@/contexts/theme';
import { formatMg } from '@/domain/amountText';
import type { CalendarDate } from '@/domain/calendarDate';
import type { DaySummary } from '@/domain/daySummary';
import type { ActiveTarget } from '@/domain/target';
import { formatDayCaption, formatTarget, TARGET_MODE_LABELS } from '@/domain/targetText';

import { SodiumRing } from './SodiumRing';
import { WeekStrip } from './WeekStrip';

interface DayCardProps {
  day: DaySummary;
  week: DaySummary[];
  today: CalendarDate;
  onSelectDate(date: CalendarDate): void;
}

export function DayCard({ day, week, today, onSelectDate }: DayCardProps) {
  const styles = useStyles();
  return (
    <Card style={styles.card}>
      <View accessible role="img" aria-label={describeRing(day, today)} style={styles.summary}>
        <SodiumRing day={day} today={today} />
        {day.target && <TargetPill target={day.target} />}
      </View>
      <WeekStrip days={week} selectedDate={day.date} today={today} onSelectDate={onSelectDate} />
    </Card>
  );
}

function TargetPill({ target }: { target: ActiveTarget }) {
  const styles = useStyles();
  return (
    <View style={styles.pill}>
      <Icon name="flag" size={13} />
      <Text variant="secondary" color="textMuted">
        {TARGET_MODE_LABELS[target.mode]}
      </Text>
      <Text variant="secondary" weight="semibold">
        {formatMg(target.valueMg)}
      </Text>
    </View>
  );
}

function describeRing(day: DaySummary, today: CalendarDate): string {
  const total = `${formatMg(day.totalMg)} sodium${day.date === today ? ' so far' : ''}`;
  return [total, day.target && formatTarget(day.target), formatDayCaption(day, today)]
    .filter(Boolean)
    .join(', ');
}

const useStyles = createStylesHook((colors) => ({
  card: { gap: SPACING.sm, paddingHorizontal: SPACING.xs, paddingBottom: SPACING.sm },
  summary: { alignItems: 'center', gap: 10, paddingHorizontal: SPACING.sm },
  pill: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'center',
    columnGap: 5,
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.xs,
    borderRadius: RADIUS.card,
    backgroundColor: colors.surfaceRaised,
  },
}));
