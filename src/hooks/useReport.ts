import { useState } from 'react';

import { useClock } from '@/contexts/clock';
import { useServices } from '@/contexts/services';
import { summarizePeriod } from '@/domain/periodSummary';
import { createReportDocument, getReportRange } from '@/services/report';

import { useDaySummaries } from './useDaySummaries';
import { useSubmission } from './useSubmission';

const DEFAULT_DAY_COUNT = 30;

export function useReport() {
  const { repository, files } = useServices();
  const { today, uses24HourClock } = useClock();
  const { status, submitTask } = useSubmission({ isRepeatable: true });
  const [dayCount, setDayCount] = useState(DEFAULT_DAY_COUNT);
  const [includesEntries, setIncludesEntries] = useState(false);
  const range = getReportRange(today, dayCount);
  const daysQuery = useDaySummaries(range);

  function shareReport() {
    submitTask(async () => {
      const options = { today, dayCount, includesEntries, uses24HourClock };
      await files.sharePdf(await createReportDocument(repository, options));
    });
  }

  return {
    dayCount,
    setDayCount,
    includesEntries,
    setIncludesEntries,
    range,
    summary: daysQuery.data && summarizePeriod(daysQuery.data),
    hasReadFailed: daysQuery.status === 'failed',
    status,
    shareReport,
  };
}
