import { View } from 'react-native';

import { Pressable } from '@/components/ui/Pressable';
import { Text } from '@/components/ui/Text';
import { RADIUS, SPACING } from '@/constants/spacing';
import type { CalendarDate } from '@/domain/calendarDate';
import { formatDate } from '@/domain/dateText';
import { canOpenDay, type DaySummary } from '@/domain/daySummary';
import { createStylesHook } from '@/hooks/useTheme';

import { DayStateBadge, getDayStateIcon } from './DayStateBadge';
import { describeDay } from './describeDay';
import { ProgressRing } from './ProgressRing';

const MAX_TEXT_SCALE = 1.3;

interface WeekStripProps {
  days: DaySummary[];
  selectedDate: CalendarDate;
  today: CalendarDate;
  onSelectDate(date: CalendarDate): void;
}

export function WeekStrip({ days, selectedDate, today, onSelectDate }: WeekStripProps) {
  const styles = useStyles();
  return (
    <View style={styles.strip}>
      {days.map((day) => {
        const isSelected = day.date === selectedDate;
        const isEnabled = canOpenDay(day, today);
        // Today is unfinished, so it has no verdict; the caption in the ring tells how it stands.
        const hasBadge =
          day.target !== null && day.state !== 'empty' && !(isSelected && day.date === today);
        return (
          <Pressable
            key={day.date}
            label={describeDay(day, today)}
            aria-selected={isSelected}
            disabled={!isEnabled}
            onPress={() => onSelectDate(day.date)}
            style={[
              styles.chip,
              isSelected && styles.selectedChip,
              !isEnabled && styles.disabledChip,
            ]}
          >
            <Text
              variant="caption"
              weight={isSelected ? 'bold' : 'medium'}
              color={isSelected ? 'text' : 'textMuted'}
              maxScale={MAX_TEXT_SCALE}
            >
              {formatDate(day.date, 'weekdayInitial')}
            </Text>
            <ProgressRing day={day} size={34} strokeWidth={3}>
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
      })}
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  strip: { flexDirection: 'row' },
  chip: {
    flex: 1,
    minWidth: 0,
    alignItems: 'center',
    gap: 3,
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
    padding: 1.5,
    borderRadius: RADIUS.pill,
    backgroundColor: colors.surface,
  },
}));
