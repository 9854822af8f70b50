import BottomSheet from '@gorhom/bottom-sheet';
import { useEffect, useRef, useState, type ReactNode } from 'react';
import { BackHandler, Keyboard, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { DURATION_MS } from '@/constants/motion';
import { SPACING } from '@/constants/spacing';
import { useGoBack } from '@/hooks/ui/useGoBack';
import type { Submission } from '@/hooks/useSubmission';

import { DiscardDialog } from './ConfirmDialog';
import {
  SheetBackdrop,
  SheetBackground,
  SheetContext,
  SheetFooter,
  SheetHandle,
} from './SheetParts';
import { SheetScrollView } from './SheetScrollView';
import { ToastHost } from './ToastHost';

interface SheetProps {
  /** The sheet stays open while this is pending, and closes when it succeeds. */
  submission: Submission;
  hasUnsavedChanges?: boolean;
  /** Stays at the bottom of the sheet, and above the keyboard. */
  footer: ReactNode;
  children: ReactNode;
}

const ANIMATION_CONFIG = { duration: DURATION_MS.sheet };

/** The body of a sheet route. Closing the sheet pops the route. */
export function Sheet({ submission, hasUnsavedChanges = false, footer, children }: SheetProps) {
  const insets = useSafeAreaInsets();
  const goBack = useGoBack();
  const topInset = insets.top + SPACING.sm;
  const sheetRef = useRef<BottomSheet>(null);
  const [isDismissed, setIsDismissed] = useState(false);
  const [isConfirming, setIsConfirming] = useState(false);
  const [footerHeight, setFooterHeight] = useState(0);
  const isClosing = isDismissed || submission.status === 'succeeded';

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
    sheetRef.current?.forceClose();
    // A timer pops the route, because the library does not call onClose if the sheet has not been
    // measured yet. Until then an overlay absorbs the second tap of a double tap.
    const timeoutId = setTimeout(goBack, DURATION_MS.sheet);
    return () => clearTimeout(timeoutId);
  }, [isClosing, goBack]);

  return (
    <SheetContext value={{ footer, setFooterHeight, requestDismiss }}>
      <View accessibilityViewIsModal onAccessibilityEscape={requestDismiss} style={styles.route}>
        <BottomSheet
          ref={sheetRef}
          // The default makes the whole sheet one element, which hides its controls from VoiceOver.
          accessible={false}
          accessibilityRole={null}
          accessibilityLabel={null}
          topInset={topInset}
          animationConfigs={ANIMATION_CONFIG}
          enablePanDownToClose={!hasUnsavedChanges && !submission.isLocked}
          enableOverDrag={false}
          onClose={() => setIsDismissed(true)}
          backdropComponent={SheetBackdrop}
          backgroundComponent={SheetBackground}
          handleComponent={SheetHandle}
          footerComponent={SheetFooter}
        >
          <SheetScrollView topInset={topInset} footerHeight={footerHeight}>
            {children}
          </SheetScrollView>
        </BottomSheet>
        {isClosing ? (
          <View style={StyleSheet.absoluteFill} />
        ) : (
          <View style={[styles.toastAnchor, { top: insets.top }]}>
            <ToastHost />
          </View>
        )}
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
  route: { flex: 1 },
  toastAnchor: { position: 'absolute', left: 0, right: 0, pointerEvents: 'box-none' },
});
