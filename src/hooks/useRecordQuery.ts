import { useCallback, useState } from 'react';

import type { DiaryRepository } from '@/repositories/diaryRepository';

import { useDiaryQuery, type DiaryQuery } from './useDiaryQuery';

/**
 * Reads the record that a form edits, and keeps the first result. Later reads are ignored, so the
 * form stays as it is while it closes after a delete, and a failed read cannot discard its input.
 */
export function useRecordQuery<Data>(
  id: string,
  readRecord: (repository: DiaryRepository, id: string) => Promise<Data>,
): DiaryQuery<Data> {
  const query = useDiaryQuery(
    useCallback((repository: DiaryRepository) => readRecord(repository, id), [id, readRecord]),
  );
  const [firstResult, setFirstResult] = useState<DiaryQuery<Data> | null>(null);
  if (firstResult === null && query.status === 'loaded') setFirstResult(query);
  return firstResult ?? query;
}
