import { formatDate, formatFullDateRange } from '@/domain/dateText';
import { MEDICAL_DISCLAIMER, USDA_CITATION, USDA_URL } from '@/domain/notices';
import type { DiaryRepository } from '@/repositories/diaryRepository';

import type { PrintableDocument } from '../appServices';
import { renderChart } from './chartSection';
import { renderDailyTotals } from './dailyTotalsSection';
import { renderEntries } from './entriesSection';
import { html } from './html';
import { loadReportData, type ReportOptions } from './reportData';
import { REPORT_STYLES } from './reportStyles';
import { renderMetrics, renderTargets, renderTopSources } from './summarySections';

export async function createReportDocument(
  repository: DiaryRepository,
  options: ReportOptions,
): Promise<PrintableDocument> {
  const report = await loadReportData(repository, options);
  const { range, days, entries } = report;
  const periodText = formatFullDateRange(range);
  const document = html`<!doctype html>
    <html lang="en">
      <head>
        <meta charset="utf-8" />
        <meta name="format-detection" content="telephone=no" />
        <title>Sodium report, ${periodText}</title>
        ${REPORT_STYLES}
      </head>
      <body>
        <header>
          <div>
            <h1>Sodium report</h1>
            <p class="period">${periodText} <span class="muted">· ${days.length} days</span></p>
          </div>
          <p class="origin">
            <strong>Sodiary</strong><br />Created ${formatDate(options.today, 'monthDayYear')}
          </p>
        </header>
        ${renderMetrics(report)} ${renderTargets(report)} ${renderChart(report)}
        ${renderTopSources(report)}
        <footer>
          <p>
            Totals count only what was logged. The average leaves out days that were not logged.
            Each day is compared with its own target.
          </p>
          <p>
            Food values were entered by the diary’s owner or come from USDA: ${USDA_CITATION}
            ${USDA_URL}
          </p>
          <p>${MEDICAL_DISCLAIMER}</p>
        </footer>
        ${renderDailyTotals(days)}
        ${entries.length > 0 && renderEntries(days, entries, options.uses24HourClock)}
      </body>
    </html>`;
  return {
    fileName: `sodium-report-${range.startDate}-to-${range.endDate}.pdf`,
    html: document.markup,
  };
}
