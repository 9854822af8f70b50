import type { Serving } from '@/domain/bundledFood';

import { TYPICAL_AMOUNT_LABEL } from './rewording';
import { scoreFit } from './servingFit';
import { getTypicalGrams } from './servings';
import type { UsdaRecord } from './usdaRecord';

/** How readily a person picks each kind of unit. The first pattern that matches applies. */
const UNIT_SCORES: [pattern: RegExp, score: number][] = [
  [/(cubic|surface|linear) inch/i, -9],
  [/^1 (roast|quart|liter|recipe)\b|^[\d/.]+ lb|from 1 lb/, -9],
  [/^1 (?!piece|slice).*\bpizza \(|^1 (pie|cake)\b.*across/, -6],
  [
    /^1 fl oz|^1\/2 pie\b|^20 pieces|as prepared|^1 oz,? (raw|dry)|crust not eaten|100 calorie|school|child/,
    -3,
  ],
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
const TYPICAL_WEIGHT_BONUS = 2;
const TYPICAL_WEIGHT_TOLERANCE = 0.06;
/** Subtracted each time that a serving halves or doubles the expected weight. */
const WEIGHT_DOUBLING_PENALTY = 1.2;

/** Geometric measures, yields, pounds and whole items that serve many. */
const UNUSUAL_UNIT =
  /(cubic|surface|linear) inch|as prepared|\(from |^1 oz,? (raw|dry)|\blbs?\b|^1 (\w+ )?loaf|^1 (roast|quart|gallon|recipe)\b|^1 (\w+ )?(pie|cake)\b.*(across|diameter)|^1 (small|medium|large|extra.large) (pizza|pot) \(/;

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

function scoreServing(serving: Serving, record: UsdaRecord, expectedGrams: number): number {
  return (
    scoreUnit(serving, record) +
    scoreFit(serving, record) +
    scoreWeight(serving, record, expectedGrams)
  );
}

/** Picks an everyday unit near `expectedGrams` from `servings`, which must not be empty. */
export function selectDefaultServing(
  servings: Serving[],
  record: UsdaRecord,
  expectedGrams: number,
): Serving {
  return servings.reduce((best, serving) =>
    scoreServing(serving, record, expectedGrams) > scoreServing(best, record, expectedGrams)
      ? serving
      : best,
  );
}

/** Returns `servings` by descending score, with those that match UNUSUAL_UNIT last. */
export function sortServings(
  servings: Serving[],
  record: UsdaRecord,
  expectedGrams: number,
): Serving[] {
  const getUnusualRank = ({ servingText }: Serving) => Number(UNUSUAL_UNIT.test(servingText));
  return [...servings].sort(
    (first, second) =>
      getUnusualRank(first) - getUnusualRank(second) ||
      scoreServing(second, record, expectedGrams) - scoreServing(first, record, expectedGrams),
  );
}
