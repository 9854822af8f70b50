import { DEFAULT_QUICK_ADD_NAME } from './entry';
import type { FoodFormErrors } from './foodForm';
import { parseSodiumInput, type SodiumInput } from './sodiumInput';
import { getErrorMessage, parseName } from './textInput';

export type QuickAddResult =
  { isValid: true; name: string; sodiumMg: number } | { isValid: false; errors: FoodFormErrors };

/** Parses a quick add that is not saved as a food, so its label is optional. */
export function parseQuickAdd(label: string, amountInput: SodiumInput): QuickAddResult {
  const name = parseName(label.trim() || DEFAULT_QUICK_ADD_NAME);
  const amount = parseSodiumInput(amountInput);
  if (!name.isValid || !amount.isValid) {
    const errors = { name: getErrorMessage(name), amount: getErrorMessage(amount) };
    return { isValid: false, errors };
  }
  return { isValid: true, name: name.text, sodiumMg: amount.sodiumMg };
}
