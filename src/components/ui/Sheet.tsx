import BottomSheet from '@gorhom/bottom-sheet';
import { useEffect, useState, type ReactNode } from 'react';
import { BackHandler, Keyboard, StyleSheet, useWindowDimensions, View } from 'react-native';
import Animated, { useReducedMotion, useSharedValue } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { DURATION_MS } from '@/constants/motion';
import { SCREEN_PADDING, SPACING } from '@/constants/spacing';
import type { Submission } from '@/hooks/queries/submission';
import { useGoBack } from '@/hooks/ui/useGoBack';
import { useKeyboardHeight } from '@/hooks/ui/useKeyboardHeight';
import { useToastStore } from '@/stores/toastStore';

import { BUTTON_HEIGHT } from './Button';
import { DiscardDialog } from './ConfirmDialog';
import {
  SheetBackdrop,
  SheetBackground,
  SheetContext,
  SheetFooter,
  SheetHandle,
  SheetHeader,
} from './SheetParts';
import { SheetScrollView } from './SheetScrollView';
import { TOAST_HEIGHT, ToastView } from './ToastView';

interface SheetProps {
  /** The sheet stays open while this is pending, and closes when it succeeds. */
  submission: Submission;
  hasUnsavedChanges?: boolean;
  /** Sits beside the Close button, and scrolls with the content. */
  header: ReactNode;
  /** Stays at the bottom of the sheet, and above the keyboard. */
  footer?: ReactNode;
  children: ReactNode;
}

const ANIMATION_CONFIG = { duration: DURATION_MS.sheet };

/** The body of a sheet route. Closing the sheet pops the route. */
export function Sheet({
  submission,
  hasUnsavedChanges = false,
  header,
  footer,
  children,
}: SheetProps) {
  const insets = useSafeAreaInsets();
  const goBack = useGoBack();
  // A deletion stays undoable while a sheet is open. Its toast has the space above the sheet.
  const toast = useToastStore((state) => state.deletion);
  const topInset = insets.top + SPACING.sm + (toast ? TOAST_HEIGHT : 0);
  const animatedIndex = useSharedValue(-1);
  const { height } = useWindowDimensions();
  const transitionDuration = useReducedMotion() ? 0 : DURATION_MS.sheet;
  const [isDismissed, setIsDismissed] = useState(false);
  const [isConfirming, setIsConfirming] = useState(false);
  // A correct first value saves a second layout pass and a second opening animation.
  const [footerContentHeight, setFooterContentHeight] = useState(footer ? BUTTON_HEIGHT : 0);
  const footerInset = Math.max(useKeyboardHeight(), insets.bottom);
  const footerHeight = footerContentHeight + 2 * SPACING.sm + footerInset;
  const isClosing = isDismissed || submission.status === 'success';

  function requestDismiss() {
    if (submission.isLocked) return;
    if (hasUnsavedChanges) setIsConfirming(true);
    else setIsDismissed(true);
  }

  useEffect(() => {
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      requestDismiss();
      return true;
    });
    return () => subscription.remove();
  });

  useEffect(() => {
    if (!isClosing) return;
    Keyboard.dismiss();

    const timeoutId = setTimeout(goBack, DURATION_MS.sheet);
    return () => clearTimeout(timeoutId);
  }, [isClosing, goBack]);

  return (
    <SheetContext value={{ footer, footerInset, setFooterContentHeight }}>
      <View accessibilityViewIsModal onAccessibilityEscape={requestDismiss} style={styles.route}>
        {/* Two transitions close the sheet. The library's own animation runs worklets on every frame. */}
        <Animated.View
          style={[
            StyleSheet.absoluteFill,
            { opacity: isClosing ? 0 : 1, transitionProperty: 'opacity', transitionDuration },
          ]}
        >
          <SheetBackdrop animatedIndex={animatedIndex} onPress={requestDismiss} />
        </Animated.View>
        <Animated.View
          pointerEvents="box-none"
          style={[
            styles.sheet,
            {
              transform: [{ translateY: isClosing ? height : 0 }],
              transitionProperty: 'transform',
              transitionTimingFunction: 'ease-in',
              transitionDuration,
            },
          ]}
        >
          <BottomSheet
            animatedIndex={animatedIndex}
            // The default makes the whole sheet one element, which hides its controls from VoiceOver.
            accessible={false}
            accessibilityRole={null}
            accessibilityLabel={null}
            topInset={topInset}
            animationConfigs={ANIMATION_CONFIG}
            enablePanDownToClose={!hasUnsavedChanges && !submission.isLocked}
            enableOverDrag={false}
            // Any other factor makes the library animate its padding, and lay out the content each frame.
            overDragResistanceFactor={0}
            onClose={() => setIsDismissed(true)}
            backgroundComponent={SheetBackground}
            handleComponent={SheetHandle}
            footerComponent={SheetFooter}
          >
            <SheetScrollView topInset={topInset} footerHeight={footerHeight}>
              <SheetHeader onClose={requestDismiss}>{header}</SheetHeader>
              {children}
            </SheetScrollView>
          </BottomSheet>
        </Animated.View>
        {toast && (
          <View style={[styles.toast, { top: insets.top + SPACING.xs }]}>
            <ToastView toast={toast} />
          </View>
        )}
        {isClosing && <View style={StyleSheet.absoluteFill} />}
        {isConfirming && !isClosing && (
          <DiscardDialog
            onConfirm={() => setIsDismissed(true)}
            onCancel={() => setIsConfirming(false)}
          />
        )}
      </View>
    </SheetContext>
  );
}

const styles = StyleSheet.create({
  route: { flex: 1, overflow: 'hidden' },
  sheet: { flex: 1 },
  toast: { position: 'absolute', left: SCREEN_PADDING, right: SCREEN_PADDING },
});
