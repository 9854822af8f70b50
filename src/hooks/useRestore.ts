import { useState } from 'react';

import { useServices } from '@/contexts/services';
import { formatEntryCount } from '@/domain/amountText';
import type { CalendarDate } from '@/domain/calendarDate';
import type { DiarySnapshot, MergeSummary } from '@/domain/diarySnapshot';
import { readBackupFile } from '@/services/backup';
import { showToast } from '@/stores/toastStore';

import { useDiaryWrite } from './useDiaryWrite';
import { useSubmission } from './useSubmission';

export interface RestorePreview {
  snapshot: DiarySnapshot;
  createdDate: CalendarDate;
  summary: MergeSummary;
}

type RestoreStep =
  | { name: 'idle' }
  | { name: 'invalid'; message: string }
  | { name: 'previewing'; preview: RestorePreview };

export function useRestore() {
  const { repository, files } = useServices();
  const writeDiary = useDiaryWrite();
  const readSubmission = useSubmission({ isRepeatable: true });
  const mergeSubmission = useSubmission({ isRepeatable: true });
  const [step, setStep] = useState<RestoreStep>({ name: 'idle' });
  /** The completed fraction of the check or the merge that is running. */
  const [progress, setProgress] = useState<number | null>(null);

  async function runWithProgress<Result>(task: () => Promise<Result>): Promise<Result> {
    setProgress(0);
    return task().finally(() => setProgress(null));
  }

  function chooseFile() {
    readSubmission.submitTask(async () => {
      setStep({ name: 'idle' });
      const file = await files.pickFile();
      if (!file) return;
      await runWithProgress(async () => {
        const result = await readBackupFile(file, setProgress);
        if (!result.isValid) return setStep({ name: 'invalid', message: result.message });
        const { snapshot, createdDate } = result;
        const summary = await repository.previewMerge(snapshot);
        setStep({ name: 'previewing', preview: { snapshot, createdDate, summary } });
      });
    });
  }

  function confirmRestore({ snapshot }: RestorePreview) {
    mergeSubmission.submitTask(async () => {
      const summary = await runWithProgress(() =>
        writeDiary((diary) => diary.mergeSnapshot(snapshot, setProgress)),
      );
      setStep({ name: 'idle' });
      showToast({ message: `Backup restored: ${formatEntryCount(summary.entryCount)} added` });
    });
  }

  function cancelRestore() {
    mergeSubmission.clearFailure();
    setStep({ name: 'idle' });
  }

  return {
    step,
    progress,
    readSubmission,
    mergeSubmission,
    chooseFile,
    confirmRestore,
    cancelRestore,
  };
}
