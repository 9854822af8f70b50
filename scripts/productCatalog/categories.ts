import type { FoodCategory } from '@/domain/foodCategory';

/** USDA uses two sets of category names. The first pattern that matches decides. */
const CATEGORY_PATTERNS: [RegExp, FoodCategory | null][] = [
  [/baby|health care|(herbal|green|fiber|formula) supplements/i, null],
  [/seasoning|herbs|baking additives/i, 'Salt & spices'],
  [/soup|chili & stew/i, 'Soups'],
  [/sandwich|wraps/i, 'Sandwiches'],
  [/cookie & cupcake|cakes, cupcakes|pancakes|^cakes|baking\/cooking/i, 'Bakery'],
  [/ice cream|dessert|candy|chocolate|confection|gum|pudding|cookies/i, 'Sweets'],
  [/jam,|honey|syrup|sugar|sweet spreads/i, 'Sweets'],
  [/nut & seed|beans|lentil|nuts\/seeds|peanuts|vegetarian/i, 'Beans & nuts'],
  [/lunch snacks|deli salads|other deli|cooked & prepared|sushi|prepared sides/i, 'Meals'],
  [/sauce|dressing|dips|condiment|oils|gravy|butter/i, 'Sauces & fats'],
  [/meals|dinner|entree|pizza|appetizer|rice dishes|preserved foods/i, 'Meals'],
  [/snack|chips|cracker|bars/i, 'Snacks'],
  [/frozen fruit/i, 'Fruit'],
  [/drink|beverage|juice|soda|water|\btea\b|coffee|alcohol|meal replacement/i, 'Drinks'],
  [/cheese|yogurt|milk|cream|\begg/i, 'Dairy & eggs'],
  [/fish|seafood|tuna/i, 'Seafood'],
  [/meat|sausage|salami|poultry|burgers/i, 'Meat'],
  [/bread|bakery|pastr|dough/i, 'Bakery'],
  [/cereal|pasta|noodle|rice|grain|flour|stuffing/i, 'Grains & cereal'],
  [/vegetable|tomato|potato|pickle/i, 'Vegetables'],
  [/fruit/i, 'Fruit'],
];

const FRUIT_NAME =
  /berr(y|ies)|melon|apples?\b|\b(fruit|grapes|oranges?|mango(es)?|peach(es)?|pears?|cherries|cantaloupe|mandarins?|clementines?|bananas?|dates|kiwis?|lemons|limes)\b/i;

/** Within a USDA category that mixes kinds of food, the name decides. */
const NAME_PATTERNS: [usdaCategory: RegExp, name: RegExp, FoodCategory][] = [
  [/^pre-packaged fruit/i, /salad/i, 'Vegetables'],
  [/^pre-packaged fruit|^wholesome snacks/i, FRUIT_NAME, 'Fruit'],
  [/^popcorn/i, /corn\b/i, 'Snacks'],
  [/cookies/i, /cracker|(?<!chocolate )chips/i, 'Snacks'],
  [/^vegetables/i, /(?<!green )beans/i, 'Beans & nuts'],
  [/supplements|health care|^$/i, /drink|shake/i, 'Drinks'],
];

export function findCategory(usdaCategory: string, name: string): FoodCategory | null {
  const nameRule = NAME_PATTERNS.find(
    ([categoryPattern, namePattern]) =>
      categoryPattern.test(usdaCategory) && namePattern.test(name),
  );
  if (nameRule) return nameRule[2];
  return CATEGORY_PATTERNS.find(([pattern]) => pattern.test(usdaCategory))?.[1] ?? null;
}
