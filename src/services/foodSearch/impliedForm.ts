import type { SearchText } from '@/domain/amounts/typedAmount';
import { isBundledFood, type Food } from '@/domain/food';
import { splitWords } from '@/domain/words';

export type FoodPredicate = (food: Food) => boolean;

/** Meat with more has been cured, brined or seasoned. */
const MAX_PLAIN_MEAT_MG_PER_100_G = 120;
/** USDA also lists the skin and the fat of a cut by themselves. */
const RAW_MEAT_NAME = /^(?!.*(skin \(|skin only|separable fat)).*, raw$/;

const isCanned: FoodPredicate = ({ name }) => /\bcanned\b/.test(name);

const isPlainRawMeat: FoodPredicate = (food) =>
  isBundledFood(food) &&
  food.category === 'Meat' &&
  food.sodiumMgPer100g <= MAX_PLAIN_MEAT_MG_PER_100_G &&
  RAW_MEAT_NAME.test(food.name);

/** Returns the test for the form that the typed amount implies. A cook weighs meat before cooking it. */
export function getImpliedForm(
  { foodText, amount }: SearchText,
  isIngredient: boolean,
): FoodPredicate | undefined {
  if (amount?.unitName === 'can' || amount?.unitName === 'tin') return isCanned;
  const isWeighed = amount?.unitName === 'g' || amount?.unitName === 'oz';
  // For "beef" alone, the raw records with the shortest names are organs.
  const namesCut = splitWords(foodText).length > 1;
  return isIngredient && isWeighed && namesCut && !/cooked|leftover/i.test(foodText)
    ? isPlainRawMeat
    : undefined;
}
