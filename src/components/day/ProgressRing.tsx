import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';

import type { ColorToken } from '@/constants/colors';
import { DAY_STATE_COLORS } from '@/constants/dayStateColors';
import { useTheme } from '@/contexts/theme';
import { calculateRingFill, type DaySummary } from '@/domain/daySummary';

interface ProgressRingProps {
  day: DaySummary;
  size: number;
  strokeWidth: number;
  trackColor?: ColorToken;
  children?: ReactNode;
}

/** The small ring of a day. Both target modes have the same geometry and colours. */
export function ProgressRing({
  day,
  size,
  strokeWidth,
  trackColor = 'track',
  children,
}: ProgressRingProps) {
  const { colors } = useTheme();
  const radius = (size - strokeWidth) / 2;
  const circumference = 2 * Math.PI * radius;
  const circleProps = { cx: size / 2, cy: size / 2, r: radius, strokeWidth, fill: 'none' };
  const fillFraction = calculateRingFill(day);

  return (
    <View style={[styles.ring, { width: size, height: size }]}>
      <View style={styles.drawing}>
        <Svg width={size} height={size}>
          <Circle {...circleProps} stroke={colors[trackColor]} />
          {fillFraction > 0 && (
            <Circle
              {...circleProps}
              stroke={colors[DAY_STATE_COLORS[day.state].fill]}
              strokeLinecap="round"
              strokeDasharray={[circumference * fillFraction, circumference]}
            />
          )}
        </Svg>
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  ring: { alignItems: 'center', justifyContent: 'center' },
  // An SVG circle starts at three o'clock.
  drawing: { position: 'absolute', transform: [{ rotate: '-90deg' }] },
});
