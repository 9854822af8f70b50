import { useState } from 'react';

import { useServices } from '@/contexts/services';
import { toCalendarDate, type DateRange } from '@/domain/calendarDate';
import type { ProgressListener } from '@/repositories/diaryRepository';
import type { TextFile } from '@/services/appServices';
import { createCsvFile } from '@/services/csvExport';
import { createReportDocument, readReportPreview, type ReportOptions } from '@/services/report';

import { useScreenQuery } from './screenQuery';
import { useSubmission } from './submission';

export function useCsvExport() {
  const { repository, clock, files } = useServices();
  return useFileExport<void, TextFile>(
    'exportCsv',
    async (_, onProgress) =>
      createCsvFile(
        await repository.listEntries(),
        toCalendarDate(clock.getCurrentTime()),
        onProgress,
      ),
    (file) => files.shareTextFile(file),
  );
}

export function useReportExport() {
  const { repository, files } = useServices();
  return useFileExport(
    'exportReport',
    (options: ReportOptions, onProgress) => createReportDocument(repository, options, onProgress),
    (document) => files.sharePdf(document),
  );
}

/** With a null `range`, reads nothing and has null as its data. */
export function useReportPreview(range: DateRange | null) {
  return useScreenQuery(
    ['reportPreview', range],
    ['entries', 'targets', 'dayNotes'],
    async (repository) => range && readReportPreview(repository, range),
  );
}

/** `progress` is the completed fraction while `createFile` works through chunks, otherwise null. */
function useFileExport<Options, File>(
  name: string,
  createFile: (options: Options, onProgress: ProgressListener) => Promise<File>,
  shareFile: (file: File) => Promise<void>,
) {
  const [progress, setProgress] = useState<number | null>(null);
  const submission = useSubmission({
    mutationKey: [name],
    mutationFn: async (options: Options) =>
      shareFile(await createFile(options, setProgress).finally(() => setProgress(null))),
  });
  return { ...submission, progress };
}
