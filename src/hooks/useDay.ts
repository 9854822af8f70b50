import { useCallback } from 'react';

import { useClock } from '@/contexts/clock';
import type { CalendarDate } from '@/domain/calendarDate';
import { getHour } from '@/domain/entryTime';
import type { DiaryRepository } from '@/repositories/diaryRepository';
import { readDay } from '@/services/diaryQueries/readDay';

import { useDiaryQuery } from './useDiaryQuery';
import { useSettings } from './useSettings';
import { useTargets } from './useTargets';

export function useDay(date: CalendarDate) {
  const targets = useTargets();
  const settings = useSettings();
  const hour = getHour(useClock().timeOfDay);
  const readDayData = useCallback(
    (repository: DiaryRepository) => readDay(repository, date, targets, settings, hour),
    [date, targets, settings, hour],
  );
  return useDiaryQuery(readDayData);
}
