import { readDay } from '@/services/diaryQueries/readDay';
import { readWeeksPage } from '@/services/diaryQueries/readWeeksPage';

import { createInMemoryDiaryRepository } from '../../fakes/inMemoryDiaryRepository';
import { buildConsecutiveDays } from '../../support/diaryFixtures';
import { addEntries } from '../../support/diaryWrites';
import { buildEntry } from '../../support/factories';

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
