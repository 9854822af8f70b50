import * as v from 'valibot';

import { useServices } from '@/contexts/services';
import { PER_100_SERVING_TEXT } from '@/domain/amounts/labelAmount';
import type { Destination } from '@/domain/destination';
import type { EntryTime } from '@/domain/entryTime';
import { toSodiumInput } from '@/domain/sodiumInput';
import { createUserFood } from '@/domain/userFood';
import { useCreateAddWrite } from '@/hooks/queries/additions';
import { useInitialSodiumUnit } from '@/hooks/queries/settings';
import { useFormWrite } from '@/hooks/queries/submission';
import { useInitialEntryTime } from '@/hooks/ui/entryTime';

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

export function useQuickAddForm(destination: Destination, initialName = '') {
  const { clock, generateId } = useServices();
  const createAddWrite = useCreateAddWrite();
  const submission = useFormWrite();
  const initialValues: QuickAddValues = {
    label: { sodium: toSodiumInput(useInitialSodiumUnit()), basis: 'total', quantityText: '' },
    name: initialName,
    servingText: '',
    savesFood: false,
    entryTime: useInitialEntryTime(destination),
  };
  const { form, hasChanges, handleSubmit } = useSchemaForm(quickAddSchema, initialValues);

  const submitForm = handleSubmit(({ label, name, servingText, entryTime }) => {
    const draft = label.createDraft(name, servingText);
    const chosenDestination = { ...entryTime, into: destination.into };
    if (servingText === undefined)
      return submission.submit(createAddWrite(draft, chosenDestination));

    const food = createUserFood(
      generateId(),
      { name, category: null, servingText, sodiumMgPerServing: label.labelMg },
      clock.getCurrentTime(),
    );
    submission.submit(createAddWrite({ ...draft, foodRef: food.id }, chosenDestination, food));
  });

  return { form, hasChanges, submission, submitForm };
}
