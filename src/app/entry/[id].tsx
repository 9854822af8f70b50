import { useLocalSearchParams } from 'expo-router';

import { NotFoundScreen } from '@/components/app/NotFoundScreen';
import { QueryFallbackScreen } from '@/components/app/QueryFallbackScreen';
import { EntryForm } from '@/components/entry/EntryForm';
import { useEditedEntry } from '@/hooks/queries/entries';

export default function EntryEditRoute() {
  const { id } = useLocalSearchParams<{ id: string }>();
  const { data, errorCount } = useEditedEntry(id);
  if (data === undefined) return <QueryFallbackScreen title="Edit entry" errorCount={errorCount} />;
  return data ? <EntryForm {...data} /> : <NotFoundScreen subject="entry" />;
}
