import { createContext, useEffect, useState } from 'react';
import { AppState } from 'react-native';

import { toCalendarDate, type CalendarDate } from '@/domain/calendarDate';
import { toTimeOfDay, type TimeOfDay } from '@/domain/entryTime';
import type { Clock } from '@/services/appServices';

import { useRequiredContext } from './useRequiredContext';

export interface ClockState {
  today: CalendarDate;
  timeOfDay: TimeOfDay;
  uses24HourClock: boolean;
  /** True once the phone has left the zone that the JavaScript engine uses. */
  hasTimeZoneChanged: boolean;
}

const MS_PER_MINUTE = 60_000;

export const ClockContext = createContext<ClockState | null>(null);

/** Every screen shares one state, so that all of them roll over at midnight together. */
export function useClock(): ClockState {
  return useRequiredContext(ClockContext, 'ClockContext');
}

/** Reads `clock` at the start of every minute, and on resume because timers stop in the background. */
export function useClockState(clock: Clock): ClockState {
  const [state, setState] = useState(() => readClock(clock));

  useEffect(() => {
    const refreshState = () => setState(readClock(clock));
    const delayMs = MS_PER_MINUTE - (clock.getCurrentTime().getTime() % MS_PER_MINUTE);
    const timeoutId = setTimeout(refreshState, delayMs);
    const subscription = AppState.addEventListener('change', (appState) => {
      if (appState === 'active') refreshState();
    });
    return () => {
      clearTimeout(timeoutId);
      subscription.remove();
    };
  }, [clock, state]);

  return state;
}

function readClock(clock: Clock): ClockState {
  const now = clock.getCurrentTime();
  return {
    today: toCalendarDate(now),
    timeOfDay: toTimeOfDay(now),
    uses24HourClock: clock.uses24HourClock(),
    hasTimeZoneChanged: clock.hasTimeZoneChanged(),
  };
}
