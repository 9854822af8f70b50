import type { FoodCategory } from '@/domain/foodCategory';

import type { UsdaRecord } from './usdaRecord';

/** WWEIA numbers its categories by food group. A range runs from its number to the next one. */
const SURVEY_RANGES: [firstCategoryId: number, category: FoodCategory][] = [
  [1000, 'Dairy & eggs'],
  [2000, 'Meat'],
  [2400, 'Seafood'],
  [2500, 'Dairy & eggs'],
  [2600, 'Meat'],
  [2800, 'Beans & nuts'],
  [3000, 'Meals'],
  [3700, 'Sandwiches'],
  [3800, 'Soups'],
  [4000, 'Grains & cereal'],
  [4200, 'Bakery'],
  [4600, 'Grains & cereal'],
  [5000, 'Snacks'],
  [5500, 'Sweets'],
  [5506, 'Bakery'],
  [5700, 'Sweets'],
  [6000, 'Fruit'],
  [6400, 'Vegetables'],
  [7000, 'Drinks'],
  [8000, 'Sauces & fats'],
  [8006, 'Dairy & eggs'],
  [8010, 'Sauces & fats'],
  [8408, 'Vegetables'],
  [8410, 'Sauces & fats'],
  [8800, 'Sweets'],
  [9800, 'Drinks'],
];

const SR_LEGACY_CATEGORIES: Record<number, FoodCategory> = {
  1: 'Dairy & eggs',
  2: 'Salt & spices',
  4: 'Sauces & fats',
  5: 'Meat',
  6: 'Soups',
  7: 'Meat',
  8: 'Grains & cereal',
  9: 'Fruit',
  10: 'Meat',
  11: 'Vegetables',
  12: 'Beans & nuts',
  13: 'Meat',
  14: 'Drinks',
  15: 'Seafood',
  16: 'Beans & nuts',
  17: 'Meat',
  18: 'Bakery',
  19: 'Sweets',
  20: 'Grains & cereal',
  21: 'Meals',
  22: 'Meals',
  23: 'Snacks',
  24: 'Meals',
  25: 'Meals',
};

/** For USDA categories that span several of ours. The first pattern that matches the name wins. */
const NAME_RULES: [usdaCategoryIds: number[], pattern: RegExp, category: FoodCategory][] = [
  [[1], /^(ice cream|dessert topping|dulce)/i, 'Sweets'],
  [[1], /^(butter\b|butter oil)/i, 'Sauces & fats'],
  [[1], /^(beverage|nutritional|protein)/i, 'Drinks'],
  [[2], /^(mustard|vinegar|horseradish|capers)/i, 'Sauces & fats'],
  [[6], /^(?!soup).*\b(sauce|gravy|dip)\b/i, 'Sauces & fats'],
  [[9], /^(avocados|olives|plantains)/i, 'Vegetables'],
  [[9, 11], /^[^,]*\b(juice|nectar)\b/i, 'Drinks'],
  [[11], /^edamame/i, 'Beans & nuts'],
  [[11], /^(catsup|ketchup|pickle relish)/i, 'Sauces & fats'],
  [[16], /^(soy sauce|miso)/i, 'Sauces & fats'],
  [[16], /soymilk|^silk/i, 'Dairy & eggs'],
  [[18], /^leavening/i, 'Salt & spices'],
  [[18], /cracker/i, 'Snacks'],
  [[18], /cookie|^(cake|cheesecake|pie),/i, 'Sweets'],
  [[21, 24, 25], /\b(soup|chowder)\b/i, 'Soups'],
  [[21, 25], /burger\b(?! king)|sandwich|\bsub\b|whopper|big mac|pounder|mcmuffin/i, 'Sandwiches'],
  [[21], /sundae|mcflurry|ice cream|frosty|cookie/i, 'Sweets'],
  [[21, 25], /french fries|french fried|coleslaw|hash brown|onion rings/i, 'Vegetables'],
  [[24], /^(fish|salmon|whitefish|smelt|octopus|chiton|cockles|steelhead)/i, 'Seafood'],
  [[24], /^(seal|sea lion|whale|walrus|caribou|moose|bear|elk|deer|buffalo|mutton)/i, 'Meat'],
  [[24], /^[^,]*berries/i, 'Fruit'],
  [[24], /^(bread|frybread|tortilla|piki)/i, 'Bakery'],
  [[6489, 9999], /^(bacon|beef|chicken|ham)\b/i, 'Meat'],
  [[9999], /^(basil|chives|cilantro|parsley|yeast)/i, 'Salt & spices'],
  [[9999], /sauce|gravy/i, 'Sauces & fats'],
  [[9999], /^(oats|wheat|cereal)/i, 'Grains & cereal'],
  [[9999], /^(milk|whey)/i, 'Dairy & eggs'],
  [[9999], /^(seaweed|vegetable)|as ingredient/i, 'Vegetables'],
];

const SR_LEGACY_BABY_FOODS_ID = 3;
const SURVEY_INFANT_IDS = { first: 9000, last: 9699 };

export function isInfantFood({ categoryId, description }: UsdaRecord): boolean {
  return (
    categoryId === SR_LEGACY_BABY_FOODS_ID ||
    (categoryId >= SURVEY_INFANT_IDS.first && categoryId <= SURVEY_INFANT_IDS.last) ||
    description.startsWith('Milk, human')
  );
}

export function getFoodCategory({ dataset, categoryId, description }: UsdaRecord): FoodCategory {
  const nameRule = NAME_RULES.find(
    ([categoryIds, pattern]) => categoryIds.includes(categoryId) && pattern.test(description),
  );
  const category =
    nameRule?.[2] ??
    (dataset === 'survey'
      ? SURVEY_RANGES.findLast(([firstCategoryId]) => firstCategoryId <= categoryId)?.[1]
      : SR_LEGACY_CATEGORIES[categoryId]);
  if (!category) throw new Error(`Unknown food_category_id ${categoryId} in ${dataset}`);
  return category;
}
