import { formatCount } from '@/domain/amountText';
import { formatDate, formatFullDateRange } from '@/domain/dateText';
import { MEDICAL_DISCLAIMER, USDA_CITATION, USDA_URL } from '@/domain/notices';
import type { DiaryRepository, ProgressListener } from '@/repositories/diaryRepository';

import type { PrintableDocument } from '../appServices';
import { renderChart } from './chartSection';
import { renderDailyTotals } from './dailyTotalsSection';
import { renderEntries } from './entriesSection';
import { html, type Html } from './html';
import { renderMetrics } from './metricsSection';
import { renderNotes } from './notesSection';
import { loadReportData, type ReportData, type ReportOptions } from './reportData';
import { REPORT_STYLES } from './reportStyles';
import { renderShares, renderTopSources } from './sourcesSections';
import { renderTargets } from './targetsSection';

export async function createReportDocument(
  repository: DiaryRepository,
  options: ReportOptions,
  onProgress?: ProgressListener,
): Promise<PrintableDocument> {
  const { range, includesEntries, includesNotes, uses24HourClock } = options;
  const report = await loadReportData(repository, range);
  const entriesSection =
    includesEntries &&
    report.entries.length > 0 &&
    (await renderEntries(report, uses24HourClock, onProgress));
  const document = html`<!doctype html>
    <html lang="en">
      <head>
        <meta charset="utf-8" />
        <meta name="format-detection" content="telephone=no" />
        <title>Sodium report, ${formatFullDateRange(range)}</title>
        ${REPORT_STYLES}
      </head>
      <body>
        ${renderHeader(report, options)} ${renderMetrics(report)} ${renderTargets(report)}
        ${renderChart(report)} ${renderTopSources(report)} ${renderShares(report, uses24HourClock)}
        ${renderFooter(report)} ${renderDailyTotals(report.days)}
        ${includesNotes && renderNotes(report.days)} ${entriesSection}
      </body>
    </html>`;
  return {
    fileName: `sodium-report-${range.startDate}-to-${range.endDate}.pdf`,
    html: document.markup,
  };
}

function renderHeader({ range, days }: ReportData, { personName, today }: ReportOptions): Html {
  return html`<header>
    <div class="heading">
      <h1>Sodium report</h1>
      <p class="muted"><strong>Sodiary</strong> · Created ${formatDate(today, 'monthDayYear')}</p>
    </div>
    <div class="subject">
      <p class="muted">Name</p>
      <p class="${personName === '' ? 'blank-line' : 'person'}">${personName}</p>
      <p class="period">
        ${formatFullDateRange(range)}
        <span class="muted">· ${formatCount(days.length, 'day')}</span>
      </p>
    </div>
  </header>`;
}

function renderFooter({ period }: ReportData): Html {
  const partialDaysText =
    'The diary’s owner marked the partly logged days; their entries count in sources and shares.';
  return html`<footer>
    <p>
      Totals count only what was logged, and averages leave out days that were not. Each day is
      compared with its own target. ${period.partialDayCount > 0 && partialDaysText} 1 g salt = 400
      mg sodium; 1 mmol = 23 mg.
    </p>
    <p>
      Food values were entered by the diary’s owner or come from USDA: ${USDA_CITATION} ${USDA_URL}
    </p>
    <p>${MEDICAL_DISCLAIMER}</p>
  </footer>`;
}
