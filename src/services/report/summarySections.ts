import {
  formatCount,
  formatEntryCount,
  formatInteger,
  formatMg,
  formatShare,
} from '@/domain/amountText';
import { isDateInRange } from '@/domain/calendarDate';
import { formatFullDateRange } from '@/domain/dateText';
import type { DaySummary } from '@/domain/daySummary';
import { summarizePeriod } from '@/domain/periodSummary';
import type { TopSource } from '@/domain/sodiumSources';
import type { TargetSpan } from '@/domain/target';
import { formatTarget } from '@/domain/targetText';

import { html, type Html } from './html';
import type { ReportData } from './reportData';

export function renderMetrics({ days, period }: ReportData): Html {
  const { averageMg, loggedDayCount, targetDayCount, metDayCount } = period;
  const loggedTotalsMg = days.filter((day) => day.state !== 'empty').map((day) => day.totalMg);
  const average =
    loggedDayCount === 0
      ? renderMetric('Average per logged day', '–', '', 'No days logged')
      : renderMetric(
          'Average per logged day',
          formatInteger(averageMg),
          'mg',
          formatMinMax(loggedTotalsMg),
        );
  const logged = renderMetric(
    'Days logged',
    String(loggedDayCount),
    `of ${days.length}`,
    formatEntryCount(days.reduce((sum, day) => sum + day.entryCount, 0)),
  );
  const met =
    targetDayCount === 0
      ? renderMetric('Days target met', '–', '', 'No logged day had a target')
      : renderMetric(
          'Days target met',
          String(metDayCount),
          `of ${targetDayCount}`,
          'Logged days that had a target',
        );
  return html`<section class="metrics">${average}${logged}${met}</section>`;
}

export function renderTargets({ targetSpans, days }: ReportData): Html {
  const rows = targetSpans.map((span) => renderTargetRow(span, days));
  return renderListSection('Targets in force', rows, 'No target was set in this period.');
}

export function renderTopSources({ topSources }: ReportData): Html {
  const rows = topSources.map(renderSourceRow);
  return renderListSection('Top sources', rows, 'No sodium was logged in this period.');
}

function formatMinMax(totalsMg: number[]): string {
  const lowest = formatInteger(Math.min(...totalsMg));
  return `Lowest ${lowest}, highest ${formatMg(Math.max(...totalsMg))}`;
}

function renderMetric(label: string, value: string, suffix: string, note: string): Html {
  return html`<div>
    <p class="label">${label}</p>
    <p class="value"><strong>${value}</strong> ${suffix}</p>
    <p class="muted">${note}</p>
  </div>`;
}

function renderListSection(title: string, rows: Html[], emptyText: string): Html {
  return html`<section>
    <h2>${title}</h2>
    <table class="list">
      ${
        rows.length > 0
          ? rows
          : html`<tr>
              <td class="muted">${emptyText}</td>
            </tr>`
      }
    </table>
  </section>`;
}

function renderTargetRow(span: TargetSpan, days: DaySummary[]): Html {
  const { metDayCount, loggedDayCount } = summarizePeriod(
    days.filter((day) => isDateInRange(day.date, span)),
  );
  const result = `met on ${metDayCount} of ${formatCount(loggedDayCount, 'logged day')}`;
  return html`<tr>
    <td><strong>${formatTarget(span)}</strong></td>
    <td>${formatFullDateRange(span)}</td>
    <td class="number">${loggedDayCount === 0 ? 'no days logged' : result}</td>
  </tr>`;
}

function renderSourceRow({ name, entryCount, totalMg, share }: TopSource): Html {
  return html`<tr>
    <td class="name">${name}</td>
    <td class="number muted">${formatEntryCount(entryCount)}</td>
    <td class="number">${formatMg(totalMg)}</td>
    <td class="number"><strong>${formatShare(share)}</strong> of total</td>
  </tr>`;
}
