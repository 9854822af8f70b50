import { formatCount } from '@/domain/amountText';
import { isDateInRange } from '@/domain/calendarDate';
import { formatFullDateRange } from '@/domain/dateText';
import type { DaySummary } from '@/domain/daySummary';
import { summarizeReportPeriod } from '@/domain/periodSummary';
import type { TargetSpan } from '@/domain/target';
import { formatTarget } from '@/domain/targetText';

import { html, type Html } from './html';
import { renderListSection, renderTextRow } from './listSection';
import type { ReportData } from './reportData';

/** More rows would not fit page one. */
const MAX_ROW_COUNT = 3;

export function renderTargets({ targetSpans, days }: ReportData): Html {
  const listedSpans =
    targetSpans.length > MAX_ROW_COUNT ? targetSpans.slice(1 - MAX_ROW_COUNT) : targetSpans;
  const omittedCount = targetSpans.length - listedSpans.length;
  const rows = listedSpans.map((span) => renderTargetRow(span, days));
  if (omittedCount > 0) {
    rows.unshift(
      renderTextRow(`${omittedCount} earlier targets are listed with the daily totals.`),
    );
  }
  if (rows.length === 0) rows.push(renderTextRow('No target was set in this period.'));
  return renderListSection('Targets in force', rows);
}

function renderTargetRow(span: TargetSpan, days: DaySummary[]): Html {
  return html`<tr>
    <td><strong>${formatTarget(span)}</strong></td>
    <td>${formatFullDateRange(span)}</td>
    <td class="number">${formatResult(days.filter((day) => isDateInRange(day.date, span)))}</td>
  </tr>`;
}

function formatResult(days: DaySummary[]): string {
  const { withoutPartialDays, partialDayCount } = summarizeReportPeriod(days);
  const { metDayCount, loggedDayCount } = withoutPartialDays;
  if (loggedDayCount > 0) return `met on ${metDayCount} of ${formatCount(loggedDayCount, 'day')}`;
  return partialDayCount > 0 ? 'only partly logged days' : 'no days logged';
}
