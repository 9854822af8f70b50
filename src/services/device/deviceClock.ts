import { getCalendars } from 'expo-localization';

import type { Clock } from '../appServices';

/** Call once, at startup: Hermes caches the zone's offsets for the lifetime of its runtime. */
export function createDeviceClock(): Clock {
  // Both sides of the comparison come from the system. Comparing with `Date` or `Intl` could find
  // a difference that no reload removes, such as two names for one zone.
  const startupTimeZone = getCalendars()[0].timeZone;
  return {
    getCurrentTime: () => new Date(),
    uses24HourClock: () => getCalendars()[0].uses24hourClock ?? false,
    hasTimeZoneChanged: () => getCalendars()[0].timeZone !== startupTimeZone,
  };
}
