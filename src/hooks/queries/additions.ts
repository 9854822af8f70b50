import { addMilliseconds } from 'date-fns/addMilliseconds';

import { useServices } from '@/contexts/services';
import { formatCount, formatMg } from '@/domain/amountText';
import { toCalendarDate } from '@/domain/calendarDate';
import { formatShortDate } from '@/domain/dateText';
import type { Destination } from '@/domain/destination';
import { createChange } from '@/domain/diaryChange';
import { createEntry, sumEntryMg, type EntryDraft } from '@/domain/entry';
import { createLoggedAt, getEntryTime, type EntryTime } from '@/domain/entryTime';
import { createIngredient, INGREDIENT_LIMIT_MESSAGE } from '@/domain/recipe';
import type { UserFood } from '@/domain/userFood';
import { createChangeWrite, type DiaryWrite } from '@/services/diaryWrite';
import { selectBackfillTime, setBackfillTime, useBackfillStore } from '@/stores/backfillStore';
import { addIngredient } from '@/stores/recipeDraftStore';
import { showToast } from '@/stores/toastStore';
import { offerUndo } from '@/stores/undoStore';

/** Returns a function that builds the write that adds `draft`. `newFood` is saved with it. */
export function useCreateAddWrite() {
  const createEntriesWrite = useCreateEntriesWrite();
  return (draft: EntryDraft, destination: Destination, newFood?: UserFood): DiaryWrite =>
    destination.into === 'recipe'
      ? createIngredientWrite(draft, newFood)
      : createEntriesWrite([draft], destination, newFood);
}

/** Returns a function that builds one write, with one Undo, for the new entries of `drafts`. */
export function useCreateEntriesWrite() {
  const { clock, generateId } = useServices();
  return (
    drafts: EntryDraft[],
    { date, time }: Partial<EntryTime>,
    newFood?: UserFood,
  ): DiaryWrite => {
    const now = clock.getCurrentTime();
    const entryTime = { date, time: time ?? selectBackfillTime(useBackfillStore.getState(), date) };
    // The times differ by a millisecond, which keeps the entries in order.
    const entries = drafts.map((draft, index) =>
      createEntry(generateId(), draft, createLoggedAt(entryTime, addMilliseconds(now, index))),
    );
    const change = createChange({}, { entries, userFoods: newFood ? [newFood] : [] });
    const { nameSnapshot, loggedAt, date: entryDate } = entries[0]!;
    const name = entries.length === 1 ? nameSnapshot : formatCount(entries.length, 'food');
    const amount = formatMg(sumEntryMg(entries));

    function handleSuccess() {
      const today = toCalendarDate(clock.getCurrentTime());
      if (entryDate < today && time) setBackfillTime(getEntryTime(loggedAt));
      const dateSuffix = entryDate === today ? '' : ` to ${formatShortDate(entryDate, today)}`;
      offerUndo(change, showToast(`Added ${amount}${dateSuffix} · ${name}`));
    }
    return createChangeWrite(change, {
      action: 'save',
      subject: `${name}, ${amount}`,
      addedDrafts: drafts,
      hasHaptic: true,
      onSuccess: handleSuccess,
    });
  };
}

/** An ingredient is stored only with its recipe, so this writes no more than `newFood`. */
function createIngredientWrite(draft: EntryDraft, newFood?: UserFood): DiaryWrite {
  return createChangeWrite(createChange({}, { userFoods: newFood ? [newFood] : [] }), {
    action: 'save',
    subject: draft.nameSnapshot,
    addedDrafts: [draft],
    hasHaptic: true,
    onSuccess() {
      const isAdded = addIngredient(createIngredient(draft));
      showToast(isAdded ? `In the recipe · ${draft.nameSnapshot}` : INGREDIENT_LIMIT_MESSAGE);
    },
  });
}
