import { useCallback } from 'react';

import type { CalendarDate, DateRange } from '@/domain/calendarDate';
import { summarizeDays, type DaySummary } from '@/domain/daySummary';
import type { DiaryRepository } from '@/repositories/diaryRepository';

import { useDiaryQuery } from './useDiaryQuery';
import { useTargets } from './useTargets';

export function useDaySummaries({ startDate, endDate }: DateRange) {
  const targets = useTargets();
  const readSummaries = useCallback(
    async (repository: DiaryRepository) => {
      const range = { startDate, endDate };
      return summarizeDays(range, await repository.listDayTotals(range), targets);
    },
    [startDate, endDate, targets],
  );
  return useDiaryQuery(readSummaries);
}

/** `day` is undefined until the summary of `date` has been read. */
export function useDaySummary(date: CalendarDate): { day?: DaySummary; hasFailed: boolean } {
  const query = useDaySummaries({ startDate: date, endDate: date });
  return {
    day: query.data?.find((day) => day.date === date),
    hasFailed: query.status === 'failed',
  };
}
