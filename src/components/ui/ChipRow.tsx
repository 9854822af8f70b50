import { useState, type ReactNode } from 'react';
import { ScrollView, StyleSheet, useWindowDimensions } from 'react-native';

import { SCREEN_PADDING, SPACING } from '@/constants/spacing';

interface ChipRowProps {
  /** A lower bound of the chips' average width. */
  minChipWidth: number;
  /** Returns at most `maxCount` chips. Those out of view are mounted at the first scroll. */
  children(maxCount: number): ReactNode;
}

/**
 * Scrolls from edge to edge of a parent that has the screen padding. It is not for a sheet, which
 * takes its horizontal drags on Android.
 */
export function ChipRow({ minChipWidth, children }: ChipRowProps) {
  const { width } = useWindowDimensions();
  const [hasScrolled, setHasScrolled] = useState(false);
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      scrollEventThrottle={100}
      onScroll={() => setHasScrolled(true)}
      style={styles.row}
      contentContainerStyle={styles.content}
    >
      {children(hasScrolled ? Infinity : Math.ceil(width / minChipWidth) + 1)}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  row: { flexGrow: 0, flexShrink: 0, marginHorizontal: -SCREEN_PADDING },
  content: { alignItems: 'center', gap: SPACING.sm, paddingHorizontal: SCREEN_PADDING },
});
