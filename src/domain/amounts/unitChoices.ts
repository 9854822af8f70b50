import type { FoodCategory } from '@/domain/foodCategory';

import type { FoodUnit } from './amount';
import type { AmountInput } from './amountInput';
import { deriveSinglePiece, getUnitMeasure, listUnits } from './derivedUnits';
import type { LoggableFood } from './loggableFood';
import { isMetricMeasure, isWeightMeasure, parseUnitText } from './unitText';

const MAX_COMMON_SERVING_COUNT = 3;
const UNUSUAL_SERVING_PATTERN = /(cubic|surface) inch|as prepared|\blb\b/;
const LIQUID_CATEGORIES: (FoodCategory | null)[] = ['Drinks', 'Soups'];

export interface UnitChoice {
  unit: FoodUnit;
  label: string;
  /** False for a unit that is shown only on request. */
  isCommon: boolean;
}

/** Lists the servings that ½, 1 and 2 can multiply. */
export function listServingChoices({ servings }: LoggableFood): UnitChoice[] {
  const portions = servings.filter((unit) => !isMetricUnit(unit));
  return markCommonServings(portions.length > 0 ? portions : servings).map((choice) => ({
    ...choice,
    label: choice.unit.text,
  }));
}

/** Lists the units that a typed quantity can count. */
export function listUnitChoices({ servings, category }: LoggableFood): UnitChoice[] {
  // "3 oz" and "100 g" are left out, because 1 oz and 1 g are listed.
  const units = listUnits(servings).filter(({ text }) => {
    const { count, measure, qualifier } = parseUnitText(text);
    return count === 1 || !isWeightMeasure(measure) || qualifier !== '';
  });
  const isMeasure = (unit: FoodUnit) =>
    servings.includes(unit) ? isMetricUnit(unit) : getUnitMeasure(unit) !== null;
  const hasWeight = units.some((unit) => isWeightMeasure(getUnitMeasure(unit)));
  const isLiquid = LIQUID_CATEGORIES.includes(category) || !hasWeight;

  const measureChoices = units.filter(isMeasure).map((unit) => {
    const measure = getUnitMeasure(unit);
    return {
      unit,
      label: parseUnitText(unit.text).name,
      isCommon: isWeightMeasure(measure) || (isLiquid && (measure === 'ml' || measure === 'fl oz')),
    };
  });
  return [...markCommonServings(units.filter((unit) => !isMeasure(unit))), ...measureChoices];
}

export function isMetricUnit(unit: FoodUnit): boolean {
  return isMetricMeasure(getUnitMeasure(unit));
}

function markCommonServings(servings: FoodUnit[]): UnitChoice[] {
  const commonServings = servings.filter(
    ({ text }, index) => index === 0 || !UNUSUAL_SERVING_PATTERN.test(text),
  );
  // Hiding a single serving would save no space.
  const commonCount =
    MAX_COMMON_SERVING_COUNT +
    (commonServings.length === servings.length && servings.length === MAX_COMMON_SERVING_COUNT + 1
      ? 1
      : 0);
  return servings.map((unit) => ({
    unit,
    label: unit.text.replace(/^1 (?![\d¼-¾⅐-⅞])/, ''),
    isCommon: commonServings.slice(0, commonCount).includes(unit),
  }));
}

/** Switches `input` to ½, 1 or 2 servings, on the same unit if that is a serving. */
export function toServingInput(food: LoggableFood, input: AmountInput): AmountInput {
  return {
    ...input,
    quantityText: null,
    multiplier: 1,
    unitText: keepUnitText(listServingChoices(food), input),
  };
}

/** Switches `input` to a typed quantity, which counts grams for "100 g" and single ones for "19 pretzels". */
export function toOtherAmountInput(food: LoggableFood, input: AmountInput): AmountInput {
  const choices = listUnitChoices(food);
  const measure = parseUnitText(input.unitText).measure;
  const measureChoices = choices.filter(({ unit }) => getUnitMeasure(unit) === measure);
  const [piece] = food.servings
    .filter(({ text }) => text === input.unitText)
    .flatMap(deriveSinglePiece);
  return {
    ...input,
    quantityText: '',
    multiplier: 1,
    unitText: piece?.text ?? keepUnitText([...measureChoices, ...choices], input),
  };
}

function keepUnitText(choices: UnitChoice[], { unitText }: AmountInput): string {
  return choices.some(({ unit }) => unit.text === unitText) ? unitText : choices[0]!.unit.text;
}
