import type { DateRange } from '@/domain/calendarDate';
import type { DaySummary, DayTotal } from '@/domain/daySummary';
import { summarizeReportPeriod, type ReportPeriodSummary } from '@/domain/periodSummary';
import type { DiaryRepository } from '@/repositories/diaryRepository';

import { readDaySummaries } from '../diaryQueries/readDaySummaries';

/** The sample extends before the range, because a short range may hold no typical day. */
const SAMPLE_DAY_COUNT = 90;

export interface ReportPreview {
  dayCount: number;
  period: ReportPeriodSummary;
  hasNoteText: boolean;
  /** The median of the last logged days up to the end of the range. */
  usualEntryCount: number;
  /** The logged days with fewer than half of `usualEntryCount` entries, newest first. */
  sparseDays: DaySummary[];
}

export async function readReportPreview(
  repository: DiaryRepository,
  range: DateRange,
): Promise<ReportPreview> {
  const [days, sampleDays] = await Promise.all([
    readDaySummaries(repository, range),
    repository.listLatestDayTotals(range.endDate, SAMPLE_DAY_COUNT),
  ]);
  const usualEntryCount = calculateMedianEntryCount(sampleDays);
  return {
    dayCount: days.length,
    period: summarizeReportPeriod(days),
    hasNoteText: days.some((day) => day.note?.text),
    usualEntryCount,
    sparseDays: days
      .filter(({ entryCount }) => entryCount > 0 && entryCount < usualEntryCount / 2)
      .reverse(),
  };
}

/** Of two middle values, returns the higher. Returns 0 if `dayTotals` is empty. */
function calculateMedianEntryCount(dayTotals: DayTotal[]): number {
  const entryCounts = dayTotals.map((day) => day.entryCount).sort((left, right) => left - right);
  return entryCounts[Math.floor(entryCounts.length / 2)] ?? 0;
}
