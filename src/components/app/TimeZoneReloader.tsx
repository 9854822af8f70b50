import { useIsMutating } from '@tanstack/react-query';
import { useEffect } from 'react';

import { useClock } from '@/contexts/clock';
import { useServices } from '@/contexts/services';
import { useFailedWriteStore } from '@/stores/failedWriteStore';
import { useToastStore } from '@/stores/toastStore';
import { useUnsavedInputStore } from '@/stores/unsavedInputStore';

/** Hermes keeps the zone that it started in, so after travel the app reloads. */
export function TimeZoneReloader() {
  return useClock().hasTimeZoneChanged && <IdleReloader />;
}

/** Waits until a reload would lose no input, write, Retry or Undo. */
function IdleReloader() {
  const { reloadApp, logError } = useServices();
  const pendingCounts = [
    useUnsavedInputStore((state) => state.formCount),
    useIsMutating(),
    useFailedWriteStore((state) => state.writes.length),
    useToastStore((state) => Object.values(state).filter(Boolean).length),
  ];
  const isIdle = pendingCounts.every((count) => count === 0);
  useEffect(() => {
    if (isIdle) reloadApp().catch((error) => logError('reloadApp', error));
  }, [isIdle, reloadApp, logError]);
  return null;
}
