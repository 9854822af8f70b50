import { formatEntryCount, formatMg, formatShare } from '@/domain/amountText';
import { formatTimeOfDay } from '@/domain/dateText';
import { DAY_PARTS, getDayPart, getEntryDayPart, type DayPart } from '@/domain/dayParts';
import type { TopSource } from '@/domain/sodiumSources';

import { html, type Html } from './html';
import { renderListSection, renderTextRow } from './listSection';
import type { ReportData } from './reportData';
import {
  calculateSodiumShares,
  getValueOrigin,
  VALUE_ORIGINS,
  type SodiumShare,
  type ValueOrigin,
} from './sodiumShares';

const ORIGIN_LABELS: Record<ValueOrigin, string> = {
  label: 'Labels and typed figures',
  recipe: 'Recipes',
  usda: 'USDA’s typical values',
};

const HOURS = Array.from({ length: 24 }, (_, hour) => hour);

export function renderTopSources({ topSources }: ReportData): Html {
  const rows =
    topSources.length > 0
      ? topSources.map(renderSourceRow)
      : [renderTextRow('No sodium was logged in this period.')];
  return renderListSection('Top sources', rows);
}

export function renderShares(
  { entries, period }: ReportData,
  uses24HourClock: boolean,
): Html | false {
  if (period.withPartialDays.totalMg === 0) return false;
  const dayPartRows = calculateSodiumShares(entries, DAY_PARTS, getEntryDayPart).map((share) =>
    renderShareRow(
      html`${share.group} <span class="muted">${formatHours(share.group, uses24HourClock)}</span>`,
      share,
    ),
  );
  const originRows = calculateSodiumShares(entries, VALUE_ORIGINS, getValueOrigin).map((share) =>
    renderShareRow(ORIGIN_LABELS[share.group], share),
  );
  return html`<div class="columns">
    ${renderListSection('Sodium by part of the day', dayPartRows)}
    ${renderListSection('Sodium by origin of the value', originRows)}
  </div>`;
}

function renderSourceRow({ name, entryCount, totalMg, share }: TopSource): Html {
  return html`<tr>
    <td class="name">${name}</td>
    <td class="number muted">${formatEntryCount(entryCount)}</td>
    <td class="number">${formatMg(totalMg)}</td>
    <td class="number"><strong>${formatShare(share)}</strong></td>
  </tr>`;
}

function renderShareRow(label: Html | string, { totalMg, percentage }: SodiumShare<unknown>): Html {
  return html`<tr>
    <td class="name">${label}</td>
    <td>
      <svg class="share-bar" viewBox="0 0 100 10" preserveAspectRatio="none" aria-hidden="true">
        <rect class="track" width="100" height="10" />
        <rect width="${percentage}" height="10" />
      </svg>
    </td>
    <td class="number"><strong>${totalMg === 0 ? '0%' : formatShare(percentage / 100)}</strong></td>
  </tr>`;
}

/** Returns "11:00–17:00" or "11 AM–5 PM". */
function formatHours(part: DayPart, uses24HourClock: boolean): string {
  const hours = HOURS.filter((hour) => getDayPart(hour) === part);
  return [hours[0]!, (hours.at(-1)! + 1) % HOURS.length]
    .map((hour) => formatTimeOfDay(`${String(hour).padStart(2, '0')}:00`, uses24HourClock))
    .map((text) => text.replace(':00 ', ' '))
    .join('–');
}
