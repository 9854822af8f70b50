import { summarizeDay } from '@/domain/daySummary';

import { createDemoDiary, DEMO_DIARY_NAMES } from '../../dev/demo/demoDiaries';
import { createSqlJsRepository } from '../repositories/repositoryFactories';

const NOW = new Date('2026-05-06T13:05:00-04:00');
const SHORT_DIARY_NAMES = DEMO_DIARY_NAMES.filter(
  (name) => !['ten-years', 'many-foods'].includes(name),
);

test.each([
  ['under', { state: 'met' }],
  ['under-exceeded', { state: 'notMet' }],
  ['at-least', { state: 'notMet' }],
  ['at-least-reached', { state: 'met' }],
  ['no-target', { state: 'noTarget' }],
  ['extremes', { totalMg: 12_345 }],
  ['first-week', { state: 'noTarget' }],
])('the database accepts %s, whose today has %j', async (name, expectedFields) => {
  const diary = createDemoDiary(name, NOW);
  const repository = createSqlJsRepository();
  await repository.mergeSnapshot(diary);
  const [today] = await repository.listLatestDayTotals('2030-01-01', 1);
  expect(summarizeDay(today, diary.targets)).toMatchObject({
    date: '2026-05-06',
    ...expectedFields,
  });
});

test.each(SHORT_DIARY_NAMES)('%s has no entry later than now, even before breakfast', (name) => {
  const now = new Date('2026-05-06T00:02:00-04:00');
  const { entries } = createDemoDiary(name, now);
  expect(entries.filter((entry) => new Date(entry.loggedAt) > now)).toEqual([]);
});

test('the same name and time give the same diary', () => {
  expect(createDemoDiary('under', NOW)).toEqual(createDemoDiary('under', NOW));
});
