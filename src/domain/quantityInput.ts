import { numericQuantity } from 'numeric-quantity';

import { formatInteger } from './amountText';
import { MAX_QUANTITY } from './limits';
import { normalizeNumberText, THOUSANDS_OR_DECIMAL } from './numberText';

export type QuantityParseResult =
  { isValid: true; quantity: number } | { isValid: false; message: string };

const MIN_QUANTITY = 0.001;
const FRACTION = '(?:\\d+ ?/ ?\\d+|[¼-¾⅐-⅞])';
/** The library also accepts exponents and digit groups, which here would be typing errors. */
const QUANTITY_PATTERN = new RegExp(`^(?:\\d+[.,]?\\d*|[.,]\\d+|(?:\\d+ ?)?${FRACTION})$`);
const RANGE_PATTERN = /\S ?(-|to|or) ?[\d¼-¾⅐-⅞]/;
const FRACTION_GLYPHS: [fraction: number, glyph: string][] = [
  [1 / 8, '⅛'],
  [1 / 4, '¼'],
  [1 / 3, '⅓'],
  [3 / 8, '⅜'],
  [1 / 2, '½'],
  [5 / 8, '⅝'],
  [2 / 3, '⅔'],
  [3 / 4, '¾'],
  [7 / 8, '⅞'],
];

/** Parses 3, 0.75, 1,5, 3/4, 1 1/2 and ¾. */
export function parseQuantity(input: string): QuantityParseResult {
  const text = normalizeNumberText(input);
  const createFailure = (message: string) => ({ isValid: false, message }) as const;
  if (text.startsWith('-')) return createFailure('Enter an amount above 0');
  if (RANGE_PATTERN.test(text)) return createFailure('Enter one amount, not a range');
  if (THOUSANDS_OR_DECIMAL.test(text)) {
    return createFailure(
      `${text} could mean ${text.replace(/\D/, '')} or a decimal. Leave out the separator, or use at most two decimals`,
    );
  }

  const quantity = QUANTITY_PATTERN.test(text)
    ? numericQuantity(text.replace(',', '.').replace(/\.$/, ''), { round: false })
    : NaN;
  if (!Number.isFinite(quantity)) return createFailure('Enter an amount, such as 3, 0.75 or 1 1/2');
  if (quantity < MIN_QUANTITY) return createFailure('Enter an amount above 0');
  if (quantity > MAX_QUANTITY)
    return createFailure(`Enter an amount up to ${formatInteger(MAX_QUANTITY)}`);
  return { isValid: true, quantity };
}

/** Returns "1½" or "0.3", in a form that `parseQuantity` accepts. */
export function formatQuantity(quantity: number): string {
  const whole = Math.floor(quantity);
  const glyph = FRACTION_GLYPHS.find(
    ([fraction]) => Math.abs(whole + fraction - quantity) < 1e-9,
  )?.[1];
  if (glyph) return `${whole || ''}${glyph}`;
  // A pinch has no glyph.
  if (quantity === 1 / 16) return '1/16';
  const text = String(Number(quantity.toFixed(4)));
  return THOUSANDS_OR_DECIMAL.test(text) ? `${text}0` : text;
}
