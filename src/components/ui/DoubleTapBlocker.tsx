import { useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { DOUBLE_TAP_INTERVAL_MS, DOUBLE_TAP_RADIUS, getRecentTap } from './doubleTapGuard';

/**
 * Briefly covers the point of the tap that opened its screen. A native text field takes a touch
 * before any handler runs, so `acceptTap` cannot keep the second tap of a double tap from it.
 */
export function DoubleTapBlocker() {
  const [tap, setTap] = useState(getRecentTap);
  useEffect(() => {
    if (!tap) return;
    const remainingMs = tap.handledAtMs + DOUBLE_TAP_INTERVAL_MS - performance.now();
    const timeoutId = setTimeout(() => setTap(null), remainingMs);
    return () => clearTimeout(timeoutId);
  }, [tap]);
  return (
    tap && (
      <View
        collapsable={false}
        style={[
          styles.blocker,
          { left: tap.x - DOUBLE_TAP_RADIUS, top: tap.y - DOUBLE_TAP_RADIUS },
        ]}
      />
    )
  );
}

const styles = StyleSheet.create({
  blocker: { position: 'absolute', width: 2 * DOUBLE_TAP_RADIUS, height: 2 * DOUBLE_TAP_RADIUS },
});
