import { StyleSheet, View } from 'react-native';

import { Icon, type IconName } from '@/components/ui/Icon';
import { DAY_STATE_COLORS } from '@/constants/dayStateColors';
import { RADIUS } from '@/constants/spacing';
import { useTheme } from '@/contexts/theme';
import type { DayState, DaySummary } from '@/domain/daySummary';

/** The glyphs that show a day's state without colour. A day with no entries has none. */
export const DAY_STATE_ICONS = {
  met: 'checkmark-sharp',
  notMet: { under: 'arrow-up-sharp', atLeast: 'arrow-down-sharp' },
  noTarget: 'ellipse',
} as const;

export function getDayStateIcon({ state, target }: DaySummary): IconName | null {
  if (state === 'empty') return null;
  if (!target) return DAY_STATE_ICONS.noTarget;
  return state === 'met' ? DAY_STATE_ICONS.met : DAY_STATE_ICONS.notMet[target.mode];
}

interface DayStateBadgeProps {
  state: DayState;
  icon: IconName | null;
  size?: number;
}

export function DayStateBadge({ state, icon, size = 15 }: DayStateBadgeProps) {
  const { colors } = useTheme();
  const fillStyle =
    state === 'empty'
      ? { borderWidth: 1, borderColor: colors.textMuted }
      : { backgroundColor: colors[DAY_STATE_COLORS[state].fill] };
  return (
    <View style={[styles.badge, fillStyle, { width: size, height: size }]}>
      {icon && state !== 'noTarget' && <Icon name={icon} size={size * 0.75} color="surface" />}
    </View>
  );
}

const styles = StyleSheet.create({
  badge: { alignItems: 'center', justifyContent: 'center', borderRadius: RADIUS.pill },
});
