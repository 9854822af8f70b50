import { useEffect } from 'react';

import { NewerDatabaseError } from '@/db/errors';
import type { DiaryRepository } from '@/repositories/diaryRepository';
import { useDiaryStore } from '@/stores/diaryStore';

import { useDiaryQuery } from './useDiaryQuery';

export type DiaryFailure = 'newerVersion' | 'unreadable';

async function readTargetsAndSettings(repository: DiaryRepository) {
  return { targets: await repository.listTargets(), settings: await repository.getSettings() };
}

/** Keeps the store's targets and settings equal to the database's. The first read opens it. */
export function useDiaryStoreSync(): { isLoaded: boolean; failure: DiaryFailure | null } {
  const query = useDiaryQuery(readTargetsAndSettings);
  const isLoaded = useDiaryStore((state) => state.isLoaded);

  useEffect(() => {
    if (query.data) useDiaryStore.setState({ ...query.data, isLoaded: true });
  }, [query.data]);

  if (query.status !== 'failed') return { isLoaded, failure: null };
  const failure = query.error instanceof NewerDatabaseError ? 'newerVersion' : 'unreadable';
  return { isLoaded, failure };
}
