import { useCallback } from 'react';

import { useServices } from '@/contexts/services';
import type { DiaryRepository } from '@/repositories/diaryRepository';
import { incrementDiaryRevision } from '@/stores/diaryStore';

/** Returns a function that runs a write and, once it has committed, refreshes every query. */
export function useDiaryWrite() {
  const { repository } = useServices();
  return useCallback(
    async <Result>(write: (repository: DiaryRepository) => Promise<Result>): Promise<Result> => {
      const result = await write(repository);
      incrementDiaryRevision();
      return result;
    },
    [repository],
  );
}
