import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
// Inside a sheet, only Gesture Handler's scroll view receives horizontal drags on Android.
import { ScrollView } from 'react-native-gesture-handler';

import { SCREEN_PADDING, SPACING } from '@/constants/spacing';

/** Scrolls from edge to edge of a parent that has the screen padding. */
export function ChipRow({ children }: { children: ReactNode }) {
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.row}
      contentContainerStyle={styles.content}
    >
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  row: { flexGrow: 0, flexShrink: 0, marginHorizontal: -SCREEN_PADDING },
  content: { alignItems: 'center', gap: SPACING.sm, paddingHorizontal: SCREEN_PADDING },
});
