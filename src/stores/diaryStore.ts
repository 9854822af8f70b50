import { create } from 'zustand';

import { DEFAULT_SETTINGS, type Settings } from '@/domain/settings';
import type { Target } from '@/domain/target';

interface DiaryState {
  /** Incremented by every committed write. Queries read again when it changes. */
  diaryRevision: number;
  /** The number of entries logged since launch. Search clears its text when it changes. */
  addedEntryCount: number;
  /** False until `targets` and `settings` have been read from the database. */
  isLoaded: boolean;
  targets: Target[];
  settings: Settings;
}

export const useDiaryStore = create<DiaryState>(() => ({
  diaryRevision: 0,
  addedEntryCount: 0,
  isLoaded: false,
  targets: [],
  settings: DEFAULT_SETTINGS,
}));

export function incrementDiaryRevision(): void {
  useDiaryStore.setState((state) => ({ diaryRevision: state.diaryRevision + 1 }));
}

export function incrementAddedEntryCount(): void {
  useDiaryStore.setState((state) => ({ addedEntryCount: state.addedEntryCount + 1 }));
}
