import { selectTopSources } from '@/domain/sodiumSources';
import { readDay } from '@/services/diaryQueries/readDay';
import { readWeeksPage } from '@/services/diaryQueries/readWeeksPage';

import { createInMemoryDiaryRepository } from '../../fakes/inMemoryDiaryRepository';
import { buildConsecutiveDays, buildUserFoodEntry } from '../../support/diaryFixtures';
import { addEntries } from '../../support/diaryWrites';
import { buildEntry, buildUserFood } from '../../support/factories';

const TODAY = '2026-05-06';

async function createRepository(entries) {
  const repository = createInMemoryDiaryRepository();
  await addEntries(repository, entries);
  return repository;
}

describe('readDay', () => {
  test('lists entries oldest first by instant, not by wall-clock time', async () => {
    const repository = await createRepository([
      buildEntry({ id: 'newYork', loggedAt: `${TODAY}T09:00:00.000-04:00` }),
      buildEntry({ id: 'berlin', loggedAt: `${TODAY}T10:00:00.000+02:00` }),
    ]);

    const { meals } = await readDay(repository, TODAY, TODAY, 13);
    const entries = meals.flatMap((meal) => meal.entries);

    expect(entries.map(({ id }) => id)).toEqual(['berlin', 'newYork']);
  });
});

describe('readWeeksPage', () => {
  const createLongDiary = () => createRepository(buildConsecutiveDays(TODAY, 30 * 7 + 3));

  test('never returns a week that the page limit has cut', async () => {
    const { weeks } = await readWeeksPage(await createLongDiary(), TODAY);
    expect(weeks[0].loggedDayCount).toBe(7);
  });

  test('returns every week once across its pages', async () => {
    const repository = await createLongDiary();
    const firstPage = await readWeeksPage(repository, TODAY);
    const lastPage = await readWeeksPage(repository, firstPage.nextEndDate);
    expect(lastPage.nextEndDate).toBeNull();
    expect([...lastPage.weeks, ...firstPage.weeks].map((week) => week.loggedDayCount)).toEqual([
      ...Array(30).fill(7),
      3,
    ]);
  });
});

test('each of the five top sources has its share of all the sodium', () => {
  const sources = [...'ABCDEFGHIJ'].map((name) => ({ name, totalMg: 100 }));
  expect(selectTopSources(sources).map(({ share }) => share)).toEqual(Array(5).fill(0.1));
});

test('top sources join names that differ in case and spacing', async () => {
  const entries = [
    buildEntry({ nameSnapshot: 'Ramen', sodiumMg: 1202 }),
    buildEntry({ nameSnapshot: 'chili ', sodiumMg: 900 }),
    buildEntry({ nameSnapshot: 'Chili', sodiumMg: 900 }),
    buildUserFoodEntry(buildUserFood({ name: 'Chili', sodiumMgPerServing: 900 })),
  ];
  const sources = await (
    await createRepository(entries)
  ).listSodiumSources({ startDate: TODAY, endDate: TODAY });

  expect(selectTopSources(sources)).toMatchObject([
    { name: 'Chili', totalMg: 2700, entryCount: 3 },
    { name: 'Ramen' },
  ]);
});
