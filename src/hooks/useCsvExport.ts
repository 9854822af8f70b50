import { useServices } from '@/contexts/services';
import { toCalendarDate } from '@/domain/calendarDate';
import type { DiaryRepository } from '@/repositories/diaryRepository';
import { createCsvFile } from '@/services/csvExport';

import { useDiaryQuery } from './useDiaryQuery';
import { useSubmission } from './useSubmission';

const countEntries = (repository: DiaryRepository) => repository.countEntries();

export function useCsvExport() {
  const { repository, clock, files } = useServices();
  const entryCountQuery = useDiaryQuery(countEntries);
  const { status, submitTask } = useSubmission({ isRepeatable: true });

  function exportCsv() {
    submitTask(async () => {
      const entries = await repository.listEntries();
      await files.shareTextFile(createCsvFile(entries, toCalendarDate(clock.getCurrentTime())));
    });
  }

  return { entryCountQuery, status, exportCsv };
}
