import { getFoodCategory } from './categories';
import { groupBy } from './groupBy';
import { getTypicalGrams } from './servings';
import type { UsdaRecord } from './usdaRecord';

/** The survey has no salt or ground spices, and its herbs are weighed by the sprig. */
const SEASONING_GRAMS = 1;
const FALLBACK_GRAMS = 100;

function getKindKey(record: UsdaRecord): string {
  const firstWord = record.description.toLowerCase().split(/\W/)[0] ?? '';
  return `${getFoodCategory(record)}/${firstWord.replace(/e?s$|e$/, '')}`;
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
 * typical weights, so its records borrow the median of similar Survey foods. The weight only
 * chooses among published servings and is never shown.
 */
export function createWeightEstimator(records: UsdaRecord[]): (record: UsdaRecord) => number {
  const medianByKind = calculateMedianWeights(records, getKindKey);
  const medianByCategory = calculateMedianWeights(records, getFoodCategory);

  return (record) => {
    const category = getFoodCategory(record);
    return (
      getTypicalGrams(record) ??
      medianByKind.get(getKindKey(record)) ??
      (category === 'Salt & spices' ? SEASONING_GRAMS : medianByCategory.get(category)) ??
      FALLBACK_GRAMS
    );
  };
}
