import type { CalendarDate, DateRange } from '@/domain/calendarDate';
import { summarizeDays, type DaySummary } from '@/domain/daySummary';
import type { Entry } from '@/domain/entry';
import { summarizePeriod, type PeriodSummary } from '@/domain/periodSummary';
import { selectTopSources, type TopSource } from '@/domain/sodiumSources';
import { listTargetSpans, type TargetSpan } from '@/domain/target';
import type { DiaryRepository } from '@/repositories/diaryRepository';

import { getReportRange } from './reportRange';

export interface ReportOptions {
  today: CalendarDate;
  dayCount: number;
  includesEntries: boolean;
  uses24HourClock: boolean;
}

export interface ReportData {
  range: DateRange;
  days: DaySummary[];
  period: PeriodSummary;
  targetSpans: TargetSpan[];
  topSources: TopSource[];
  /** Oldest first. Empty unless `includesEntries` is set. */
  entries: Entry[];
}

export async function loadReportData(
  repository: DiaryRepository,
  { today, dayCount, includesEntries }: ReportOptions,
): Promise<ReportData> {
  const range = getReportRange(today, dayCount);
  // The reads are queued together, so no write comes between them.
  const [dayTotals, targets, sources, entries] = await Promise.all([
    repository.listDayTotals(range),
    repository.listTargets(),
    repository.listSodiumSources(range),
    includesEntries ? repository.listEntries(range) : [],
  ]);
  const days = summarizeDays(range, dayTotals, targets);
  return {
    range,
    days,
    period: summarizePeriod(days),
    targetSpans: listTargetSpans(targets, range),
    topSources: selectTopSources(sources),
    entries,
  };
}
