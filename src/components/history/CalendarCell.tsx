import { useWindowDimensions, View } from 'react-native';

import { getDayStateIcon } from '@/components/day/DayStateBadge';
import { describeDay } from '@/components/day/describeDay';
import { Icon } from '@/components/ui/Icon';
import { Pressable } from '@/components/ui/Pressable';
import { Text } from '@/components/ui/Text';
import { DAY_STATE_COLORS } from '@/constants/dayStateColors';
import { RADIUS, SPACING } from '@/constants/spacing';
import { createStylesHook, useTheme } from '@/contexts/theme';
import { formatInteger } from '@/domain/amountText';
import type { CalendarDate } from '@/domain/calendarDate';
import { formatDate } from '@/domain/dateText';
import { canOpenDay, type DaySummary } from '@/domain/daySummary';
import { openDay } from '@/hooks/ui/navigation';

export const CELL_HEIGHT = 52;

/** The screen width that one character of a total needs, at the caption size, across seven cells. */
const SCREEN_WIDTH_PER_CHARACTER = 70;

export function CalendarCell({ day, today }: { day: DaySummary; today: CalendarDate }) {
  const styles = useStyles();
  const { colors } = useTheme();
  const { width } = useWindowDimensions();
  const stateColors = DAY_STATE_COLORS[day.state];
  const icon = getDayStateIcon(day);
  const isEnabled = canOpenDay(day, today);
  const totalText = formatInteger(day.totalMg);

  return (
    <Pressable
      label={describeDay(day, today)}
      disabled={!isEnabled}
      onPress={() => openDay(day.date)}
      style={styles.cell}
    >
      <View
        style={[
          styles.tile,
          { backgroundColor: colors[stateColors.tint] },
          isEnabled && day.state === 'empty' && styles.emptyTile,
          day.note?.isPartial && styles.partialTile,
          day.date === today && styles.todayTile,
          !isEnabled && styles.futureTile,
        ]}
      >
        <View style={styles.dayRow}>
          <Text
            variant="secondary"
            weight={icon ? 'semibold' : 'regular'}
            color={icon ? 'text' : 'textMuted'}
            maxScale={1.15}
          >
            {formatDate(day.date, 'dayOfMonth')}
          </Text>
          {icon && (
            <Icon name={icon} size={day.state === 'noTarget' ? 5 : 11} color={stateColors.text} />
          )}
        </View>
        {icon && (
          <Text
            variant="caption"
            weight="medium"
            color={stateColors.text}
            maxScale={width / (totalText.length * SCREEN_WIDTH_PER_CHARACTER)}
          >
            {totalText}
          </Text>
        )}
      </View>
    </Pressable>
  );
}

const useStyles = createStylesHook((colors) => ({
  cell: { minWidth: 0, height: CELL_HEIGHT, padding: SPACING.xs / 2 },
  tile: { flex: 1, alignItems: 'center', justifyContent: 'center', borderRadius: RADIUS.tile },
  emptyTile: { borderWidth: 1, borderColor: colors.border },
  partialTile: { borderWidth: 1.5, borderStyle: 'dashed', borderColor: colors.textMuted },
  todayTile: {
    outlineWidth: 2,
    outlineOffset: -1,
    outlineStyle: 'solid',
    outlineColor: colors.text,
  },
  futureTile: { opacity: 0.6 },
  dayRow: { flexDirection: 'row', alignItems: 'center' },
}));
