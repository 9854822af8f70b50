import { useClock } from '@/contexts/clock';
import type { CalendarDate, DateRange } from '@/domain/calendarDate';
import type { DaySummary } from '@/domain/daySummary';
import { getHour } from '@/domain/entryTime';
import { readDay } from '@/services/diaryQueries/readDay';
import { readDaySummaries } from '@/services/diaryQueries/readDaySummaries';

import { useScreenQuery } from './screenQuery';

export function useDay(date: CalendarDate) {
  const { today, timeOfDay } = useClock();
  const hour = getHour(timeOfDay);
  return useScreenQuery(
    ['day', date, today, hour],
    ['entries', 'userFoods', 'targets', 'dayNotes', 'settings'],
    (repository) => readDay(repository, date, today, hour),
  );
}

export function useDaySummaries(range: DateRange) {
  return useScreenQuery(
    ['daySummaries', range],
    ['entries', 'targets', 'dayNotes'],
    (repository) => readDaySummaries(repository, range),
    range,
  );
}

export function useDaySummary(date: CalendarDate): { day?: DaySummary; errorCount: number } {
  const { data, errorCount } = useDaySummaries({ startDate: date, endDate: date });
  return { day: data?.[0], errorCount };
}
