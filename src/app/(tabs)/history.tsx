import { MonthList } from '@/components/history/MonthList';
import { EmptyState } from '@/components/ui/EmptyState';
import { QueryFallback } from '@/components/ui/QueryFallback';
import { Screen } from '@/components/ui/Screen';
import { TabHeader } from '@/components/ui/ScreenHeader';
import { ScreenScrollView } from '@/components/ui/ScreenScrollView';
import { openSearch } from '@/hooks/ui/navigation';
import { useLoggedDateRange } from '@/hooks/useLoggedDateRange';

export default function HistoryRoute() {
  const query = useLoggedDateRange();
  return (
    <Screen header={<TabHeader title="History" />}>
      {query.status !== 'loaded' && <QueryFallback status={query.status} />}
      {query.data === null && (
        <ScreenScrollView>
          <EmptyState
            icon="calendar-outline"
            title="No history yet"
            message="Each day that you log appears here, on a calendar."
            action={{ label: 'Add food', onPress: () => openSearch() }}
          />
        </ScreenScrollView>
      )}
      {query.data && <MonthList loggedRange={query.data} />}
    </Screen>
  );
}
