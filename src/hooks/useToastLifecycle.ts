import { useEffect } from 'react';
import { AccessibilityInfo } from 'react-native';

import { hideToast, useToastStore } from '@/stores/toastStore';

const TOAST_TIMEOUT_MS = 5_000;

/** Announces each toast and times it out. It runs once, at the root, so navigation restarts neither. */
export function useToastLifecycle(): void {
  useEffect(() => {
    let timeoutId: ReturnType<typeof setTimeout> | undefined;
    const unsubscribe = useToastStore.subscribe(({ toast }) => {
      clearTimeout(timeoutId);
      if (!toast) return;
      AccessibilityInfo.announceForAccessibility(toast.message);
      if (!toast.isError) timeoutId = setTimeout(hideToast, TOAST_TIMEOUT_MS);
    });
    return () => {
      clearTimeout(timeoutId);
      unsubscribe();
    };
  }, []);
}
