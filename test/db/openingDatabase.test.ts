import { NewerDatabaseError } from '@/db/errors';
import { MIGRATIONS } from '@/db/migrations';
import { createSqliteDiaryRepository } from '@/repositories/sqliteDiaryRepository';

import { createSqlJsRepository } from '../repositories/repositoryFactories';
import { addEntries } from '../support/diaryWrites';
import { buildEntry } from '../support/factories';
import { dumpDatabase, interceptStatements } from '../support/interceptedDatabase';
import { openSqlJsDatabase } from '../support/sqlJsDatabase';

async function createDatabaseWithEntry(entry) {
  const database = await openSqlJsDatabase();
  await addEntries(
    createSqliteDiaryRepository(async () => database),
    [entry],
  );
  return database;
}

test('does not open the database before the first call', () => {
  const openDatabase = jest.fn();
  createSqliteDiaryRepository(openDatabase);
  expect(openDatabase).not.toHaveBeenCalled();
});

test('opens the database once for concurrent first calls', async () => {
  const openDatabase = jest.fn(() => openSqlJsDatabase());
  const repository = createSqliteDiaryRepository(openDatabase);
  await Promise.all([repository.countEntries(), repository.getSettings()]);
  expect(openDatabase).toHaveBeenCalledTimes(1);
});

test('retries on the call after a failed open', async () => {
  const openDatabase = jest.fn(() => openSqlJsDatabase());
  openDatabase.mockRejectedValueOnce(new Error('unable to open database file'));
  const repository = createSqliteDiaryRepository(openDatabase);
  await expect(repository.countEntries()).rejects.toThrow('unable to open');
  expect(await repository.countEntries()).toBe(0);
});

test('retries on the call after a failed migration', async () => {
  const failingStatements = new Set(['COMMIT']);
  const repository = createSqliteDiaryRepository(async () =>
    interceptStatements(await openSqlJsDatabase(), (sql) => {
      if (failingStatements.delete(sql)) throw new Error('disk I/O error');
    }),
  );
  await expect(repository.countEntries()).rejects.toThrow('disk I/O error');
  expect(await repository.countEntries()).toBe(0);
});

test('finds the entries again after a restart', async () => {
  const entry = buildEntry();
  const database = await createDatabaseWithEntry(entry);
  expect(await createSqlJsRepository(database.exportBytes()).listEntries()).toEqual([entry]);
});

test('rejects a database of a newer version and leaves it unchanged', async () => {
  const database = await createDatabaseWithEntry(buildEntry());
  await database.execAsync(`PRAGMA user_version = ${MIGRATIONS.length + 1}`);
  const initialState = await dumpDatabase(database);
  const repository = createSqliteDiaryRepository(async () => database);
  await expect(repository.listEntries()).rejects.toThrow(NewerDatabaseError);
  await expect(addEntries(repository, [buildEntry()])).rejects.toThrow(NewerDatabaseError);
  expect(await dumpDatabase(database)).toEqual(initialState);
});

test('rejects a corrupt file without writing to it', async () => {
  const onStatement = jest.fn();
  const database = await openSqlJsDatabase(new Uint8Array(4096).fill(7));
  const repository = createSqliteDiaryRepository(async () =>
    interceptStatements(database, onStatement),
  );
  await expect(addEntries(repository, [buildEntry()])).rejects.toThrow('not a database');
  expect(onStatement.mock.calls).toEqual([['PRAGMA user_version', []]]);
});
