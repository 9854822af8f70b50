import { View } from 'react-native';

import { Pressable } from '@/components/ui/Pressable';
import { Text } from '@/components/ui/Text';
import { RADIUS, SPACING } from '@/constants/spacing';
import { createStylesHook } from '@/contexts/theme';
import type { CalendarDate } from '@/domain/calendarDate';
import { formatDate } from '@/domain/dateText';
import { canOpenDay, type DaySummary } from '@/domain/daySummary';

import { DayStateBadge, getDayStateIcon } from './DayStateBadge';
import { describeDay } from './describeDay';
import { ProgressRing } from './ProgressRing';

const MAX_TEXT_SCALE = 1.3;

interface DayChipProps {
  day: DaySummary;
  isSelected: boolean;
  today: CalendarDate;
  onSelectDate(date: CalendarDate): void;
}

export function DayChip({ day, isSelected, today, onSelectDate }: DayChipProps) {
  const styles = useStyles();
  const isEnabled = canOpenDay(day, today);
  const hasResult = day.state === 'met' || day.state === 'notMet';
  // Today's state is not final, and the ring's caption already gives it in words.
  const hasBadge = hasResult && !(isSelected && day.date === today);
  return (
    <Pressable
      label={describeDay(day, today)}
      aria-selected={isSelected}
      disabled={!isEnabled}
      onPress={() => onSelectDate(day.date)}
      style={[styles.chip, isSelected && styles.selectedChip, !isEnabled && styles.disabledChip]}
    >
      <Text
        variant="caption"
        weight={isSelected ? 'bold' : 'medium'}
        color={isSelected ? 'text' : 'textMuted'}
        maxScale={MAX_TEXT_SCALE}
      >
        {formatDate(day.date, 'weekdayInitial')}
      </Text>
      <ProgressRing
        day={day}
        size={34}
        strokeWidth={3}
        trackColor={day.state === 'noTarget' ? 'accent' : 'track'}
      >
        <Text variant="caption" weight="semibold" maxScale={MAX_TEXT_SCALE}>
          {formatDate(day.date, 'dayOfMonth')}
        </Text>
        {hasBadge && (
          <View style={styles.badge}>
            <DayStateBadge state={day.state} icon={getDayStateIcon(day)} size={14} />
          </View>
        )}
      </ProgressRing>
    </Pressable>
  );
}

const useStyles = createStylesHook((colors) => ({
  chip: {
    flex: 1,
    minWidth: 0,
    alignItems: 'center',
    gap: SPACING.xs,
    paddingTop: SPACING.xs,
    paddingBottom: SPACING.sm,
    borderRadius: RADIUS.field,
  },
  selectedChip: { backgroundColor: colors.surfaceRaised },
  disabledChip: { opacity: 0.55 },
  badge: {
    position: 'absolute',
    right: -5,
    bottom: -5,
    borderWidth: 1.5,
    borderColor: colors.surface,
    borderRadius: RADIUS.pill,
    backgroundColor: colors.surface,
  },
}));
