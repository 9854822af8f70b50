import { createContext, useEffect, useState } from 'react';
import { AppState } from 'react-native';

import { toCalendarDate, type CalendarDate } from '@/domain/calendarDate';
import { toTimeOfDay, type TimeOfDay } from '@/domain/entryTime';
import type { Clock } from '@/services/appServices';

import { useRequiredContext } from './useRequiredContext';

export interface ClockReading {
  today: CalendarDate;
  timeOfDay: TimeOfDay;
  uses24HourClock: boolean;
}

const MS_PER_MINUTE = 60_000;

export const ClockContext = createContext<ClockReading | null>(null);

/** Every screen shares one reading, so that all of them roll over at midnight together. */
export function useClock(): ClockReading {
  return useRequiredContext(ClockContext, 'ClockContext');
}

/** Reads `clock` at the start of every minute, and on resume because timers stop in the background. */
export function useClockReading(clock: Clock): ClockReading {
  const [reading, setReading] = useState(() => readClock(clock));

  useEffect(() => {
    const refreshReading = () => setReading(readClock(clock));
    const delayMs = MS_PER_MINUTE - (clock.getCurrentTime().getTime() % MS_PER_MINUTE);
    const timeoutId = setTimeout(refreshReading, delayMs);
    const subscription = AppState.addEventListener('change', (state) => {
      if (state === 'active') refreshReading();
    });
    return () => {
      clearTimeout(timeoutId);
      subscription.remove();
    };
  }, [clock, reading]);

  return reading;
}

function readClock(clock: Clock): ClockReading {
  const now = clock.getCurrentTime();
  return {
    today: toCalendarDate(now),
    timeOfDay: toTimeOfDay(now),
    uses24HourClock: clock.uses24HourClock(),
  };
}
