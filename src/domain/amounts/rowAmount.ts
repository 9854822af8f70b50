import type { FoodEntryDraft } from '@/domain/entry';

import { parseAmountInput, type AmountInput } from './amountInput';
import { applyTypedAmount } from './applyTypedAmount';
import type { FoodForms } from './loggableFood';
import type { SearchText } from './typedAmount';

/** What a food's row shows, its add button logs, and its sheet opens on. */
export interface RowAmount {
  input: AmountInput;
  draft: FoodEntryDraft;
  /** True if an amount was typed that this food cannot take. */
  isTypedAmountIgnored: boolean;
}

export function getRowAmount(
  forms: FoodForms,
  initialInput: AmountInput,
  searchText: SearchText,
): RowAmount {
  const typedInput = applyTypedAmount(forms, initialInput, searchText);
  const input = typedInput ?? initialInput;
  const result = parseAmountInput(forms, input);
  if (!result.isValid) throw new Error(`The initial amount of foodId=${input.foodId} is not valid`);
  return { input, draft: result.draft, isTypedAmountIgnored: typedInput === null };
}
