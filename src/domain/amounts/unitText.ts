import { formatSize } from '@/domain/amountText';
import { parseQuantity } from '@/domain/quantityInput';

export const GRAMS_PER_MEASURE = { 'g or ml': 1, g: 1, oz: 28.349523125, lb: 453.59237 };
/** US customary volumes, as USDA uses them. */
export const MILLILITRES_PER_MEASURE = {
  tsp: 4.92892159375,
  tbsp: 14.78676478125,
  cup: 236.5882365,
  'fl oz': 29.5735295625,
  ml: 1,
};

export type WeightMeasure = keyof typeof GRAMS_PER_MEASURE;
export type VolumeMeasure = keyof typeof MILLILITRES_PER_MEASURE;
export type Measure = WeightMeasure | VolumeMeasure;

/** The parts of a serving text such as "1 can, drained (12 fl oz, 360 g)". */
export interface UnitText {
  /** 1 if the text does not start with a number. */
  count: number;
  /** "can, drained" */
  name: string;
  /** The measure that `name` starts with, and the rest of `name`. */
  measure: Measure | null;
  qualifier: string;
  /** "12 fl oz" */
  note: string | null;
  size: number | null;
  sizeUnit: 'g' | 'ml';
}

const SIZE_PATTERN = /(?: ?\(|, )(\d[\d,]*(?:\.\d+)?) ?(g|ml)\)$/i;
const NOTE_PATTERN = / \(([^()]*)\)$/;
const COUNT_PATTERN = /^((?:\d+ )?\d+\/\d+|(?:\d+ ?)?[¼-¾⅐-⅞]|\d*\.?\d+)(?: |(?=g\b|ml\b|oz\b))/;
const MEASURE_PATTERN = /^(g or ml|g|ml|oz|lb|tsp|tbsp|fl oz|cup)s?(?=$|[, ])/i;

const CONTAINER_PATTERN = /^[^,]* (package|serving|glass|can|bottle|container|yields)\b/;
/** Matches a sum of measures, such as "1 lb 4 oz" and "1 tbsp + 1 tsp", which is counted as a whole. */
const SUM_PATTERN = /^\S+ ?(lb|oz|tbsp|cup)s? ?(\+|plus|and|&)? ?[\d¼-¾][\d/.]* ?(oz|tsp|tbsp)\b/i;
const THOUSANDS_SEPARATOR = /(?<=^[1-9][\d,]*),(?=\d{3})/g;

export function parseUnitText(text: string): UnitText {
  const sizeMatch = SIZE_PATTERN.exec(text);
  const body = text
    .replace(/^half (an? )?(?!and|&)/i, '½ ')
    .replace(SIZE_PATTERN, (suffix) => (suffix.startsWith(',') ? ')' : ''));
  const count = parseQuantity((!SUM_PATTERN.test(body) && COUNT_PATTERN.exec(body)?.[1]) || '');
  const name = (count.isValid ? body.replace(COUNT_PATTERN, '') : body).replace(NOTE_PATTERN, '');
  const size = parseQuantity(sizeMatch?.[1]!.replace(THOUSANDS_SEPARATOR, '') ?? '');
  // In "8 oz glass" the measure gives the size of a container, which is what is counted.
  const measureMatch = CONTAINER_PATTERN.test(name) ? null : MEASURE_PATTERN.exec(name);
  const measure = (measureMatch?.[1]!.toLowerCase() as Measure | undefined) ?? null;
  return {
    name,
    measure,
    count: count.isValid ? count.quantity : 1,
    qualifier: name.replace(MEASURE_PATTERN, ''),
    note: NOTE_PATTERN.exec(body)?.[1] ?? null,
    size: size.isValid ? size.quantity : null,
    sizeUnit: (sizeMatch?.[2]?.toLowerCase() ?? measure) === 'ml' ? 'ml' : 'g',
  };
}

export function isWeightMeasure(measure: Measure | null): measure is WeightMeasure {
  return measure !== null && measure in GRAMS_PER_MEASURE;
}

export function isMeasureName(name: string | null): boolean {
  return name !== null && (name in GRAMS_PER_MEASURE || name in MILLILITRES_PER_MEASURE);
}

export function isMetricMeasure(measure: Measure | null): boolean {
  return measure === 'g' || measure === 'ml' || measure === 'g or ml';
}

export function isVolumeMeasure(measure: Measure | null): measure is VolumeMeasure {
  return measure !== null && measure in MILLILITRES_PER_MEASURE;
}

/** Appends the parenthesis that holds `note` and the size, or nothing if there is neither. */
export function appendSize(
  text: string,
  size: number | null,
  sizeUnit: string,
  note: string | null = null,
): string {
  const details = [note, size !== null && `${formatSize(size)} ${sizeUnit}`]
    .filter(Boolean)
    .join(', ');
  return details ? `${text} (${details})` : text;
}
