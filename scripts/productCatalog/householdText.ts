import {
  GRAMS_PER_MEASURE,
  MILLILITRES_PER_MEASURE,
  parseUnitText,
} from '@/domain/amounts/unitText';

import type { BrandedRecord } from './readBrandedRecords';

const DEFAULT_TEXT = '1 serving';
const MAX_TEXT_LENGTH = 40;
const TODDLER_SERVING = /\bages? 1\b|\b1 ?- ?3 y|under 4\b|toddler/i;
const TODDLER_NOTE = 'for toddlers';
const COUNT_AND_UNIT = /^(\d+ \d+\/\d+|\d+\/\d+|\d*\.?\d+) ?(\p{L}[\p{L} ,'&-]*)/u;
const METRIC_UNIT = /^(g|gr|grm|gm|grams?|mg|ml|mlt|milliliters?|iu|none|null)\b/;

const REPLACEMENTS: [RegExp, string][] = [
  [/\|.*|\([^)]*\)?/g, ' '],
  [/\b(about|approx(imately)?|abt|per serving|per container|serving size)\b[.:]?|~/g, ' '],
  [/(\d)\u2044/g, '$1/'],
  [/(?<=\p{L})\./gu, ' '],
  [/\s+/g, ' '],
  [/^ /, ''],
  [/(?<=\d) ?(th|rd)\b/, ''],
  [/^(\d)-?(1\/[234]|2\/3|3\/4)(?!\d)/, '$1 $2'],
  [/(?<!\p{L})(oza|fl ?oz|(fl|fluid) ounces?|fluid oz)\b/gu, 'fl oz'],
  [/(?<!\p{L})(onz|ounces?)\b/gu, 'oz'],
  [/(?<!\p{L})(tablespoons?|tbsps|tbs|tbl|tblsp)\b/gu, 'tbsp'],
  [/(?<!\p{L})(teaspoons?|tsps)\b/gu, 'tsp'],
  [/(?<!\p{L})pc(s?)\b/gu, 'piece$1'],
  [/(?<!\p{L})pkg\b/gu, 'package'],
];

const FRACTIONS = [
  [1, 2],
  [1, 3],
  [2, 3],
  [1, 4],
  [3, 4],
  [1, 5],
  [1, 6],
  [1, 8],
  [1, 10],
  [1, 12],
  [1, 16],
].map(([numerator, denominator]) => ({
  text: `${numerator}/${denominator}`,
  value: numerator! / denominator!,
}));

type ServingFields = Pick<BrandedRecord, 'householdText' | 'servingSize' | 'sizeUnit'>;

export function isToddlerServing({ householdText }: ServingFields): boolean {
  return TODDLER_SERVING.test(householdText);
}

/** Returns a count and a unit without the metric size, such as "1 1/4 cup", or "1 serving". */
export function normalizeHouseholdText(serving: ServingFields): string {
  const normalizedText = REPLACEMENTS.reduce(
    (text, [pattern, replacement]) => text.replace(pattern, replacement),
    serving.householdText
      .toLowerCase()
      .replace(/½/g, ' 1/2')
      .replace(/¼/g, ' 1/4')
      .replace(/¾/g, ' 3/4'),
  );
  const [, count = '', words = ''] = COUNT_AND_UNIT.exec(normalizedText) ?? [];
  const unit = words.replace(/((^|[ ,&-]+)(makes|or|and|with|of|to|x))*[ ,&-]*$/, '');
  const text = `${formatCount(count, unit)} ${unit}`;
  const isReadable =
    unit.length > 1 &&
    !METRIC_UNIT.test(unit) &&
    text.length <= MAX_TEXT_LENGTH &&
    isConsistentWithSize(text, serving);
  const result = isReadable ? text : DEFAULT_TEXT;
  return isToddlerServing(serving) ? `${result}, ${TODDLER_NOTE}` : result;
}

/** Writes "0.33" as "1/3", except for weights. */
function formatCount(count: string, unit: string): string {
  if (!count.includes('.')) return count;
  const value = Number(count);
  const fraction = FRACTIONS.find(
    (candidate) => Math.abs(candidate.value - (value % 1)) < candidate.value * 0.025,
  );
  if (!fraction || /^(fl )?oz\b/.test(unit)) return String(value);
  return value < 1 ? fraction.text : `${Math.floor(value)} ${fraction.text}`;
}

/** Other amounts are derived from the measure, so one that contradicts the size must not be kept. */
function isConsistentWithSize(text: string, { servingSize }: ServingFields): boolean {
  const { count, measure, name } = parseUnitText(text);
  // The parser leaves a count that it rejects in the name.
  if (/^\d/.test(name)) return false;
  if (measure === null) return true;
  const unitSize = { ...GRAMS_PER_MEASURE, ...MILLILITRES_PER_MEASURE }[measure];
  const ratio = servingSize / (count * unitSize);
  // The ratio of a spoon or cup is a density, from popcorn to honey.
  return /oz|lb/.test(measure) ? ratio > 0.7 && ratio < 1.45 : ratio > 0.015 && ratio < 2.5;
}
