import { rankRecentFoods } from '@/domain/recentFoods';

import { buildEntry } from '../support/factories';

/** `names` is ordered newest first. */
function rankNames(names) {
  const entries = names.map((nameSnapshot) => buildEntry({ nameSnapshot }));
  return rankRecentFoods(entries, new Map()).map(({ draft }) => draft.nameSnapshot);
}

test('a frequent food ranks above a more recent one', () => {
  expect(rankNames(['Tea', 'Toast', 'Toast'])).toEqual(['Toast', 'Tea']);
});

test('of two equally frequent foods, the more recent ranks first', () => {
  expect(rankNames(['Tea', 'Toast'])).toEqual(['Tea', 'Toast']);
});

test('a food that was frequent long ago ranks below a recent one', () => {
  expect(rankNames(['Tea', ...Array(90).fill('Quick add'), 'Toast', 'Toast'])).toEqual([
    'Tea',
    'Toast',
  ]);
});

test('labels that differ only in case are one food, with the latest spelling', () => {
  expect(rankNames(['tea', 'Tea'])).toEqual(['tea']);
});

test.each([
  ['08:30', 7, 'Toast'],
  ['08:30', 9, 'Toast'],
  ['08:30', 10, 'Soup'],
  ['23:30', 0, 'Toast'],
])('with toast at %s and two soups at 18:00, hour %d ranks %s first', (time, hour, name) => {
  const entries = [
    buildEntry({ nameSnapshot: 'Soup', loggedAt: '2026-05-05T18:00:00.000-04:00' }),
    buildEntry({ nameSnapshot: 'Soup', loggedAt: '2026-05-04T18:00:00.000-04:00' }),
    buildEntry({ nameSnapshot: 'Toast', loggedAt: `2026-05-03T${time}:00.000-04:00` }),
  ];

  expect(rankRecentFoods(entries, new Map(), hour)[0].draft.nameSnapshot).toBe(name);
});
