import type { BundledFood, Serving } from './bundledFood';
import type { FoodCategory } from './foodCategory';
import { MAX_NAME_LENGTH, MAX_SERVING_TEXT_LENGTH } from './limits';
import { parseSodiumInput, type SodiumInput } from './sodiumInput';
import { getErrorMessage, parseName, parseServingText, truncateText } from './textInput';
import type { UserFood } from './userFood';

export interface FoodFormValues {
  name: string;
  category: FoodCategory | null;
  servingText: string;
  amount: SodiumInput;
}

export type UserFoodFields = Omit<UserFood, 'id' | 'createdAt' | 'updatedAt'>;

export interface FoodFormErrors {
  name?: string;
  servingText?: string;
  amount?: string;
}

export type FoodFormResult =
  { isValid: true; fields: UserFoodFields } | { isValid: false; errors: FoodFormErrors };

export const EMPTY_FOOD_FORM: FoodFormValues = {
  name: '',
  category: null,
  servingText: '',
  amount: { unit: 'mgSodium', text: '' },
};

export function toFoodFormValues(fields: UserFoodFields): FoodFormValues {
  return {
    name: fields.name,
    category: fields.category,
    servingText: fields.servingText,
    amount: { unit: 'mgSodium', text: String(fields.sodiumMgPerServing) },
  };
}

/** Shortens USDA's texts to the limits of a user food. */
export function copyBundledFood(food: BundledFood, serving: Serving): UserFoodFields {
  return {
    name: truncateText(food.name, MAX_NAME_LENGTH),
    category: food.category,
    servingText: shortenServingText(serving.servingText),
    sodiumMgPerServing: serving.sodiumMgPerServing,
  };
}

/** Drops the notes in parentheses but keeps the weight: "1 piece (1/6 of pan, 206 g)" → "1 piece (206 g)". */
function shortenServingText(servingText: string): string {
  if (servingText.length <= MAX_SERVING_TEXT_LENGTH) return servingText;
  const weightSuffix = ` (${servingText.replace(/^.*[ (]([\d.,]+ g)\)$/, '$1')})`;
  const description = servingText.replace(/ \(.*$/, '');
  return truncateText(description, MAX_SERVING_TEXT_LENGTH - weightSuffix.length) + weightSuffix;
}

export function parseFoodForm(values: FoodFormValues): FoodFormResult {
  const name = parseName(values.name);
  const serving = parseServingText(values.servingText);
  const amount = parseSodiumInput(values.amount);
  if (!name.isValid || !serving.isValid || !amount.isValid) {
    const errors = {
      name: getErrorMessage(name),
      servingText: getErrorMessage(serving),
      amount: getErrorMessage(amount),
    };
    return { isValid: false, errors };
  }
  const fields = {
    name: name.text,
    category: values.category,
    servingText: serving.text,
    sodiumMgPerServing: amount.sodiumMg,
  };
  return { isValid: true, fields };
}

export function hasFoodFormChanged(values: FoodFormValues, initial: FoodFormValues): boolean {
  const isAmountChanged =
    values.amount.text !== initial.amount.text ||
    (values.amount.text !== '' && values.amount.unit !== initial.amount.unit);
  return (
    isAmountChanged ||
    values.name !== initial.name ||
    values.category !== initial.category ||
    values.servingText !== initial.servingText
  );
}
