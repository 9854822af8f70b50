import { StyleSheet, View } from 'react-native';
import Svg, { Line } from 'react-native-svg';

import { Text } from '@/components/ui/Text';
import { SPACING } from '@/constants/spacing';
import { useTheme } from '@/contexts/theme';
import type { ActiveTargetMode } from '@/domain/target';

export const TARGET_LINE_PROPS = {
  under: { strokeWidth: 1.5, strokeDasharray: [5, 4] },
  atLeast: { strokeWidth: 2, strokeDasharray: [12, 3, 2, 3] },
};

/** The label sits under the chart, where it cannot cover a point. */
export function TargetLineLegend({ mode, text }: { mode: ActiveTargetMode; text: string }) {
  const { colors } = useTheme();
  return (
    <View style={styles.legend}>
      <Svg width={23} height={2}>
        <Line x1={0} y1={1} x2={23} y2={1} stroke={colors.metFill} {...TARGET_LINE_PROPS[mode]} />
      </Svg>
      <Text variant="caption" weight="semibold" color="metText" style={styles.text}>
        {text}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  legend: { flexDirection: 'row', alignItems: 'center', justifyContent: 'center', gap: SPACING.sm },
  text: { flexShrink: 1 },
});
