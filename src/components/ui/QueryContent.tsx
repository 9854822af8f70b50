import { memo, use, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { ScreenVisibilityContext } from '@/contexts/screenVisibility';
import type { QueryState } from '@/hooks/queries/screenQuery';

import { QueryFallback } from './QueryFallback';

interface QueryContentProps<Data> {
  query: QueryState<Data>;
  children(data: Data): ReactNode;
}

/**
 * The body of a screen that shows a query. While an outdated result is read again, its content
 * stays mounted, which keeps the scroll position, but cannot be seen, tapped or spoken.
 */
export function QueryContent<Data>({ query, children }: QueryContentProps<Data>) {
  const isVisible = use(ScreenVisibilityContext);
  const isCurrent = query.data !== undefined;
  const data = isCurrent ? query.data : query.placeholderData;
  return (
    <View style={styles.fill}>
      {data !== undefined && (
        <View aria-hidden={!isCurrent} style={[styles.fill, !isCurrent && styles.outdated]}>
          <FrozenWhileHidden isVisible={isVisible}>{children(data)}</FrozenWhileHidden>
        </View>
      )}
      {!isCurrent && isVisible && (
        <View style={StyleSheet.absoluteFill}>
          <QueryFallback errorCount={query.errorCount} />
        </View>
      )}
    </View>
  );
}

/** A hidden screen keeps its last content, and renders the newest one when it is shown again. */
const FrozenWhileHidden = memo(
  function FrozenWhileHidden({ children }: { isVisible: boolean; children: ReactNode }) {
    return children;
  },
  (previous, next) => !next.isVisible || previous.children === next.children,
);

const styles = StyleSheet.create({
  fill: { flex: 1 },
  outdated: { opacity: 0, pointerEvents: 'none' },
});
