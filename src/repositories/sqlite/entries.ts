import type { SqlDatabase } from '@/db/sqlDatabase';
import { buildSelectSql, type Table } from '@/db/table';
import type { CalendarDate, DateRange } from '@/domain/calendarDate';
import type { Entry } from '@/domain/entry';

export const ENTRIES_TABLE: Table<Entry> = {
  name: 'entries',
  columnByField: {
    id: 'id',
    date: 'date',
    loggedAt: 'logged_at',
    source: 'source',
    foodRef: 'food_ref',
    nameSnapshot: 'name_snapshot',
    servingTextSnapshot: 'serving_text_snapshot',
    categorySnapshot: 'category_snapshot',
    baseMg: 'base_mg',
    multiplier: 'multiplier',
    sodiumMg: 'sodium_mg',
  },
};

const SELECT_ENTRIES = buildSelectSql(ENTRIES_TABLE);

export function selectEntry(database: SqlDatabase, id: string) {
  return database.getFirstAsync<Entry>(`${SELECT_ENTRIES} WHERE id = ?`, [id]);
}

export function selectEntries(database: SqlDatabase, range?: DateRange) {
  return database.getAllAsync<Entry>(
    `${SELECT_ENTRIES} ${range ? 'WHERE date BETWEEN ? AND ?' : ''} ORDER BY logged_instant, id`,
    range ? [range.startDate, range.endDate] : [],
  );
}

export function selectEntriesInInsertionOrder(database: SqlDatabase) {
  return database.getAllAsync<Entry>(`${SELECT_ENTRIES} ORDER BY sequence`, []);
}

export function selectRecentEntries(database: SqlDatabase, endDate: CalendarDate, limit: number) {
  return database.getAllAsync<Entry>(
    // The plus sign keeps SQLite on the index that has the order.
    `${SELECT_ENTRIES} WHERE +date <= ? ORDER BY logged_instant DESC, id DESC LIMIT ?`,
    [endDate, limit],
  );
}

/** The inner subquery is one index lookup for each food, however often the food was logged. */
export function selectLastEntryForFoods(database: SqlDatabase, foodRefs: string[]) {
  return database.getFirstAsync<Entry>(
    `${SELECT_ENTRIES} WHERE sequence = (
      SELECT max((SELECT max(sequence) FROM entries WHERE food_ref = food.value))
      FROM json_each(?) AS food
    )`,
    [JSON.stringify(foodRefs)],
  );
}
