import { useEffect } from 'react';

import { announceMessage } from '@/services/announceMessage';

/** Has the screen reader speak `message` when it appears or changes, and on each further attempt. */
export function useAnnouncement(message: string, attemptCount = 0): void {
  useEffect(() => announceMessage(message), [message, attemptCount]);
}
