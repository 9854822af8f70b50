import { useInfiniteQuery } from '@tanstack/react-query';

import { useServices } from '@/contexts/services';
import { getRangeEndingOn, type CalendarDate } from '@/domain/calendarDate';
import { selectTopSources } from '@/domain/sodiumSources';
import { readWeeksPage, type WeeksPage } from '@/services/diaryQueries/readWeeksPage';

import { toQueryState, useScreenQuery, useScreenQueryOptions } from './screenQuery';

export const TOP_SOURCES_DAY_COUNT = 30;

export function useWeeklyAverages(today: CalendarDate) {
  const { repository } = useServices();
  const options = useScreenQueryOptions(['entries', 'targets', 'settings']);
  const result = useInfiniteQuery({
    ...options,
    queryKey: ['weeklyAverages', today],
    queryFn: ({ pageParam }) => readWeeksPage(repository, pageParam),
    initialPageParam: today,
    getNextPageParam: (page: WeeksPage) => page.nextEndDate,
  });
  return {
    query: toQueryState(result),
    loadOlderWeeks: () => void result.fetchNextPage({ cancelRefetch: false }),
  };
}

export function useTopSources(today: CalendarDate) {
  return useScreenQuery(['topSources', today], ['entries'], async (repository) =>
    selectTopSources(
      await repository.listSodiumSources(getRangeEndingOn(today, TOP_SOURCES_DAY_COUNT)),
    ),
  );
}
