import { normalizeNumberText } from '@/domain/numberText';
import type { UserFood } from '@/domain/userFood';
import { listInflections, splitWords } from '@/domain/words';

import {
  findAmountPhrase,
  SIZE_WORDS,
  startsWithFactorWord,
  type AmountPhrase,
  type TypedAmount,
} from './amountPhrase';
import { isMeasureName } from './unitText';

export interface SearchText {
  foodText: string;
  amount: TypedAmount | null;
  /** Selects the serving of that size, as in "small fries". */
  sizeWord: string | null;
}

const CONTINUED_NUMBER = /^(and |(twen|thir|for|fif|six|seven|eigh|nine)ty\b)/i;

/** The names and servings of `userFoods` decide what is a name and what is a unit. */
export function splitSearchText(input: string, userFoods: UserFood[] = []): SearchText {
  const text = normalizeNumberText(input);
  const phrase = findAmountPhrase(text);
  const sizeWord = splitWords(text).find((word) => SIZE_WORDS.includes(word)) ?? null;
  const startsName = ({ name }: UserFood) => name.toLowerCase().startsWith(text.toLowerCase());
  if (!phrase || userFoods.some(startsName)) return { foodText: input, amount: null, sizeWord };

  const { foodText, amount } = mergeNextPhrase(phrase);
  const [firstWord = '', ...nameWords] = foodText.toLowerCase().split(' ');
  return amount.unitName === null && isOwnUnit(firstWord, nameWords.join(' '), userFoods)
    ? { foodText: nameWords.join(' '), amount: { ...amount, unitName: firstWord }, sizeWord }
    : { foodText, amount, sizeWord };
}

/** Reads the second phrase of an amount such as "2 8 oz", "three quarters cup" or "1 lb 4 oz". */
function mergeNextPhrase({ amount, remainder }: AmountPhrase) {
  const next = findAmountPhrase(remainder);
  const isFactor = amount.unitName === null && startsWithFactorWord(remainder);
  // Another bare number belongs to the name, as in "2 slices 5 cheese bread".
  if (!next || (next.amount.unitName === null && !isFactor)) return { foodText: remainder, amount };
  return { foodText: next.remainder, amount: combineAmounts(amount, next) };
}

function combineAmounts(first: AmountPhrase['amount'], next: AmountPhrase): TypedAmount {
  const second = next.amount;
  const unknownAmount = { ...first, quantity: null };
  if (first.unitName === null) {
    // "2 steaks 8 oz" could be 8 oz or 16, and "two hundred and fifty grams" continues its number.
    const isComplete =
      (next.isLeading || first.quantity === 1) && !CONTINUED_NUMBER.test(next.remainder);
    return isComplete ? { ...second, quantity: first.quantity * second.quantity } : unknownAmount;
  }
  if (isMeasureName(first.unitName)) {
    const isSum = first.unitName === second.unitName && next.isLeading;
    if (isSum) return { ...first, quantity: first.quantity + second.quantity };
    return next.isLeading ? unknownAmount : first;
  }
  // In "1 can (400 g)", the weight is the more exact.
  return first.quantity === 1 && isMeasureName(second.unitName) ? second : first;
}

/** In "2 biscuits weetabix", biscuits is a unit if the user's Weetabix is served in biscuits. */
function isOwnUnit(word: string, nameText: string, userFoods: UserFood[]): boolean {
  const forms = listInflections(word);
  return (
    nameText !== '' &&
    userFoods.some(
      ({ name, servingText }) =>
        name.toLowerCase().includes(nameText) &&
        splitWords(servingText).some((servingWord) => forms.includes(servingWord)),
    )
  );
}
