import { router } from 'expo-router';

import { Banner } from '@/components/ui/Banner';
import { BACKUP_DISMISSAL_WRITE } from '@/hooks/queries/backup';
import { useControlWrite, useIsWritePending } from '@/hooks/queries/controlWrite';
import { useSetting } from '@/hooks/queries/settings';
import { useTargets } from '@/hooks/queries/targets';
import { openDay } from '@/hooks/ui/navigation';
import type { Day } from '@/services/diaryQueries/readDay';

export function TodayBanners({ isBackupDue, missedDate }: Pick<Day, 'isBackupDue' | 'missedDate'>) {
  const targetDismissal = useSetting('isTargetBannerDismissed', 'Hiding the target suggestion');
  const emptyDayDismissal = useSetting('dismissedEmptyDate', 'Hiding the note about yesterday');
  const submitWrite = useControlWrite();
  const isDismissingBackup = useIsWritePending(BACKUP_DISMISSAL_WRITE.recordKeys);
  const hasTargetHistory = useTargets().length > 0;

  return (
    <>
      {!targetDismissal.value && !hasTargetHistory && (
        <Banner
          icon="flag-outline"
          message="Set a target (optional)"
          dismissLabel="Dismiss target suggestion"
          onPress={() => router.navigate('/settings')}
          isDismissing={targetDismissal.isPending}
          onDismiss={() => targetDismissal.setValue(true)}
        />
      )}
      {missedDate && (
        <Banner
          icon="calendar-outline"
          message="Nothing logged yesterday"
          dismissLabel="Dismiss the note about yesterday"
          isQuiet
          onPress={() => openDay(missedDate)}
          isDismissing={emptyDayDismissal.isPending}
          onDismiss={() => emptyDayDismissal.setValue(missedDate)}
        />
      )}
      {isBackupDue && (
        <Banner
          icon="archive-outline"
          message="Back up your diary to a file"
          dismissLabel="Dismiss backup reminder"
          onPress={() => router.navigate('/backup')}
          isDismissing={isDismissingBackup}
          onDismiss={() => submitWrite(BACKUP_DISMISSAL_WRITE)}
        />
      )}
    </>
  );
}
