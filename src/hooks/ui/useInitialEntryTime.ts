import { useState } from 'react';

import { useClock } from '@/contexts/clock';
import type { CalendarDate } from '@/domain/calendarDate';
import type { EntryTime, TimeOfDay } from '@/domain/entryTime';

/**
 * Without `date`, a new entry follows the clock. With one, its time is fixed when the form opens,
 * because after midnight the clock's time would mean the start of `date` instead of its end.
 */
export function useInitialEntryTime(
  date: CalendarDate | undefined,
  time?: TimeOfDay,
): Partial<EntryTime> {
  const { timeOfDay } = useClock();
  return useState(date === undefined ? {} : { date, time: time ?? timeOfDay })[0];
}
