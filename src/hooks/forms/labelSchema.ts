import * as v from 'valibot';

import { calculateAmountMg, createAmountServing, formatAmount } from '@/domain/amounts/amount';
import { createLabelUnit, type LabelBasis, type LabelValue } from '@/domain/amounts/labelAmount';
import { createQuickAddDraft, type QuickAddDraft } from '@/domain/entry';
import type { SodiumInput } from '@/domain/sodiumInput';

import { quantityFieldSchema, sodiumFieldSchema } from './fieldSchemas';

/** The fields that take a value from a label. */
export interface LabelValues {
  sodium: SodiumInput;
  basis: LabelBasis;
  quantityText: string;
}

export interface ParsedLabel extends LabelValue {
  /** Returns the quick add of what was eaten. `servingText` describes the label's serving. */
  createDraft(name: string, servingText?: string): QuickAddDraft;
}

export const labelSchema = v.pipe(
  v.variant('basis', [
    v.object({ basis: v.literal('total'), sodium: sodiumFieldSchema }),
    v.object({
      basis: v.picklist(['serving', 'per100']),
      sodium: sodiumFieldSchema,
      quantityText: quantityFieldSchema,
    }),
  ]),
  v.rawTransform(({ dataset: { value }, addIssue, NEVER }): ParsedLabel => {
    const { basis, sodium: labelMg } = value;
    if (value.basis === 'total') {
      return {
        basis,
        labelMg,
        createDraft: (name, servingText) => ({
          ...createQuickAddDraft(name, labelMg),
          servingTextSnapshot: servingText ?? null,
        }),
      };
    }

    const quantity = value.quantityText;
    const result = createAmountServing({ quantity, unit: createLabelUnit(basis, labelMg) });
    if (!result.isValid) {
      addIssue({
        message: result.message,
        path: [
          { type: 'object', origin: 'value', input: value, key: 'quantityText', value: quantity },
        ],
      });
      return NEVER;
    }
    function createDraft(name: string, servingText?: string): QuickAddDraft {
      const amount = { quantity, unit: createLabelUnit(basis, labelMg, servingText) };
      return {
        ...createQuickAddDraft(name, calculateAmountMg(amount)),
        amount,
        servingTextSnapshot: formatAmount(amount),
      };
    }
    return { basis, labelMg, createDraft };
  }),
);
