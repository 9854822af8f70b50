import { useClock } from '@/contexts/clock';
import { useServices } from '@/contexts/services';
import { toCalendarDate } from '@/domain/calendarDate';
import { formatShortDate } from '@/domain/dateText';
import { createBackupFile } from '@/services/backup';

import { useSettings, useUpdateSettings } from './useSettings';
import { useSubmission } from './useSubmission';

export function useBackup() {
  const { repository, clock, files } = useServices();
  const updateSettings = useUpdateSettings();
  const { status, submitTask } = useSubmission({ isRepeatable: true });

  function createBackup() {
    submitTask(async () => {
      const now = clock.getCurrentTime();
      await files.shareTextFile(createBackupFile(await repository.readSnapshot(), now));
      updateSettings({ lastBackupDate: toCalendarDate(now) });
    });
  }

  return { status, createBackup };
}

/** Says "created", because the share sheet cannot confirm that the file was kept. */
export function useLastBackupText(): string {
  const { today } = useClock();
  const { lastBackupDate } = useSettings();
  if (lastBackupDate === null) return 'No backup file yet';
  return `Last file created ${formatShortDate(lastBackupDate, today)}`;
}
