import { useQuery } from '@tanstack/react-query';
import { useLayoutEffect } from 'react';

import { useClock } from '@/contexts/clock';
import { useServices } from '@/contexts/services';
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
    execute: (repository) => repository.setTarget(target),
    resources: ['targets'],
    recordKeys: ['target'],
    onSuccess: () =>
      showToast(target.mode === 'none' ? 'Target cleared' : `Saved: ${formatTarget(target)}`),
  };
}
