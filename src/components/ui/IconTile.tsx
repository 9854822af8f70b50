import type { ReactNode } from 'react';
import { View } from 'react-native';

import { RADIUS } from '@/constants/spacing';
import { createStylesHook } from '@/contexts/theme';

export const TILE_SIZE = 36;

export function IconTile({ size = TILE_SIZE, children }: { size?: number; children: ReactNode }) {
  const styles = useStyles();
  return <View style={[styles.tile, { width: size, height: size }]}>{children}</View>;
}

const useStyles = createStylesHook((colors) => ({
  tile: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.tile,
    backgroundColor: colors.accentTint,
  },
}));
