import { useEffect } from 'react';
import { AccessibilityInfo } from 'react-native';

/** The message is queued, because on iOS the next focus change would otherwise interrupt it. */
export function announceMessage(message: string): void {
  AccessibilityInfo.announceForAccessibilityWithOptions(message, { queue: true });
}

/** Has the screen reader speak `message` when it appears or changes. */
export function useAnnouncement(message: string): void {
  useEffect(() => announceMessage(message), [message]);
}
