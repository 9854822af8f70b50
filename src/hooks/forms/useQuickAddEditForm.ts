import { useState } from 'react';
import * as v from 'valibot';

import { useClock } from '@/contexts/clock';
import { useServices } from '@/contexts/services';
import { correctSavedFood } from '@/domain/amounts/foodCorrection';
import { getEntryLabel } from '@/domain/amounts/labelAmount';
import { createChange } from '@/domain/diaryChange';
import { createEntry, type Entry } from '@/domain/entry';
import { getEntryTime, moveLoggedAt, type EntryTime } from '@/domain/entryTime';
import { formatQuantity } from '@/domain/quantityInput';
import { toSodiumInput } from '@/domain/sodiumInput';
import { reviseUserFood, type UserFood } from '@/domain/userFood';
import { createUpdateEntryWrite, type EditedQuickAdd } from '@/hooks/queries/entries';
import { useInitialSodiumUnit } from '@/hooks/queries/settings';
import { useFormWrite } from '@/hooks/queries/submission';

import { entryTimeFieldSchema, optionalNameFieldSchema } from './fieldSchemas';
import { labelSchema, type LabelValues } from './labelSchema';
import { useSchemaForm } from './useSchemaForm';

export interface QuickAddEditValues {
  label: LabelValues;
  name: string;
  entryTime: Partial<EntryTime>;
}

const editSchema = v.object({
  label: labelSchema,
  name: optionalNameFieldSchema,
  entryTime: entryTimeFieldSchema,
});

/** The edited entry, and its saved food with the corrected value. */
interface FoodCorrection {
  editedEntry: Entry;
  correctedFood: UserFood;
}

export function useQuickAddEditForm({ entry, savedFood }: EditedQuickAdd) {
  const { clock } = useServices();
  const { today } = useClock();
  const submission = useFormWrite();
  const [correction, setCorrection] = useState<FoodCorrection | null>(null);
  const { basis, labelMg } = getEntryLabel(entry);
  const initialValues: QuickAddEditValues = {
    label: {
      basis,
      sodium: toSodiumInput(useInitialSodiumUnit(), labelMg),
      quantityText: entry.amount ? formatQuantity(entry.amount.quantity) : '',
    },
    name: entry.nameSnapshot,
    entryTime: getEntryTime(entry.loggedAt),
  };
  const { form, hasChanges, handleSubmit } = useSchemaForm(editSchema, initialValues);

  function saveEntry(editedEntry: Entry, correctedFood?: UserFood) {
    const [foodsBefore, foodsAfter] =
      savedFood && correctedFood ? [[savedFood], [correctedFood]] : [[], []];
    setCorrection(null);
    submission.submit(
      createUpdateEntryWrite(
        createChange(
          { entries: [entry], userFoods: foodsBefore },
          { entries: [editedEntry], userFoods: foodsAfter },
        ),
        today,
      ),
    );
  }

  const submitForm = handleSubmit(({ label, name, entryTime }) => {
    const servingText =
      basis === 'per100'
        ? undefined
        : (entry.amount?.unit.text ?? entry.servingTextSnapshot ?? undefined);
    const draft = {
      ...label.createDraft(name, servingText),
      foodRef: entry.foodRef,
      categorySnapshot: entry.categorySnapshot,
    };
    const editedEntry = createEntry(entry.id, draft, moveLoggedAt(entry.loggedAt, entryTime));

    const fields = savedFood && correctSavedFood(savedFood, { basis, labelMg }, label, servingText);
    if (!fields) return saveEntry(editedEntry);
    const correctedFood = reviseUserFood(savedFood, fields, clock.getCurrentTime());
    setCorrection({ editedEntry, correctedFood });
  });

  return {
    form,
    hasChanges,
    submission,
    submitForm,
    correction,
    saveEntry,
    cancelCorrection: () => setCorrection(null),
  };
}
