import { LaterEntriesLink } from '@/components/history/LaterEntriesLink';
import { MonthList } from '@/components/history/MonthList';
import { EmptyState } from '@/components/ui/EmptyState';
import { QueryContent } from '@/components/ui/QueryContent';
import { Screen } from '@/components/ui/Screen';
import { TabHeader } from '@/components/ui/ScreenHeader';
import { ScreenScrollView } from '@/components/ui/ScreenScrollView';
import { useLoggedDateRange } from '@/hooks/queries/entries';
import { openSearch } from '@/hooks/ui/navigation';

export default function HistoryRoute() {
  const query = useLoggedDateRange();
  return (
    <Screen header={<TabHeader title="History" />}>
      <LaterEntriesLink />
      <QueryContent query={query}>
        {(loggedRange) =>
          loggedRange ? (
            <MonthList loggedRange={loggedRange} />
          ) : (
            <ScreenScrollView>
              <EmptyState
                icon="calendar-outline"
                title="No history yet"
                message="Each day that you log appears here, on a calendar."
                action={{ label: 'Add food', onPress: () => openSearch() }}
              />
            </ScreenScrollView>
          )
        }
      </QueryContent>
    </Screen>
  );
}
