import { useClock } from '@/contexts/clock';
import { useServices } from '@/contexts/services';
import { formatEntryCount } from '@/domain/amountText';
import { toCalendarDate } from '@/domain/calendarDate';
import { formatShortDate } from '@/domain/dateText';
import { createChange, listChangedIds } from '@/domain/diaryChange';
import type { DiarySnapshot, MergeSummary } from '@/domain/diarySnapshot';
import type { ProgressListener } from '@/repositories/diaryRepository';
import { createBackupFile, readBackupFile } from '@/services/backup';
import type { DiaryWrite } from '@/services/diaryWrite';
import { showToast } from '@/stores/toastStore';

import { useFormQuery } from './screenQuery';
import { useSetting, useSettings } from './settings';
import { useSubmission } from './submission';

export function useBackupExport() {
  const { repository, clock, files } = useServices();
  const lastBackupDate = useSetting(
    'lastBackupDate',
    'The date of this backup. The file was created',
  );
  return useSubmission({
    mutationKey: ['exportBackup'],
    async mutationFn() {
      const now = clock.getCurrentTime();
      await files.shareTextFile(createBackupFile(await repository.readSnapshot(), now));
      lastBackupDate.setValue(toCalendarDate(now));
    },
  });
}

/** Says "created", because the share sheet cannot confirm that the file was kept. */
export function useLastBackupText(): string {
  const { today } = useClock();
  const { lastBackupDate } = useSettings();
  if (lastBackupDate === null) return 'No backup file yet';
  return `Last file created ${formatShortDate(lastBackupDate, today)}`;
}

/** Picks and validates a backup file. The result is null if the picker was cancelled. */
export function useBackupFileCheck(onProgress: ProgressListener) {
  const { files, logError } = useServices();
  return useSubmission({
    mutationKey: ['readBackupFile'],
    gcTime: 0,
    async mutationFn() {
      const file = await files.pickFile();
      if (!file) return null;
      onProgress(0);
      const result = await readBackupFile(file, onProgress);
      if (!result.isValid) logError('readBackupFile', result.cause);
      return result;
    },
  });
}

export function useMergePreview(snapshot: DiarySnapshot) {
  return useFormQuery(['mergePreview'], (repository) => repository.previewMerge(snapshot));
}

export function createRestoreWrite(
  snapshot: DiarySnapshot,
  summary: MergeSummary,
  onProgress: ProgressListener,
): DiaryWrite {
  return {
    action: 'restore',
    subject: 'Backup',
    execute: (repository) => repository.mergeSnapshot(snapshot, onProgress),
    resources: ['entries', 'userFoods', 'targets', 'settings'],
    recordKeys: listChangedIds(createChange({}, snapshot)),
    onSuccess: () => showToast(`Backup restored: ${formatEntryCount(summary.entryCount)} added`),
  };
}
