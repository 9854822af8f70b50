import { StyleSheet, View } from 'react-native';

import { DAY_STATE_ICONS, DayStateBadge } from '@/components/day/DayStateBadge';
import type { IconName } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { SPACING } from '@/constants/spacing';
import { useTheme } from '@/contexts/theme';
import { PARTIAL_DAY_LABEL } from '@/domain/dayNote';
import type { DayState } from '@/domain/daySummary';
import { ACTIVE_TARGET_MODES } from '@/domain/target';
import { useTargets } from '@/hooks/queries/targets';

export function Legend() {
  const { colors } = useTheme();
  const targets = useTargets();
  const usedModes = ACTIVE_TARGET_MODES.filter((mode) =>
    targets.some((target) => target.mode === mode),
  );
  const notMetIcons = (usedModes.length > 0 ? usedModes : ACTIVE_TARGET_MODES).map(
    (mode) => DAY_STATE_ICONS.notMet[mode],
  );
  return (
    <View style={styles.legend}>
      <LegendItem label="Met" state="met" icons={[DAY_STATE_ICONS.met]} />
      <LegendItem label="Not met" state="notMet" icons={notMetIcons} />
      <LegendItem label="No target" state="noTarget" icons={[DAY_STATE_ICONS.noTarget]} />
      <LegendItem label="No entries" state="empty" icons={[null]} />
      <View style={styles.item}>
        <View style={[styles.partialMark, { borderColor: colors.textMuted }]} />
        <Text variant="caption" color="textMuted">
          {PARTIAL_DAY_LABEL}
        </Text>
      </View>
    </View>
  );
}

interface LegendItemProps {
  label: string;
  state: DayState;
  icons: (IconName | null)[];
}

function LegendItem({ label, state, icons }: LegendItemProps) {
  return (
    <View style={styles.item}>
      {icons.map((icon) => (
        <DayStateBadge key={String(icon)} state={state} icon={icon} size={14} />
      ))}
      <Text variant="caption" color="textMuted">
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  legend: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: SPACING.md,
    rowGap: SPACING.xs,
    paddingHorizontal: SPACING.xs,
    paddingBottom: SPACING.md,
  },
  partialMark: {
    width: 14,
    height: 14,
    borderWidth: 1.5,
    borderStyle: 'dashed',
    borderRadius: SPACING.xs,
  },
  item: { flexDirection: 'row', alignItems: 'center', gap: SPACING.xs },
});
