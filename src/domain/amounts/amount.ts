import { formatMg } from '@/domain/amountText';
import { MAX_SERVING_MG } from '@/domain/limits';
import { formatQuantity, parseQuantity } from '@/domain/quantityInput';

import { appendSize, isMetricMeasure, parseUnitText } from './unitText';

/** Something that can be counted: a serving of a food, or a measure of it. */
export interface FoodUnit {
  /** Describes one of it: "1 medium slice (28 g)", "1 g". */
  text: string;
  /** Unrounded. */
  sodiumMg: number;
  /** Its unrounded weight in g, or its volume where `text` gives that in ml. */
  size: number | null;
}

export interface Amount {
  quantity: number;
  unit: FoodUnit;
}

/** The fields of an entry that say how much was eaten. */
export interface AmountServing {
  servingTextSnapshot: string;
  baseMg: number;
  multiplier: 1;
  amount: Amount;
}

export type AmountResult =
  { isValid: true; serving: AmountServing } | { isValid: false; message: string };

/** Two of a "12 oz mug" are not a "24 oz mug". */
const PACKAGING_QUALIFIER =
  /^ (mug|cup|pot|bowl|bar|bag|pack|packet|box|jar|tub|tin|carton|pouch|sachet)$/;

/** A product such as 2.05 × 10 is just below 20.5 in binary, and must still round up. */
const ROUNDING_TOLERANCE_MG = 1e-9;

export function calculateAmountMg({ quantity, unit }: Amount): number {
  return Math.round(quantity * unit.sodiumMg + ROUNDING_TOLERANCE_MG);
}

/** Makes `amount` a serving of its own. Every amount is computed, worded and validated here. */
export function createAmountServing(amount: Amount): AmountResult {
  const baseMg = calculateAmountMg(amount);
  if (baseMg > MAX_SERVING_MG) {
    return {
      isValid: false,
      message: `That comes to ${formatMg(baseMg)}. One entry can hold up to ${formatMg(MAX_SERVING_MG)}`,
    };
  }
  return {
    isValid: true,
    serving: { amount, baseMg, multiplier: 1, servingTextSnapshot: formatAmount(amount) },
  };
}

export function parseAmount(quantityText: string, unit: FoodUnit): AmountResult {
  const result = parseQuantity(quantityText);
  return result.isValid ? createAmountServing({ quantity: result.quantity, unit }) : result;
}

/** Returns "¼ tsp (1.5 g)", "150 g" or "3 × medium slice (84 g)". */
export function formatAmount({ quantity, unit }: Amount): string {
  if (quantity === 1) return unit.text;
  const { count, name, measure, qualifier, note, sizeUnit } = parseUnitText(unit.text);
  const size = unit.size && unit.size * quantity;
  const isNumericNote = note !== null && /^(about )?\d/.test(note);

  if (measure === null || PACKAGING_QUALIFIER.test(qualifier)) {
    const unitName =
      count === 1 && measure === null
        ? name.replace(/^Typical/, 'typical')
        : `${formatQuantity(count)} ${name}`;
    return appendSize(
      `${formatQuantity(quantity)} × ${unitName}`,
      size,
      sizeUnit,
      isNumericNote ? `${note} each` : note,
    );
  }

  const total = quantity * count;
  const totalText = isMetricMeasure(measure)
    ? String(Number(total.toFixed(3)))
    : formatQuantity(total);
  const text = `${totalText} ${measure === 'cup' && total > 1 ? 'cups' : measure}${qualifier}`;
  const repeatsSize = measure === 'g or ml' || measure === sizeUnit;
  return appendSize(text, repeatsSize ? null : size, sizeUnit, isNumericNote ? null : note);
}
