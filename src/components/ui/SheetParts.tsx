import {
  BottomSheetFooter,
  type BottomSheetBackgroundProps,
  type BottomSheetFooterProps,
} from '@gorhom/bottom-sheet';
import { createContext, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { clamp, useAnimatedStyle, type SharedValue } from 'react-native-reanimated';

import { MIN_TOUCH_SIZE, RADIUS, SCREEN_PADDING, SPACING } from '@/constants/spacing';
import { createStylesHook } from '@/contexts/theme';
import { useRequiredContext } from '@/contexts/useRequiredContext';

import { Icon } from './Icon';
import { Pressable } from './Pressable';

export const SHEET_HANDLE_HEIGHT = 25;

interface SheetState {
  footer: ReactNode;
  /** The footer floats over the content, which must end that much higher. */
  setFooterContentHeight(height: number): void;
  /** The height of the keyboard or the home bar under the footer. */
  footerInset: number;
}

/** The library takes these parts as component types, so their changing inputs come by context. */
export const SheetContext = createContext<SheetState | null>(null);

/** Hidden from screen readers: VoiceOver would tap its centre, which the sheet covers. */
export function SheetBackdrop({
  animatedIndex,
  onPress,
}: {
  animatedIndex: SharedValue<number>;
  onPress(): void;
}) {
  const styles = useStyles();
  // animatedIndex runs from -1 (closed) to 0 (open).
  const fadeStyle = useAnimatedStyle(() => ({ opacity: clamp(animatedIndex.get() + 1, 0, 1) }));
  return (
    <Animated.View aria-hidden style={[StyleSheet.absoluteFill, fadeStyle]}>
      <Pressable
        label="Close"
        accessible={false}
        tabIndex={-1}
        onPress={onPress}
        style={styles.backdrop}
      />
    </Animated.View>
  );
}

export function SheetBackground({ style }: BottomSheetBackgroundProps) {
  const styles = useStyles();
  return <View style={[style, styles.background]} />;
}

export function SheetHandle() {
  const styles = useStyles();
  return (
    <View style={styles.handleArea}>
      <View style={styles.handle} />
    </View>
  );
}

export function SheetHeader({ onClose, children }: { onClose(): void; children: ReactNode }) {
  const styles = useStyles();
  return (
    <View style={styles.header}>
      <View style={styles.headerContent}>{children}</View>
      <Pressable label="Close" onPress={onClose} style={styles.closeButton}>
        <View style={styles.closeCircle}>
          <Icon name="close" size={20} color="textMuted" />
        </View>
      </Pressable>
    </View>
  );
}

/**
 * Grows by the keyboard's height, which lifts the sheet. The library's own keyboard handling misses
 * a keyboard that is already open on Android, and mismeasures it under iOS's cross-fade setting.
 */
export function SheetFooter({ animatedFooterPosition }: BottomSheetFooterProps) {
  const { footer, footerInset, setFooterContentHeight } = useRequiredContext(
    SheetContext,
    'SheetContext',
  );
  const styles = useStyles();

  return (
    <BottomSheetFooter animatedFooterPosition={animatedFooterPosition}>
      <View style={[styles.footer, { paddingBottom: SPACING.sm + footerInset }]}>
        <View onLayout={(event) => setFooterContentHeight(event.nativeEvent.layout.height)}>
          {footer}
        </View>
      </View>
    </BottomSheetFooter>
  );
}

const useStyles = createStylesHook((colors) => ({
  backdrop: { flex: 1, backgroundColor: colors.backdrop },
  background: {
    pointerEvents: 'none',
    backgroundColor: colors.surface,
    borderTopLeftRadius: RADIUS.sheet,
    borderTopRightRadius: RADIUS.sheet,
  },
  handleArea: { height: SHEET_HANDLE_HEIGHT, alignItems: 'center', paddingTop: SPACING.sm },
  handle: { width: 36, height: 5, borderRadius: RADIUS.pill, backgroundColor: colors.border },
  header: { flexDirection: 'row', alignItems: 'flex-start' },
  headerContent: { flex: 1, minHeight: MIN_TOUCH_SIZE, justifyContent: 'center' },
  closeButton: { alignItems: 'flex-end', justifyContent: 'center' },
  closeCircle: {
    width: 32,
    height: 32,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.pill,
    backgroundColor: colors.surfaceRaised,
  },
  footer: {
    paddingHorizontal: SCREEN_PADDING,
    paddingTop: SPACING.sm,
    backgroundColor: colors.surface,
  },
}));
