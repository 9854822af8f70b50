import { useEffect, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedProps, useSharedValue, withTiming } from 'react-native-reanimated';
import Svg, { Circle } from 'react-native-svg';

import type { ColorToken } from '@/constants/colors';
import { DAY_STATE_COLORS } from '@/constants/dayStateColors';
import { DURATION_MS } from '@/constants/motion';
import { useTheme } from '@/contexts/theme';
import { calculateRingFill, type DaySummary } from '@/domain/daySummary';

const AnimatedCircle = Animated.createAnimatedComponent(Circle);

interface ProgressRingProps {
  day: DaySummary;
  size: number;
  strokeWidth: number;
  /** The track's colour on a logged day with no target, which has no fill. */
  noTargetColor?: ColorToken;
  children?: ReactNode;
}

/** The ring of a day, at any size. Both target modes have the same geometry and colours. */
export function ProgressRing({
  day,
  size,
  strokeWidth,
  noTargetColor = 'accent',
  children,
}: ProgressRingProps) {
  const { colors } = useTheme();
  const radius = (size - strokeWidth) / 2;
  const circumference = 2 * Math.PI * radius;
  const circleProps = { cx: size / 2, cy: size / 2, r: radius, strokeWidth, fill: 'none' };

  const fillFraction = calculateRingFill(day);
  const animatedFill = useSharedValue(fillFraction);
  useEffect(() => {
    animatedFill.set(withTiming(fillFraction, { duration: DURATION_MS.ring }));
  }, [animatedFill, fillFraction]);
  const arcProps = useAnimatedProps(() => ({
    strokeDashoffset: circumference * (1 - animatedFill.get()),
  }));

  return (
    <View style={[styles.ring, { width: size, height: size }]}>
      <View style={styles.drawing}>
        <Svg width={size} height={size}>
          <Circle
            {...circleProps}
            stroke={colors[day.state === 'noTarget' ? noTargetColor : 'track']}
          />
          {fillFraction > 0 && (
            <AnimatedCircle
              {...circleProps}
              stroke={colors[DAY_STATE_COLORS[day.state].fill]}
              strokeLinecap="round"
              strokeDasharray={[circumference, circumference]}
              animatedProps={arcProps}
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
