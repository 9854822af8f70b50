import { AccessibilityInfo } from 'react-native';

/** The message is queued, because on iOS the next focus change would otherwise interrupt it. */
export function announceMessage(message: string): void {
  AccessibilityInfo.announceForAccessibilityWithOptions(message, { queue: true });
}
