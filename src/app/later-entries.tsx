import { LaterEntryList } from '@/components/history/LaterEntryList';
import { QueryContent } from '@/components/ui/QueryContent';
import { Screen } from '@/components/ui/Screen';
import { StackHeader } from '@/components/ui/ScreenHeader';
import { useLaterEntries } from '@/hooks/queries/entries';

export default function LaterEntriesRoute() {
  const query = useLaterEntries();
  return (
    <Screen header={<StackHeader title="Dated after today" />}>
      <QueryContent query={query}>{(entries) => <LaterEntryList entries={entries} />}</QueryContent>
    </Screen>
  );
}
