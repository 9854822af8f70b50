import { useClock } from '@/contexts/clock';
import { listEntryForms } from '@/domain/amounts/entryForms';
import type { FoodForms } from '@/domain/amounts/loggableFood';
import { formatEntryCount, formatMg } from '@/domain/amountText';
import { addCalendarDays, LAST_DATE, type CalendarDate } from '@/domain/calendarDate';
import { formatShortDate } from '@/domain/dateText';
import { createChange, type DiaryChange } from '@/domain/diaryChange';
import type { Entry, FoodEntryDraft, QuickAddDraft } from '@/domain/entry';
import type { UserFood } from '@/domain/userFood';
import { readFoodForms } from '@/services/diaryQueries/readFoodForms';
import { createChangeWrite, type DiaryWrite } from '@/services/diaryWrite';
import { showToast, useToastStore } from '@/stores/toastStore';
import { offerUndo, selectUndoableChange, useUndoStore } from '@/stores/undoStore';

import { useFormQuery, useScreenQuery } from './screenQuery';

export function useEntryCount() {
  return useScreenQuery(['entryCount'], ['entries'], (repository) => repository.countEntries());
}

export function useLoggedDateRange() {
  return useScreenQuery(['loggedDateRange'], ['entries'], (repository) =>
    repository.getLoggedDateRange(),
  );
}

/** Lists the entries dated after today, which travel west or a wrong clock leaves. */
export function useLaterEntries() {
  const range = { startDate: addCalendarDays(useClock().today, 1), endDate: LAST_DATE };
  return useScreenQuery(['laterEntries', range], ['entries'], (repository) =>
    repository.listEntries(range),
  );
}

export interface EditedQuickAdd {
  entry: Entry & QuickAddDraft;
  /** The user food that was saved together with the entry. */
  savedFood: UserFood | null;
}

export interface EditedFoodEntry {
  entry: Entry & FoodEntryDraft;
  forms: FoodForms;
}

export function useEditedEntry(id: string) {
  return useFormQuery(
    ['entry', id],
    async (repository): Promise<EditedQuickAdd | EditedFoodEntry | null> => {
      const entry = await repository.getEntry(id);
      if (!entry) return null;
      if (entry.source === 'quick')
        return {
          entry,
          savedFood: entry.foodRef ? await repository.getUserFood(entry.foodRef) : null,
        };
      const currentForms = await readFoodForms(repository, entry.servingFoodRef ?? entry.foodRef);
      return { entry, forms: listEntryForms(entry, currentForms) };
    },
  );
}

/** `change` updates one entry, and possibly the user food that was saved with it. */
export function createUpdateEntryWrite(change: DiaryChange, today: CalendarDate): DiaryWrite {
  const entry = change.after.entries[0]!;
  const isMoved = entry.date !== change.before.entries[0]!.date;
  const parts = [
    `${isMoved ? 'Moved' : 'Saved'} ${formatMg(entry.sodiumMg)}`,
    isMoved && `to ${formatShortDate(entry.date, today)}`,
    change.after.userFoods.length > 0 && 'and updated My Foods',
    `· ${entry.nameSnapshot}`,
  ];
  return createChangeWrite(change, {
    action: 'save',
    subject: formatEntrySubject(entry),
    onSuccess: () => offerUndo(change, showToast(parts.filter(Boolean).join(' '))),
  });
}

export function createDeleteEntryWrite(entry: Entry): DiaryWrite {
  return createChangeWrite(createChange({ entries: [entry] }, {}), {
    action: 'delete',
    subject: formatEntrySubject(entry),
    hasHaptic: true,
    onSuccess: () => showDeletedToast(entry),
  });
}

/** Deletions within one toast are undone together. */
function showDeletedToast(entry: Entry): void {
  const earlierChange = selectUndoableChange(
    useUndoStore.getState(),
    useToastStore.getState().deletion,
  );
  const entries = [...(earlierChange?.before.entries ?? []), entry];
  const subject = entries.length === 1 ? entry.nameSnapshot : formatEntryCount(entries.length);
  offerUndo(createChange({ entries }, {}), showToast(`Deleted ${subject}`, 'deletion'));
}

function formatEntrySubject({ nameSnapshot, sodiumMg }: Entry): string {
  return `${nameSnapshot}, ${formatMg(sodiumMg)}`;
}
