import { useQuery } from '@tanstack/react-query';
import { useLayoutEffect } from 'react';

import { useClock } from '@/contexts/clock';
import { useServices } from '@/contexts/services';
import { formatDate } from '@/domain/dateText';
import { getTargetForDate, type Target } from '@/domain/target';
import { formatTarget } from '@/domain/targetText';
import type { DiaryWrite } from '@/services/diaryWrite';
import { useTargetStore } from '@/stores/targetStore';
import { showToast } from '@/stores/toastStore';

export function useTargetsQuery() {
  const { repository } = useServices();
  return useQuery({
    queryKey: ['targets'],
    queryFn: () => repository.listTargets(),
    meta: { resources: ['targets'] },
  });
}

/** Returns the target history, oldest first. `StartupGate` loads it before any screen mounts. */
export function useTargets(): Target[] {
  return useTargetsQuery().data!;
}

/** Keeps the store's current target equal to the database's. It runs once, at the root. */
export function useCurrentTargetSync(targets: Target[] | undefined): void {
  const { today } = useClock();
  useLayoutEffect(() => {
    if (targets) useTargetStore.setState({ currentTarget: getTargetForDate(targets, today) });
  }, [targets, today]);
}

export function createSaveTargetWrite(target: Target): DiaryWrite {
  return {
    action: 'save',
    subject: 'Daily target',
    async execute(repository) {
      // Clearing can leave no record, and the banner must not return then.
      if (target.mode === 'none')
        await repository.updateSettings({ isTargetBannerDismissed: true });
      await repository.setTarget(target);
    },
    resources: ['targets', 'settings'],
    recordKeys: [getTargetKey(target)],
    onSuccess: () =>
      showToast(target.mode === 'none' ? 'Target cleared' : `Saved: ${formatTarget(target)}`),
  };
}

export function createDeleteTargetWrite(target: Target): DiaryWrite {
  const subject = `${formatTarget(target)}, from ${formatDate(target.effectiveFrom, 'monthDayYear')}`;
  return {
    action: 'delete',
    subject,
    execute: (repository) => repository.deleteTarget(target.effectiveFrom),
    resources: ['targets'],
    recordKeys: [getTargetKey(target)],
    onSuccess: () => showToast(`Removed: ${subject}`),
  };
}

export function getTargetKey({ effectiveFrom }: Target): string {
  return `target:${effectiveFrom}`;
}
