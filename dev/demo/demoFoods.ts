import { createServingDraft, parseAmountInput } from '@/domain/amounts/amountInput';
import type { EntryDraft, Multiplier } from '@/domain/entry';
import type { Food } from '@/domain/food';
import type { FoodCategory } from '@/domain/foodCategory';
import type { Product } from '@/domain/product';
import { createIngredient, createRecipeFields } from '@/domain/recipe';
import { createUserFood, type UserFood } from '@/domain/userFood';
import { findBundledFood, listFoodForms, loadFoodCatalog } from '@/services/foodSearch';

const FDC_IDS = {
  almonds: 2707489,
  apple: 2709215,
  bacon: 2705887,
  bagel: 2707684,
  bakedPotato: 2709524,
  banana: 2709224,
  blueberries: 2709275,
  broccoli: 2709645,
  broth: 2707132,
  burritoBowl: 2708563,
  carrots: 2709660,
  celery: 2709778,
  cheddar: 2705709,
  chickenBreast: 2705956,
  chickenMeat: 171054,
  chickenSoup: 2709149,
  chili: 2706375,
  coffee: 2710375,
  cookie: 2707909,
  creamCheese: 2705760,
  egg: 2707154,
  granola: 2708461,
  greens: 2709792,
  guacamole: 2709307,
  hamSandwich: 2706965,
  hummus: 2707402,
  italianDressing: 2710203,
  loMein: 2708803,
  lowSodiumBroth: 171609,
  milk: 2705386,
  oatmeal: 2708383,
  orange: 2709171,
  pasta: 2708838,
  peanutButter: 2707537,
  pickle: 2710078,
  pretzels: 2708249,
  rice: 2708408,
  salmon: 2706286,
  salt: 173468,
  saltines: 2708167,
  tea: 2710488,
  toast: 2707710,
  tortillaChips: 2708202,
  tunaSandwich: 2707036,
  turkeySandwich: 2706983,
  whiteBread: 2707598,
  yogurt: 2705424,
};

export const FOOD_CREATED_AT = new Date('2015-01-01T12:00:00.000Z');

/** A copy of a record of the product file, which the demo diaries do not open. */
const CEREAL: Product = {
  id: 'b-2517161',
  fdcId: 2517161,
  brand: 'Cheerios',
  name: 'Cereal',
  category: 'Grains & cereal',
  servingText: '3/4 cup, for toddlers (20 g)',
  servingSize: 20,
  sodiumMgPer100: 487,
  labelYear: 2019,
};

const HOME_SOUP_FIELDS = createRecipeFields('Chicken soup', 'Soups', {
  servingCount: 6,
  ingredients: (
    [
      ['salt', '¼', '1 tsp'],
      ['lowSodiumBroth', '8', '1 cup'],
      ['chickenMeat', '16', '1 oz'],
      ['carrots', '3', '1 regular carrot'],
      ['celery', '2', '1 stalk'],
    ] as const
  ).map(([key, quantityText, unitText]) =>
    createIngredient(createAmountDraft(getBundledFood(key), quantityText, unitText)),
  ),
});

/** Foods that a demo user typed in. Their values are examples, not USDA's. */
const USER_FOODS = {
  homeSoup: createUserFood('demo-home-soup', HOME_SOUP_FIELDS, FOOD_CREATED_AT),
  lentilSoup: buildUserFood('lentil-soup', "Mom's lentil soup", 'Soups', '1 bowl', 340),
  saltTablet: buildUserFood('salt-tablet', 'Salt tablet', 'Salt & spices', '1 tablet (1 g)', 400),
  electrolytes: buildUserFood('electrolytes', 'Electrolyte drink', 'Drinks', '1 sachet', 1000),
  longName: buildUserFood(
    'long-name',
    "Grandmother's slow-cooked New Year's Day ham hock and black-eyed pea stew, spicy",
    'Meals',
    '1 very large bowl with cornbread on side',
    4850,
  ),
};

type FoodKey = keyof typeof FDC_IDS | keyof typeof USER_FOODS | 'cereal';

/** A food at its default serving, with a multiplier, or with a quantity and a unit. */
export type Portion =
  FoodKey | [FoodKey, Multiplier] | [FoodKey, quantityText: string, unitText: string];

export const DEMO_USER_FOODS = Object.values(USER_FOODS);

export function createPortionDraft(portion: Portion): EntryDraft {
  const amount: Exclude<Portion, string> = typeof portion === 'string' ? [portion, 1] : portion;
  const food = getFood(amount[0]);
  if (amount.length === 3) return createAmountDraft(food, amount[1], amount[2]);
  const [form] = listFoodForms(food);
  return createServingDraft(form, form.servings[0], amount[1]);
}

function getFood(key: FoodKey): Food {
  if (key === 'cereal') return CEREAL;
  return isUserFoodKey(key) ? USER_FOODS[key] : getBundledFood(key);
}

function getBundledFood(key: keyof typeof FDC_IDS): Food {
  const food = findBundledFood(loadFoodCatalog(), FDC_IDS[key]);
  if (!food) throw new Error(`The catalog has no food for key=${key}`);
  return food;
}

function createAmountDraft(food: Food, quantityText: string, unitText: string): EntryDraft {
  const result = parseAmountInput(listFoodForms(food), {
    foodId: food.id,
    quantityText,
    unitText,
    multiplier: 1,
  });
  if (!result.isValid)
    throw new Error(`quantityText=${quantityText} is not valid for foodId=${food.id}`);
  return result.draft;
}

function isUserFoodKey(key: FoodKey): key is keyof typeof USER_FOODS {
  return key in USER_FOODS;
}

function buildUserFood(
  id: string,
  name: string,
  category: FoodCategory,
  servingText: string,
  sodiumMgPerServing: number,
): UserFood {
  const fields = { name, category, servingText, sodiumMgPerServing };
  return createUserFood(`demo-${id}`, fields, FOOD_CREATED_AT);
}
