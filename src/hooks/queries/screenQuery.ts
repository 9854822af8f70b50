import {
  keepPreviousData,
  useQuery,
  useQueryClient,
  type QueryKey,
  type UseQueryResult,
} from '@tanstack/react-query';
import { use, useId } from 'react';

import { ScreenVisibilityContext } from '@/contexts/screenVisibility';
import { useServices } from '@/contexts/services';
import type { DateRange } from '@/domain/calendarDate';
import type { DiaryRepository } from '@/repositories/diaryRepository';
import type { DiaryResource } from '@/services/diaryWrite';

export interface QueryState<Data> {
  /** Undefined while loading and after a failure. */
  data?: Data;
  /** An outdated result. It keeps the screen's layout and scroll position, and must not be visible. */
  placeholderData?: Data;
  /** 0 unless the last read failed. It increases with each failed Retry. */
  errorCount: number;
}

/** A hidden screen does not subscribe, so a write neither reads for it nor renders it. */
export function useScreenQueryOptions(resources: DiaryResource[], range?: DateRange) {
  return {
    meta: { resources, range },
    subscribed: use(ScreenVisibilityContext),
    placeholderData: keepPreviousData,
  };
}

export function toQueryState<Data>(result: UseQueryResult<Data>): QueryState<Data> {
  if (result.isError) return { errorCount: result.errorUpdateCount };
  return { [result.isPlaceholderData ? 'placeholderData' : 'data']: result.data, errorCount: 0 };
}

type DiaryReader<Data> = (repository: DiaryRepository) => Promise<Data>;

/** Reads again after each write to one of `resources`. */
export function useScreenQuery<Data>(
  queryKey: QueryKey,
  resources: DiaryResource[],
  read: DiaryReader<Data>,
  range?: DateRange,
): QueryState<Data> {
  const { repository } = useServices();
  const options = useScreenQueryOptions(resources, range);
  return toQueryState(useQuery({ ...options, queryKey, queryFn: () => read(repository) }));
}

/** Reads once for each opening of a form, so that no later write or failed read discards its input. */
export function useFormQuery<Data>(queryKey: QueryKey, read: DiaryReader<Data>): QueryState<Data> {
  const { repository } = useServices();
  const formId = useId();
  return toQueryState(
    useQuery({ queryKey: [...queryKey, formId], queryFn: () => read(repository), gcTime: 0 }),
  );
}

/** Returns a function that repeats every failed read, because reads usually fail together. */
export function useRetryReads(): () => void {
  const queryClient = useQueryClient();
  return () =>
    void queryClient.refetchQueries({
      type: 'active',
      predicate: ({ state }) => state.status === 'error',
    });
}
