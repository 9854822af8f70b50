import { applyMigrations } from './applyMigrations';
import type { DatabaseTask, SqlDatabase } from './sqlDatabase';
import { runInTransaction } from './transaction';

export interface DatabaseQueue {
  read<Result>(task: DatabaseTask<Result>): Promise<Result>;
  /** Runs `task` in a transaction. */
  write<Result>(task: DatabaseTask<Result>): Promise<Result>;
}

/**
 * Runs tasks one at a time, because any statement on a connection joins its open transaction.
 * The first task opens and migrates the database; if either step fails, the next task repeats it.
 */
export function createDatabaseQueue(openDatabase: () => Promise<SqlDatabase>): DatabaseQueue {
  let database: SqlDatabase | undefined;
  let isMigrated = false;
  let lastTask: Promise<unknown> = Promise.resolve();

  async function getMigratedDatabase(): Promise<SqlDatabase> {
    database ??= await openDatabase();
    if (!isMigrated) await applyMigrations(database);
    isMigrated = true;
    return database;
  }

  function enqueueTask<Result>(task: DatabaseTask<Result>): Promise<Result> {
    const result = lastTask.then(getMigratedDatabase).then(task);
    lastTask = result.catch(() => undefined);
    return result;
  }

  return {
    read: enqueueTask,
    write: (task) => enqueueTask((connection) => runInTransaction(connection, task)),
  };
}
