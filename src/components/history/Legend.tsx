import type { ReactNode } from 'react';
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

const MARK_SIZE = 14;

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
      <LegendItem label="Met">{renderBadge('met', DAY_STATE_ICONS.met)}</LegendItem>
      <LegendItem label="Not met">
        {notMetIcons.map((icon) => renderBadge('notMet', icon))}
      </LegendItem>
      <LegendItem label="No target">{renderBadge('noTarget', null)}</LegendItem>
      <LegendItem label="No entries">{renderBadge('empty', null)}</LegendItem>
      <LegendItem label={PARTIAL_DAY_LABEL}>
        <View style={[styles.partialMark, { borderColor: colors.textMuted }]} />
      </LegendItem>
    </View>
  );
}

function renderBadge(state: DayState, icon: IconName | null) {
  return <DayStateBadge key={icon} state={state} icon={icon} size={MARK_SIZE} />;
}

function LegendItem({ label, children }: { label: string; children: ReactNode }) {
  return (
    <View style={styles.item}>
      {children}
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
    width: MARK_SIZE,
    height: MARK_SIZE,
    borderWidth: 1.5,
    borderStyle: 'dashed',
    borderRadius: SPACING.xs,
  },
  item: { flexDirection: 'row', alignItems: 'center', gap: SPACING.xs },
});
