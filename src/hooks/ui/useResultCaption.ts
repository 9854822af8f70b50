import { useState } from 'react';

import type { CalendarDate } from '@/domain/calendarDate';
import { formatTargetCaption } from '@/domain/targetText';
import { useDaySummary } from '@/hooks/queries/days';

/** Returns a function that gives the caption that `date` would have with more sodium. */
export function useResultCaption(date: CalendarDate, isFrozen: boolean) {
  const { day: currentDay, errorCount } = useDaySummary(date);
  // While the sheet closes, the day's total already includes the new entry.
  const [day, setDay] = useState(currentDay);
  if (!isFrozen && day !== currentDay) setDay(currentDay);
  const getCaption = (sodiumMg: number) =>
    day?.target ? formatTargetCaption(day.totalMg + sodiumMg, day.target) : undefined;
  return { getCaption, errorCount };
}
