import type { MaterialDesignIconsIconName as Glyph } from '@react-native-vector-icons/material-design-icons';

import type { FoodHue } from '@/constants/colors';
import type { FoodCategory } from '@/domain/foodCategory';

interface CategoryLook {
  hue: FoodHue;
  glyph: Glyph;
  /** The first pattern that matches a food's name replaces `glyph`. */
  namePatterns?: Partial<Record<Glyph, RegExp>>;
}

export const CATEGORY_LOOKS: Record<FoodCategory, CategoryLook> = {
  Bakery: {
    hue: 'wheat',
    glyph: 'bread-slice',
    namePatterns: {
      muffin: /^muffin/i,
      'food-croissant': /croissant|pastry|danish/i,
      baguette: /baguette|french or/i,
    },
  },
  'Dairy & eggs': {
    hue: 'sky',
    glyph: 'cup',
    namePatterns: {
      'egg-fried': /\beggs?\b|omelet/i,
      bowl: /yogurt|cottage|sour cream/i,
      cheese: /cheese|queso/i,
    },
  },
  Meat: {
    hue: 'rose',
    glyph: 'food-steak',
    namePatterns: {
      sausage: /sausage|frank|salami|pepperoni|kielbasa|chorizo/i,
      'food-drumstick': /chicken|turkey|duck/i,
    },
  },
  Seafood: { hue: 'sky', glyph: 'fish' },
  Sandwiches: {
    hue: 'clay',
    glyph: 'hamburger',
    namePatterns: { 'food-hot-dog': /hot dog|corn dog/i, taco: /taco|burrito|wrap/i },
  },
  Meals: {
    hue: 'clay',
    glyph: 'silverware-fork-knife',
    namePatterns: {
      pizza: /pizza/i,
      taco: /taco|burrito|quesadilla|enchilada/i,
      pasta: /pasta|spaghetti|macaroni|lasagna|ravioli/i,
      noodles: /noodle|mein/i,
      rice: /\brice\b|sushi/i,
    },
  },
  Soups: { hue: 'clay', glyph: 'pot-steam', namePatterns: { noodles: /ramen|\bpho\b/i } },
  'Grains & cereal': {
    hue: 'wheat',
    glyph: 'barley',
    namePatterns: {
      'bowl-mix': /cereal|oatmeal|granola|grits/i,
      rice: /\brice\b/i,
      pasta: /pasta|noodle|spaghetti|macaroni/i,
    },
  },
  Vegetables: {
    hue: 'leaf',
    glyph: 'leaf',
    namePatterns: {
      carrot: /carrot/i,
      corn: /^corn/i,
      mushroom: /mushroom/i,
      'chili-mild': /^pepper/i,
      'french-fries': /fries/i,
    },
  },
  Fruit: {
    hue: 'rose',
    glyph: 'food-apple',
    namePatterns: {
      'fruit-citrus': /orange|lemon|lime|grapefruit|tangerine|clementine/i,
      'fruit-grapes': /grape|raisin/i,
      'fruit-cherries': /cherr|berr/i,
      'fruit-watermelon': /melon|cantaloupe/i,
      'fruit-pineapple': /pineapple/i,
    },
  },
  'Beans & nuts': {
    hue: 'wheat',
    glyph: 'peanut',
    namePatterns: { seed: /bean|lentil|pea\b|peas\b|seed|hummus|tofu/i },
  },
  Snacks: {
    hue: 'violet',
    glyph: 'popcorn',
    namePatterns: { pretzel: /pretzel/i, cookie: /cracker/i },
  },
  Sweets: {
    hue: 'violet',
    glyph: 'cupcake',
    namePatterns: {
      'ice-cream': /ice cream|frozen yogurt|sorbet|gelato/i,
      cookie: /cookie/i,
      candy: /candy|chocolate$/i,
    },
  },
  Drinks: {
    hue: 'sky',
    glyph: 'cup',
    namePatterns: {
      coffee: /coffee|latte|espresso/i,
      tea: /\btea\b/i,
      'bottle-soda': /soft drink|soda|cola|sports drink/i,
      beer: /\bbeer\b/i,
      'glass-wine': /\bwine\b/i,
      'cup-water': /^water/i,
    },
  },
  'Sauces & fats': { hue: 'slate', glyph: 'soy-sauce' },
  'Salt & spices': { hue: 'slate', glyph: 'shaker' },
};

export function selectFoodGlyph(category: FoodCategory, name: string): Glyph {
  const { glyph, namePatterns = {} } = CATEGORY_LOOKS[category];
  const match = Object.entries(namePatterns).find(([, pattern]) => pattern.test(name));
  return (match?.[0] as Glyph | undefined) ?? glyph;
}
