import type { ViewProps } from 'react-native';
import Animated, { useReducedMotion } from 'react-native-reanimated';

import { DURATION_MS } from '@/constants/motion';

const FADE_IN = {
  animationName: { from: { opacity: 0 }, to: { opacity: 1 } },
  animationDuration: DURATION_MS.fade,
};

export function FadeInView({ style, ...props }: ViewProps) {
  return <Animated.View {...props} style={[style, !useReducedMotion() && FADE_IN]} />;
}
