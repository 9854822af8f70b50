import type { CalendarDate, DateRange, WeekStart } from '@/domain/calendarDate';
import { summarizeDays, type DaySummary } from '@/domain/daySummary';
import type { Entry } from '@/domain/entry';
import { summarizeReportPeriod, type ReportPeriodSummary } from '@/domain/periodSummary';
import { selectTopSources, type TopSource } from '@/domain/sodiumSources';
import { listTargetSpans, type TargetSpan } from '@/domain/target';
import type { DiaryRepository } from '@/repositories/diaryRepository';

export interface ReportOptions {
  today: CalendarDate;
  range: DateRange;
  /** An empty string prints a line to write a name on. */
  personName: string;
  includesEntries: boolean;
  includesNotes: boolean;
  uses24HourClock: boolean;
}

export interface ReportData {
  range: DateRange;
  weekStart: WeekStart;
  days: DaySummary[];
  period: ReportPeriodSummary;
  targetSpans: TargetSpan[];
  topSources: TopSource[];
  /** Oldest first. */
  entries: Entry[];
}

export async function loadReportData(
  repository: DiaryRepository,
  range: DateRange,
): Promise<ReportData> {
  // The reads are queued together, so no write comes between them.
  const [dayTotals, targets, dayNotes, sources, entries, { weekStart }] = await Promise.all([
    repository.listDayTotals(range),
    repository.listTargets(),
    repository.listDayNotes(range),
    repository.listSodiumSources(range),
    repository.listEntries(range),
    repository.getSettings(),
  ]);
  const days = summarizeDays(range, dayTotals, targets, dayNotes);
  return {
    range,
    weekStart,
    days,
    period: summarizeReportPeriod(days),
    targetSpans: listTargetSpans(targets, range),
    topSources: selectTopSources(sources),
    entries,
  };
}
