import { unparse } from 'papaparse';

import { parseFdcId } from '@/domain/bundledFood';
import type { Entry } from '@/domain/entry';
import { getEntryTime } from '@/domain/entryTime';
import type { ProgressListener } from '@/repositories/diaryRepository';

import { mapInChunks } from '../mapInChunks';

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

const LINE_END = '\r\n';
const ENTRIES_PER_CHUNK = 2000;

/** Returns a header and one row for each entry, in the order of `entries`. */
export async function buildDiaryCsv(
  entries: Entry[],
  onProgress?: ProgressListener,
): Promise<string> {
  const chunks = await mapInChunks(
    entries,
    ENTRIES_PER_CHUNK,
    (chunk) => formatRows(chunk.map(buildRow)),
    onProgress,
  );
  return BYTE_ORDER_MARK + [formatRows([CSV_COLUMNS]), ...chunks].join(LINE_END);
}

function formatRows(rows: unknown[][]): string {
  return unparse(rows, { newline: LINE_END, escapeFormulae: FORMULA_PATTERN });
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
