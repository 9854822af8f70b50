import type { BundledFood, Serving } from './bundledFood';
import type { FoodCategory } from './foodCategory';
import { MAX_NAME_LENGTH, MAX_SERVING_TEXT_LENGTH } from './limits';
import type { SodiumInput } from './sodiumInput';
import { truncateText } from './textInput';
import type { UserFoodFields } from './userFood';

export interface FoodFormValues {
  name: string;
  category: FoodCategory | null;
  servingText: string;
  sodium: SodiumInput;
}

export const EMPTY_FOOD_FORM: FoodFormValues = {
  name: '',
  category: null,
  servingText: '',
  sodium: { unit: 'mgSodium', text: '' },
};

export function toFoodFormValues(fields: UserFoodFields): FoodFormValues {
  return {
    name: fields.name,
    category: fields.category,
    servingText: fields.servingText,
    sodium: { unit: 'mgSodium', text: String(fields.sodiumMgPerServing) },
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
