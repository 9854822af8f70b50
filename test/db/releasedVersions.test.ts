import { readFileSync } from 'node:fs';
import path from 'node:path';

import { applyMigrations } from '@/db/applyMigrations';
import { readBackupFile } from '@/services/backup';

import { VERSION_1_DIARY } from '../fixtures/version1/diary';
import { createSqlJsRepository } from '../repositories/repositoryFactories';
import { buildSnapshot } from '../support/factories';
import { dumpDatabase } from '../support/interceptedDatabase';
import { createPickedFile } from '../support/pickedFile';
import { openSqlJsDatabase } from '../support/sqlJsDatabase';

// The fixtures stand for files on users' phones. They are never regenerated.
function readFixture(fileName) {
  return readFileSync(path.join(__dirname, '../fixtures/version1', fileName));
}

test('opens a version 1 database with all of its records', async () => {
  const repository = createSqlJsRepository(readFixture('sodiary.db'));
  expect(await repository.readSnapshot()).toEqual(buildSnapshot(VERSION_1_DIARY));
});

test('migrates a version 1 database to the schema of a new one', async () => {
  const databases = [await openSqlJsDatabase(readFixture('sodiary.db')), await openSqlJsDatabase()];
  await Promise.all(databases.map((database) => applyMigrations(database)));
  const [migrated, created] = await Promise.all(databases.map(dumpDatabase));
  expect(migrated.schema).toEqual(created.schema);
});

test('restores a version 1 backup with all of its records', async () => {
  const result = await readBackupFile(createPickedFile(readFixture('backup.json').toString()));
  const repository = createSqlJsRepository();
  await repository.mergeSnapshot(result.snapshot);
  expect(await repository.readSnapshot()).toEqual(buildSnapshot(VERSION_1_DIARY));
});

describe('a version 1 food entry without a food', () => {
  test('opens from a database', async () => {
    const database = await openSqlJsDatabase(readFixture('sodiary.db'));
    await database.execAsync("UPDATE entries SET food_ref = NULL WHERE source = 'user'");

    const { entries } = await createSqlJsRepository(database.exportBytes()).readSnapshot();

    expect(entries[1]).toEqual({ ...VERSION_1_DIARY.entries[1], foodRef: 'unknown' });
  });

  test('opens from a backup', async () => {
    const backup = JSON.parse(readFixture('backup.json').toString());
    backup.entries[1].foodRef = null;

    const { snapshot } = await readBackupFile(createPickedFile(JSON.stringify(backup)));

    expect(snapshot.entries[1]).toEqual({ ...VERSION_1_DIARY.entries[1], foodRef: 'unknown' });
  });
});
