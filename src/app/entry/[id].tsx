import { useLocalSearchParams } from 'expo-router';

import { NotFoundScreen } from '@/components/app/NotFoundScreen';
import { QueryFallbackScreen } from '@/components/app/QueryFallbackScreen';
import { EntryForm } from '@/components/entry/EntryForm';
import { useRecordQuery } from '@/hooks/useRecordQuery';
import type { DiaryRepository } from '@/repositories/diaryRepository';

const readEntry = (repository: DiaryRepository, id: string) => repository.getEntry(id);

export default function EntryEditRoute() {
  const { id } = useLocalSearchParams<{ id: string }>();
  const query = useRecordQuery(id, readEntry);
  if (query.status !== 'loaded')
    return <QueryFallbackScreen title="Edit entry" status={query.status} />;
  return query.data ? <EntryForm entry={query.data} /> : <NotFoundScreen subject="entry" />;
}
