import { formatCount, formatEntryCount, formatInteger, formatMg } from '@/domain/amountText';
import { isPartlyLogged } from '@/domain/periodSummary';
import { formatSaltEquivalent } from '@/domain/sodiumInput';

import { html, type Html } from './html';
import type { ReportData } from './reportData';

const SODIUM_MG_PER_MMOL = 23;

export function renderMetrics(report: ReportData): Html {
  const { withPartialDays, partialDayCount } = report.period;
  const { averageMg } = withPartialDays;
  const inclusiveAverage = html`<p class="inclusive-average">
    Average with ${formatCount(partialDayCount, 'partly logged day')}:
    <strong>${formatMg(averageMg)}</strong> · ${formatEquivalents(averageMg)}
  </p>`;
  return html`<section class="metrics">
      ${renderAverage(report)} ${renderLoggedDays(report)} ${renderMetDays(report)}
    </section>
    ${partialDayCount > 0 && inclusiveAverage}`;
}

function renderAverage({ days, period }: ReportData): Html {
  const { averageMg, loggedDayCount } = period.withoutPartialDays;
  const hasPartialDays = period.partialDayCount > 0;
  const label = hasPartialDays ? 'Average without partly logged days' : 'Average per logged day';
  if (loggedDayCount === 0) {
    return renderMetric(label, '–', '', [
      hasPartialDays ? 'No other days logged' : 'No days logged',
    ]);
  }
  const totalsMg = days
    .filter((day) => day.state !== 'empty' && !isPartlyLogged(day))
    .map((day) => day.totalMg);
  return renderMetric(label, formatInteger(averageMg), 'mg sodium', [
    formatEquivalents(averageMg),
    `Lowest ${formatInteger(Math.min(...totalsMg))}, highest ${formatMg(Math.max(...totalsMg))}`,
  ]);
}

function renderLoggedDays({ days, period, entries }: ReportData): Html {
  const { withPartialDays, partialDayCount } = period;
  return renderMetric('Days logged', String(withPartialDays.loggedDayCount), `of ${days.length}`, [
    formatEntryCount(entries.length),
    ...(partialDayCount > 0 ? [`${formatCount(partialDayCount, 'day')} partly logged`] : []),
  ]);
}

function renderMetDays({ period }: ReportData): Html {
  const { metDayCount, targetDayCount } = period.withoutPartialDays;
  const label = 'Days target met';
  const hasPartialTargetDays = period.withPartialDays.targetDayCount > targetDayCount;
  const exclusionNotes = hasPartialTargetDays ? ['Partly logged days left out'] : [];
  if (targetDayCount === 0)
    return renderMetric(label, '–', '', ['No day to compare', ...exclusionNotes]);
  return renderMetric(label, String(metDayCount), `of ${targetDayCount}`, [
    'Logged days with a target',
    ...exclusionNotes,
  ]);
}

function formatEquivalents(sodiumMg: number): string {
  const mmol = formatInteger(Math.round(sodiumMg / SODIUM_MG_PER_MMOL));
  return `${formatSaltEquivalent(sodiumMg)} salt · ${mmol} mmol sodium`;
}

function renderMetric(label: string, value: string, suffix: string, notes: string[]): Html {
  return html`<div>
    <p class="label">${label}</p>
    <p class="value"><strong>${value}</strong> ${suffix}</p>
    ${notes.map((note) => html`<p class="note">${note}</p>`)}
  </div>`;
}
