import type { BindParams, Database, InitSqlJsStatic } from 'sql.js';

import type { SqlDatabase } from '@/db/sqlDatabase';

// The inline build embeds its WebAssembly, so it loads under Jest. It has no type declarations.
// eslint-disable-next-line @typescript-eslint/no-require-imports
const initSqlJs: InitSqlJsStatic = require('sql.js/dist/sql-wasm-inline.js');

export interface SqlJsDatabase extends SqlDatabase {
  exportBytes(): Uint8Array;
  close(): void;
}

/** Opens real SQLite in memory, empty or on a copy of the database file in `bytes`. */
export async function openSqlJsDatabase(bytes?: Uint8Array): Promise<SqlJsDatabase> {
  const sqlJs = await initSqlJs();
  const database = new sqlJs.Database(bytes && Uint8Array.from(bytes));
  return {
    async execAsync(sql) {
      database.exec(sql);
    },
    async runAsync(sql, parameters) {
      database.run(sql, parameters);
      return { changes: database.getRowsModified() };
    },
    getFirstAsync: async <Row>(sql: string, parameters: BindParams) =>
      selectRows<Row>(database, sql, parameters)[0] ?? null,
    getAllAsync: async (sql, parameters) => selectRows(database, sql, parameters),
    exportBytes: () => database.export(),
    close: () => database.close(),
  };
}

/** Reads the column names once for each statement, as expo-sqlite does. */
function selectRows<Row>(database: Database, sql: string, parameters: BindParams): Row[] {
  const [result] = database.exec(sql, parameters);
  if (!result) return [];
  return result.values.map((values) => {
    const row: Record<string, unknown> = {};
    result.columns.forEach((column, index) => (row[column] = values[index]));
    return row as Row;
  });
}
