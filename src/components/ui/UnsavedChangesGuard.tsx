import { usePreventRemove } from 'expo-router';
import { useState } from 'react';

import { DiscardDialog } from './ConfirmDialog';

/** Asks before a stack screen with unsaved changes closes, by button, swipe or Android's back. */
export function UnsavedChangesGuard({ hasChanges }: { hasChanges: boolean }) {
  const [blockedRemoval, setBlockedRemoval] = useState<{ repeat(): void } | null>(null);
  const [isDiscarded, setIsDiscarded] = useState(false);
  usePreventRemove(hasChanges && !isDiscarded, setBlockedRemoval);

  if (!blockedRemoval || isDiscarded) return null;
  return (
    <DiscardDialog
      onConfirm={() => {
        setIsDiscarded(true);
        blockedRemoval.repeat();
      }}
      onCancel={() => setBlockedRemoval(null)}
    />
  );
}
