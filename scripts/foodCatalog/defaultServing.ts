import type { Serving } from '@/domain/bundledFood';
import { listInflections, splitWords } from '@/services/foodSearch/words';

import { getFoodCategory } from './categories';
import { TYPICAL_AMOUNT_LABEL } from './rewording';
import { getTypicalGrams } from './servings';
import type { UsdaRecord } from './usdaRecord';

/** How readily a person picks each kind of unit. The first pattern that matches applies. */
const UNIT_SCORES: [pattern: RegExp, score: number][] = [
  [/(cubic|surface|linear) inch/i, -9],
  [/^1 (roast|quart|liter|recipe)\b|^[\d/.]+ lb|from 1 lb/, -9],
  [/^1 (?!piece|slice).*\bpizza \(|^1 (pie|cake)\b.*across/, -6],
  [/^1 fl oz|as prepared|^1 oz,? (raw|dry)|crust not eaten|100 calorie|school|child/, -3],
  [/cup,? (melted|mashed|crushed|pureed|whipped|ice)|^1 mini|^1 bite size/, -1],
  [/single serving|^1 bottle|^1 \w+ drink|microwave bag/, 0.75],
  [/\b(medium|regular)\b|^1 (fruit|piece|serving) \(/, 3],
  [/extra.large|snack.size|king size|sharing|package|container|pouch|sleeve|^1 [A-Z]/, 0],
  [/\b(small|large|thin|thick|bag|packet|box|half|leaf|ring|sprig)\b/, 0.75],
  [/^(1 (cup|tbsp|tsp|can|glass|slice)|3 oz)\b/, 2.5],
];
const OTHER_UNIT_SCORE = 2;
const TYPICAL_AMOUNT_SCORE = 1;
const HANDFUL_TYPICAL_AMOUNT_SCORE = 4;
/** For a unit that is the food itself: "1 egg", "1 medium cookie". */
const OWN_UNIT_BONUS = 1.75;
const UNUSUAL_MEASURE_PENALTY = 2;
const TYPICAL_WEIGHT_BONUS = 2;
const TYPICAL_WEIGHT_TOLERANCE = 0.06;
/** Subtracted each time that a serving halves or doubles the expected weight. */
const WEIGHT_DOUBLING_PENALTY = 1.2;

/** WWEIA's nuggets, nuts, chips, popcorn, pretzels, crackers, dried fruit, fries and olives. */
const HANDFUL_CATEGORY_IDS = [2204, 2804, 5002, 5004, 5006, 5008, 5202, 5204, 6016, 6804, 8408];

function scoreUnit({ servingText }: Serving, record: UsdaRecord): number {
  if (servingText.startsWith(TYPICAL_AMOUNT_LABEL)) {
    const isEatenByHandful =
      HANDFUL_CATEGORY_IDS.includes(record.categoryId) && !/butter|paste/.test(record.description);
    return isEatenByHandful ? HANDFUL_TYPICAL_AMOUNT_SCORE : TYPICAL_AMOUNT_SCORE;
  }
  return UNIT_SCORES.find(([pattern]) => pattern.test(servingText))?.[1] ?? OTHER_UNIT_SCORE;
}

function scoreFit({ servingText }: Serving, record: UsdaRecord): number {
  const [firstWord = ''] = splitWords(record.description);
  const unit = /^1 (?:medium |regular |frozen )?(\w+) \(/.exec(servingText)?.[1] ?? '';
  const isOwnUnit = listInflections(firstWord).includes(unit);
  const isSpoonOfCookedFood =
    servingText.startsWith('1 tbsp') && /\b(cooked|boiled|prepared)\b/.test(record.description);
  const isCupOfMeat =
    servingText.startsWith('1 cup') && ['Meat', 'Seafood'].includes(getFoodCategory(record));
  const isWholeUnitOfMashedFood =
    servingText.startsWith(`1 ${firstWord}`) && /\bmashed\b/.test(record.description);
  const isOunceOfDrink = servingText.startsWith('1 fl oz') && getFoodCategory(record) === 'Drinks';

  if (isSpoonOfCookedFood || isCupOfMeat || isWholeUnitOfMashedFood || isOunceOfDrink)
    return -UNUSUAL_MEASURE_PENALTY;
  return isOwnUnit ? OWN_UNIT_BONUS : 0;
}

function scoreWeight(serving: Serving, record: UsdaRecord, expectedGrams: number): number {
  const weightRatio = serving.servingGrams / expectedGrams;
  const isNamedTypicalWeight =
    getTypicalGrams(record) !== undefined &&
    !serving.servingText.startsWith(TYPICAL_AMOUNT_LABEL) &&
    Math.abs(weightRatio - 1) <= TYPICAL_WEIGHT_TOLERANCE;
  return isNamedTypicalWeight
    ? TYPICAL_WEIGHT_BONUS
    : -WEIGHT_DOUBLING_PENALTY * Math.abs(Math.log2(weightRatio));
}

/** Picks an everyday unit near `expectedGrams` from `servings`, which must not be empty. */
export function selectDefaultServing(
  servings: Serving[],
  record: UsdaRecord,
  expectedGrams: number,
): Serving {
  const scoreServing = (serving: Serving) =>
    scoreUnit(serving, record) +
    scoreFit(serving, record) +
    scoreWeight(serving, record, expectedGrams);
  return servings.reduce((best, serving) =>
    scoreServing(serving) > scoreServing(best) ? serving : best,
  );
}
