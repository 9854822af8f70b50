import { useClock } from '@/contexts/clock';
import { useServices } from '@/contexts/services';
import { formatCount, formatEntryCount } from '@/domain/amountText';
import { toCalendarDate, type CalendarDate } from '@/domain/calendarDate';
import { formatShortDate } from '@/domain/dateText';
import { createChange, listChangedIds } from '@/domain/diaryChange';
import { countConflicts, type MergeSummary } from '@/domain/diaryMerge';
import type { DiarySnapshot } from '@/domain/diarySnapshot';
import type { MergeOptions, ProgressListener } from '@/repositories/diaryRepository';
import { createBackupFile, readBackupFile } from '@/services/backup';
import type { DiaryWrite } from '@/services/diaryWrite';
import { showToast } from '@/stores/toastStore';

import { useControlWrite } from './controlWrite';
import { useFormQuery } from './screenQuery';
import { useSettings } from './settings';
import { useSubmission } from './submission';

/** A backup file that has been created, and the last change that it holds. */
export interface CreatedBackup {
  date: CalendarDate;
  lastSequence: number;
}

/** The result is a backup that the user has yet to confirm as kept, or null. */
export function useBackupExport() {
  const { repository, clock, files } = useServices();
  const submitWrite = useControlWrite();
  return useSubmission({
    mutationKey: ['exportBackup'],
    async mutationFn(destination: 'directory' | 'shareSheet'): Promise<CreatedBackup | null> {
      const now = clock.getCurrentTime();
      const { lastSequence } = await repository.getUnsavedChanges();
      const file = createBackupFile(await repository.readSnapshot(), now);
      const backup = { date: toCalendarDate(now), lastSequence };
      if (destination === 'shareSheet') {
        // The share sheet does not report whether the file was sent, so the user confirms that.
        await files.shareTextFile(file);
        return backup;
      }
      if (await files.saveTextFile(file)) submitWrite(createBackupKeptWrite(backup));
      return null;
    },
  });
}

export function createBackupKeptWrite({ date, lastSequence }: CreatedBackup): DiaryWrite {
  return {
    action: 'save',
    subject: 'The date of this backup. The file was created',
    execute: (repository) => repository.clearUnsavedChanges(lastSequence, { lastBackupDate: date }),
    resources: ['settings'],
    recordKeys: ['lastBackupDate'],
    onSuccess: () => showToast('Backup saved'),
  };
}

/** The reminder returns after as many further changes. */
export const BACKUP_DISMISSAL_WRITE: DiaryWrite = {
  action: 'save',
  subject: 'Hiding the backup reminder',
  execute: async (repository) =>
    repository.clearUnsavedChanges((await repository.getUnsavedChanges()).lastSequence, {}),
  resources: ['settings'],
  recordKeys: ['backupReminder'],
};

export function useLastBackupText(): string {
  const { today } = useClock();
  const { lastBackupDate } = useSettings();
  if (lastBackupDate === null) return 'No backup file yet';
  return `Last backup ${formatShortDate(lastBackupDate, today)}`;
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
  options: MergeOptions,
): DiaryWrite {
  const replacedCount = options.winner === 'file' ? countConflicts(summary) : 0;
  const replacedText =
    replacedCount > 0 ? `, ${formatCount(replacedCount, 'difference')} taken from the file` : '';
  return {
    action: 'restore',
    subject: 'Backup',
    execute: (repository) => repository.mergeSnapshot(snapshot, options),
    resources: ['entries', 'userFoods', 'targets', 'dayNotes', 'settings'],
    recordKeys: listChangedIds(createChange({}, snapshot)),
    onSuccess: () =>
      showToast(`Backup restored: ${formatEntryCount(summary.entryCount)} added${replacedText}`),
  };
}
