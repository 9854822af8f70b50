import { useCallback } from 'react';

import type { Settings } from '@/domain/settings';
import { useDiaryStore } from '@/stores/diaryStore';

import { runWithRetryToast } from './runWithRetryToast';
import { useDiaryWrite } from './useDiaryWrite';

export function useSettings(): Settings {
  return useDiaryStore((state) => state.settings);
}

/** Returns a function that saves settings and offers Retry if the write fails. */
export function useUpdateSettings() {
  const writeDiary = useDiaryWrite();
  return useCallback(
    (changes: Partial<Settings>) =>
      runWithRetryToast(
        () => writeDiary((repository) => repository.updateSettings(changes)),
        Object.keys(changes).join(),
      ),
    [writeDiary],
  );
}
