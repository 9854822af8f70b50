import type { Serving } from '@/domain/bundledFood';

import { getTypicalGrams } from './servings';
import type { UsdaRecord } from './usdaRecord';

/** How readily a person picks each kind of unit. The first pattern that matches applies. */
const UNIT_SCORES: [pattern: RegExp, score: number][] = [
  [/(cubic|surface|linear) inch|^1 (lb|roast|quart|recipe)\b|from 1 lb|^(skin|topping) /i, -9],
  [/^1 (personal size|small|medium|large|extra-large) pizza/, -6],
  [/^1 fl oz|as prepared|^1 oz,? (raw|dry)|crust not eaten|100 calorie|school|child/, -3],
  [/^1 cup,? (melted|mashed|crushed|pureed|whipped|ice)/, -1],
  [/\b(medium|regular)\b(?! (single|microwave|pot))/, 3],
  [/^1 (egg|serving|piece \(\d+ g)/, 3],
  [/mini|bite size|extra.large|snack.size|king size|sharing|package|container|pouch|sleeve/, 0],
  [/\b(small|large|thin|thick|bag|packet|box)\b/, 0.75],
  [/^(1 (cup|tablespoon|tbsp|teaspoon|tsp|can|glass|slice)|3 oz)\b/, 2.5],
];
const OTHER_UNIT_SCORE = 2;
const TYPICAL_AMOUNT_SCORE = 1;
const HANDFUL_TYPICAL_AMOUNT_SCORE = 4;
const TYPICAL_WEIGHT_BONUS = 2;
const TYPICAL_WEIGHT_TOLERANCE = 0.04;
/** Subtracted each time that a serving halves or doubles the expected weight. */
const WEIGHT_DOUBLING_PENALTY = 1.2;

/** WWEIA's nuggets, nuts, chips, popcorn, pretzels, crackers, dried fruit and fries. */
const HANDFUL_CATEGORY_IDS = [2204, 2804, 5002, 5004, 5006, 5008, 5202, 5204, 6016, 6804];

function scoreUnit({ servingText }: Serving, record: UsdaRecord): number {
  if (servingText.startsWith('Typical amount')) {
    const isEatenByHandful =
      HANDFUL_CATEGORY_IDS.includes(record.categoryId) && !/butter|paste/.test(record.description);
    return isEatenByHandful ? HANDFUL_TYPICAL_AMOUNT_SCORE : TYPICAL_AMOUNT_SCORE;
  }
  return UNIT_SCORES.find(([pattern]) => pattern.test(servingText))?.[1] ?? OTHER_UNIT_SCORE;
}

function scoreWeight(serving: Serving, record: UsdaRecord, expectedGrams: number): number {
  const weightRatio = serving.servingGrams / expectedGrams;
  const isNamedTypicalWeight =
    getTypicalGrams(record) !== undefined &&
    !serving.servingText.startsWith('Typical amount') &&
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
    scoreUnit(serving, record) + scoreWeight(serving, record, expectedGrams);
  return servings.reduce((best, serving) =>
    scoreServing(serving) > scoreServing(best) ? serving : best,
  );
}
