import { addEntries } from '../../support/diaryWrites';
import { buildBundledEntry, buildEntry } from '../../support/factories';
import { REPOSITORY_FACTORIES } from '../repositoryFactories';

const MAY = { startDate: '2026-05-01', endDate: '2026-05-31' };
const DAY_TOTALS = [
  { date: '2026-04-30', totalMg: 50, entryCount: 1 },
  { date: '2026-05-01', totalMg: 0, entryCount: 1 },
  { date: '2026-05-31', totalMg: 500, entryCount: 2 },
];

describe.each(REPOSITORY_FACTORIES)('aggregates in the %s repository', (_, createRepository) => {
  async function createDiary(
    entries = [
      buildEntry({ date: '2026-05-31', sodiumMg: 200 }),
      buildEntry({ date: '2026-04-30', sodiumMg: 50 }),
      buildEntry({ date: '2026-05-01', sodiumMg: 0 }),
      buildEntry({ date: '2026-05-31', sodiumMg: 300 }),
    ],
  ) {
    const repository = createRepository();
    await addEntries(repository, entries);
    return repository;
  }

  test('has no logged date range while empty', async () => {
    const repository = await createDiary([]);
    expect(await repository.getLoggedDateRange()).toBeNull();
  });

  test('returns the first and the last logged date', async () => {
    const repository = await createDiary();
    expect(await repository.getLoggedDateRange()).toEqual({
      startDate: '2026-04-30',
      endDate: '2026-05-31',
    });
  });

  test('totals each logged day of a range, including a day of 0 mg', async () => {
    const repository = await createDiary();
    expect(await repository.listDayTotals(MAY)).toEqual(DAY_TOTALS.slice(1));
  });

  test.each([2, 3, 10])('lists the latest %i day totals in ascending order', async (limit) => {
    const repository = await createDiary();
    expect(await repository.listLatestDayTotals('2026-12-31', limit)).toEqual(
      DAY_TOTALS.slice(-limit),
    );
  });

  test('keeps the two names of a renamed food apart', async () => {
    const repository = await createDiary([
      buildBundledEntry({ nameSnapshot: 'Chili', sodiumMg: 900 }),
      buildBundledEntry({ nameSnapshot: 'Chili, no salt', sodiumMg: 60 }),
    ]);
    expect(await repository.listSodiumSources(MAY)).toMatchObject([
      { name: 'Chili', totalMg: 900 },
      { name: 'Chili, no salt', totalMg: 60 },
    ]);
  });

  test('counts each changed day once as unsaved', async () => {
    expect(await (await createDiary()).getUnsavedChanges()).toMatchObject({ count: 3 });
  });

  test('keeps a change unsaved if it was made after the backup was read', async () => {
    const repository = await createDiary();
    const { lastSequence } = await repository.getUnsavedChanges();
    await addEntries(repository, [buildEntry({ date: '2026-04-30' })]);
    await repository.clearUnsavedChanges(lastSequence, {});
    expect(await repository.getUnsavedChanges()).toMatchObject({ count: 1 });
  });

  test('groups quick adds by name, largest total first', async () => {
    const repository = await createDiary([
      buildEntry({ nameSnapshot: 'Soup', sodiumMg: 300 }),
      buildEntry({ nameSnapshot: 'Soup', sodiumMg: 300 }),
      buildEntry({ nameSnapshot: 'Pizza', sodiumMg: 500 }),
      buildEntry({ nameSnapshot: 'Pizza', sodiumMg: 500, date: '2026-06-01' }),
    ]);
    expect(await repository.listSodiumSources(MAY)).toMatchObject([
      { name: 'Soup', totalMg: 600 },
      { name: 'Pizza', totalMg: 500 },
    ]);
  });
});
