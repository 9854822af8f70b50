import type { SqlDatabase } from '@/db/sqlDatabase';
import { replaceRow, selectRows, type Table } from '@/db/table';
import type { DateRange } from '@/domain/calendarDate';
import { isBlankNote, type DayNote } from '@/domain/dayNote';

type DayNoteRow = Omit<DayNote, 'isPartial'> & { isPartial: number };

const DAY_NOTES_TABLE: Table<DayNoteRow> = {
  name: 'day_notes',
  columnByField: { date: 'date', isPartial: 'is_partial', text: 'text' },
};

export async function selectDayNotes(database: SqlDatabase, range?: DateRange): Promise<DayNote[]> {
  const rows = await selectRows(
    database,
    DAY_NOTES_TABLE,
    `${range ? 'WHERE date BETWEEN ? AND ?' : ''} ORDER BY date`,
    range ? [range.startDate, range.endDate] : [],
  );
  return rows.map((row) => ({ ...row, isPartial: row.isPartial === 1 }));
}

export async function writeDayNote(database: SqlDatabase, note: DayNote): Promise<void> {
  if (isBlankNote(note))
    await database.runAsync('DELETE FROM day_notes WHERE date = ?', [note.date]);
  else await replaceRow(database, DAY_NOTES_TABLE, { ...note, isPartial: Number(note.isPartial) });
}
