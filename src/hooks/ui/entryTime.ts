import { useState } from 'react';

import { useClock } from '@/contexts/clock';
import type { CalendarDate } from '@/domain/calendarDate';
import type { EntryTime, TimeOfDay } from '@/domain/entryTime';
import { selectBackfillTime, useBackfillStore } from '@/stores/backfillStore';

/** Returns the time that an entry added to `date` gets: the one last chosen for it, or the clock's. */
export function useEntryTimeOfDay(date: CalendarDate | undefined): TimeOfDay {
  const { timeOfDay } = useClock();
  return useBackfillStore((state) => selectBackfillTime(state, date)) ?? timeOfDay;
}

/**
 * Without `date`, a new entry follows the clock. With one, its time is fixed when the form opens,
 * because after midnight the clock's time would mean the start of `date` instead of its end.
 */
export function useInitialEntryTime({ date, time }: Partial<EntryTime>): Partial<EntryTime> {
  const timeOfDay = useEntryTimeOfDay(date);
  return useState(date === undefined ? {} : { date, time: time ?? timeOfDay })[0];
}
