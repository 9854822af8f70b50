import { SAVE_ERROR_MESSAGE } from '@/constants/messages';
import { hideToast, showToast, useToastStore } from '@/stores/toastStore';

/**
 * Runs a write that has no form of its own in which to show a failure. A success withdraws the
 * Retry of an earlier write with the same `writeKey`, which would overwrite it.
 */
export function runWithRetryToast(write: () => Promise<unknown>, writeKey?: string): void {
  write().then(
    () => {
      if (writeKey && useToastStore.getState().toast?.writeKey === writeKey) hideToast();
    },
    () =>
      showToast({
        message: SAVE_ERROR_MESSAGE,
        isError: true,
        writeKey,
        action: { label: 'Retry', run: () => runWithRetryToast(write, writeKey) },
      }),
  );
}
