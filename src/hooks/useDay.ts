import { useCallback } from 'react';

import type { CalendarDate } from '@/domain/calendarDate';
import type { DiaryRepository } from '@/repositories/diaryRepository';
import { readDay } from '@/services/diaryQueries/readDay';

import { useDiaryQuery } from './useDiaryQuery';
import { useSettings } from './useSettings';
import { useTargets } from './useTargets';

export function useDay(date: CalendarDate) {
  const targets = useTargets();
  const settings = useSettings();
  const read = useCallback(
    (repository: DiaryRepository) => readDay(repository, date, targets, settings),
    [date, targets, settings],
  );
  return useDiaryQuery(read);
}
