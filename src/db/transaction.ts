import type { DatabaseTask, SqlDatabase } from './sqlDatabase';

/** Commits all of the statements of `task` or none. The caller has exclusive use of `database`. */
export async function runInTransaction<Result>(
  database: SqlDatabase,
  task: DatabaseTask<Result>,
): Promise<Result> {
  try {
    // BEGIN is inside the try block so that a transaction left open by a failed ROLLBACK is ended.
    await database.execAsync('BEGIN IMMEDIATE');
    const result = await task(database);
    await database.execAsync('COMMIT');
    return result;
  } catch (error) {
    // After some errors, such as a full disk, SQLite has rolled back already and ROLLBACK rejects.
    await database.execAsync('ROLLBACK').catch((rollbackError: unknown) => {
      throw new Error(`ROLLBACK failed after ${String(error)}`, { cause: [error, rollbackError] });
    });
    throw error;
  }
}
