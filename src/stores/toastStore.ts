import { create } from 'zustand';

import { announceMessage } from '@/services/announceMessage';

/** A deletion has a slot of its own, so that a later toast does not end its Undo early. */
export type ToastSlot = 'deletion' | 'status';

export interface Toast {
  slot: ToastSlot;
  message: string;
}

const TOAST_TIMEOUT_MS = 5_000;

export const useToastStore = create<Record<ToastSlot, Toast | null>>(() => ({
  deletion: null,
  status: null,
}));

export function showToast(message: string, slot: ToastSlot = 'status'): Toast {
  const toast = { slot, message };
  // Every toast replaces the status toast, which would otherwise be older than the last action.
  useToastStore.setState({ status: null, [slot]: toast });
  announceMessage(message);
  setTimeout(() => hideToast(toast), TOAST_TIMEOUT_MS);
  return toast;
}

export function hideToast(toast: Toast): void {
  if (useToastStore.getState()[toast.slot] === toast)
    useToastStore.setState({ [toast.slot]: null });
}
