import { create } from 'zustand';

import type { Entry } from '@/domain/entry';

export interface Toast {
  message: string;
  action?: { label: string; run(): void };
  /** An error stays until it is retried or dismissed. Any other toast times out. */
  isError?: boolean;
  /** Names the value that a failed write was to set. */
  writeKey?: string;
  /** The entries that `action` restores. A further deletion adds to them. */
  deletedEntries?: Entry[];
}

export const useToastStore = create<{ toast: Toast | null }>(() => ({ toast: null }));

export function showToast(toast: Toast): void {
  useToastStore.setState({ toast });
}

export function hideToast(): void {
  useToastStore.setState({ toast: null });
}

/** Hides the toast first, so that a double tap runs its action once. */
export function runToastAction(): void {
  const { toast } = useToastStore.getState();
  hideToast();
  toast?.action?.run();
}
