import { HIGH_SODIUM_MG } from './servings';
import type { UsdaRecordWithSodium } from './usdaRecord';

const DIVISIBLE_QUANTITY = /^1 (?=(link|cup)\b)/;
const PRESERVED_NAME = /\b(salted|pickled)\b/;
const MIN_EXPECTED_WEIGHT_RATIO = 3;

/**
 * Returns a quarter if the only portion of `record` is a link or cup above
 * HIGH_SODIUM_MG that is several times `expectedGrams` (a 370 g kielbasa) or salt-preserved.
 */
export function getDefaultQuantity(
  record: UsdaRecordWithSodium,
  expectedGrams: number,
): number | undefined {
  const [portion, ...otherPortions] = record.portions;
  if (!portion || otherPortions.length > 0) return undefined;

  const { description, grams } = portion;
  const isOversized =
    DIVISIBLE_QUANTITY.test(description) &&
    (grams >= expectedGrams * MIN_EXPECTED_WEIGHT_RATIO ||
      PRESERVED_NAME.test(record.description)) &&
    (record.sodiumMgPer100g * grams) / 100 > HIGH_SODIUM_MG;
  return isOversized ? 0.25 : undefined;
}
