import type { SqlDatabase } from '@/db/sqlDatabase';
import { selectRows, type Table } from '@/db/table';
import type { CalendarDate, DateRange } from '@/domain/calendarDate';
import type { Entry } from '@/domain/entry';
import type { FoodUsage } from '@/domain/recentFoods';

export const ENTRIES_TABLE: Table<Entry> = {
  name: 'entries',
  columnByField: {
    id: 'id',
    date: 'date',
    loggedAt: 'logged_at',
    source: 'source',
    foodRef: 'food_ref',
    servingFoodRef: 'serving_food_ref',
    foodKind: 'food_kind',
    nameSnapshot: 'name_snapshot',
    servingTextSnapshot: 'serving_text_snapshot',
    categorySnapshot: 'category_snapshot',
    baseMg: 'base_mg',
    multiplier: 'multiplier',
    sodiumMg: 'sodium_mg',
    amount: 'amount_json',
  },
  optionalFields: ['foodKind', 'servingFoodRef', 'amount'],
};

export async function selectEntry(database: SqlDatabase, id: string): Promise<Entry | null> {
  return (await selectRows(database, ENTRIES_TABLE, 'WHERE id = ?', [id]))[0] ?? null;
}

export function selectEntries(database: SqlDatabase, range?: DateRange) {
  const clauses = `${range ? 'WHERE date BETWEEN ? AND ?' : ''} ORDER BY logged_instant, id`;
  return selectRows(
    database,
    ENTRIES_TABLE,
    clauses,
    range ? [range.startDate, range.endDate] : [],
  );
}

export function selectEntriesInInsertionOrder(database: SqlDatabase) {
  return selectRows(database, ENTRIES_TABLE, 'ORDER BY sequence', []);
}

export function selectRecentEntries(database: SqlDatabase, endDate: CalendarDate, limit: number) {
  // The plus sign keeps SQLite on the index that has the order.
  const clauses = 'WHERE +date <= ? ORDER BY logged_instant DESC, id DESC LIMIT ?';
  return selectRows(database, ENTRIES_TABLE, clauses, [endDate, limit]);
}

export async function selectFoodUsage(
  database: SqlDatabase,
  entryLimit: number,
  foodId?: string,
): Promise<FoodUsage[]> {
  const clauses = `JOIN (
      SELECT max(sequence) AS last_sequence, count(*) AS logCount
      FROM (
        SELECT sequence, coalesce(serving_food_ref, food_ref) AS food_id
        FROM entries ORDER BY sequence DESC LIMIT ?
      )
      WHERE food_id = coalesce(?, food_id) GROUP BY food_id
    ) ON sequence = last_sequence ORDER BY sequence DESC`;
  const rows = await selectRows<Entry, { logCount: number }>(
    database,
    ENTRIES_TABLE,
    clauses,
    [entryLimit, foodId ?? null],
    ['logCount'],
  );
  return rows.map(({ logCount, ...lastEntry }) => ({ logCount, lastEntry }));
}
