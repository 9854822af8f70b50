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
import { VERSION_2_DIARY } from '../fixtures/version2/diary';

// The fixtures stand for files on users' phones. They are never regenerated.
function readFixture(fileName, version = 1) {
  return readFileSync(path.join(__dirname, `../fixtures/version${version}`, fileName));
}

describe.each([
  [1, VERSION_1_DIARY],
  [2, VERSION_2_DIARY],
])('version %i', (version, diary) => {
  test('its database opens with all of its records', async () => {
    const repository = createSqlJsRepository(readFixture('sodiary.db', version));
    expect(await repository.readSnapshot()).toEqual(buildSnapshot(diary));
  });

  test('its database gets the schema of a new one', async () => {
    const databases = [
      await openSqlJsDatabase(readFixture('sodiary.db', version)),
      await openSqlJsDatabase(),
    ];
    await Promise.all(databases.map((database) => applyMigrations(database)));
    const [migrated, created] = await Promise.all(databases.map(dumpDatabase));
    expect(migrated.schema).toEqual(created.schema);
  });

  test('its backup restores with all of its records', async () => {
    const result = await readBackupFile(
      createPickedFile(readFixture('backup.json', version).toString()),
    );
    const repository = createSqlJsRepository();
    await repository.mergeSnapshot(result.snapshot);
    expect(await repository.readSnapshot()).toEqual(buildSnapshot(diary));
  });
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
