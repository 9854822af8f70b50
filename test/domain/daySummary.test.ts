import * as fc from 'fast-check';

import { calculateRingFill, summarizeDay } from '@/domain/daySummary';
import { formatTargetCaption } from '@/domain/targetText';

import { buildTarget } from '../support/factories';
import {
  activeTargetArbitrary,
  assertProperty,
  dayIndexArbitrary,
  getDateOfDay,
  targetsArbitrary,
} from '../support/propertyTesting';

const totalArbitrary = fc.nat(40_000);

function summarizeTotal(totalMg, target, entryCount = 1) {
  return summarizeDay(
    { date: '2026-05-06', totalMg, entryCount },
    target ? [buildTarget(target)] : [],
  );
}

test.each([
  ['under', 1499, 'met', '1 mg left'],
  ['under', 1500, 'met', '0 mg left'],
  ['under', 1501, 'notMet', 'over by 1 mg'],
  ['atLeast', 1499, 'notMet', '1 mg to go'],
  ['atLeast', 1500, 'met', 'Reached'],
  ['atLeast', 1501, 'met', 'Reached'],
])(
  '%s 1,500 mg with a total of %d has the state %s and the caption "%s"',
  (mode, totalMg, state, caption) => {
    const target = { mode, valueMg: 1500 };

    expect(summarizeTotal(totalMg, target).state).toBe(state);
    expect(formatTargetCaption(totalMg, target)).toBe(caption);
  },
);

test("a logged day is met exactly when its total is within the target's bound", () => {
  assertProperty(
    { totalMg: totalArbitrary, target: activeTargetArbitrary },
    ({ totalMg, target }) => {
      const marginMg = (target.valueMg - totalMg) * (target.mode === 'under' ? 1 : -1);
      expect(summarizeTotal(totalMg, target).state).toBe(marginMg >= 0 ? 'met' : 'notMet');
    },
  );
});

test('a day with no entries has the state empty', () => {
  assertProperty({ target: fc.option(activeTargetArbitrary) }, ({ target }) => {
    expect(summarizeTotal(0, target, 0).state).toBe('empty');
  });
});

test('a logged day without a target has the state noTarget and no fill', () => {
  assertProperty({ totalMg: totalArbitrary }, ({ totalMg }) => {
    const day = summarizeTotal(totalMg, { mode: 'none' });
    expect([day.state, calculateRingFill(day)]).toEqual(['noTarget', 0]);
  });
});

test('the ring fill is min(total / target, 1) in both modes', () => {
  assertProperty(
    { totalMg: totalArbitrary, target: activeTargetArbitrary },
    ({ totalMg, target }) => {
      expect(calculateRingFill(summarizeTotal(totalMg, target))).toBe(
        Math.min(totalMg / target.valueMg, 1),
      );
    },
  );
});

test('targets that take effect after a day do not change it', () => {
  assertProperty(
    { totalMg: totalArbitrary, dayIndex: dayIndexArbitrary, targets: targetsArbitrary },
    ({ totalMg, dayIndex, targets }) => {
      const dayTotal = { date: getDateOfDay(dayIndex), totalMg, entryCount: 1 };
      const earlierTargets = targets.filter(({ effectiveFrom }) => effectiveFrom <= dayTotal.date);
      expect(summarizeDay(dayTotal, targets)).toEqual(
        summarizeDay(dayTotal, earlierTargets.slice(-1)),
      );
    },
  );
});
