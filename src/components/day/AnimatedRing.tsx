import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useReducedMotion } from 'react-native-reanimated';
import Svg, { Circle, Path } from 'react-native-svg';

import { DAY_STATE_COLORS } from '@/constants/dayStateColors';
import { DURATION_MS } from '@/constants/motion';
import { RADIUS } from '@/constants/spacing';
import { useTheme } from '@/contexts/theme';
import { calculateRingFill, type DaySummary } from '@/domain/daySummary';

interface RingShape {
  size: number;
  strokeWidth: number;
}

/**
 * The large ring of a day. Its arc is two static half rings that rotate out from behind masks,
 * because the compositor animates a rotation, whereas an SVG attribute redraws on every frame.
 */
export function AnimatedRing({
  day,
  children,
  ...shape
}: RingShape & { day: DaySummary; children: ReactNode }) {
  const { colors } = useTheme();
  const { size, strokeWidth } = shape;
  const degrees = 360 * calculateRingFill(day);
  const arcProps = { ...shape, color: colors[DAY_STATE_COLORS[day.state].fill] };

  return (
    <View style={[styles.ring, { width: size, height: size }]}>
      <Svg width={size} height={size} style={StyleSheet.absoluteFill}>
        <Circle
          cx={size / 2}
          cy={size / 2}
          r={(size - strokeWidth) / 2}
          strokeWidth={strokeWidth}
          fill="none"
          stroke={colors[day.state === 'noTarget' ? 'accentTint' : 'track']}
        />
      </Svg>
      <View style={[StyleSheet.absoluteFill, degrees === 0 && styles.hidden]}>
        <HalfArc {...arcProps} degrees={degrees / 2} />
        <Rotation degrees={degrees / 2}>
          <HalfArc {...arcProps} degrees={degrees / 2} />
        </Rotation>
        <Rotation degrees={degrees}>
          <RoundCap {...arcProps} />
        </Rotation>
      </View>
      {children}
    </View>
  );
}

/** Runs clockwise from twelve o'clock, for at most 180 degrees. Its cap hides the joint. */
function HalfArc({
  size,
  strokeWidth,
  color,
  degrees,
}: RingShape & { color: string; degrees: number }) {
  const center = size / 2;
  const radius = center - strokeWidth / 2;
  const leftHalfPath = `M${center},${center + radius}A${radius},${radius} 0 0 1 ${center},${center - radius}`;
  return (
    <>
      <View style={[styles.mask, { left: center, width: center, height: size }]}>
        <View style={{ left: -center, width: size, height: size }}>
          <Rotation degrees={degrees}>
            <Svg width={size} height={size}>
              <Path d={leftHalfPath} fill="none" stroke={color} strokeWidth={strokeWidth} />
            </Svg>
          </Rotation>
        </View>
      </View>
      <RoundCap strokeWidth={strokeWidth} color={color} />
    </>
  );
}

function RoundCap({ strokeWidth, color }: { strokeWidth: number; color: string }) {
  return (
    <View
      style={[styles.cap, { width: strokeWidth, height: strokeWidth, backgroundColor: color }]}
    />
  );
}

function Rotation({ degrees, children }: { degrees: number; children: ReactNode }) {
  const transitionDuration = useReducedMotion() ? 0 : DURATION_MS.ring;
  return (
    <Animated.View
      style={[
        StyleSheet.absoluteFill,
        {
          transform: [{ rotate: `${degrees}deg` }],
          transitionProperty: 'transform',
          transitionDuration,
        },
      ]}
    >
      {children}
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  ring: { alignItems: 'center', justifyContent: 'center' },
  hidden: { opacity: 0 },
  mask: { position: 'absolute', top: 0, overflow: 'hidden' },
  cap: { position: 'absolute', top: 0, alignSelf: 'center', borderRadius: RADIUS.pill },
});
