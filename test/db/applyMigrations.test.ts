import { applyMigrations } from '@/db/applyMigrations';

import { dumpDatabase } from '../support/interceptedDatabase';
import { openSqlJsDatabase } from '../support/sqlJsDatabase';

const CREATE_LOG = ['CREATE TABLE log (step)'];
const buildLogMigration = (step) => [`INSERT INTO log VALUES (${step})`];

test('applies only the migrations above user_version, in order', async () => {
  const database = await openSqlJsDatabase();
  const migrations = [CREATE_LOG, ...[2, 3, 4].map(buildLogMigration)];
  await applyMigrations(database, migrations.slice(0, 2));
  await applyMigrations(database, migrations);
  expect(await dumpDatabase(database)).toMatchObject({
    rows: [[{ step: 2 }, { step: 3 }, { step: 4 }]],
    version: { user_version: 4 },
  });
});

test('stops at the last complete version when a migration fails', async () => {
  const database = await openSqlJsDatabase();
  const migrations = [CREATE_LOG, [...buildLogMigration(2), 'DROP TABLE missing']];
  await expect(applyMigrations(database, migrations)).rejects.toThrow('no such table');
  expect(await dumpDatabase(database)).toMatchObject({ rows: [[]], version: { user_version: 1 } });
});
