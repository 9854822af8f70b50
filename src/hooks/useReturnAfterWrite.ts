import { useFocusEffect } from 'expo-router';
import { useCallback, useRef } from 'react';

import { useDiaryStore } from '@/stores/diaryStore';

/** Calls `onReturn` when the screen regains focus, if the diary was written in the meantime. */
export function useReturnAfterWrite(onReturn: () => void): void {
  const revisionAtBlurRef = useRef<number | null>(null);
  useFocusEffect(
    useCallback(() => {
      const revisionAtBlur = revisionAtBlurRef.current;
      if (revisionAtBlur !== null && revisionAtBlur !== getDiaryRevision()) onReturn();
      return () => {
        revisionAtBlurRef.current = getDiaryRevision();
      };
    }, [onReturn]),
  );
}

function getDiaryRevision(): number {
  return useDiaryStore.getState().diaryRevision;
}
