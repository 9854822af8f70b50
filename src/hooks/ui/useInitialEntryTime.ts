import { useState } from 'react';

import { useClock } from '@/contexts/clock';
import type { CalendarDate } from '@/domain/calendarDate';
import type { EntryTime } from '@/domain/entryTime';

/**
 * Without `date`, a new entry follows the clock. With one, its time is fixed when the form opens,
 * because after midnight the clock's time would mean the start of `date` instead of its end.
 */
export function useInitialEntryTime(date: CalendarDate | undefined): Partial<EntryTime> {
  const { timeOfDay } = useClock();
  return useState(date === undefined ? {} : { date, time: timeOfDay })[0];
}
