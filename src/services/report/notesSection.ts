import { formatDate } from '@/domain/dateText';
import type { DaySummary } from '@/domain/daySummary';

import { html, type Html } from './html';

export function renderNotes(days: DaySummary[]): Html | false {
  const rows = days.flatMap(({ date, note }) =>
    note?.text
      ? html`<tr>
          <td class="note-date">${formatDate(date, 'monthDayYear')}</td>
          <td class="note-text">${note.text}</td>
        </tr>`
      : [],
  );
  if (rows.length === 0) return false;
  return html`<section class="notes">
    <h2>Day notes</h2>
    <table>
      ${rows}
    </table>
  </section>`;
}
