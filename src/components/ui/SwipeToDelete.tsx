import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { GestureDetector, usePanGesture } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useSharedValue, withSpring } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { SPACING } from '@/constants/spacing';
import { createStylesHook } from '@/contexts/theme';

import { Icon } from './Icon';

const DELETE_DISTANCE = 88;
const ACTIVATION_DISTANCE = 12;
/** The largest ratio of vertical to horizontal translation that counts as a horizontal swipe. */
const MAX_SLOPE = 0.5;
const EDGE_EXCLUSION = { right: -SPACING.lg };
const RETURN_SPRING = { duration: 250, dampingRatio: 1, overshootClamping: true };
const DELETE_ACTIONS = [{ name: 'delete', label: 'Delete' }];

/** Returns the row props that offer the swipe's action to screen readers. */
export function getDeleteActionProps(onDelete: () => void) {
  return { accessibilityActions: DELETE_ACTIONS, onAccessibilityAction: onDelete };
}

export function SwipeToDelete({ onDelete, children }: { onDelete(): void; children: ReactNode }) {
  const styles = useStyles();
  const offsetX = useSharedValue(0);
  const offsetStyle = useAnimatedStyle(() => ({ transform: [{ translateX: offsetX.get() }] }));
  const panGesture = usePanGesture({
    activeOffsetX: -ACTIVATION_DISTANCE,
    // The list keeps vertical drags. The system's back gestures keep rightward drags and the edge.
    failOffsetY: [-ACTIVATION_DISTANCE, ACTIVATION_DISTANCE],
    failOffsetX: ACTIVATION_DISTANCE,
    hitSlop: EDGE_EXCLUSION,
    onUpdate: ({ translationX }) => {
      'worklet';
      offsetX.set(Math.min(translationX, 0));
    },
    onDeactivate: ({ canceled, translationX, translationY }) => {
      'worklet';
      // Velocity is ignored, so that a short flick does not delete.
      const isPastThreshold = -translationX >= DELETE_DISTANCE;
      const isHorizontal = Math.abs(translationY) <= Math.abs(translationX) * MAX_SLOPE;
      if (!canceled && isPastThreshold && isHorizontal) scheduleOnRN(onDelete);
      // The row remains if the write fails or the deletion is not confirmed.
      offsetX.set(withSpring(0, RETURN_SPRING));
    },
  });

  return (
    <GestureDetector gesture={panGesture} touchAction="pan-y">
      <View style={styles.container}>
        <View style={[StyleSheet.absoluteFill, styles.action]}>
          <Icon name="trash-outline" size={22} color="danger" />
        </View>
        <Animated.View style={[styles.row, offsetStyle]}>{children}</Animated.View>
      </View>
    </GestureDetector>
  );
}

const useStyles = createStylesHook((colors) => ({
  container: { overflow: 'hidden', backgroundColor: colors.dangerTint },
  row: { backgroundColor: colors.surface },
  action: { alignItems: 'flex-end', justifyContent: 'center', paddingRight: SPACING.xxl },
}));
