import * as fc from 'fast-check';

import { calculateChartAxis } from '@/services/chartAxis';

import { assertProperty } from '../support/propertyTesting';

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
