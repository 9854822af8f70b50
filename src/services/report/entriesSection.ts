import { formatMg } from '@/domain/amountText';
import { formatDate, formatTimeOfDay } from '@/domain/dateText';
import type { DaySummary } from '@/domain/daySummary';
import { formatServing, type Entry } from '@/domain/entry';
import { getEntryTime } from '@/domain/entryTime';

import { DAY_STATE_LABELS } from './dayStateLabels';
import { html, type Html } from './html';

export function renderEntries(
  days: DaySummary[],
  entries: Entry[],
  uses24HourClock: boolean,
): Html {
  const dayTables = days.map((day) => {
    const rows = entries
      .filter((entry) => entry.date === day.date)
      .map((entry) => renderEntryRow(entry, uses24HourClock));
    return renderDayTable(day, rows);
  });
  return html`<section class="entries">
    <h2>Entries</h2>
    ${dayTables}
  </section>`;
}

function renderDayTable({ date, state, totalMg }: DaySummary, rows: Html[]): Html {
  const isLogged = state !== 'empty';
  return html`<table>
    <colgroup>
      <col class="time" />
      <col />
      <col class="serving" />
      <col class="amount" />
    </colgroup>
    <thead>
      <tr class="${isLogged ? '' : 'muted'}">
        <th colspan="3">${formatDate(date, 'weekdayMonthDayYear')}</th>
        <th class="number">${isLogged ? formatMg(totalMg) : DAY_STATE_LABELS.empty}</th>
      </tr>
    </thead>
    ${rows}
  </table>`;
}

function renderEntryRow(entry: Entry, uses24HourClock: boolean): Html {
  return html`<tr>
    <td class="muted">${formatTimeOfDay(getEntryTime(entry.loggedAt).time, uses24HourClock)}</td>
    <td>${entry.nameSnapshot}</td>
    <td class="muted">${formatServing(entry) ?? ''}</td>
    <td class="number">${formatMg(entry.sodiumMg)}</td>
  </tr>`;
}
