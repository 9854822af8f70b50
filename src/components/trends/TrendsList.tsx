import { FlatList } from 'react-native';

import { RowGroupItem } from '@/components/ui/RowGroup';
import { SCREEN_SCROLL_PROPS } from '@/components/ui/ScreenScrollView';
import { SectionHeader } from '@/components/ui/SectionHeader';
import { useClock } from '@/contexts/clock';
import type { WeeksPage } from '@/services/diaryQueries/readWeeksPage';

import { TopSources } from './TopSources';
import { TrendCard } from './TrendCard';
import { WeekRow } from './WeekRow';

export function TrendsList({ pages, onEndReached }: { pages: WeeksPage[]; onEndReached(): void }) {
  const { today } = useClock();
  const weeks = [...pages].reverse().flatMap((page) => page.weeks);
  const newestFirstWeeks = [...weeks].reverse();
  return (
    <FlatList
      {...SCREEN_SCROLL_PROPS}
      data={newestFirstWeeks}
      keyExtractor={(week) => week.startDate}
      renderItem={({ item, index }) => (
        <RowGroupItem isFirst={index === 0} isLast={index === newestFirstWeeks.length - 1}>
          <WeekRow week={item} today={today} />
        </RowGroupItem>
      )}
      ListHeaderComponent={
        <>
          <TrendCard weeks={weeks} today={today} />
          <TopSources today={today} />
          <SectionHeader title="Weeks" detail="Average per logged day" />
        </>
      }
      strictMode
      initialNumToRender={6}
      windowSize={3}
      onEndReached={onEndReached}
      onEndReachedThreshold={1}
    />
  );
}
