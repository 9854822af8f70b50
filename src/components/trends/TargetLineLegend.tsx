import { StyleSheet, View } from 'react-native';
import Svg, { Line } from 'react-native-svg';

import { Text } from '@/components/ui/Text';
import { SPACING } from '@/constants/spacing';
import { useTheme } from '@/contexts/theme';

export const TARGET_LINE_PROPS = { strokeWidth: 1.5, strokeDasharray: [5, 4] };

/** The label sits under the chart, where it cannot cover a point. */
export function TargetLineLegend({ text }: { text: string }) {
  const { colors } = useTheme();
  return (
    <View style={styles.legend}>
      <Svg width={23} height={2}>
        <Line x1={0} y1={1} x2={23} y2={1} stroke={colors.metFill} {...TARGET_LINE_PROPS} />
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
