import { useEffect, useRef, useState, type ComponentRef, type ReactNode } from 'react';
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';

import { useKeyboardHeight } from '@/hooks/ui/useKeyboardHeight';

import { KeyboardSpacer } from './KeyboardSpacer';
import { SCREEN_SCROLL_PROPS } from './ScreenScrollView';

const ROW_HEIGHT = 62;
/** The least height of a header, a note or a button beside a row. */
const ROW_EXTRA_HEIGHT = 30;
/** The height of the header, the search controls and the footer around the list. */
const CHROME_HEIGHT = 236;
const MIN_SCREEN_ROW_COUNT = 4;

interface IncrementalListProps {
  /** A change returns the list to its top. */
  resetKey: string;
  header?: ReactNode;
  /** Follows the last row, once that is mounted. */
  footer?: ReactNode;
  /** The elements of each row. Their keys are unique in the whole list. */
  children: ReactNode[][];
}

/**
 * A list of up to a few hundred rows that changes on every keystroke. It mounts one screen of rows,
 * and more as it scrolls. A virtualized list would also measure every row after each change.
 */
export function IncrementalList({ resetKey, header, footer, children }: IncrementalListProps) {
  const scrollRef = useRef<ComponentRef<typeof ScrollView>>(null);
  const visibleHeight = useWindowDimensions().height - useKeyboardHeight() - CHROME_HEIGHT;
  const screenRowCount = countScreenRows(children, visibleHeight);
  const [scrolled, setScrolled] = useState({ resetKey, screenCount: 0 });
  const screenCount = scrolled.resetKey === resetKey ? scrolled.screenCount : 0;

  useEffect(() => {
    if (scrolled.screenCount > 0 && scrolled.resetKey !== resetKey)
      scrollRef.current?.scrollTo({ y: 0, animated: false });
  }, [resetKey, scrolled]);

  function mountRowsAhead(offsetY: number) {
    const neededCount = offsetY <= 0 ? 0 : Math.floor(offsetY / (screenRowCount * ROW_HEIGHT)) + 2;
    if (neededCount > screenCount || scrolled.resetKey !== resetKey)
      setScrolled({ resetKey, screenCount: neededCount });
  }

  const rowCount = screenRowCount * (1 + screenCount);
  return (
    <ScrollView
      {...SCREEN_SCROLL_PROPS}
      ref={scrollRef}
      scrollEventThrottle={50}
      onScroll={({ nativeEvent }) => mountRowsAhead(nativeEvent.contentOffset.y)}
    >
      {header}
      {children.slice(0, rowCount).flat()}
      {/* The spacer keeps the list scrollable, also for a screen reader, while rows remain. */}
      {children.length > rowCount ? <View style={styles.spacer} /> : footer}
      <KeyboardSpacer />
    </ScrollView>
  );
}

/** Returns how many of the first `rows` it takes to fill `height`. */
function countScreenRows(rows: ReactNode[][], height: number): number {
  let rowCount = 0;
  for (let filledHeight = 0; filledHeight < height; rowCount++) {
    const extraCount = (rows[rowCount]?.length ?? 1) - 1;
    filledHeight += ROW_HEIGHT + extraCount * ROW_EXTRA_HEIGHT;
  }
  return Math.max(rowCount, MIN_SCREEN_ROW_COUNT);
}

const styles = StyleSheet.create({ spacer: { height: 4 * ROW_HEIGHT } });
