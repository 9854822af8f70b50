import { useMemo } from 'react';

import { useServices } from '@/contexts/services';
import { formatEntryCount, formatMg } from '@/domain/amountText';
import { toCalendarDate } from '@/domain/calendarDate';
import { formatShortDate } from '@/domain/dateText';
import { createEntry, type Entry, type EntryDraft } from '@/domain/entry';
import { createLoggedAt, type EntryTime } from '@/domain/entryTime';
import type { UserFood } from '@/domain/userFood';
import type { DiaryRepository } from '@/repositories/diaryRepository';
import { incrementAddedEntryCount } from '@/stores/diaryStore';
import { showToast, useToastStore } from '@/stores/toastStore';

import { runWithRetryToast } from './runWithRetryToast';
import { useDiaryWrite } from './useDiaryWrite';

/** Each action rejects if its write fails. */
export function useEntryActions() {
  const { clock, generateId, playHaptic } = useServices();
  const writeDiary = useDiaryWrite();

  return useMemo(() => {
    function createUndoAction(undo: (repository: DiaryRepository) => Promise<void>) {
      return { label: 'Undo', run: () => runWithRetryToast(() => writeDiary(undo)) };
    }

    /** `newFood`, if given, is saved in the same transaction. */
    async function addEntry(draft: EntryDraft, time: Partial<EntryTime>, newFood?: UserFood) {
      const now = clock.getCurrentTime();
      const entry = createEntry(generateId(), draft, createLoggedAt(time, now));
      await writeDiary((repository) =>
        newFood ? repository.addEntryWithUserFood(entry, newFood) : repository.addEntries([entry]),
      );
      incrementAddedEntryCount();
      playHaptic();
      showToast({
        message: formatAddedMessage(entry, now),
        action: createUndoAction((repository) => repository.deleteEntry(entry.id)),
      });
    }

    async function updateEntry(entry: Entry) {
      await writeDiary((repository) => repository.updateEntry(entry));
    }

    async function deleteEntry(entry: Entry) {
      await writeDiary((repository) => repository.deleteEntry(entry.id));
      playHaptic();
      const earlierEntries = useToastStore.getState().toast?.deletedEntries ?? [];
      const deletedEntries = [...earlierEntries.filter(({ id }) => id !== entry.id), entry];
      const subject =
        deletedEntries.length === 1 ? entry.nameSnapshot : formatEntryCount(deletedEntries.length);
      showToast({
        message: `Deleted ${subject}`,
        deletedEntries,
        action: createUndoAction((repository) => repository.addEntries(deletedEntries)),
      });
    }

    return { addEntry, updateEntry, deleteEntry };
  }, [clock, generateId, playHaptic, writeDiary]);
}

function formatAddedMessage(entry: Entry, now: Date): string {
  const today = toCalendarDate(now);
  const dateSuffix = entry.date === today ? '' : ` to ${formatShortDate(entry.date, today)}`;
  return `Added ${formatMg(entry.sodiumMg)}${dateSuffix} · ${entry.nameSnapshot}`;
}
