import type { SqlDatabase, SqlValue } from './sqlDatabase';

/** 250 rows stay far below SQLite's limit of 32,766 parameters in one statement. */
const ROWS_PER_INSERT = 250;

export interface Table<Row> {
  name: string;
  /** The column that stores each field of `Row`. */
  columnByField: Record<Field<Row>, string>;
  /** A row omits these when NULL, and holds them parsed if their column's name ends in `_json`. */
  optionalFields?: Field<Row>[];
}

/** The keys of every member of a union. */
type Field<Row> = Row extends unknown ? keyof Row & string : never;

/** `clauses` follows the table's name. `extraColumns` adds fields to each row. */
export async function selectRows<Row, Extra = unknown>(
  database: SqlDatabase,
  table: Table<Row>,
  clauses: string,
  parameters: SqlValue[],
  extraColumns: string[] = [],
): Promise<(Row & Extra)[]> {
  const columns = Object.entries(table.columnByField).map(
    ([field, column]) => `${column} AS ${field}`,
  );
  const sql = `SELECT ${[...columns, ...extraColumns].join(', ')} FROM ${table.name} ${clauses}`;
  const rows = await database.getAllAsync<Record<string, unknown>>(sql, parameters);
  for (const field of table.optionalFields ?? []) {
    for (const row of rows) {
      if (row[field] === null) delete row[field];
      else if (isJsonColumn(table.columnByField[field]))
        row[field] = JSON.parse(String(row[field]));
    }
  }
  return rows as (Row & Extra)[];
}

/** Inserts `rows` in order. `onInserted` receives the number of rows inserted so far. */
export async function insertRows<Row>(
  database: SqlDatabase,
  table: Table<Row>,
  rows: Row[],
  onInserted?: (rowCount: number) => void,
): Promise<void> {
  const { columns, placeholders } = buildRowSql(table);
  for (let startIndex = 0; startIndex < rows.length; startIndex += ROWS_PER_INSERT) {
    const batch = rows.slice(startIndex, startIndex + ROWS_PER_INSERT);
    await database.runAsync(
      `INSERT INTO ${table.name} ${columns} VALUES ${batch.map(() => placeholders).join(', ')}`,
      batch.flatMap((row) => listValues(table, row)),
    );
    onInserted?.(startIndex + batch.length);
  }
}

/** Inserts `row`, or replaces the row that has its primary key. */
export async function replaceRow<Row>(
  database: SqlDatabase,
  table: Table<Row>,
  row: Row,
): Promise<void> {
  const { columns, placeholders } = buildRowSql(table);
  await database.runAsync(
    `REPLACE INTO ${table.name} ${columns} VALUES ${placeholders}`,
    listValues(table, row),
  );
}

/** Deletes, updates and inserts rows by id, so that `nextRows` replace `previousRows`. */
export async function replaceRows<Row extends { id: string }>(
  database: SqlDatabase,
  table: Table<Row>,
  previousRows: Row[],
  nextRows: Row[],
  onInserted?: (rowCount: number) => void,
): Promise<void> {
  const previousIds = new Set(previousRows.map((row) => row.id));
  const nextIds = new Set(nextRows.map((row) => row.id));
  for (const id of previousIds) {
    if (!nextIds.has(id)) await database.runAsync(`DELETE FROM ${table.name} WHERE id = ?`, [id]);
  }
  for (const row of nextRows) {
    if (previousIds.has(row.id)) await updateRow(database, table, row);
  }
  await insertRows(
    database,
    table,
    nextRows.filter((row) => !previousIds.has(row.id)),
    onInserted,
  );
}

/** Rejects if no row has `row.id`. */
async function updateRow<Row extends { id: string }>(
  database: SqlDatabase,
  table: Table<Row>,
  row: Row,
): Promise<void> {
  const { columns, placeholders } = buildRowSql(table);
  const { changes } = await database.runAsync(
    `UPDATE ${table.name} SET ${columns} = ${placeholders} WHERE id = ?`,
    [...listValues(table, row), row.id],
  );
  if (changes === 0) throw new Error(`Table ${table.name} has no row with id ${row.id}`);
}

function buildRowSql<Row>({ columnByField }: Table<Row>) {
  const columns = Object.values(columnByField);
  return {
    columns: `(${columns.join(', ')})`,
    placeholders: `(${columns.map(() => '?').join(', ')})`,
  };
}

function isJsonColumn(column: string): boolean {
  return column.endsWith('_json');
}

function listValues<Row>({ columnByField, optionalFields = [] }: Table<Row>, row: Row): SqlValue[] {
  return (Object.keys(columnByField) as Field<Row>[]).map((field) => {
    const value = (row as Record<string, SqlValue | undefined>)[field] ?? null;
    return value !== null && optionalFields.includes(field) && isJsonColumn(columnByField[field])
      ? JSON.stringify(value)
      : value;
  });
}
