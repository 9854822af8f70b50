import { NewerDatabaseError } from './errors';
import { MIGRATIONS, type Migration } from './migrations';
import type { SqlDatabase } from './sqlDatabase';
import { runInTransaction } from './transaction';

/** Applies the migrations above the database's `user_version`, each in its own transaction. */
export async function applyMigrations(
  database: SqlDatabase,
  migrations: Migration[] = MIGRATIONS,
): Promise<void> {
  const row = await database.getFirstAsync<{ user_version: number }>('PRAGMA user_version', []);
  const databaseVersion = row?.user_version ?? 0;
  if (databaseVersion > migrations.length) {
    throw new NewerDatabaseError(databaseVersion, migrations.length);
  }
  for (const [index, statements] of migrations.slice(databaseVersion).entries()) {
    await runInTransaction(database, async () => {
      for (const statement of statements) await database.execAsync(statement);
      await database.execAsync(`PRAGMA user_version = ${databaseVersion + index + 1}`);
    });
  }
}
