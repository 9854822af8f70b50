import { router } from 'expo-router';

import { Banner } from '@/components/ui/Banner';
import { useClock } from '@/contexts/clock';
import { useSettings, useUpdateSettings } from '@/hooks/useSettings';
import { useTargets } from '@/hooks/useTargets';

export function TodayBanners({ isBackupDue }: { isBackupDue: boolean }) {
  const { today } = useClock();
  const { isTargetBannerDismissed } = useSettings();
  const hasTargetHistory = useTargets().length > 0;
  const updateSettings = useUpdateSettings();
  return (
    <>
      {!isTargetBannerDismissed && !hasTargetHistory && (
        <Banner
          icon="flag-outline"
          message="Set a target (optional)"
          dismissLabel="Dismiss target suggestion"
          onPress={() => router.navigate('/settings')}
          onDismiss={() => updateSettings({ isTargetBannerDismissed: true })}
        />
      )}
      {isBackupDue && (
        <Banner
          icon="archive-outline"
          message="Back up your diary to a file"
          dismissLabel="Dismiss backup reminder"
          onPress={() => router.navigate('/backup')}
          onDismiss={() => updateSettings({ backupPromptDismissedDate: today })}
        />
      )}
    </>
  );
}
