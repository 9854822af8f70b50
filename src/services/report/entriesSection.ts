import { formatMg } from '@/domain/amountText';
import { formatDate, formatTimeOfDay } from '@/domain/dateText';
import type { DaySummary } from '@/domain/daySummary';
import { formatServing, type Entry } from '@/domain/entry';
import { getEntryTime } from '@/domain/entryTime';
import { isPartlyLogged } from '@/domain/periodSummary';
import type { ProgressListener } from '@/repositories/diaryRepository';

import { mapInChunks } from '../mapInChunks';
import { html, type Html } from './html';
import type { ReportData } from './reportData';
import { DAY_STATE_LABELS } from './reportDayState';

const DAYS_PER_CHUNK = 31;

export async function renderEntries(
  { days, entries }: ReportData,
  uses24HourClock: boolean,
  onProgress?: ProgressListener,
): Promise<Html> {
  const entriesByDate = new Map(days.map(({ date }) => [date, [] as Entry[]]));
  for (const entry of entries) entriesByDate.get(entry.date)!.push(entry);
  const renderDay = (day: DaySummary) =>
    renderDayTable(
      day,
      entriesByDate.get(day.date)!.map((entry) => renderEntryRow(entry, uses24HourClock)),
    );
  const dayTables = await mapInChunks(
    days,
    DAYS_PER_CHUNK,
    (chunk) => chunk.map(renderDay),
    onProgress,
  );
  return html`<section class="entries">
    <h2>Entries</h2>
    ${dayTables}
  </section>`;
}

function renderDayTable(day: DaySummary, rows: Html[]): Html {
  const { date, state, totalMg } = day;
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
        <th colspan="3">
          ${formatDate(date, 'weekdayMonthDayYear')}
          ${isPartlyLogged(day) && html`<em class="muted">· ${DAY_STATE_LABELS.partial}</em>`}
        </th>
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
