import { DEFAULT_SETTINGS } from '@/domain/settings';
import { readDay } from '@/services/diaryQueries/readDay';
import { readTrends } from '@/services/diaryQueries/readTrends';

import { createInMemoryDiaryRepository } from '../../fakes/inMemoryDiaryRepository';
import { buildConsecutiveDays } from '../../support/diaryFixtures';
import { buildEntry } from '../../support/factories';

const TODAY = '2026-05-06';

async function createRepository(entries) {
  const repository = createInMemoryDiaryRepository();
  await repository.addEntries(entries);
  return repository;
}

describe('readDay', () => {
  test('lists entries newest first by instant, not by wall-clock time', async () => {
    const repository = await createRepository([
      buildEntry({ id: 'newYork', loggedAt: `${TODAY}T09:00:00.000-04:00` }),
      buildEntry({ id: 'berlin', loggedAt: `${TODAY}T10:00:00.000+02:00` }),
    ]);

    const { entries } = await readDay(repository, TODAY, [], DEFAULT_SETTINGS);

    expect(entries.map(({ id }) => id)).toEqual(['newYork', 'berlin']);
  });

  test.each([
    [{ lastBackupDate: '2026-04-06' }, true],
    [{ lastBackupDate: '2026-04-07' }, false],
    [{ lastBackupDate: '2026-04-06', backupPromptDismissedDate: '2026-04-07' }, false],
    [{ lastBackupDate: '2026-04-07', backupPromptDismissedDate: '2026-04-06' }, false],
  ])('with daily entries and %j, isBackupDue is %s', async (settings, isBackupDue) => {
    const repository = await createRepository(buildConsecutiveDays(TODAY, 60));

    const day = await readDay(repository, TODAY, [], { ...DEFAULT_SETTINGS, ...settings });

    expect(day.isBackupDue).toBe(isBackupDue);
  });
});

describe('readTrends', () => {
  async function readPages(pageCount) {
    const repository = await createRepository(buildConsecutiveDays(TODAY, 30 * 7 + 3));
    return readTrends(repository, { today: TODAY, targets: [], weekStart: 'mon', pageCount });
  }

  test('never returns a week that the page limit has cut', async () => {
    const { weeks, hasOlderWeeks } = await readPages(1);

    expect(hasOlderWeeks).toBe(true);
    expect(weeks[0].loggedDayCount).toBe(7);
  });

  test('returns every week once the last page is reached', async () => {
    const { weeks, hasOlderWeeks } = await readPages(2);

    expect(hasOlderWeeks).toBe(false);
    expect(weeks).toHaveLength(31);
  });

  test('gives each of the five top sources its share of all the sodium', async () => {
    const entries = [...'ABCDEFGHIJ'].map((nameSnapshot) => buildEntry({ nameSnapshot }));
    const options = { today: TODAY, targets: [], weekStart: 'mon', pageCount: 1 };

    const { topSources } = await readTrends(await createRepository(entries), options);

    expect(topSources.map(({ share }) => share)).toEqual(Array(5).fill(0.1));
  });
});
