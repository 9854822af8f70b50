import {
  MutationCache,
  notifyManager,
  QueryCache,
  QueryClient,
  type Query,
} from '@tanstack/react-query';

import { isDateInRange, type DateRange } from '@/domain/calendarDate';
import { listChangedDates } from '@/domain/diaryChange';
import type { AppServices } from '@/services/appServices';
import { hasCommonKey, type DiaryResource, type DiaryWrite } from '@/services/diaryWrite';
import { discardFailedWrites } from '@/stores/failedWriteStore';
import { withdrawUndoOffers } from '@/stores/undoStore';

declare module '@tanstack/react-query' {
  interface Register {
    /** With `range`, a change to entries of other dates leaves the query as it is. */
    queryMeta: { resources: DiaryResource[]; range?: DateRange };
  }
}

export const DIARY_WRITE_KEY = ['diaryWrite'];

// The default scheduler is a timer, which on a phone delays every result by a frame.
notifyManager.setScheduler((callback) => void Promise.resolve().then(callback));

export function createQueryClient({ repository, playHaptic, logError }: AppServices): QueryClient {
  const queryClient = new QueryClient({
    defaultOptions: {
      // The database is local, and only this app's writes change it.
      queries: { networkMode: 'always', staleTime: Infinity, retry: false },
      mutations: { networkMode: 'always' },
    },
    queryCache: new QueryCache({
      onError: (error, query) => logError(`query ${query.queryKey[0]}`, error),
    }),
    mutationCache: new MutationCache({
      onError: (error, _variables, _context, mutation) =>
        logError(`mutation ${mutation.options.mutationKey}`, error),
    }),
  });

  queryClient.setMutationDefaults(DIARY_WRITE_KEY, {
    mutationFn: (write: DiaryWrite) => write.execute(repository),
    async onSuccess(_result, write) {
      // The write stays pending until the visible screens show its result.
      await invalidateQueries(queryClient, write);
      discardFailedWrites(write.recordKeys);
      withdrawUndoOffers(write.recordKeys);
      if (write.hasHaptic) playHaptic();
      write.onSuccess?.();
    },
  });
  return queryClient;
}

/** Visible screens read again now. Hidden ones lose their results, and read again when shown. */
function invalidateQueries(queryClient: QueryClient, { resources, change }: DiaryWrite) {
  const changesRange = (range: DateRange | undefined) =>
    !range || !change || listChangedDates(change).some((date) => isDateInRange(date, range));
  const predicate = ({ meta }: Query) =>
    hasCommonKey(meta?.resources ?? [], resources) && changesRange(meta?.range);
  queryClient.removeQueries({ predicate, type: 'inactive' });
  // A first read that is still running may predate the write, and invalidation alone would keep it.
  void queryClient.cancelQueries({ predicate });
  return queryClient.invalidateQueries({ predicate });
}
