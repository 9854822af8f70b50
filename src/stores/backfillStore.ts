import { create } from 'zustand';

import type { CalendarDate } from '@/domain/calendarDate';
import type { EntryTime, TimeOfDay } from '@/domain/entryTime';

/** The time last chosen for a past day. The next food added to that day takes it too. */
export const useBackfillStore = create<Partial<EntryTime>>(() => ({}));

export function setBackfillTime(entryTime: EntryTime): void {
  useBackfillStore.setState(entryTime);
}

export function selectBackfillTime(
  state: Partial<EntryTime>,
  date: CalendarDate | undefined,
): TimeOfDay | undefined {
  return date !== undefined && state.date === date ? state.time : undefined;
}
