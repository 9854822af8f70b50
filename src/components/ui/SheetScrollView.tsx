import { BottomSheetScrollView, type BottomSheetScrollViewMethods } from '@gorhom/bottom-sheet';
import { useEffect, useRef, useState, type ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { DURATION_MS } from '@/constants/motion';
import { SCREEN_PADDING, SPACING } from '@/constants/spacing';

import { FieldFocusContext } from './fieldFocusContext';
import { SHEET_HANDLE_HEIGHT } from './SheetParts';

/** The library ignores a scroll until the sheet has finished moving. */
const SCROLL_DELAY_MS = DURATION_MS.sheet + 100;

interface SheetScrollViewProps {
  topInset: number;
  /** The height of the footer, which floats over the content and includes the keyboard. */
  footerHeight: number;
  children: ReactNode;
}

/** A sheet's content. If it is taller than the screen, the focused field scrolls above the footer. */
export function SheetScrollView({ topInset, footerHeight, children }: SheetScrollViewProps) {
  const scrollRef = useRef<BottomSheetScrollViewMethods>(null);
  const [fieldBottomY, setFieldBottomY] = useState<number | null>(null);
  const visibleHeight =
    useWindowDimensions().height - topInset - SHEET_HANDLE_HEIGHT - footerHeight;

  useEffect(() => {
    if (fieldBottomY === null) return;
    const y = Math.max(fieldBottomY + SPACING.xs - visibleHeight, 0);
    const timeoutId = setTimeout(() => scrollRef.current?.scrollTo({ y }), SCROLL_DELAY_MS);
    return () => clearTimeout(timeoutId);
  }, [fieldBottomY, visibleHeight]);

  return (
    <BottomSheetScrollView ref={scrollRef} keyboardShouldPersistTaps="handled">
      <View style={[styles.content, { paddingBottom: footerHeight + SPACING.xs }]}>
        <FieldFocusContext value={setFieldBottomY}>{children}</FieldFocusContext>
      </View>
    </BottomSheetScrollView>
  );
}

const styles = StyleSheet.create({
  content: { gap: SPACING.md, paddingHorizontal: SCREEN_PADDING },
});
