import { LaterEntriesLink } from '@/components/history/LaterEntriesLink';
import { TrendsList } from '@/components/trends/TrendsList';
import { EmptyState } from '@/components/ui/EmptyState';
import { QueryContent } from '@/components/ui/QueryContent';
import { Screen } from '@/components/ui/Screen';
import { TabHeader } from '@/components/ui/ScreenHeader';
import { ScreenScrollView } from '@/components/ui/ScreenScrollView';
import { useClock } from '@/contexts/clock';
import { useWeeklyAverages } from '@/hooks/queries/trends';
import { openSearch } from '@/hooks/ui/navigation';

export default function TrendsRoute() {
  const { query, loadOlderWeeks } = useWeeklyAverages(useClock().today);
  return (
    <Screen header={<TabHeader title="Trends" />}>
      <LaterEntriesLink />
      <QueryContent query={query}>
        {({ pages }) =>
          pages[0]!.weeks.length > 0 ? (
            <TrendsList pages={pages} onEndReached={loadOlderWeeks} />
          ) : (
            <ScreenScrollView>
              <EmptyState
                icon="analytics-outline"
                title="Log a few days to see trends"
                message="Your weekly averages and the top sources of your sodium appear here."
                action={{ label: 'Add food', onPress: () => openSearch() }}
              />
            </ScreenScrollView>
          )
        }
      </QueryContent>
    </Screen>
  );
}
