import type { GestureResponderEvent } from 'react-native';

export const DOUBLE_TAP_INTERVAL_MS = 450;
/** Smaller than the distance between the centres of two adjacent controls. */
export const DOUBLE_TAP_RADIUS = 28;

interface Tap {
  controlId: string | symbol;
  x: number;
  y: number;
  /** The event's own time, whose origin differs by platform. */
  timeMs: number;
  handledAtMs: number;
}

let lastTap: Tap | null = null;

/** Returns the last tap if a second one could still follow it. */
export function getRecentTap(): Tap | null {
  return lastTap && performance.now() - lastTap.handledAtMs < DOUBLE_TAP_INTERVAL_MS
    ? lastTap
    : null;
}

/**
 * Records a tap on the control `controlId`. Returns false for the second tap of a double tap whose
 * first tap was on another control: that tap revealed or moved this one, so the user did not aim at it.
 * The time is the event's own, because rendering the new screen delays the handler.
 */
export function acceptTap(
  controlId: string | symbol,
  { nativeEvent, timeStamp }: GestureResponderEvent,
): boolean {
  const { pageX: x, pageY: y } = nativeEvent;
  // An activation by a screen reader or a keyboard has no position.
  if (!x && !y) return true;

  const isUnintended =
    lastTap !== null &&
    lastTap.controlId !== controlId &&
    Math.abs(timeStamp - lastTap.timeMs) < DOUBLE_TAP_INTERVAL_MS &&
    Math.hypot(x - lastTap.x, y - lastTap.y) < DOUBLE_TAP_RADIUS;
  if (!isUnintended)
    lastTap = { controlId, x, y, timeMs: timeStamp, handledAtMs: performance.now() };
  return !isUnintended;
}
