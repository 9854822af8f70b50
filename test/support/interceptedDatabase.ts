import type { SqlDatabase, SqlValue } from '@/db/sqlDatabase';

type Interceptor = (sql: string, parameters: SqlValue[]) => void | Promise<void>;

/** Calls `intercept` before each statement. If it throws, the statement is not run. */
export function interceptStatements(database: SqlDatabase, intercept: Interceptor): SqlDatabase {
  async function runAfterIntercept<Result>(
    sql: string,
    parameters: SqlValue[],
    run: (sql: string, parameters: SqlValue[]) => Promise<Result>,
  ) {
    await intercept(sql, parameters);
    return run(sql, parameters);
  }
  return {
    execAsync: (sql) => runAfterIntercept(sql, [], database.execAsync),
    runAsync: (sql, parameters) => runAfterIntercept(sql, parameters, database.runAsync),
    getFirstAsync: (sql, parameters) => runAfterIntercept(sql, parameters, database.getFirstAsync),
    getAllAsync: (sql, parameters) => runAfterIntercept(sql, parameters, database.getAllAsync),
  } as SqlDatabase;
}

/** Returns the whole schema, every row and `user_version`, for comparing two states. */
export async function dumpDatabase(database: SqlDatabase) {
  const schema = await database.getAllAsync<{ type: string; name: string }>(
    'SELECT type, name, sql FROM sqlite_schema',
    [],
  );
  const tables = schema.filter(({ type }) => type === 'table');
  const rows = await Promise.all(
    tables.map(({ name }) => database.getAllAsync(`SELECT * FROM ${name}`, [])),
  );
  return { schema, rows, version: await database.getFirstAsync('PRAGMA user_version', []) };
}
