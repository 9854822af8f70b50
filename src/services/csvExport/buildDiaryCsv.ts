import { unparse } from 'papaparse';

import { parseFdcId } from '@/domain/bundledFood';
import type { Entry } from '@/domain/entry';
import { getEntryTime } from '@/domain/entryTime';

export const CSV_COLUMNS = [
  'date',
  'time',
  'name',
  'serving',
  'multiplier',
  'sodium_mg',
  'source',
  'fdc_id',
];

/** Excel reads a CSV file as UTF-8 only if it starts with this mark. */
const BYTE_ORDER_MARK = '\uFEFF';

/** papaparse's own pattern does not match a formula that contains a line break. */
const FORMULA_PATTERN = /^[=+\-@\t\r]/;

/** Returns a header and one row for each entry, ordered by the instant of `loggedAt`. */
export function buildDiaryCsv(entries: Entry[]): string {
  const rows = entries
    .map((entry) => ({ entry, instant: Date.parse(entry.loggedAt) }))
    .sort((left, right) => left.instant - right.instant)
    .map(({ entry }) => buildRow(entry));
  const csv = unparse([CSV_COLUMNS, ...rows], { newline: '\r\n', escapeFormulae: FORMULA_PATTERN });
  return BYTE_ORDER_MARK + csv;
}

function buildRow(entry: Entry) {
  return [
    entry.date,
    getEntryTime(entry.loggedAt).time,
    entry.nameSnapshot,
    entry.servingTextSnapshot,
    entry.multiplier,
    entry.sodiumMg,
    entry.source,
    entry.foodRef === null ? null : parseFdcId(entry.foodRef),
  ];
}
