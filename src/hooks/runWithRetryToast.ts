import { SAVE_ERROR_MESSAGE } from '@/constants/messages';
import { showToast } from '@/stores/toastStore';

/** Runs a write that has no form of its own in which to show a failure. */
export function runWithRetryToast(write: () => Promise<unknown>): void {
  write().catch(() => {
    showToast({
      message: SAVE_ERROR_MESSAGE,
      isError: true,
      action: { label: 'Retry', run: () => runWithRetryToast(write) },
    });
  });
}
