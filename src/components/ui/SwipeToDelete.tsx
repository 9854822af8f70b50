import { useRef, type ReactNode } from 'react';
import { View } from 'react-native';
import ReanimatedSwipeable, {
  type SwipeableMethods,
} from 'react-native-gesture-handler/ReanimatedSwipeable';

import { SPACING } from '@/constants/spacing';
import { createStylesHook } from '@/contexts/theme';

import { Icon } from './Icon';

const DELETE_DISTANCE = 88;
const UNREACHABLE_DRAG_OFFSET = 10_000;
const EDGE_EXCLUSION = { right: -SPACING.lg };
const DELETE_ACTIONS = [{ name: 'delete', label: 'Delete' }];

/** Returns the row props that offer the swipe's action to screen readers. */
export function getDeleteActionProps(onDelete: () => void) {
  return { accessibilityActions: DELETE_ACTIONS, onAccessibilityAction: onDelete };
}

export function SwipeToDelete({ onDelete, children }: { onDelete(): void; children: ReactNode }) {
  const styles = useStyles();
  const swipeableRef = useRef<SwipeableMethods>(null);
  return (
    <ReanimatedSwipeable
      ref={swipeableRef}
      rightThreshold={DELETE_DISTANCE}
      // The system's back gestures keep rightward drags and the right edge.
      dragOffsetFromLeft={UNREACHABLE_DRAG_OFFSET}
      hitSlop={EDGE_EXCLUSION}
      containerStyle={styles.container}
      childrenContainerStyle={styles.row}
      onSwipeableWillOpen={() => {
        onDelete();
        // The row remains if the write fails or the deletion is not confirmed.
        swipeableRef.current?.close();
      }}
      renderRightActions={() => (
        <View style={styles.action}>
          <Icon name="trash-outline" size={22} color="danger" />
        </View>
      )}
    >
      {children}
    </ReanimatedSwipeable>
  );
}

const useStyles = createStylesHook((colors) => ({
  container: { backgroundColor: colors.dangerTint },
  row: { backgroundColor: colors.surface },
  action: {
    width: DELETE_DISTANCE + SPACING.xxxl,
    alignItems: 'flex-end',
    justifyContent: 'center',
    paddingRight: SPACING.xxl,
  },
}));
