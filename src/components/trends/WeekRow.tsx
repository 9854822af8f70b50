import { StyleSheet, View } from 'react-native';

import { Amount } from '@/components/ui/Amount';
import { ListRow } from '@/components/ui/ListRow';
import { Text } from '@/components/ui/Text';
import { DAY_STATE_COLORS } from '@/constants/dayStateColors';
import { RADIUS, SPACING } from '@/constants/spacing';
import { useTheme } from '@/contexts/theme';
import { formatMg } from '@/domain/amountText';
import { DAYS_PER_WEEK, type CalendarDate } from '@/domain/calendarDate';
import { formatDateRange } from '@/domain/dateText';
import { includesLoggedDay } from '@/domain/periodSummary';
import type { WeeklyAverage } from '@/domain/weeklyAverages';

export function WeekRow({ week, today }: { week: WeeklyAverage; today: CalendarDate }) {
  const { colors } = useTheme();
  const title =
    formatDateRange(week, today) + (includesLoggedDay(week.days, today) ? ', so far' : '');
  const metText = week.targetDayCount > 0 ? `${week.metDayCount} met` : null;
  const spokenParts = [
    title,
    `average ${formatMg(week.averageMg)}`,
    `${week.loggedDayCount} of ${DAYS_PER_WEEK} days logged`,
    metText,
  ];
  return (
    <ListRow
      label={spokenParts.filter(Boolean).join(', ')}
      title={title}
      detail={
        <View style={styles.detail}>
          <View style={styles.dots}>
            {week.days.map((day) => (
              <View
                key={day.date}
                style={[styles.dot, { backgroundColor: colors[DAY_STATE_COLORS[day.state].fill] }]}
              />
            ))}
          </View>
          <Text
            variant="secondary"
            color="textMuted"
          >{`${week.loggedDayCount}/${DAYS_PER_WEEK} days`}</Text>
          {metText && <Text variant="secondary" color="textMuted">{`· ${metText}`}</Text>}
        </View>
      }
      trailing={<Amount sodiumMg={week.averageMg} />}
    />
  );
}

const styles = StyleSheet.create({
  detail: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: SPACING.xs },
  dots: {
    flexDirection: 'row',
    gap: SPACING.xs,
    marginRight: SPACING.xs,
    paddingVertical: SPACING.xs,
  },
  dot: { width: 7, height: 7, borderRadius: RADIUS.pill },
});
