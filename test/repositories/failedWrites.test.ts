import { readFileSync } from 'node:fs';
import path from 'node:path';

import { applyMigrations } from '@/db/applyMigrations';
import { MIGRATIONS } from '@/db/migrations';
import { createChange } from '@/domain/diaryChange';
import { createSqliteDiaryRepository } from '@/repositories/sqliteDiaryRepository';

import { addEntries } from '../support/diaryWrites';
import { buildEntry, buildSnapshot, buildTarget, buildUserFood } from '../support/factories';
import { dumpDatabase, interceptStatements } from '../support/interceptedDatabase';
import { openSqlJsDatabase } from '../support/sqlJsDatabase';

const DIARY = buildSnapshot({
  entries: [buildEntry()],
  userFoods: [buildUserFood()],
  targets: [buildTarget()],
  settings: { weekStart: 'sun' },
});

const BACKUP = buildSnapshot({
  // More entries than one INSERT statement holds.
  entries: Array.from({ length: 600 }, () => buildEntry()),
  userFoods: [buildUserFood()],
  targets: [buildTarget({ effectiveFrom: '2019-01-01' })],
  settings: { isTargetBannerDismissed: true, lastBackupDate: '2026-05-06' },
});

const WRITES = [
  ['mergeSnapshot', [BACKUP]],
  ['applyChange', [createChange({}, BACKUP)]],
  [
    'applyChange',
    [
      createChange(DIARY, {
        entries: [buildEntry({ id: DIARY.entries[0].id, baseMg: 5 })],
        userFoods: [{ ...DIARY.userFoods[0], name: 'Renamed' }],
      }),
    ],
  ],
  ['applyChange', [createChange(DIARY, {})]],
  ['setTarget', [buildTarget({ valueMg: 1500 })]],
  ['deleteTarget', [DIARY.targets[0].effectiveFrom]],
  ['clearUnsavedChanges', [5, BACKUP.settings]],
  ['updateSettings', [BACKUP.settings]],
];

/** `intercept` sees only the statements after the seeding. `contents` is a snapshot or a database file. */
async function createDiary(intercept, contents = DIARY) {
  const isFile = contents instanceof Uint8Array;
  const database = await openSqlJsDatabase(isFile ? contents : undefined);
  if (!isFile) await createSqliteDiaryRepository(async () => database).mergeSnapshot(contents);
  const interceptedDatabase = interceptStatements(database, (sql) => intercept(sql, database));
  const repository = createSqliteDiaryRepository(async () => interceptedDatabase);
  return { database, interceptedDatabase, repository };
}

async function expectAtomicAtEachStatement(write, snapshot) {
  const statements = [];
  const reference = await createDiary((sql) => void statements.push(sql), snapshot);
  await write(reference);
  expect(statements).toEqual(expect.arrayContaining(['BEGIN IMMEDIATE', 'COMMIT']));

  for (const failingIndex of statements.keys()) {
    let statementIndex = 0;
    const diary = await createDiary(() => {
      if (statementIndex++ === failingIndex) throw new Error('disk I/O error');
    }, snapshot);
    const initialState = await dumpDatabase(diary.database);

    await expect(write(diary)).rejects.toThrow('disk I/O error');
    expect(await dumpDatabase(diary.database)).toEqual(initialState);

    await write(diary);
    expect(await dumpDatabase(diary.database)).toEqual(await dumpDatabase(reference.database));
  }
}

describe('when any one statement fails', () => {
  test.each(WRITES)(
    '%s (%#) changes nothing and its retry succeeds',
    async (method, parameters) => {
      await expectAtomicAtEachStatement(
        ({ repository }) => repository[method](...parameters),
        DIARY,
      );
    },
  );

  test.each([
    [1, new Uint8Array()],
    [2, new Uint8Array(readFileSync(path.join(__dirname, '../fixtures/version1/sodiary.db')))],
  ])('migration %d changes nothing and its retry succeeds', async (version, file) => {
    await expectAtomicAtEachStatement(
      ({ interceptedDatabase }) =>
        applyMigrations(interceptedDatabase, MIGRATIONS.slice(0, version)),
      file,
    );
  });
});

test('reports the original error when SQLite has rolled back by itself', async () => {
  const { repository } = await createDiary(async (sql, database) => {
    if (!sql.startsWith('INSERT')) return;
    await database.execAsync('ROLLBACK');
    throw new Error('database or disk is full');
  });
  await expect(addEntries(repository, [buildEntry()])).rejects.toThrow('disk is full');
});

test('rejects with both causes when a write and its ROLLBACK fail', async () => {
  const { repository } = await createDiary((sql) => {
    if (sql === 'COMMIT' || sql === 'ROLLBACK') throw new Error(`${sql} error`);
  });
  await expect(addEntries(repository, [buildEntry()])).rejects.toMatchObject({
    cause: [{ message: 'COMMIT error' }, { message: 'ROLLBACK error' }],
  });
});

test('never commits the statements of a write whose ROLLBACK failed', async () => {
  const failingStatements = new Set(['COMMIT', 'ROLLBACK']);
  const { repository } = await createDiary((sql) => {
    if (failingStatements.delete(sql)) throw new Error('disk I/O error');
  });
  const entry = buildEntry();
  await expect(addEntries(repository, [buildEntry()])).rejects.toThrow();
  await addEntries(repository, [entry]).catch(() => addEntries(repository, [entry]));
  expect(await repository.listEntries()).toEqual([...DIARY.entries, entry]);
});

describe('during a slow restore that fails at COMMIT', () => {
  async function startFailingRestore() {
    const failingStatements = new Set(['COMMIT']);
    const inserting = createSignal();
    const { repository } = await createDiary(async (sql) => {
      if (sql.startsWith('INSERT INTO entries')) inserting.resolve();
      await new Promise((resolve) => setTimeout(resolve, 0));
      if (failingStatements.delete(sql)) throw new Error('disk I/O error');
    });
    const restore = repository.mergeSnapshot(BACKUP).catch(() => 'failed');
    await inserting.promise;
    return { repository, restore };
  }

  function createSignal() {
    let resolve;
    const promise = new Promise((resolvePromise) => (resolve = resolvePromise));
    return { promise, resolve };
  }

  test('another write is not rolled back with it', async () => {
    const { repository, restore } = await startFailingRestore();
    const entry = buildEntry();
    await addEntries(repository, [entry]);
    expect(await restore).toBe('failed');
    expect(await repository.listEntries()).toEqual([...DIARY.entries, entry]);
  });

  test('a read does not see its rows', async () => {
    const { repository } = await startFailingRestore();
    expect(await repository.readSnapshot()).toEqual(DIARY);
  });
});
