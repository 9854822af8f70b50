import { getFoodCategory } from './categories';
import type { UsdaRecord } from './usdaRecord';

type Measure = [label: string, teaspoons: number];

/** Portions that give a record's weight by volume. The first that the record has applies. */
const VOLUME_PORTIONS: [pattern: RegExp, teaspoons: number][] = [
  [/^1 fl oz( \((no ice|NFS)\))?$/, 6],
  [/^1 tablespoon$/, 3],
  [/^1 teaspoon$/, 1],
  [/^1 cup$/, 48],
];

function listMultiples(unit: string, teaspoons: number, maxCount: number): Measure[] {
  return Array.from({ length: maxCount }, (_, index) => [
    `${index + 1} ${unit}`,
    (index + 1) * teaspoons,
  ]);
}

const SPOON_MEASURES: Measure[] = [
  ['1/2 tsp', 0.5],
  ...listMultiples('tbsp', 3, 3),
  ...listMultiples('tsp', 1, 4),
];
const DRINK_MEASURES = [...listMultiples('fl oz', 6, 32), ...SPOON_MEASURES];
const SAUCE_MEASURES: Measure[] = [...SPOON_MEASURES, ['1/4 cup', 12], ['1/2 cup', 24]];

/** WWEIA's cream and creamers, sugars and honey, and jams, syrups and toppings. */
const SPOONED_CATEGORY_IDS = [8008, 8802, 8806];
const MAX_EXACT_ERROR = 0.02;
const MAX_APPROXIMATE_ERROR = 0.12;

function listMeasures(record: UsdaRecord): Measure[] {
  const category = getFoodCategory(record);
  if (category === 'Sauces & fats' || SPOONED_CATEGORY_IDS.includes(record.categoryId)) {
    return SAUCE_MEASURES;
  }
  const isLiquid = record.portions.some(({ description }) => description.startsWith('1 fl oz'));
  return isLiquid ? DRINK_MEASURES : [];
}

function findGramsPerTeaspoon({ portions }: UsdaRecord): number | undefined {
  for (const [pattern, teaspoons] of VOLUME_PORTIONS) {
    const portion = portions.find(({ description }) => pattern.test(description));
    if (portion) return portion.grams / teaspoons;
  }
  return undefined;
}

/**
 * Returns `grams` of a drink or a sauce as a volume, such as "8 fl oz" or "about 2 tbsp", from the
 * record's own weight by volume. Returns undefined for other foods and when no measure is near.
 */
export function formatHouseholdVolume(record: UsdaRecord, grams: number): string | undefined {
  const gramsPerTeaspoon = findGramsPerTeaspoon(record);
  if (!gramsPerTeaspoon) return undefined;

  const [nearest] = listMeasures(record)
    .map(([label, teaspoons]) => ({
      label,
      relativeError: Math.abs((teaspoons * gramsPerTeaspoon) / grams - 1),
    }))
    .sort((first, second) => first.relativeError - second.relativeError);
  if (!nearest || nearest.relativeError > MAX_APPROXIMATE_ERROR) return undefined;
  return nearest.relativeError > MAX_EXACT_ERROR ? `about ${nearest.label}` : nearest.label;
}
