import type { Target } from '@/domain/target';
import { useDiaryStore } from '@/stores/diaryStore';

/** Returns the target history, oldest first. */
export function useTargets(): Target[] {
  return useDiaryStore((state) => state.targets);
}
