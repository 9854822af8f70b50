import { useLocalSearchParams } from 'expo-router';

import { useClock } from '@/contexts/clock';
import { isCalendarDate } from '@/domain/calendarDate';
import type { EntryTime } from '@/domain/entryTime';

/**
 * Reads the `date` and `time` parameters of an add flow. Without a date, an entry gets the date on which it is
 * saved. A malformed or future date is not valid.
 */
export function useDateParam(): Partial<EntryTime> & { isValid: boolean } {
  const { date, time } = useLocalSearchParams<{ date?: string; time?: string }>();
  const { today } = useClock();
  return {
    date,
    time: time?.match(/^([01]\d|2[0-3]):[0-5]\d$/)?.[0],
    isValid: date === undefined || (isCalendarDate(date) && date <= today),
  };
}
