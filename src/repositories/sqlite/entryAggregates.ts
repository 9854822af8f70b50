import type { SqlDatabase } from '@/db/sqlDatabase';
import type { CalendarDate, DateRange } from '@/domain/calendarDate';
import type { DayTotal } from '@/domain/daySummary';
import type { SodiumSource } from '@/domain/sodiumSources';

const TOTAL_COLUMNS = 'sum(sodium_mg) AS totalMg, count(*) AS entryCount';

export async function countEntries(database: SqlDatabase): Promise<number> {
  const row = await database.getFirstAsync<{ rowCount: number }>(
    'SELECT count(*) AS rowCount FROM entries',
    [],
  );
  return row!.rowCount;
}

/** SQLite reads one end of an index for a lone min or max, but scans it for both together. */
export function selectLoggedDateRange(database: SqlDatabase) {
  return database.getFirstAsync<DateRange>(
    `SELECT date AS startDate, (SELECT max(date) FROM entries) AS endDate
    FROM entries ORDER BY date LIMIT 1`,
    [],
  );
}

export function selectDayTotals(database: SqlDatabase, { startDate, endDate }: DateRange) {
  return database.getAllAsync<DayTotal>(
    `SELECT date, ${TOTAL_COLUMNS} FROM entries
    WHERE date BETWEEN ? AND ? GROUP BY date ORDER BY date`,
    [startDate, endDate],
  );
}

export async function selectLatestDayTotals(
  database: SqlDatabase,
  endDate: CalendarDate,
  limit: number,
) {
  const newestFirst = await database.getAllAsync<DayTotal>(
    `SELECT date, ${TOTAL_COLUMNS} FROM entries WHERE date <= ?
     GROUP BY date ORDER BY date DESC LIMIT ?`,
    [endDate, limit],
  );
  return newestFirst.reverse();
}

export function selectSodiumSources(database: SqlDatabase, { startDate, endDate }: DateRange) {
  return database.getAllAsync<SodiumSource>(
    `SELECT name_snapshot AS name, category_snapshot AS category, source, totalMg, entryCount
    FROM (
      SELECT max(sequence) AS last_sequence, ${TOTAL_COLUMNS} FROM entries
      WHERE date BETWEEN ? AND ?
      GROUP BY name_snapshot
    )
    JOIN entries ON sequence = last_sequence
    ORDER BY totalMg DESC, last_sequence DESC`,
    [startDate, endDate],
  );
}
