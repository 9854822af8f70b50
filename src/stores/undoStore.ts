import { create } from 'zustand';

import { listChangedIds, type DiaryChange } from '@/domain/diaryChange';
import { hasCommonKey } from '@/services/diaryWrite';

import { hideToast, type Toast, type ToastSlot } from './toastStore';

/** A committed change, which can be reversed for as long as its toast is shown. */
interface UndoOffer {
  toast: Toast;
  change: DiaryChange;
}

type UndoState = Partial<Record<ToastSlot, UndoOffer>>;

export const useUndoStore = create<UndoState>(() => ({}));

export function offerUndo(change: DiaryChange, toast: Toast): void {
  useUndoStore.setState({ [toast.slot]: { toast, change } });
}

export function selectUndoableChange(
  state: UndoState,
  toast: Toast | null,
): DiaryChange | undefined {
  const offer = toast && state[toast.slot];
  return offer?.toast === toast ? offer?.change : undefined;
}

/** Ends the offers whose records have changed again, because their Undo would overwrite that. */
export function withdrawUndoOffers(recordKeys: string[]): void {
  for (const { toast, change } of Object.values(useUndoStore.getState())) {
    if (hasCommonKey(listChangedIds(change), recordKeys)) hideToast(toast);
  }
}
