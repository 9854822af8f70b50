import type { DateRange } from '@/domain/calendarDate';
import { summarizeDays, type DaySummary } from '@/domain/daySummary';
import type { DiaryRepository } from '@/repositories/diaryRepository';

/** Returns one summary for each date in `range`, oldest first. */
export async function readDaySummaries(
  repository: DiaryRepository,
  range: DateRange,
): Promise<DaySummary[]> {
  const [dayTotals, targets, dayNotes] = await Promise.all([
    repository.listDayTotals(range),
    repository.listTargets(),
    repository.listDayNotes(range),
  ]);
  return summarizeDays(range, dayTotals, targets, dayNotes);
}
