import { createChange } from '@/domain/diaryChange';
import { createSqliteDiaryRepository } from '@/repositories/sqliteDiaryRepository';

import { addEntries } from '../support/diaryWrites';
import { buildEntry } from '../support/factories';
import { interceptStatements } from '../support/interceptedDatabase';
import { openSqlJsDatabase } from '../support/sqlJsDatabase';

const WEEK = { startDate: '2026-05-04', endDate: '2026-05-10' };
const ENTRY = buildEntry();

async function explainCall(method, parameters) {
  const database = await openSqlJsDatabase();
  await addEntries(
    createSqliteDiaryRepository(async () => database),
    [ENTRY],
  );
  const steps = [];
  const repository = createSqliteDiaryRepository(async () =>
    interceptStatements(database, async (sql, values) => {
      const rows = await database.getAllAsync(`EXPLAIN QUERY PLAN ${sql}`, values);
      steps.push(...rows.map((row) => row.detail));
    }),
  );
  await repository[method](...parameters);
  return steps.join('\n');
}

test.each([
  ['getEntry', [ENTRY.id]],
  ['applyChange', [createChange({ entries: [ENTRY] }, { entries: [ENTRY] })]],
  ['applyChange', [createChange({ entries: [ENTRY] }, {})]],
  ['listEntries', [WEEK]],
  ['listDayTotals', [WEEK]],
  ['listSodiumSources', [WEEK]],
])('%s searches an index instead of scanning the entries', async (method, parameters) => {
  const plan = await explainCall(method, parameters);
  expect(plan).toContain('SEARCH entries');
  expect(plan).not.toContain('SCAN entries');
});

test.each([
  ['listRecentEntries', [WEEK.endDate, 100]],
  ['listLatestDayTotals', [WEEK.endDate, 182]],
  ['getLoggedDateRange', []],
])('%s reads an index in order, so its LIMIT ends the scan', async (method, parameters) => {
  const plan = await explainCall(method, parameters);
  expect(plan).toMatch(/(SCAN|SEARCH) entries USING (COVERING )?INDEX/);
  expect(plan).not.toContain('TEMP B-TREE');
});
