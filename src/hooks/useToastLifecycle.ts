import { useEffect } from 'react';

import { hideToast, useToastStore } from '@/stores/toastStore';

import { announceMessage } from './ui/useAnnouncement';

const TOAST_TIMEOUT_MS = 5_000;

/** Announces each toast and times it out. It runs once, at the root, so navigation restarts neither. */
export function useToastLifecycle(): void {
  useEffect(() => {
    let timeoutId: ReturnType<typeof setTimeout> | undefined;
    const unsubscribe = useToastStore.subscribe(({ toast }) => {
      clearTimeout(timeoutId);
      if (!toast) return;
      announceMessage(toast.message);
      if (!toast.isError) timeoutId = setTimeout(hideToast, TOAST_TIMEOUT_MS);
    });
    return () => {
      // A toast whose timer has stopped would remain indefinitely. An error has no timer.
      if (!useToastStore.getState().toast?.isError) hideToast();
      unsubscribe();
    };
  }, []);
}
