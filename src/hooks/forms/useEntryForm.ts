import { useState } from 'react';
import * as v from 'valibot';

import { useServices } from '@/contexts/services';
import { toCalendarDate } from '@/domain/calendarDate';
import { createChange } from '@/domain/diaryChange';
import {
  createEntry,
  MULTIPLIERS,
  type Entry,
  type EntryDraft,
  type Multiplier,
} from '@/domain/entry';
import { getEntryTime, moveLoggedAt, type EntryTime } from '@/domain/entryTime';
import type { SodiumInput } from '@/domain/sodiumInput';
import { reviseUserFood, type UserFood } from '@/domain/userFood';
import { createUpdateEntryWrite, type EditedEntry } from '@/hooks/queries/entries';
import { useFormWrite } from '@/hooks/queries/submission';

import { entryTimeFieldSchema, labelFieldSchema, sodiumFieldSchema } from './fieldSchemas';
import { useSchemaForm } from './useSchemaForm';

export interface EntryFormValues {
  name: string;
  sodium: SodiumInput;
  multiplier: Multiplier;
  entryTime: Partial<EntryTime>;
}

/** The schema's output is the edited entry. */
function createEntrySchema(entry: Entry) {
  const buildEntry = (draft: EntryDraft, entryTime: Partial<EntryTime>) =>
    createEntry(
      entry.id,
      draft,
      moveLoggedAt(entry.loggedAt, { ...getEntryTime(entry.loggedAt), ...entryTime }),
    );

  if (entry.source === 'quick') {
    return v.pipe(
      v.object({
        sodium: sodiumFieldSchema,
        name: labelFieldSchema,
        entryTime: entryTimeFieldSchema,
      }),
      v.transform(({ name, sodium, entryTime }) =>
        buildEntry({ ...entry, nameSnapshot: name, baseMg: sodium }, entryTime),
      ),
    );
  }
  return v.pipe(
    v.object({ multiplier: v.picklist(MULTIPLIERS), entryTime: entryTimeFieldSchema }),
    v.transform(({ multiplier, entryTime }) => buildEntry({ ...entry, multiplier }, entryTime)),
  );
}

export function useEntryForm({ entry, savedFood }: EditedEntry) {
  const { clock } = useServices();
  const submission = useFormWrite();
  /** The edited entry, while the user decides whether its saved food changes too. */
  const [unconfirmedEntry, setUnconfirmedEntry] = useState<Entry | null>(null);
  const initialValues: EntryFormValues = {
    name: entry.nameSnapshot,
    sodium: { unit: 'mgSodium', text: String(entry.baseMg) },
    multiplier: entry.multiplier,
    entryTime: getEntryTime(entry.loggedAt),
  };
  const { form, hasChanges, handleSubmit } = useSchemaForm<EntryFormValues, Entry>(
    createEntrySchema(entry),
    initialValues,
  );

  function saveEntry(editedEntry: Entry, foodsToCorrect: UserFood[] = []) {
    const now = clock.getCurrentTime();
    const correctedFoods = foodsToCorrect.map((food) =>
      reviseUserFood(food, { sodiumMgPerServing: editedEntry.baseMg }, now),
    );
    const change = createChange(
      { entries: [entry], userFoods: foodsToCorrect },
      { entries: [editedEntry], userFoods: correctedFoods },
    );
    setUnconfirmedEntry(null);
    submission.submit(createUpdateEntryWrite(change, toCalendarDate(now)));
  }

  const submitForm = handleSubmit((editedEntry) => {
    const isFoodOutdated =
      savedFood && ![entry.baseMg, savedFood.sodiumMgPerServing].includes(editedEntry.baseMg);
    if (isFoodOutdated) setUnconfirmedEntry(editedEntry);
    else saveEntry(editedEntry);
  });

  return {
    form,
    hasChanges,
    submission,
    submitForm,
    unconfirmedEntry,
    saveEntry,
    cancelConfirmation: () => setUnconfirmedEntry(null),
  };
}
