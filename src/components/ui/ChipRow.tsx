import type { ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { SCREEN_PADDING, SPACING } from '@/constants/spacing';

/**
 * Scrolls from edge to edge of a parent that has the screen padding. It is not for a sheet, which
 * takes its horizontal drags on Android.
 */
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
