import * as v from 'valibot';

import { useServices } from '@/contexts/services';
import { PER_100_SERVING_TEXT } from '@/domain/amounts/labelAmount';
import type { CalendarDate } from '@/domain/calendarDate';
import type { EntryTime } from '@/domain/entryTime';
import { toSodiumInput } from '@/domain/sodiumInput';
import { createUserFood } from '@/domain/userFood';
import { useCreateAddEntryWrite } from '@/hooks/queries/entries';
import { useInitialSodiumUnit } from '@/hooks/queries/settings';
import { useFormWrite } from '@/hooks/queries/submission';
import { useInitialEntryTime } from '@/hooks/ui/useInitialEntryTime';

import {
  createConstantSchema,
  entryTimeFieldSchema,
  nameFieldSchema,
  optionalNameFieldSchema,
  servingTextFieldSchema,
} from './fieldSchemas';
import { labelSchema, type LabelValues } from './labelSchema';
import { useSchemaForm } from './useSchemaForm';

export interface QuickAddValues {
  label: LabelValues;
  name: string;
  servingText: string;
  savesFood: boolean;
  entryTime: Partial<EntryTime>;
}

/** A food that is labelled per 100 g or ml keeps that as its serving. */
const quickAddSchema = v.lazy((input) => {
  const { savesFood, label } = input as QuickAddValues;
  const foodServingSchema =
    label.basis === 'per100' ? createConstantSchema(PER_100_SERVING_TEXT) : servingTextFieldSchema;
  return v.object({
    label: labelSchema,
    name: savesFood ? nameFieldSchema : optionalNameFieldSchema,
    servingText: savesFood ? foodServingSchema : createConstantSchema(undefined),
    entryTime: entryTimeFieldSchema,
  });
});

export function useQuickAddForm(date: CalendarDate | undefined, initialName = '') {
  const { clock, generateId } = useServices();
  const createAddEntryWrite = useCreateAddEntryWrite();
  const submission = useFormWrite();
  const initialValues: QuickAddValues = {
    label: { sodium: toSodiumInput(useInitialSodiumUnit()), basis: 'total', quantityText: '' },
    name: initialName,
    servingText: '',
    savesFood: false,
    entryTime: useInitialEntryTime(date),
  };
  const { form, hasChanges, handleSubmit } = useSchemaForm(quickAddSchema, initialValues);

  const submitForm = handleSubmit(({ label, name, servingText, entryTime }) => {
    const draft = label.createDraft(name, servingText);
    if (servingText === undefined) return submission.submit(createAddEntryWrite(draft, entryTime));

    const food = createUserFood(
      generateId(),
      { name, category: null, servingText, sodiumMgPerServing: label.labelMg },
      clock.getCurrentTime(),
    );
    submission.submit(createAddEntryWrite({ ...draft, foodRef: food.id }, entryTime, food));
  });

  return { form, hasChanges, submission, submitForm };
}
