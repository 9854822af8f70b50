import { View } from 'react-native';

import { Card } from '@/components/ui/Card';
import { Text } from '@/components/ui/Text';
import { DAY_STATE_COLORS } from '@/constants/dayStateColors';
import { SPACING } from '@/constants/spacing';
import type { TextVariant } from '@/constants/typography';
import { createStylesHook, useTheme } from '@/contexts/theme';
import { formatMg } from '@/domain/amountText';
import type { CalendarDate } from '@/domain/calendarDate';
import type { DaySummary } from '@/domain/daySummary';
import { formatSaltEquivalent } from '@/domain/sodiumInput';
import type { ActiveTarget } from '@/domain/target';
import { formatDayCaption, formatTarget, TARGET_MODE_LABELS } from '@/domain/targetText';
import { useSettings } from '@/hooks/queries/settings';

import { SodiumRing } from './SodiumRing';
import { WeekStrip } from './WeekStrip';

const MAX_TITLE_LENGTH = 14;

interface DayCardProps {
  day: DaySummary;
  week: DaySummary[];
  today: CalendarDate;
  onSelectDate(date: CalendarDate): void;
}

export function DayCard({ day, week, today, onSelectDate }: DayCardProps) {
  const styles = useStyles();
  const { isLargeText } = useTheme();
  const showsSalt = useSettings().sodiumUnit === 'gramsSalt';
  return (
    <Card style={styles.card}>
      <View
        accessible
        role="img"
        aria-label={describeRing(day, today, showsSalt)}
        style={[styles.summary, !isLargeText && styles.horizontal]}
      >
        <SodiumRing day={day} showsSalt={showsSalt} />
        {day.target && (
          <TargetSummary day={day} target={day.target} today={today} showsSalt={showsSalt} />
        )}
      </View>
      <WeekStrip days={week} selectedDate={day.date} today={today} onSelectDate={onSelectDate} />
    </Card>
  );
}

interface TargetSummaryProps {
  day: DaySummary;
  target: ActiveTarget;
  today: CalendarDate;
  showsSalt: boolean;
}

function TargetSummary({ day, target, today, showsSalt }: TargetSummaryProps) {
  const styles = useStyles();
  const { isLargeText, showsIconTiles } = useTheme();
  const caption = formatDayCaption(day, today);
  return (
    <View style={[styles.target, isLargeText ? styles.stackedTarget : styles.sideTarget]}>
      <View>
        <Text variant="secondary" color="textMuted">
          {TARGET_MODE_LABELS[target.mode]}
        </Text>
        <Text variant="title">{formatMg(target.valueMg)}</Text>
        {showsSalt && (
          <Text variant="secondary" weight="semibold" color="textMuted">
            {`${formatSaltEquivalent(target.valueMg)} salt`}
          </Text>
        )}
      </View>
      {caption && (
        <View style={styles.remainder}>
          <Text
            variant={selectCaptionVariant(caption, showsIconTiles)}
            weight="semibold"
            color={DAY_STATE_COLORS[day.state].text}
          >
            {caption}
          </Text>
          {day.date === today && (
            <Text variant="secondary" color="textMuted">
              so far today
            </Text>
          )}
        </View>
      )}
    </View>
  );
}

/** A long caption, or one on a narrow screen, is set smaller, so that it stays on one line. */
function selectCaptionVariant(caption: string, isScreenWide: boolean): TextVariant {
  if (!isScreenWide) return 'body';
  return caption.length <= MAX_TITLE_LENGTH ? 'title' : 'control';
}

function describeRing(day: DaySummary, today: CalendarDate, showsSalt: boolean): string {
  const total = `${formatMg(day.totalMg)} sodium${day.date === today ? ' so far' : ''}`;
  const salt = showsSalt && `${formatSaltEquivalent(day.totalMg)} of salt`;
  return [total, salt, day.target && formatTarget(day.target), formatDayCaption(day, today)]
    .filter(Boolean)
    .join(', ');
}

const useStyles = createStylesHook((colors) => ({
  card: {
    gap: SPACING.sm,
    paddingHorizontal: SPACING.xs,
    paddingTop: SPACING.md,
    paddingBottom: SPACING.sm,
  },
  summary: {
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.lg,
    paddingHorizontal: SPACING.md,
  },
  horizontal: { flexDirection: 'row' },
  target: { gap: SPACING.sm },
  sideTarget: { flex: 1 },
  stackedTarget: { alignSelf: 'stretch' },
  remainder: { paddingTop: SPACING.sm, borderTopWidth: 1, borderColor: colors.border },
}));
