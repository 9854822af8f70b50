import {
  MaterialDesignIcons,
  type MaterialDesignIconsIconName,
} from '@react-native-vector-icons/material-design-icons';

import { IconTile, TILE_SIZE } from '@/components/ui/IconTile';
import type { ColorToken } from '@/constants/colors';
import { useTheme } from '@/contexts/theme';
import type { EntrySource } from '@/domain/entry';
import type { FoodCategory } from '@/domain/foodCategory';

const CATEGORY_GLYPHS: Record<FoodCategory, MaterialDesignIconsIconName> = {
  Bakery: 'bread-slice',
  'Dairy & eggs': 'cheese',
  Meat: 'food-drumstick',
  Seafood: 'fish',
  Sandwiches: 'hamburger',
  Meals: 'silverware-fork-knife',
  Soups: 'pot-steam',
  'Grains & cereal': 'barley',
  Vegetables: 'carrot',
  Fruit: 'food-apple',
  'Beans & nuts': 'peanut',
  Snacks: 'popcorn',
  Sweets: 'cupcake',
  Drinks: 'cup',
  'Sauces & fats': 'soy-sauce',
  'Salt & spices': 'shaker',
};

interface FoodGlyphProps {
  category: FoodCategory | null;
  source?: EntrySource;
  size?: number;
  color?: ColorToken;
}

export function FoodGlyph({ category, source, size = 18, color = 'accent' }: FoodGlyphProps) {
  const { colors } = useTheme();
  const uncategorizedGlyph = source === 'quick' ? 'flash' : 'bookmark';
  const name = category ? CATEGORY_GLYPHS[category] : uncategorizedGlyph;
  return <MaterialDesignIcons name={name} size={size} color={colors[color]} aria-hidden />;
}

/** The glyph of a food's category, in a tinted tile of `size`. */
export function FoodIcon({ size = TILE_SIZE, ...glyphProps }: Omit<FoodGlyphProps, 'color'>) {
  return (
    <IconTile size={size}>
      <FoodGlyph {...glyphProps} size={Math.round(size * 0.56)} />
    </IconTile>
  );
}
