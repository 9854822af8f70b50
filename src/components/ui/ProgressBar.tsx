import { View } from 'react-native';

import { RADIUS } from '@/constants/spacing';
import { createStylesHook } from '@/contexts/theme';

/** Draws `fraction`, from 0 to 1. The text beside it carries the meaning. */
export function ProgressBar({ fraction }: { fraction: number }) {
  const styles = useStyles();
  return (
    <View style={styles.track}>
      <View style={[styles.fill, { width: `${fraction * 100}%` }]} />
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  track: {
    height: 5,
    overflow: 'hidden',
    borderRadius: RADIUS.pill,
    backgroundColor: colors.track,
  },
  fill: { height: '100%', borderRadius: RADIUS.pill, backgroundColor: colors.accent },
}));
