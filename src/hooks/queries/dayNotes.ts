import type { CalendarDate } from '@/domain/calendarDate';
import { formatDate } from '@/domain/dateText';
import { createBlankNote, type DayNote } from '@/domain/dayNote';
import type { DiaryWrite } from '@/services/diaryWrite';

import { useFormQuery } from './screenQuery';

export function useEditedDayNote(date: CalendarDate) {
  return useFormQuery(['dayNote', date], async (repository) => {
    const [note] = await repository.listDayNotes({ startDate: date, endDate: date });
    return note ?? createBlankNote(date);
  });
}

export function getDayNoteKey(date: CalendarDate): string {
  return `dayNote:${date}`;
}

export function createDayNoteWrite(note: DayNote): DiaryWrite {
  return {
    action: 'save',
    subject: `The note for ${formatDate(note.date, 'monthDay')}`,
    execute: (repository) => repository.setDayNote(note),
    resources: ['dayNotes'],
    recordKeys: [getDayNoteKey(note.date)],
  };
}
