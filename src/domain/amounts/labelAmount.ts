import type { QuickAddDraft } from '@/domain/entry';

import type { FoodUnit } from './amount';
import { createUnit } from './derivedUnits';

/** What the value on a label is for. With `total`, it is for all that was eaten. */
export type LabelBasis = 'total' | 'serving' | 'per100';

export interface LabelValue {
  basis: LabelBasis;
  labelMg: number;
}

export const PER_100_SERVING_TEXT = '100 g or ml';
const PER_100_UNIT_TEXT = '1 g or ml';

/** Returns the unit in which the eaten quantity is counted. */
export function createLabelUnit(
  basis: LabelBasis,
  labelMg: number,
  servingText = '1 serving',
): FoodUnit {
  return basis === 'per100'
    ? { text: PER_100_UNIT_TEXT, sodiumMg: labelMg / 100, size: 1 }
    : createUnit(servingText, labelMg);
}

/** Returns the label from which a quick add was computed. */
export function getEntryLabel({ amount, baseMg }: QuickAddDraft): LabelValue {
  if (!amount) return { basis: 'total', labelMg: baseMg };
  const { text, sodiumMg } = amount.unit;
  return text === PER_100_UNIT_TEXT
    ? { basis: 'per100', labelMg: Math.round(sodiumMg * 100) }
    : { basis: 'serving', labelMg: sodiumMg };
}
