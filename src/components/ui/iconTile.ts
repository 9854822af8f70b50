import type { TextStyle } from 'react-native';

import { RADIUS } from '@/constants/spacing';

export const TILE_SIZE = 36;

/** Makes an icon's own text node its tile, which saves a native view in every row. */
export function createTileStyle(backgroundColor: string, size = TILE_SIZE): TextStyle {
  return {
    width: size,
    height: size,
    lineHeight: size,
    textAlign: 'center',
    includeFontPadding: false,
    borderRadius: RADIUS.tile,
    backgroundColor,
  };
}
