import type { DiaryRepository } from '@/repositories/diaryRepository';

import { useDiaryQuery } from './useDiaryQuery';

const readLoggedDateRange = (repository: DiaryRepository) => repository.getLoggedDateRange();

export function useLoggedDateRange() {
  return useDiaryQuery(readLoggedDateRange);
}
