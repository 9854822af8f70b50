import type { CalendarDate } from '@/domain/calendarDate';
import type { Entry } from '@/domain/entry';
import type { ProgressListener } from '@/repositories/diaryRepository';

import type { TextFile } from '../appServices';
import { buildDiaryCsv } from './buildDiaryCsv';

export async function createCsvFile(
  entries: Entry[],
  today: CalendarDate,
  onProgress?: ProgressListener,
): Promise<TextFile> {
  return {
    fileName: `sodium-diary-${today}.csv`,
    mimeType: 'text/csv',
    text: await buildDiaryCsv(entries, onProgress),
  };
}
