import { TrendsList } from '@/components/trends/TrendsList';
import { EmptyState } from '@/components/ui/EmptyState';
import { QueryFallback } from '@/components/ui/QueryFallback';
import { Screen } from '@/components/ui/Screen';
import { TabHeader } from '@/components/ui/ScreenHeader';
import { ScreenScrollView } from '@/components/ui/ScreenScrollView';
import { openSearch } from '@/hooks/ui/navigation';
import { useTrends } from '@/hooks/useTrends';

export default function TrendsRoute() {
  const { query, loadOlderWeeks } = useTrends();
  return (
    <Screen header={<TabHeader title="Trends" />}>
      {query.status !== 'loaded' && <QueryFallback status={query.status} />}
      {query.data?.weeks.length === 0 && (
        <ScreenScrollView>
          <EmptyState
            icon="analytics-outline"
            title="Log a few days to see trends"
            message="Your weekly averages and the top sources of your sodium appear here."
            action={{ label: 'Add food', onPress: () => openSearch() }}
          />
        </ScreenScrollView>
      )}
      {query.data && query.data.weeks.length > 0 && (
        <TrendsList trends={query.data} onEndReached={loadOlderWeeks} />
      )}
    </Screen>
  );
}
