import { useEffect, useState } from 'react';

import type { DiaryRepository } from '@/repositories/diaryRepository';
import { incrementDiaryRevision, useDiaryStore } from '@/stores/diaryStore';

import { useServices } from './useServices';

export type DiaryQuery<Data> =
  | { status: 'loading'; data?: undefined }
  | { status: 'failed'; data?: undefined; error: unknown }
  | { status: 'loaded'; data: Data };

/** Reads every mounted query again, so that one Retry clears all the reads that failed together. */
export const retryDiaryQueries = incrementDiaryRevision;

/**
 * Runs `read` now, whenever its identity changes, and after every write. The previous result stays
 * until the next one arrives. `read` returns JSON-serializable data.
 */
export function useDiaryQuery<Data>(
  read: (repository: DiaryRepository) => Promise<Data>,
): DiaryQuery<Data> {
  const { repository } = useServices();
  const [query, setQuery] = useState<DiaryQuery<Data>>({ status: 'loading' });

  useEffect(() => {
    let latestRunId = 0;
    let latestJson: string | null = null;

    async function runQuery() {
      const runId = ++latestRunId;
      const result = await read(repository).then(
        (data): DiaryQuery<Data> => ({ status: 'loaded', data }),
        (error: unknown): DiaryQuery<Data> => ({ status: 'failed', error }),
      );
      const json = JSON.stringify(result);
      // Most writes leave most results as they are, and those screens need not render again.
      if (runId !== latestRunId || json === latestJson) return;
      latestJson = json;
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
  }, [read, repository]);

  return query;
}
