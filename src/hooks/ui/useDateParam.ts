import { useLocalSearchParams } from 'expo-router';

import { useClock } from '@/contexts/clock';
import { isCalendarDate, type CalendarDate } from '@/domain/calendarDate';

/**
 * Reads the `date` parameter of an add flow. Without one, an entry gets the date on which it is
 * saved. A malformed or future date is not valid.
 */
export function useDateParam(): { date: CalendarDate | undefined; isValid: boolean } {
  const { date } = useLocalSearchParams<{ date?: string }>();
  const { today } = useClock();
  return { date, isValid: date === undefined || (isCalendarDate(date) && date <= today) };
}
