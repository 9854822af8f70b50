import { useServices } from '@/contexts/services';
import { toCalendarDate } from '@/domain/calendarDate';
import { createCsvFile } from '@/services/csvExport';
import { createReportDocument, type ReportOptions } from '@/services/report';

import { useSubmission } from './submission';

export function useCsvExport() {
  const { repository, clock, files } = useServices();
  return useSubmission({
    mutationKey: ['exportCsv'],
    async mutationFn() {
      const entries = await repository.listEntries();
      await files.shareTextFile(createCsvFile(entries, toCalendarDate(clock.getCurrentTime())));
    },
  });
}

export function useReportExport() {
  const { repository, files } = useServices();
  return useSubmission({
    mutationKey: ['exportReport'],
    mutationFn: async (options: ReportOptions) =>
      files.sharePdf(await createReportDocument(repository, options)),
  });
}
