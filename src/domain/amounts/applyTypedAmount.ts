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
const SLICE_PATTERN = /slice|ring|wedge/;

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

  const units = listMatchingUnits(food, amount.unitName, foodText);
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

/** Best first. */
function listMatchingUnits(
  { servings, category }: LoggableFood,
  unitName: string | null,
  foodText: string,
): FoodUnit[] {
  if (unitName === 'serving' || unitName === 'portion') return servings;
  const units = listUnits(servings);
  const selectMeasures = (...measures: string[]) =>
    measures.flatMap((measure) => units.filter((unit) => getUnitMeasure(unit) === measure));
  // Ounces of a drink are fluid ounces.
  if (unitName === 'oz')
    return category === 'Drinks' ? selectMeasures('fl oz', 'oz') : selectMeasures('oz', 'fl oz');
  if (unitName === 'g' || unitName === 'ml') return selectMeasures(unitName, 'g or ml');
  if (unitName !== null && unitName in MILLILITRES_PER_MEASURE) return selectMeasures(unitName);

  const countableUnits = units.filter(({ text }) => {
    const { count, measure } = parseUnitText(text);
    return count === 1 && measure === null;
  });
  const selectNamed = (words: string[]) =>
    countableUnits.filter(({ text }) =>
      splitWords(parseUnitText(text).name).some((word) => words.includes(word)),
    );
  const pieces = countableUnits.filter(({ text }) => !BULK_PATTERN.test(text));
  if (unitName === 'piece') return [...selectNamed(['piece']), ...pieces];
  // USDA calls a slice of pizza or cake a piece.
  if (unitName === 'slice') return [...selectNamed(['slice']), ...selectNamed(['piece'])];
  if (unitName !== null) return selectNamed(listInflections(unitName));

  // "20 grapes" counts pieces and must never become 20 cups, whereas "2 coffee" counts servings.
  const foodWords = splitWords(foodText);
  const namedPieces = selectNamed(foodWords.flatMap(listInflections)).filter((unit) =>
    pieces.includes(unit),
  );
  const countsPieces = /[^s]s$/.test(foodWords.at(-1) ?? '') && category !== 'Drinks';
  const defaultServings = countsPieces && !pieces.includes(servings[0]) ? [] : [servings[0]];
  const { count, measure } = parseUnitText(servings[0].text);
  const isFewPieces = measure === null && count > 1 && count <= MAX_FEW_PIECE_COUNT;
  return [
    ...(PRODUCE_CATEGORIES.includes(category) && SLICE_PATTERN.test(servings[0].text)
      ? selectNamed(['whole'])
      : []),
    ...(isFewPieces ? deriveSinglePiece(servings[0]) : []),
    ...(pieces.includes(servings[0]) ? [servings[0]] : []),
    ...namedPieces,
    ...(countsPieces ? pieces : []),
    ...defaultServings,
    ...pieces,
  ];
}
