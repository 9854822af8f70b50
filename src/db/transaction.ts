import type { DatabaseTask, SqlDatabase } from './sqlDatabase';

/** Commits all of the statements of `task` or none. The caller has sole use of `database`. */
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
    // The caller then needs the original error, which is the cause of both.
    await database.execAsync('ROLLBACK').catch(() => undefined);
    throw error;
  }
}
