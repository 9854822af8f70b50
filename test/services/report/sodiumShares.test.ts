import * as fc from 'fast-check';

import { calculateSodiumShares, getValueOrigin } from '@/services/report/sodiumShares';

import { buildEntry } from '../../support/factories';

function calculatePercentages(amountsMg) {
  const entries = amountsMg.map((sodiumMg) => buildEntry({ sodiumMg }));
  return calculateSodiumShares(entries, entries, (entry) => entry).map((share) => share.percentage);
}

test.each([
  ['bundled', undefined, 'usda'],
  ['bundled', 'product', 'label'],
  ['user', undefined, 'label'],
  ['user', 'recipe', 'recipe'],
  ['quick', undefined, 'label'],
])('source %s with foodKind %s has the origin %s', (source, foodKind, expectedOrigin) => {
  expect(getValueOrigin(buildEntry({ source, foodKind }))).toBe(expectedOrigin);
});

test('rounds up the largest remainders', () => {
  expect(calculatePercentages([333, 334, 333, 0])).toEqual([33, 34, 33, 0]);
});

test('the percentages add up to 100', () => {
  fc.assert(
    fc.property(fc.array(fc.integer({ min: 1, max: 20_000 }), { minLength: 1 }), (amountsMg) => {
      expect(calculatePercentages(amountsMg).reduce((sum, value) => sum + value)).toBe(100);
    }),
    { seed: 1 },
  );
});
