import * as v from 'valibot';

import type { AmountInput } from '@/domain/amounts/amountInput';
import type { FoodForms } from '@/domain/amounts/loggableFood';
import type { EntryTime } from '@/domain/entryTime';

import { createAmountFieldSchema, entryTimeFieldSchema } from './fieldSchemas';
import { useFormField, useSchemaForm } from './useSchemaForm';

export interface AmountFormValues {
  amount: AmountInput;
  entryTime: Partial<EntryTime>;
}

/** The form of the Serving Picker and of a food's Entry Edit. Its output has the entry's draft. */
export function useAmountForm(forms: FoodForms, initialValues: AmountFormValues) {
  const schema = v.object({
    amount: createAmountFieldSchema(forms),
    entryTime: entryTimeFieldSchema,
  });
  const schemaForm = useSchemaForm(schema, initialValues);
  return {
    ...schemaForm,
    amountField: useFormField<AmountFormValues, AmountInput>(schemaForm.form, 'amount'),
  };
}
