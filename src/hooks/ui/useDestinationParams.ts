import { useLocalSearchParams } from 'expo-router';

import { useClock } from '@/contexts/clock';
import { isCalendarDate } from '@/domain/calendarDate';
import type { Destination } from '@/domain/destination';
import { useSettings } from '@/hooks/queries/settings';

/** Returns null for a malformed or future date. */
export function useDestinationParams(): Destination | null {
  const { date, time, into } = useLocalSearchParams<Partial<Record<keyof Destination, string>>>();
  const { today } = useClock();
  if (into === 'recipe') return { into };
  if (date !== undefined && !(isCalendarDate(date) && date <= today)) return null;
  return { date, time: time?.match(/^([01]\d|2[0-3]):[0-5]\d$/)?.[0] };
}

/** In a recipe, salt is an ingredient of its own. */
export function usePrefersUnsalted({ into }: Destination): boolean {
  return useSettings().cooksWithoutSalt || into === 'recipe';
}
