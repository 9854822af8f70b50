import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';

import { SCREEN_PADDING, SPACING } from '@/constants/spacing';

const styles = StyleSheet.create({
  content: {
    flexGrow: 1,
    paddingHorizontal: SCREEN_PADDING,
    paddingTop: SPACING.xs,
    paddingBottom: SPACING.xxl,
  },
});

/** The props that every scrolling body of a screen shares. */
export const SCREEN_SCROLL_PROPS = {
  contentContainerStyle: styles.content,
  keyboardShouldPersistTaps: 'handled',
  keyboardDismissMode: 'on-drag',
} as const;

/** The space kept under a focused field, for its hint or error and for the form's Save button. */
const KEYBOARD_CLEARANCE = 140;

export function ScreenScrollView({ children }: { children: ReactNode }) {
  return (
    <KeyboardAwareScrollView {...SCREEN_SCROLL_PROPS} bottomOffset={KEYBOARD_CLEARANCE}>
      {children}
    </KeyboardAwareScrollView>
  );
}
