import { formatMg } from '@/domain/amountText';
import { formatDate } from '@/domain/dateText';
import type { DaySummary } from '@/domain/daySummary';
import { formatTarget } from '@/domain/targetText';

import { DAY_STATE_LABELS } from './dayStateLabels';
import { html, type Html } from './html';

export function renderDailyTotals(days: DaySummary[]): Html {
  const hasTarget = days.some((day) => day.target !== null);
  const targetHeaders = html`<th class="inset">Target</th>
    <th class="number">Difference</th>
    <th class="inset">Result</th>`;
  return html`<section class="daily-totals">
    <h2>Daily totals</h2>
    <table>
      <thead>
        <tr>
          <th>Date</th>
          <th class="number">Entries</th>
          <th class="number">Sodium</th>
          ${hasTarget && targetHeaders}
        </tr>
      </thead>
      ${days.map((day) => renderDayRow(day, hasTarget))}
    </table>
  </section>`;
}

function renderDayRow(day: DaySummary, hasTarget: boolean): Html {
  const isLogged = day.state !== 'empty';
  const total = isLogged ? html`<strong>${formatMg(day.totalMg)}</strong>` : DAY_STATE_LABELS.empty;
  return html`<tr class="${isLogged ? '' : 'muted'}">
    <td>${formatDate(day.date, 'shortWeekdayMonthDay')}</td>
    <td class="number">${isLogged && day.entryCount}</td>
    <td class="number">${total}</td>
    ${hasTarget && renderTargetCells(day)}
  </tr>`;
}

function renderTargetCells({ target, totalMg, state }: DaySummary): Html {
  const hasResult = target !== null && state !== 'empty';
  const label = DAY_STATE_LABELS[state];
  return html`<td class="inset">${target ? formatTarget(target) : DAY_STATE_LABELS.noTarget}</td>
    <td class="number">${hasResult && formatDifference(totalMg - target.valueMg)}</td>
    <td class="inset">
      ${hasResult && (state === 'met' ? label : html`<strong>${label}</strong>`)}
    </td>`;
}

function formatDifference(differenceMg: number): string {
  if (differenceMg === 0) return formatMg(0);
  return `${differenceMg > 0 ? '+' : '−'}${formatMg(Math.abs(differenceMg))}`;
}
