import type { Serving } from '@/domain/bundledFood';
import { MAX_SERVING_MG } from '@/domain/limits';

import { formatHouseholdVolume } from './householdVolume';
import { rewordPortion } from './rewording';
import type { UsdaPortion, UsdaRecord } from './usdaRecord';

const TYPICAL_PORTION_PREFIX = 'Quantity not specified';
/** Guideline amounts are for survey coders ("per fl oz of beverage"); "0 cup" is a data error. */
const UNUSABLE_DESCRIPTION = /guideline amount|^0 /i;

/** Above this value, a cup, can, package or link of an ingredient counts as several servings. */
export const HIGH_SODIUM_MG = 1500;

function isTypicalPortion(portion: UsdaPortion): boolean {
  return portion.description.startsWith(TYPICAL_PORTION_PREFIX);
}

/** Returns the weight that the survey assumes when a respondent gives no quantity. */
export function getTypicalGrams(record: UsdaRecord): number | undefined {
  return record.portions.find((portion) => isTypicalPortion(portion) && portion.grams > 0)?.grams;
}

/** Returns the usable servings in USDA's order, each with a text that is unique in the record. */
export function listServings(record: UsdaRecord): Serving[] {
  const { portions, sodiumMgPer100g } = record;
  if (sodiumMgPer100g === undefined) return [];

  const usablePortions = portions.filter(
    ({ description, grams }) => grams > 0 && !UNUSABLE_DESCRIPTION.test(description),
  );
  const namedWeights = usablePortions
    .filter((portion) => !isTypicalPortion(portion))
    .map((portion) => portion.grams);

  return usablePortions
    .filter((portion) => !(isTypicalPortion(portion) && namedWeights.includes(portion.grams)))
    .map((portion) => ({
      servingText: formatServingText(portion, record),
      servingGrams: portion.grams,
      sodiumMgPerServing: Math.round((sodiumMgPer100g * portion.grams) / 100),
    }))
    .filter((serving) => serving.sodiumMgPerServing <= MAX_SERVING_MG)
    .filter(
      (serving, index, servings) =>
        servings.findIndex((other) => other.servingText === serving.servingText) === index,
    );
}

function formatServingText(portion: UsdaPortion, record: UsdaRecord): string {
  const { description, grams } = portion;
  const label = rewordPortion(description);
  const weight = `${grams.toLocaleString('en-US', { maximumFractionDigits: grams < 10 ? 2 : 0 })} g`;
  const volume = isTypicalPortion(portion) ? formatHouseholdVolume(record, grams) : undefined;
  const size = volume ? `${volume}, ${weight}` : weight;
  return label.endsWith(')') ? `${label.slice(0, -1)}, ${size})` : `${label} (${size})`;
}
