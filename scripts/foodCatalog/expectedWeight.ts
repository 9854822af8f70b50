import { splitWords } from '@/domain/words';

import { getFoodCategory } from './categories';
import { selectDefaultServing } from './defaultServing';
import { groupBy } from '../support/groupBy';
import { getTypicalGrams, listServings } from './servings';
import type { UnsaltedPair } from './unsaltedPairs';
import type { UsdaRecord } from './usdaRecord';

/** The survey has no salt or ground spices, and its herbs are weighed by the sprig. */
const SEASONING_GRAMS = 1;
const FALLBACK_GRAMS = 100;
const KIND_SEGMENT_COUNT = 3;

/** "Pork, cured, bacon, baked" gives Meat/pork, Meat/cured, Meat/bacon: least specific first. */
function listKindKeys(record: UsdaRecord): string[] {
  return record.description
    .split(',', KIND_SEGMENT_COUNT)
    .map((segment) => (splitWords(segment)[0] ?? '').replace(/e?s$|e$/, ''))
    .map((stem) => `${getFoodCategory(record)}/${stem}`);
}

function calculateMedianWeights(records: UsdaRecord[], getKey: (record: UsdaRecord) => string) {
  const medians = new Map<string, number | undefined>();
  for (const [key, group] of groupBy(records, getKey)) {
    const weights = group
      .flatMap((record) => getTypicalGrams(record) ?? [])
      .sort((first, second) => first - second);
    medians.set(key, weights[Math.floor(weights.length / 2)]);
  }
  return medians;
}

/**
 * Returns a function that gives the weight in which a food is usually eaten. SR Legacy has no
 * typical weights, so a record uses that of its salted form, or else the median of similar
 * Survey foods. The weight only chooses among published servings and is never shown.
 */
export function createWeightEstimator(
  records: UsdaRecord[],
  unsaltedPairs: UnsaltedPair[],
): (record: UsdaRecord) => number {
  const recordByFdcId = new Map(records.map((record) => [record.fdcId, record]));
  const medianByKind = calculateMedianWeights(records, (record) => listKindKeys(record)[0] ?? '');
  const medianByCategory = calculateMedianWeights(records, getFoodCategory);

  return function estimateGrams(record): number {
    const saltedFdcId = unsaltedPairs.find(([, fdcId]) => fdcId === record.fdcId)?.[0];
    const saltedRecord = saltedFdcId && recordByFdcId.get(saltedFdcId);
    if (saltedRecord && record.dataset === 'srLegacy') {
      const servings = listServings(saltedRecord);
      return selectDefaultServing(servings, saltedRecord, estimateGrams(saltedRecord)).servingGrams;
    }

    const category = getFoodCategory(record);
    return (
      getTypicalGrams(record) ??
      listKindKeys(record)
        .map((key) => medianByKind.get(key))
        .findLast(Boolean) ??
      (category === 'Salt & spices' ? SEASONING_GRAMS : medianByCategory.get(category)) ??
      FALLBACK_GRAMS
    );
  };
}
