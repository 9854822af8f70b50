import {
  MaterialDesignIcons,
  type MaterialDesignIconsIconName,
} from '@react-native-vector-icons/material-design-icons';
import type { TextStyle } from 'react-native';

import { createTileStyle } from '@/components/ui/iconTile';
import { FOOD_HUES } from '@/constants/colors';
import { createStylesHook, useTheme } from '@/contexts/theme';
import type { EntrySource } from '@/domain/entry';
import type { FoodCategory } from '@/domain/foodCategory';

import { CATEGORY_LOOKS, selectFoodGlyph } from './foodGlyphs';

const LARGE_TILE_SIZE = 48;
const TINT_ALPHA = '21';
const TILE_COLORS = [...FOOD_HUES, 'accent'] as const;

interface FoodIconProps {
  name: string;
  category: FoodCategory | null;
  source?: EntrySource;
  isLarge?: boolean;
}

/** A glyph in a tile of its category's hue. The hue says nothing about sodium. */
export function FoodIcon({ name, category, source, isLarge = false }: FoodIconProps) {
  const uncategorizedGlyph = source === 'quick' ? 'flash' : 'bookmark';
  return (
    <GlyphTile
      glyph={category ? selectFoodGlyph(category, name) : uncategorizedGlyph}
      hue={category ? CATEGORY_LOOKS[category].hue : 'accent'}
      isLarge={isLarge}
    />
  );
}

interface GlyphTileProps {
  glyph: MaterialDesignIconsIconName;
  hue: (typeof TILE_COLORS)[number];
  isLarge: boolean;
}

function GlyphTile({ glyph, hue, isLarge }: GlyphTileProps) {
  const { colors } = useTheme();
  const tileStyles = useTileStyles();
  return (
    <MaterialDesignIcons
      name={glyph}
      size={isLarge ? 27 : 20}
      color={colors[hue]}
      style={isLarge ? createTileStyle(colors[hue] + TINT_ALPHA, LARGE_TILE_SIZE) : tileStyles[hue]}
      aria-hidden
    />
  );
}

export function SaltShakerIcon({ size }: { size: number }) {
  return (
    <MaterialDesignIcons name="shaker" size={size} color={useTheme().colors.accent} aria-hidden />
  );
}

const useTileStyles = createStylesHook<Record<string, TextStyle>>((colors) =>
  Object.fromEntries(TILE_COLORS.map((hue) => [hue, createTileStyle(colors[hue] + TINT_ALPHA)])),
);
