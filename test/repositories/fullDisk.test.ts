import { createSqliteDiaryRepository } from '@/repositories/sqliteDiaryRepository';

import { addEntries } from '../support/diaryWrites';
import { buildEntry } from '../support/factories';
import { openSqlJsDatabase } from '../support/sqlJsDatabase';

const STORED_ENTRY = buildEntry();
const NEW_ENTRIES = Array.from({ length: 600 }, () => buildEntry());

async function createFullDiary() {
  const database = await openSqlJsDatabase();
  const repository = createSqliteDiaryRepository(async () => database);
  await addEntries(repository, [STORED_ENTRY]);
  // SQLite raises a limit below the current page count to that count.
  await database.execAsync('PRAGMA max_page_count = 1');
  return { database, repository };
}

test('a write to a full disk rejects and leaves the diary unchanged', async () => {
  const { repository } = await createFullDiary();

  await expect(addEntries(repository, NEW_ENTRIES)).rejects.toThrow('disk is full');

  expect(await repository.listEntries()).toEqual([STORED_ENTRY]);
});

test('the same write succeeds once there is space', async () => {
  const { database, repository } = await createFullDiary();
  await expect(addEntries(repository, NEW_ENTRIES)).rejects.toThrow('disk is full');
  await database.execAsync('PRAGMA max_page_count = 100000');

  await addEntries(repository, NEW_ENTRIES);

  expect(await repository.listEntries()).toHaveLength(NEW_ENTRIES.length + 1);
});
