import type { Entry, EntryDraft, FoodEntryDraft, Multiplier } from '@/domain/entry';
import { formatQuantity } from '@/domain/quantityInput';
import type { UserFood } from '@/domain/userFood';

import { calculateAmountMg, parseAmount, type FoodUnit } from './amount';
import { findUnit } from './derivedUnits';
import { toLoggableUserFood, type FoodForms, type LoggableFood } from './loggableFood';
import { parseUnitText } from './unitText';

/** The state of the controls that choose how much of a food was eaten. */
export interface AmountInput {
  /** The id of the chosen salt form. */
  foodId: string;
  unitText: string;
  /** Null while the amount is ½, 1 or 2 servings. */
  quantityText: string | null;
  multiplier: Multiplier;
}

export type AmountInputResult =
  { isValid: true; draft: FoodEntryDraft } | { isValid: false; message: string };

export function getSelection(forms: FoodForms, { foodId, unitText }: AmountInput) {
  const food = forms.find(({ id }) => id === foodId) ?? forms[0];
  return { food, unit: findUnit(food.servings, unitText) ?? food.servings[0] };
}

export function createServingDraft(
  food: LoggableFood,
  unit: FoodUnit,
  multiplier: Multiplier,
): FoodEntryDraft {
  return {
    source: food.source,
    foodRef: food.id,
    ...(food.servingFoodRef && { servingFoodRef: food.servingFoodRef }),
    ...(food.foodKind && { foodKind: food.foodKind }),
    nameSnapshot: food.name,
    servingTextSnapshot: unit.text,
    categorySnapshot: food.category,
    baseMg: calculateAmountMg({ quantity: 1, unit }),
    multiplier,
  };
}

export function parseAmountInput(forms: FoodForms, input: AmountInput): AmountInputResult {
  const { food, unit } = getSelection(forms, input);
  const draft = createServingDraft(food, unit, input.multiplier);
  if (input.quantityText === null) return { isValid: true, draft };
  const result = parseAmount(input.quantityText, unit);
  return result.isValid ? { isValid: true, draft: { ...draft, ...result.serving } } : result;
}

/** Returns the input that `draft` was made from. */
export function toAmountInput(draft: EntryDraft, foodId: string): AmountInput {
  const { amount, servingTextSnapshot, multiplier } = draft;
  return {
    foodId,
    multiplier,
    unitText: amount?.unit.text ?? servingTextSnapshot ?? '',
    quantityText: amount ? formatQuantity(amount.quantity) : null,
  };
}

/** Canned beans are salted whatever the cook adds. */
function isOftenCanned({ category, name }: LoggableFood): boolean {
  return category === 'Beans & nuts' && !/dried|mature seeds/.test(name);
}

/** Returns what a food's row shows and its sheet opens on: the last choice, if it is still possible. */
export function getInitialAmountInput(
  forms: FoodForms,
  lastEntry: Entry | undefined,
  prefersUnsalted: boolean,
): AmountInput {
  const food =
    (prefersUnsalted &&
      !isOftenCanned(forms[0]) &&
      forms.find(({ saltForm }) => saltForm === 'unsalted')) ||
    (forms.find(({ id }) => id === lastEntry?.foodRef) ?? forms[0]);
  const defaultInput = {
    foodId: food.id,
    unitText: food.servings[0].text,
    quantityText: null,
    multiplier: 1,
  } as const;
  if (!lastEntry)
    return {
      ...defaultInput,
      quantityText: food.defaultQuantity ? formatQuantity(food.defaultQuantity) : null,
    };

  const lastInput = { ...toAmountInput(lastEntry, food.id), multiplier: 1 } as const;
  const unit = findUnit(food.servings, lastInput.unitText);
  if (unit)
    return parseAmountInput(forms, lastInput).isValid
      ? { ...lastInput, unitText: unit.text }
      : defaultInput;
  // A later data version can reword a serving, but it keeps the weight.
  const { size } = parseUnitText(lastInput.unitText);
  return {
    ...defaultInput,
    unitText:
      food.servings.find((serving) => size && serving.size === size)?.text ?? defaultInput.unitText,
  };
}

/** Returns the draft that logs the amount of `entry` again, with the current values of `userFood`. */
export function createUserFoodRepeat(userFood: UserFood, entry: Entry): FoodEntryDraft {
  const food = toLoggableUserFood(userFood);
  const input = toAmountInput(entry, food.id);
  // A quantity has no meaning once the food no longer has its unit.
  const hasLostUnit = entry.amount !== undefined && !findUnit(food.servings, input.unitText);
  const result = parseAmountInput([food], input);
  return result.isValid && !hasLostUnit
    ? result.draft
    : createServingDraft(food, food.servings[0], 1);
}
