import { useState } from 'react';

import { useClock } from '@/contexts/clock';
import type { EntryTime } from '@/domain/entryTime';
import { selectBackfillTime, useBackfillStore } from '@/stores/backfillStore';

/**
 * Without `date`, a new entry follows the clock. With one, its time is fixed when the form opens,
 * because after midnight the clock's time would mean the start of `date` instead of its end.
 */
export function useInitialEntryTime({ date, time }: Partial<EntryTime>): Partial<EntryTime> {
  const { timeOfDay } = useClock();
  const backfillTime = useBackfillStore((state) => selectBackfillTime(state, date));
  return useState(date === undefined ? {} : { date, time: time ?? backfillTime ?? timeOfDay })[0];
}
