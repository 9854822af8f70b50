/** Category names in display order. Entries, user foods and backup files store these strings. */
export const FOOD_CATEGORIES = [
  'Bakery',
  'Dairy & eggs',
  'Meat',
  'Seafood',
  'Sandwiches',
  'Meals',
  'Soups',
  'Grains & cereal',
  'Vegetables',
  'Fruit',
  'Beans & nuts',
  'Snacks',
  'Sweets',
  'Drinks',
  'Sauces & fats',
  'Salt & spices',
] as const;

export type FoodCategory = (typeof FOOD_CATEGORIES)[number];
