import { FlatList } from 'react-native';

import { SCREEN_SCROLL_PROPS } from '@/components/ui/ScreenScrollView';
import { useClock } from '@/contexts/clock';
import type { DateRange } from '@/domain/calendarDate';

import { Legend } from './Legend';
import { MonthCard } from './MonthCard';
import { listHistoryMonths } from './monthLayout';

export function MonthList({ loggedRange }: { loggedRange: DateRange }) {
  const { today } = useClock();
  const months = listHistoryMonths(loggedRange, today);
  return (
    <FlatList
      {...SCREEN_SCROLL_PROPS}
      data={months}
      keyExtractor={(month) => month}
      renderItem={({ item }) => <MonthCard firstDate={item} today={today} />}
      ListHeaderComponent={Legend}
      initialNumToRender={2}
      maxToRenderPerBatch={2}
      windowSize={5}
    />
  );
}
