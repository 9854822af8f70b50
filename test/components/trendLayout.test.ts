import * as fc from 'fast-check';

import { calculateTrendLayout } from '@/components/trends/trendLayout';
import { addCalendarDays } from '@/domain/calendarDate';
import { getTargetForDate } from '@/domain/target';
import { calculateWeeklyAverages, TREND_WEEK_COUNT } from '@/domain/weeklyAverages';
import { calculateChartAxis } from '@/services/chartAxis';

import { assertProperty, dayTotalsArbitrary, targetsArbitrary } from '../support/propertyTesting';

describe('the axis', () => {
  const valuesMg = fc.array(fc.nat(200_000), { minLength: 1 });

  test('contains every value and never goes below 0', () => {
    assertProperty({ valuesMg }, ({ valuesMg }) => {
      const { minimum, maximum } = calculateChartAxis(valuesMg);
      expect(minimum).toBeGreaterThanOrEqual(0);
      expect(minimum).toBeLessThanOrEqual(Math.min(...valuesMg));
      expect(maximum).toBeGreaterThan(Math.max(...valuesMg));
    });
  });

  test('has two to six round ticks, evenly spaced between its bounds', () => {
    assertProperty({ valuesMg }, ({ valuesMg }) => {
      const { minimum, maximum, ticks } = calculateChartAxis(valuesMg);
      const step = (maximum - minimum) / (ticks.length - 1);
      expect([2, 3, 4, 5, 6]).toContain(ticks.length);
      expect(String(step)).toMatch(/^[125]00+$/);
      expect(ticks).toEqual(ticks.map((_tick, index) => minimum + index * step));
    });
  });

  test('has a height when every value is 0', () => {
    const { minimum, maximum } = calculateChartAxis([0, 0]);

    expect(minimum).toBe(0);
    expect(maximum).toBeGreaterThan(0);
  });
});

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
