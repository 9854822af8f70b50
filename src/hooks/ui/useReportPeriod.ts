import { useState } from 'react';

import { useClock } from '@/contexts/clock';
import type { DateRange } from '@/domain/calendarDate';
import { getReportRange, validateReportRange } from '@/services/report';

const DEFAULT_DAY_COUNT = 30;

/** A number of days that end yesterday, or dates that the user picks. */
export type PeriodChoice = number | 'custom';

export type ReportPeriod = ReturnType<typeof useReportPeriod>;

export function useReportPeriod() {
  const { today } = useClock();
  const [choice, setChoice] = useState<PeriodChoice>(DEFAULT_DAY_COUNT);
  const [customRange, setCustomRange] = useState<DateRange | null>(null);
  const range = choice === 'custom' ? customRange! : getReportRange(today, choice);
  return {
    choice,
    range,
    error: validateReportRange(range, today),
    setCustomRange,
    selectChoice(nextChoice: PeriodChoice) {
      if (nextChoice === 'custom') setCustomRange(customRange ?? range);
      setChoice(nextChoice);
    },
  };
}
