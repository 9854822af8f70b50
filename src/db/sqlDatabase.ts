export type SqlValue = string | number | null;

/** The part of expo-sqlite's `SQLiteDatabase` that the diary uses. */
export interface SqlDatabase {
  execAsync(sql: string): Promise<void>;
  runAsync(sql: string, parameters: SqlValue[]): Promise<{ changes: number }>;
  getFirstAsync<Row>(sql: string, parameters: SqlValue[]): Promise<Row | null>;
  getAllAsync<Row>(sql: string, parameters: SqlValue[]): Promise<Row[]>;
}

export type DatabaseTask<Result> = (database: SqlDatabase) => Promise<Result>;
