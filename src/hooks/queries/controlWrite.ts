import {
  MutationObserver,
  useIsMutating,
  useQueryClient,
  type MutationFilters,
} from '@tanstack/react-query';
import { useEffect, useEffectEvent } from 'react';

import { hasCommonKey, type DiaryWrite } from '@/services/diaryWrite';
import { addFailedWrite } from '@/stores/failedWriteStore';

import { DIARY_WRITE_KEY } from './queryClient';

function listLockKeys({ recordKeys, controlKey }: DiaryWrite): string[] {
  return controlKey ? [...recordKeys, controlKey] : recordKeys;
}

function getLockFilter(lockKeys: string[]): MutationFilters {
  return {
    mutationKey: DIARY_WRITE_KEY,
    predicate: ({ state }) => hasCommonKey(listLockKeys(state.variables as DiaryWrite), lockKeys),
  };
}

/**
 * Returns a function that submits the write of a one-tap control. The write outlives the control,
 * and so does its failure. It is ignored while one with the same record or control is pending.
 */
export function useControlWrite(): (write: DiaryWrite) => void {
  const queryClient = useQueryClient();
  return (write) => {
    if (queryClient.isMutating(getLockFilter(listLockKeys(write))) > 0) return;
    new MutationObserver<unknown, Error, DiaryWrite>(queryClient, { mutationKey: DIARY_WRITE_KEY })
      .mutate(write)
      .catch(() => addFailedWrite(write));
  };
}

/** `lockKeys` holds record keys or control keys. */
export function useIsWritePending(lockKeys: string[]): boolean {
  return useIsMutating(getLockFilter(lockKeys)) > 0;
}

/** Calls `listener` after each successful write, except an undo. */
export function useWriteListener(listener: (write: Partial<DiaryWrite>) => void): void {
  const queryClient = useQueryClient();
  const handleWrite = useEffectEvent((write: Partial<DiaryWrite> | undefined) => {
    if (write && write.action !== 'undo') listener(write);
  });
  useEffect(
    () =>
      queryClient.getMutationCache().subscribe((event) => {
        if (event.type === 'updated' && event.action.type === 'success')
          handleWrite(event.mutation.state.variables);
      }),
    [queryClient],
  );
}
