import type { FoodCategory } from '@/domain/foodCategory';
import { formatQuantity } from '@/domain/quantityInput';
import { listInflections, splitWords } from '@/domain/words';

import type { FoodUnit } from './amount';
import { getSelection, parseAmountInput, type AmountInput } from './amountInput';
import { deriveSinglePiece, getUnitMeasure, listUnits } from './derivedUnits';
import type { FoodForms, LoggableFood } from './loggableFood';
import type { SearchText } from './typedAmount';
import { MILLILITRES_PER_MEASURE, parseUnitText } from './unitText';

/** A serving with such a name holds many pieces. */
const BULK_PATTERN = /typical|serving|bag|package|container|bowl|inch|pot\b/i;

/** A count of a food that is served as "2 capsules" counts capsules. One of "11 chips" counts servings. */
const MAX_FEW_PIECE_COUNT = 4;
/** "1 onion" is a whole one, although its usual serving is a slice. */
const PRODUCE_CATEGORIES: (FoodCategory | null)[] = ['Vegetables', 'Fruit'];
const PILL_PATTERN = /\b(tablet|capsule|pill)s?\b/i;
const SLICE_PATTERN = /slice|ring|wedge/;

/** For a food that has no serving of the typed name. USDA calls a slice of pizza a piece. */
const UNIT_SYNONYMS: Partial<Record<string, string[]>> = {
  slice: ['piece', 'rasher'],
  rasher: ['slice'],
  can: ['tin'],
  tin: ['can'],
};
/** The pinch of a set of measuring spoons. */
const TEASPOONS_PER_PINCH = 1 / 16;

/** Returns `input` at the typed amount, or null if that is ambiguous, too large or in a unit that the food lacks. */
export function applyTypedAmount(
  forms: FoodForms,
  input: AmountInput,
  { foodText, amount, sizeWord }: SearchText,
): AmountInput | null {
  const { food } = getSelection(forms, input);
  const findSized = (units: FoodUnit[]) =>
    units.find(({ text }) => splitWords(text)[1] === sizeWord);
  if (!amount) {
    const serving = findSized(food.servings);
    return serving ? { ...input, unitText: serving.text, quantityText: null } : input;
  }
  if (amount.quantity === null) return null;

  const units =
    amount.unitName === null
      ? listCountedUnits(food, amount.quantity, foodText)
      : listNamedUnits(food, amount.unitName);
  const unit = findSized(units) ?? units[0];
  if (!unit && amount.unitName === 'pinch') {
    const teaspoons = { unitName: 'tsp', quantity: amount.quantity * TEASPOONS_PER_PINCH };
    return applyTypedAmount(forms, input, { foodText, sizeWord, amount: teaspoons });
  }
  if (!unit) return null;

  const isOneServing = amount.quantity === 1 && food.servings.includes(unit);
  const typedInput = {
    ...input,
    unitText: unit.text,
    quantityText: isOneServing ? null : formatQuantity(amount.quantity),
  };
  return parseAmountInput(forms, typedInput).isValid ? typedInput : null;
}

/** Returns the units that `unitName` can mean, best first. */
function listNamedUnits({ servings, category }: LoggableFood, unitName: string): FoodUnit[] {
  if (unitName === 'serving' || unitName === 'portion') return servings;
  const units = listUnits(servings);
  const selectMeasures = (...measures: string[]) =>
    measures.flatMap((measure) => units.filter((unit) => getUnitMeasure(unit) === measure));
  // Ounces of a drink are fluid ounces.
  if (unitName === 'oz')
    return category === 'Drinks' ? selectMeasures('fl oz', 'oz') : selectMeasures('oz', 'fl oz');
  if (unitName === 'g' || unitName === 'ml') return selectMeasures(unitName, 'g or ml');
  if (unitName in MILLILITRES_PER_MEASURE) return selectMeasures(unitName);

  const namedUnits = [unitName, ...(UNIT_SYNONYMS[unitName] ?? [])].flatMap((name) =>
    selectNamed(units, listInflections(name)),
  );
  return unitName === 'piece' ? [...namedUnits, ...units.filter(isPiece)] : namedUnits;
}

/** Returns the units that a number without a unit can count, best first. */
function listCountedUnits(
  { servings, category, source }: LoggableFood,
  quantity: number,
  foodText: string,
): FoodUnit[] {
  const [serving] = servings;
  const units = listUnits(servings);
  const pieces = units.filter(isPiece);
  const foodWords = splitWords(foodText);
  const namedPieces = selectNamed(pieces, foodWords.flatMap(listInflections));
  // "2 salt tablets" are not two dashes of salt.
  if (source === 'bundled' && PILL_PATTERN.test(foodText)) return namedPieces;

  const { count, measure } = parseUnitText(serving.text);
  const isFewPieces = measure === null && count > 1 && count <= MAX_FEW_PIECE_COUNT;
  const isSlicedProduce = PRODUCE_CATEGORIES.includes(category) && SLICE_PATTERN.test(serving.text);
  // "20 grapes" and "2 weetabix" must never become cups, whereas "2 coffee" counts servings.
  const isPlural = /[^s]s$/.test(foodWords.at(-1) ?? '');
  const isLiquid = category === 'Soups' || servings.some(({ text }) => text.includes('fl oz'));
  const isMeasuredSolid = source === 'bundled' && measure !== null && quantity > 1 && !isLiquid;
  const countsServings = category === 'Drinks' || !(isPlural || isMeasuredSolid);
  return [
    ...(isSlicedProduce ? selectNamed(units, ['whole']) : []),
    ...(isFewPieces ? deriveSinglePiece(serving) : []),
    ...(isPiece(serving) ? [serving] : []),
    ...namedPieces,
    ...(countsServings ? [serving] : []),
    ...pieces,
  ];
}

function isCountable({ text }: FoodUnit): boolean {
  const { count, measure } = parseUnitText(text);
  return count === 1 && measure === null;
}

function isPiece(unit: FoodUnit): boolean {
  return isCountable(unit) && !BULK_PATTERN.test(unit.text);
}

function selectNamed(units: FoodUnit[], words: string[]): FoodUnit[] {
  return units.filter(
    (unit) =>
      isCountable(unit) &&
      splitWords(parseUnitText(unit.text).name).some((word) => words.includes(word)),
  );
}
