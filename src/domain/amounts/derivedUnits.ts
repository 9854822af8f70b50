import type { FoodUnit } from './amount';
import {
  appendSize,
  GRAMS_PER_MEASURE,
  isVolumeMeasure,
  isWeightMeasure,
  MILLILITRES_PER_MEASURE,
  parseUnitText,
  type Measure,
  type VolumeMeasure,
} from './unitText';

/** The weight of such a serving is not that of its volume of the food as eaten. */
const INDIRECT_VOLUME_PATTERN = /\bdry\b|yield|as prepared|with ice|in shell|unpopped|Typical/;
const VOLUME_NOTE_PATTERN = /^([\d.]+) fl oz$/;
const SINGULAR_ENDINGS: [plural: RegExp, singular: string][] = [
  [/(ch|sh|x|to|ss)es$/, '$1'],
  [/([rtdmv])ies$/, '$1y'],
  [/(lea|hal|loa)ves$/, '$1f'],
  [/s$/, ''],
];
const WEIGHT_TOLERANCE = 0.02;

/** Returns `servings`, then every unit that follows from them. No density is assumed. */
export function listUnits(servings: FoodUnit[]): FoodUnit[] {
  const units = [
    ...servings,
    ...servings.flatMap(deriveSinglePiece),
    ...deriveWeights(servings),
    ...deriveVolumes(servings),
  ];
  return units.filter(
    ({ text }, index) => units.findIndex((other) => other.text === text) === index,
  );
}

/** A unit whose weight has since been added or changed is found by its count and name. */
export function findUnit(servings: FoodUnit[], unitText: string): FoodUnit | undefined {
  const hasText = ({ text }: FoodUnit) => text === unitText;
  const serving = servings.find(hasText);
  if (serving) return serving;
  const { count, name } = parseUnitText(unitText);
  const units = listUnits(servings);
  return (
    units.find(hasText) ??
    units.find(({ text }) => {
      const other = parseUnitText(text);
      return other.count === count && other.name === name;
    })
  );
}

/** Returns the measure of which `unit` is exactly one, as "1 cup, cooked" is and "1 oz, dry" is not. */
export function getUnitMeasure(unit: FoodUnit): Measure | null {
  const { count, measure } = parseUnitText(unit.text);
  if (count !== 1) return null;
  if (!isWeightMeasure(measure)) return INDIRECT_VOLUME_PATTERN.test(unit.text) ? null : measure;
  const grams = GRAMS_PER_MEASURE[measure];
  return Math.abs((unit.size ?? grams) / grams - 1) <= WEIGHT_TOLERANCE ? measure : null;
}

/** Returns a serving that is known only by its text, with the weight that the text states. */
export function createUnit(text: string, sodiumMg: number): FoodUnit {
  const { count, measure, qualifier, size } = parseUnitText(text);
  const isPlainWeight = isWeightMeasure(measure) && qualifier === '';
  const plainSize = isPlainWeight
    ? count * GRAMS_PER_MEASURE[measure]
    : measure === 'ml'
      ? count
      : null;
  return { text, sodiumMg, size: size ?? plainSize };
}

function scaleUnit(
  { sodiumMg, size }: FoodUnit,
  factor: number,
  name: string,
  sizeUnit: string,
): FoodUnit {
  const scaledSize = size && size * factor;
  const repeatsSize = name === sizeUnit || name === 'g or ml';
  return {
    text: appendSize(`1 ${name}`, repeatsSize ? null : scaledSize, sizeUnit),
    sodiumMg: sodiumMg * factor,
    size: scaledSize,
  };
}

/** "2 slices (57 g)" gives "1 slice (28.5 g)", and "½ can" gives "1 can". */
export function deriveSinglePiece(serving: FoodUnit): FoodUnit[] {
  const { count, name, measure, sizeUnit } = parseUnitText(serving.text);
  if (measure === null && count < 1) return [scaleUnit(serving, 1 / count, name, sizeUnit)];
  const plural = /^[^,]*/.exec(name)![0];
  if (measure !== null || count <= 1 || !/[^s]s$/.test(plural) || /s\W/.test(plural)) return [];
  const [pattern, ending] = SINGULAR_ENDINGS.find(([candidate]) => candidate.test(plural))!;
  const singularName = plural.replace(pattern, ending) + name.slice(plural.length);
  return [scaleUnit(serving, 1 / count, singularName, sizeUnit)];
}

function deriveWeights(servings: FoodUnit[]): FoodUnit[] {
  const serving = servings.find(({ text, size }) => size && parseUnitText(text).sizeUnit === 'g');
  if (!serving) return [];
  const gramMeasure = parseUnitText(serving.text).measure === 'g or ml' ? 'g or ml' : 'g';
  const publishedMeasures = servings.map(getUnitMeasure);
  return ([gramMeasure, 'oz'] as const)
    .filter((measure) => !publishedMeasures.includes(measure))
    .map((measure) => ({
      ...scaleUnit(serving, GRAMS_PER_MEASURE[measure] / serving.size!, measure, 'g'),
      size: GRAMS_PER_MEASURE[measure],
    }));
}

/** Each measure comes from the published volume that is nearest to it. */
function deriveVolumes(servings: FoodUnit[]): FoodUnit[] {
  const volumes = servings.flatMap(listPublishedVolumes);
  const publishedMeasures = servings.map(getUnitMeasure);
  return (Object.keys(MILLILITRES_PER_MEASURE) as VolumeMeasure[])
    .filter((measure) => volumes.length > 0 && !publishedMeasures.includes(measure))
    .map((measure) => {
      const millilitres = MILLILITRES_PER_MEASURE[measure];
      const getDistance = (volume: PublishedVolume) =>
        Math.abs(Math.log(volume.millilitres / millilitres));
      const nearest = volumes.reduce((best, volume) =>
        getDistance(volume) < getDistance(best) ? volume : best,
      );
      const { serving, qualifier, sizeUnit } = nearest;
      // A label's own ml is exact, whereas its cup is 240 ml by law and 237 ml in the kitchen.
      const servingMillilitres =
        measure === 'ml' && sizeUnit === 'ml' ? serving.size! : nearest.millilitres;
      return scaleUnit(serving, millilitres / servingMillilitres, measure + qualifier, sizeUnit);
    });
}

interface PublishedVolume {
  serving: FoodUnit;
  millilitres: number;
  /** Such as ", chopped", on which the weight of a volume depends. */
  qualifier: string;
  sizeUnit: 'g' | 'ml';
}

function listPublishedVolumes(serving: FoodUnit): PublishedVolume[] {
  const { count, measure, qualifier, note, sizeUnit } = parseUnitText(serving.text);
  if (INDIRECT_VOLUME_PATTERN.test(serving.text)) return [];
  const volume = { serving, sizeUnit, qualifier: '' };
  if (isVolumeMeasure(measure)) {
    const millilitres = count * MILLILITRES_PER_MEASURE[measure];
    return [{ ...volume, millilitres, qualifier: qualifier.startsWith(',') ? qualifier : '' }];
  }
  if (sizeUnit === 'ml' && serving.size) return [{ ...volume, millilitres: serving.size }];
  const fluidOunces = Number(VOLUME_NOTE_PATTERN.exec(note ?? '')?.[1]);
  return fluidOunces
    ? [{ ...volume, millilitres: fluidOunces * MILLILITRES_PER_MEASURE['fl oz'] }]
    : [];
}
