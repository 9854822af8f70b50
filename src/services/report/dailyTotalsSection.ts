import { formatMg } from '@/domain/amountText';
import { formatDate } from '@/domain/dateText';
import type { DaySummary } from '@/domain/daySummary';
import { isPartlyLogged } from '@/domain/periodSummary';
import { formatTarget } from '@/domain/targetText';

import { html, type Html } from './html';
import { DAY_STATE_LABELS, getReportDayState } from './reportDayState';
import { isLongRange } from './reportRange';

export function renderDailyTotals(days: DaySummary[]): Html {
  const hasTarget = days.some((day) => day.target !== null);
  const targetHeaders = html`<th class="inset">Target</th>
    <th class="number">Difference</th>
    <th class="inset">Result</th>`;
  const rows = days.map((day, index) => {
    const startsMonth = index === 0 || day.date.endsWith('-01');
    const hasMonthRow = startsMonth && isLongRange(days.length);
    return html`${hasMonthRow && renderMonthRow(day, hasTarget)}${renderDayRow(day, hasTarget)}`;
  });
  return html`<section class="daily-totals">
    <h2>Daily totals</h2>
    <table>
      <thead>
        <tr>
          <th>Date</th>
          <th class="number">Entries</th>
          <th class="number">Sodium</th>
          ${hasTarget ? targetHeaders : html`<th></th>`}
        </tr>
      </thead>
      ${rows}
    </table>
  </section>`;
}

function renderMonthRow({ date }: DaySummary, hasTarget: boolean): Html {
  return html`<tr class="month">
    <th colspan="${hasTarget ? 6 : 4}">${formatDate(date, 'monthYear')}</th>
  </tr>`;
}

function renderDayRow(day: DaySummary, hasTarget: boolean): Html {
  const isLogged = day.state !== 'empty';
  const total = isLogged ? html`<strong>${formatMg(day.totalMg)}</strong>` : DAY_STATE_LABELS.empty;
  return html`<tr class="${isLogged ? '' : 'muted'}">
    <td>${formatDate(day.date, 'shortWeekdayMonthDay')}</td>
    <td class="number">${isLogged && day.entryCount}</td>
    <td class="number">${total}</td>
    ${hasTarget && renderTargetCells(day)}
    <td class="inset">${renderResult(day)}</td>
  </tr>`;
}

function renderTargetCells(day: DaySummary): Html {
  const { target, totalMg, state } = day;
  const isCompared = target !== null && state !== 'empty' && !isPartlyLogged(day);
  return html`<td class="inset">${target ? formatTarget(target) : DAY_STATE_LABELS.noTarget}</td>
    <td class="number">${isCompared && formatDifference(totalMg - target.valueMg)}</td>`;
}

function renderResult(day: DaySummary): Html | string {
  const state = getReportDayState(day);
  if (state === 'empty' || state === 'noTarget') return '';
  const label = DAY_STATE_LABELS[state];
  if (state === 'partial') return html`<em>${label}</em>`;
  return state === 'notMet' ? html`<strong>${label}</strong>` : label;
}

function formatDifference(differenceMg: number): string {
  if (differenceMg === 0) return formatMg(0);
  return `${differenceMg > 0 ? '+' : '−'}${formatMg(Math.abs(differenceMg))}`;
}
