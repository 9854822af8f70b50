import * as fc from 'fast-check';

import { calculateTrendLayout } from '@/components/trends/trendLayout';
import { addCalendarDays } from '@/domain/calendarDate';
import { getTargetForDate } from '@/domain/target';
import { calculateWeeklyAverages, TREND_WEEK_COUNT } from '@/domain/weeklyAverages';

import { assertProperty, dayTotalsArbitrary, targetsArbitrary } from '../support/propertyTesting';

describe('the layout', () => {
  function assertLayoutProperty(predicate) {
    const arbitraries = {
      dayTotals: dayTotalsArbitrary,
      allTargets: targetsArbitrary,
      idleDayCount: fc.nat(60),
    };
    assertProperty(arbitraries, ({ dayTotals, allTargets, idleDayCount }) => {
      const today = addCalendarDays(dayTotals.at(-1).date, idleDayCount);
      const targets = allTargets.filter(({ effectiveFrom }) => effectiveFrom <= today);
      const weeks = calculateWeeklyAverages(dayTotals, targets, 'mon').slice(-TREND_WEEK_COUNT);
      predicate(calculateTrendLayout(weeks, targets, today), getTargetForDate(targets, today));
    });
  }

  test('puts the points in order inside the plot', () => {
    assertLayoutProperty(({ points }) => {
      const positions = [0, ...points.map(({ x }) => x), 1];
      positions.slice(1).forEach((x, index) => expect(x).toBeGreaterThan(positions[index]));
    });
  });

  test('marks a point exactly when unlogged weeks come before it', () => {
    assertLayoutProperty(({ points }) => {
      points.slice(1).forEach(({ week, followsGap }, index) => {
        expect(followsGap).toBe(
          addCalendarDays(points[index].week.startDate, 7) !== week.startDate,
        );
      });
    });
  });

  test('puts the target steps in order, without overlap', () => {
    assertLayoutProperty(({ targetSteps }) => {
      const positions = [0, ...targetSteps.flatMap(({ startX, endX }) => [startX, endX]), 1];
      expect(positions).toEqual([...positions].sort((left, right) => left - right));
    });
  });

  test('gives every target step a width, also inside a gap', () => {
    assertLayoutProperty(({ targetSteps }) => {
      targetSteps.forEach(({ startX, endX }) => expect(endX).toBeGreaterThan(startX));
    });
  });

  test("always has today's target in view, up to the right edge", () => {
    assertLayoutProperty(({ axis, targetSteps }, target) => {
      fc.pre(target !== null);
      expect(targetSteps.at(-1)).toMatchObject({ valueMg: target.valueMg, endX: 1 });
      expect(targetSteps.at(-1).startX).toBeLessThan(1);
      expect(target.valueMg).toBeGreaterThan(axis.minimum);
      expect(target.valueMg).toBeLessThan(axis.maximum);
    });
  });
});
