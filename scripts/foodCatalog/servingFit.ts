import type { Serving } from '@/domain/bundledFood';
import type { FoodCategory } from '@/domain/foodCategory';
import { listInflections, splitWords } from '@/domain/words';

import { getFoodCategory } from './categories';
import { HIGH_SODIUM_MG } from './servings';
import type { UsdaRecord } from './usdaRecord';

interface Candidate extends Serving, Pick<UsdaRecord, 'description' | 'categoryId'> {
  category: FoodCategory;
  /** The first word of `description`. */
  foodWord: string;
}

const STRONG_PENALTY = -6;
const PENALTY = -2;
const OWN_UNIT_BONUS = 1.75;
const STRONG_BONUS = 6;

/** WWEIA's egg rolls, dumplings and sushi. */
const FINGER_FOOD_CATEGORY_ID = 3406;
const RAMEN_CATEGORY_ID = 3808;
const DISH_CATEGORIES: FoodCategory[] = ['Meals', 'Soups', 'Sandwiches'];
const WHOLE_CUP = /^1 cup\b/;
const CONCENTRATE_NAME = /canned, condensed|dry,? mix/;
const RECONSTITUTED_NAME = /\bprepared\b/;

/** Each rule scores one kind of unit for one kind of food. The scores of all matches are summed. */
const FIT_RULES: [score: number, matches: (candidate: Candidate) => boolean][] = [
  // A bulk measure of a salty ingredient, such as a can of anchovies, is several servings.
  [
    STRONG_PENALTY,
    ({ servingText, sodiumMgPerServing, category }) =>
      /^(1 (cup|can|package)|Typical amount)\b/.test(servingText) &&
      sodiumMgPerServing > HIGH_SODIUM_MG &&
      !DISH_CATEGORIES.includes(category),
  ],
  // Condiments and fats are measured by the spoon or the packet.
  [
    STRONG_PENALTY,
    ({ servingText, description, category }) =>
      WHOLE_CUP.test(servingText) &&
      category === 'Sauces & fats' &&
      /^(margarine|shortening|oil|fat|salad dressing|mayonnaise)|\b(chili|hot) sauce/i.test(
        description,
      ),
  ],
  // Salt-preserved fish is eaten by the ounce.
  [
    STRONG_BONUS,
    ({ servingText, description }) =>
      servingText.startsWith('1 oz') && /dried and salted/.test(description),
  ],
  // Finger foods are counted.
  [
    STRONG_PENALTY,
    ({ servingText, description, categoryId }) =>
      /^(1 cup|Typical amount)/.test(servingText) &&
      (categoryId === FINGER_FOOD_CATEGORY_ID || /croquette|^Meatballs|^Radish$/.test(description)),
  ],
  // Ramen is eaten by the container.
  [
    STRONG_BONUS,
    ({ servingText, categoryId }) =>
      categoryId === RAMEN_CATEGORY_ID && servingText.includes('container'),
  ],
  // A can or package of a concentrate makes several servings.
  [
    STRONG_BONUS,
    ({ servingText, description }) =>
      CONCENTRATE_NAME.test(description) &&
      !RECONSTITUTED_NAME.test(description) &&
      /^(1\/2 cup|1\/\d+ package|1 serving|1 packet \(6 fl oz)/.test(servingText),
  ],
  // A brand's size applies only to a record that names the brand.
  [
    PENALTY,
    ({ servingText, description }) => {
      const brand = /^1 ([A-Z]\w+)/.exec(servingText)?.[1];
      return brand !== undefined && !description.includes(brand);
    },
  ],
  // A spoonful of a cooked food is no portion.
  [
    PENALTY,
    ({ servingText, description }) =>
      servingText.startsWith('1 tbsp') && /\b(cooked|boiled|prepared)\b/.test(description),
  ],
  // Meat and fish are served by the piece or by weight.
  [
    PENALTY,
    ({ servingText, category }) =>
      WHOLE_CUP.test(servingText) && ['Meat', 'Seafood'].includes(category),
  ],
  // Bread, pie and cake are sliced.
  [
    PENALTY,
    ({ servingText, description }) =>
      WHOLE_CUP.test(servingText) && /^(Bread|Pie|Cake),(?!.*(stuffing|crumbs))/.test(description),
  ],
  // A mashed food is no longer counted.
  [
    STRONG_PENALTY,
    ({ servingText, description, foodWord }) =>
      servingText.startsWith(`1 ${foodWord}`) && /\bmashed\b/.test(description),
  ],
  // A drink is served by the glass or the container.
  [
    PENALTY,
    ({ servingText, category }) => servingText.startsWith('1 fl oz') && category === 'Drinks',
  ],
  // The unit is the food itself: "1 egg", "1 medium cookie".
  [
    OWN_UNIT_BONUS,
    ({ servingText, foodWord }) => {
      const unit = /^1 (?:medium |regular |frozen )?(\w+) \(/.exec(servingText)?.[1] ?? '';
      return listInflections(foodWord).includes(unit);
    },
  ],
];

/** Returns how well the unit of `serving` suits the food of `record`; 0 is neutral. */
export function scoreFit(serving: Serving, record: UsdaRecord): number {
  const { description, categoryId } = record;
  const [foodWord = ''] = splitWords(description);
  const candidate = {
    ...serving,
    description,
    categoryId,
    foodWord,
    category: getFoodCategory(record),
  };
  return FIT_RULES.reduce((sum, [score, matches]) => (matches(candidate) ? sum + score : sum), 0);
}
