import { useCallback, useState } from 'react';

import { useClock } from '@/contexts/clock';
import type { DiaryRepository } from '@/repositories/diaryRepository';
import { readTrends } from '@/services/diaryQueries/readTrends';

import { useDiaryQuery } from './useDiaryQuery';
import { useSettings } from './useSettings';
import { useTargets } from './useTargets';

export function useTrends() {
  const { today } = useClock();
  const { weekStart } = useSettings();
  const targets = useTargets();
  const [pageCount, setPageCount] = useState(1);
  const readTrendData = useCallback(
    (repository: DiaryRepository) =>
      readTrends(repository, { today, targets, weekStart, pageCount }),
    [today, targets, weekStart, pageCount],
  );
  const query = useDiaryQuery(readTrendData);

  function loadOlderWeeks() {
    if (query.data?.hasOlderWeeks) setPageCount(pageCount + 1);
  }

  return { query, loadOlderWeeks };
}
