import { useFocusEffect } from 'expo-router';
import { useCallback, useRef } from 'react';

import { useDiaryStore } from '@/stores/diaryStore';

/** Calls `onReturn` when the screen regains focus, if an entry was added in the meantime. */
export function useReturnAfterAdd(onReturn: () => void): void {
  const countAtBlurRef = useRef<number | null>(null);
  useFocusEffect(
    useCallback(() => {
      const countAtBlur = countAtBlurRef.current;
      if (countAtBlur !== null && countAtBlur !== getAddedEntryCount()) onReturn();
      return () => {
        countAtBlurRef.current = getAddedEntryCount();
      };
    }, [onReturn]),
  );
}

function getAddedEntryCount(): number {
  return useDiaryStore.getState().addedEntryCount;
}
