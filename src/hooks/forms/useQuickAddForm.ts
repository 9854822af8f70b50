import * as v from 'valibot';

import { useServices } from '@/contexts/services';
import type { CalendarDate } from '@/domain/calendarDate';
import { createQuickAddDraft } from '@/domain/entry';
import type { EntryTime } from '@/domain/entryTime';
import { EMPTY_FOOD_FORM } from '@/domain/foodForm';
import type { SodiumInput } from '@/domain/sodiumInput';
import { createUserFood } from '@/domain/userFood';
import { useCreateAddEntryWrite } from '@/hooks/queries/entries';
import { useFormWrite } from '@/hooks/queries/submission';
import { useInitialEntryTime } from '@/hooks/ui/useInitialEntryTime';

import {
  entryTimeFieldSchema,
  labelFieldSchema,
  nameFieldSchema,
  servingTextFieldSchema,
  sodiumFieldSchema,
} from './fieldSchemas';
import { useSchemaForm } from './useSchemaForm';

export interface QuickAddValues {
  sodium: SodiumInput;
  name: string;
  servingText: string;
  savesFood: boolean;
  entryTime: Partial<EntryTime>;
}

const sharedFields = { sodium: sodiumFieldSchema, entryTime: entryTimeFieldSchema };
const quickAddSchema = v.variant('savesFood', [
  v.object({ ...sharedFields, savesFood: v.literal(false), name: labelFieldSchema }),
  v.object({
    ...sharedFields,
    savesFood: v.literal(true),
    name: nameFieldSchema,
    servingText: servingTextFieldSchema,
  }),
]);

export function useQuickAddForm(date: CalendarDate | undefined) {
  const { clock, generateId } = useServices();
  const createAddEntryWrite = useCreateAddEntryWrite();
  const submission = useFormWrite();
  const initialValues: QuickAddValues = {
    ...EMPTY_FOOD_FORM,
    savesFood: false,
    entryTime: useInitialEntryTime(date),
  };
  const { form, hasChanges, handleSubmit } = useSchemaForm(quickAddSchema, initialValues);

  const submitForm = handleSubmit((values) => {
    const { name, sodium, entryTime } = values;
    const draft = createQuickAddDraft(name, sodium);
    if (!values.savesFood) return submission.submit(createAddEntryWrite(draft, entryTime));

    const { servingText } = values;
    const food = createUserFood(
      generateId(),
      { name, category: null, servingText, sodiumMgPerServing: sodium },
      clock.getCurrentTime(),
    );
    submission.submit(
      createAddEntryWrite(
        { ...draft, foodRef: food.id, servingTextSnapshot: servingText },
        entryTime,
        food,
      ),
    );
  });

  return { form, hasChanges, submission, submitForm };
}
