import { useLocalSearchParams } from 'expo-router';

import { NotFoundScreen } from '@/components/app/NotFoundScreen';
import { QueryFallbackScreen } from '@/components/app/QueryFallbackScreen';
import { FoodEntryForm } from '@/components/entry/FoodEntryForm';
import { QuickAddEntryForm } from '@/components/entry/QuickAddEntryForm';
import { useEditedEntry } from '@/hooks/queries/entries';

export default function EntryEditRoute() {
  const { id } = useLocalSearchParams<{ id: string }>();
  const { data, errorCount } = useEditedEntry(id);
  if (data === undefined) return <QueryFallbackScreen title="Edit entry" errorCount={errorCount} />;
  if (data === null) return <NotFoundScreen subject="entry" />;
  return 'forms' in data ? <FoodEntryForm {...data} /> : <QuickAddEntryForm {...data} />;
}
