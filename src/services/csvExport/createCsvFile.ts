import type { CalendarDate } from '@/domain/calendarDate';
import type { Entry } from '@/domain/entry';

import type { TextFile } from '../appServices';
import { buildDiaryCsv } from './buildDiaryCsv';

export function createCsvFile(entries: Entry[], today: CalendarDate): TextFile {
  return {
    fileName: `sodium-diary-${today}.csv`,
    mimeType: 'text/csv',
    text: buildDiaryCsv(entries),
  };
}
