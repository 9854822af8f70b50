import * as fc from 'fast-check';
import { parse } from 'papaparse';

import { formatLoggedAt } from '@/domain/entryTime';
import { createCsvFile } from '@/services/csvExport';

import { createSqlJsRepository } from '../../repositories/repositoryFactories';
import { addEntries } from '../../support/diaryWrites';
import { buildBundledEntry, buildEntry } from '../../support/factories';

const TODAY = '2026-11-06';

async function exportLines(entries) {
  return (await createCsvFile(entries, TODAY)).text.split('\r\n').slice(1);
}

async function exportRows(entries) {
  return parse((await createCsvFile(entries, TODAY)).text, { header: true, newline: '\r\n' }).data;
}

test("names the file after today's date", async () => {
  expect(await createCsvFile([buildEntry()], TODAY)).toMatchObject({
    fileName: 'sodium-diary-2026-11-06.csv',
    mimeType: 'text/csv',
  });
});

test('writes a byte-order mark, the header and CRLF line ends', async () => {
  expect((await createCsvFile([buildEntry({ date: '2026-05-06' })], TODAY)).text).toBe(
    '\uFEFFdate,time,name,serving,multiplier,sodium_mg,source,fdc_id\r\n' +
      '2026-05-06,12:00,Quick add,,1,100,quick,',
  );
});

test('takes fdc_id from the entry, so a food that left the catalog keeps it', async () => {
  expect((await exportRows([buildBundledEntry({ foodRef: 'b-999' })]))[0].fdc_id).toBe('999');
});

test('leaves fdc_id empty for a user food', async () => {
  expect((await exportRows([buildEntry({ source: 'user', foodRef: 'food-1' })]))[0].fdc_id).toBe(
    '',
  );
});

test("a diary's rows are ordered by instant", async () => {
  const repository = createSqlJsRepository();
  await addEntries(repository, [
    buildEntry({ loggedAt: '2026-05-01T18:00:00.000-07:00' }),
    buildEntry({ loggedAt: '2026-05-02T00:30:00.000+02:00' }),
  ]);
  const rows = await exportRows(await repository.listEntries());
  expect(rows.map((row) => row.time)).toEqual(['00:30', '18:00']);
});

test('keeps the date and time of an entry after travel', async () => {
  const repository = createSqlJsRepository();
  setTimeZone('Europe/Berlin');
  await addEntries(repository, [
    buildEntry({ loggedAt: formatLoggedAt(new Date(2026, 4, 2, 0, 30)) }),
  ]);
  setTimeZone('America/Los_Angeles');
  const rows = await exportRows(await repository.listEntries());
  expect(rows).toMatchObject([{ date: '2026-05-02', time: '00:30' }]);
});

test('exports the same day of two years', async () => {
  const repository = createSqlJsRepository();
  const dates = ['2025-11-05', '2026-11-05'];
  await addEntries(
    repository,
    dates.map((date) => buildEntry({ date })),
  );
  expect((await exportRows(await repository.listEntries())).map((row) => row.date)).toEqual(dates);
});

test('keeps accents, doubles quotes and writes a half as 0.5', async () => {
  const fields = { nameSnapshot: 'Crème, "light"', servingTextSnapshot: '1 cup', multiplier: 0.5 };
  expect((await exportLines([buildEntry({ source: 'user', ...fields })]))[0]).toContain(
    ',"Crème, ""light""",1 cup,0.5,50,user,',
  );
});

test.each(['=1+1', '+1', '-1', '@SUM(A1)', '\t=1', '=1+1\nsoup'])(
  'prefixes the formula %j with an apostrophe',
  async (text) => {
    const rows = await exportRows([buildEntry({ nameSnapshot: text, servingTextSnapshot: text })]);
    expect(rows).toMatchObject([{ name: `'${text}`, serving: `'${text}` }]);
  },
);

test('round-trips any names, servings and amounts', async () => {
  const unit = fc.oneof(
    fc.constantFrom(',', '"', '\r', '\n', ' ', ';', '=', "'", '\uFEFF'),
    fc.string({ unit: 'grapheme', minLength: 1, maxLength: 1 }),
  );
  const text = fc.string({ unit, minLength: 1 });
  const fields = fc.record({
    nameSnapshot: text,
    servingTextSnapshot: text,
    baseMg: fc.nat(20_000),
    multiplier: fc.constantFrom(0.5, 1, 2),
  });
  const escapeFormula = (value) => ('=+-@\t\r'.includes(value[0]) ? `'${value}` : value);

  await fc.assert(
    fc.asyncProperty(fc.array(fields.map(buildBundledEntry), { minLength: 1 }), async (entries) => {
      expect(await exportRows(entries)).toEqual(
        entries.map((entry) => ({
          date: entry.date,
          time: '12:00',
          name: escapeFormula(entry.nameSnapshot),
          serving: escapeFormula(entry.servingTextSnapshot),
          multiplier: String(entry.multiplier),
          sodium_mg: String(entry.sodiumMg),
          source: 'bundled',
          fdc_id: '2707598',
        })),
      );
    }),
    { seed: 3, numRuns: 500 },
  );
});

describe('a diary of several chunks', () => {
  const entries = Array.from({ length: 5000 }, (_, sodiumMg) => buildEntry({ sodiumMg }));

  test('has each entry once, in order', async () => {
    const rows = await exportRows(entries);
    expect(rows.map((row) => Number(row.sodium_mg))).toEqual(
      entries.map((entry) => entry.sodiumMg),
    );
  });

  test('lets other tasks run after each progress report', async () => {
    const events = [];
    await createCsvFile(entries, TODAY, (fraction) => {
      events.push(fraction);
      setTimeout(() => events.push('task'), 0);
    });
    expect(events).toEqual([0.4, 'task', 0.8, 'task']);
  });
});
