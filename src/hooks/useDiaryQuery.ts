import isDeepEqual from 'fast-deep-equal';
import { useEffect, useState } from 'react';

import { useServices } from '@/contexts/services';
import type { DiaryRepository } from '@/repositories/diaryRepository';
import { incrementDiaryRevision, useDiaryStore } from '@/stores/diaryStore';

export type DiaryQuery<Data> =
  | { status: 'loading'; data?: undefined }
  | { status: 'failed'; data?: undefined; error: unknown }
  | { status: 'loaded'; data: Data };

/** Reads every mounted query again, so that one Retry clears all the reads that failed together. */
export const retryDiaryQueries = incrementDiaryRevision;

/**
 * Runs `readData` now, whenever its identity changes, and after every write. The previous result stays
 * until the next one arrives.
 */
export function useDiaryQuery<Data>(
  readData: (repository: DiaryRepository) => Promise<Data>,
): DiaryQuery<Data> {
  const { repository } = useServices();
  const [query, setQuery] = useState<DiaryQuery<Data>>({ status: 'loading' });

  useEffect(() => {
    let latestRunId = 0;
    let latestResult: DiaryQuery<Data> | null = null;

    async function runQuery() {
      const runId = ++latestRunId;
      const result = await readData(repository).then(
        (data): DiaryQuery<Data> => ({ status: 'loaded', data }),
        (error: unknown): DiaryQuery<Data> => ({ status: 'failed', error }),
      );
      // Most writes leave most results as they are, and those screens need not render again.
      if (runId !== latestRunId || isDeepEqual(result, latestResult)) return;
      latestResult = result;
      setQuery(result);
    }

    void runQuery();
    const unsubscribe = useDiaryStore.subscribe((state, previousState) => {
      if (state.diaryRevision !== previousState.diaryRevision) void runQuery();
    });
    return () => {
      latestRunId += 1;
      unsubscribe();
    };
  }, [readData, repository]);

  return query;
}
