import { calculateWeeklyAverages } from '@/domain/weeklyAverages';

import {
  assertProperty,
  dayTotalsArbitrary,
  getDateOfDay,
  TIME_ZONES,
} from '../support/propertyTesting';

/** Returns the dates of each week that overlaps the generated days. */
function listWeeks(weekStart) {
  const firstDayIndex = weekStart === 'mon' ? 0 : -1;
  return Array.from({ length: 53 }, (_week, weekIndex) =>
    Array.from({ length: 7 }, (_day, index) => getDateOfDay(firstDayIndex + weekIndex * 7 + index)),
  );
}

function calculateExpectedWeeks(dayTotals, weeks) {
  return weeks.flatMap((dates) => {
    const loggedDays = dayTotals.filter(({ date }) => dates.includes(date));
    if (loggedDays.length === 0) return [];
    const totalMg = loggedDays.reduce((sum, day) => sum + day.totalMg, 0);
    const averageMg = Math.round(totalMg / loggedDays.length);
    return [{ dates, averageMg, loggedDayCount: loggedDays.length }];
  });
}

function calculateActualWeeks(dayTotals, weekStart) {
  return calculateWeeklyAverages(dayTotals, [], weekStart).map(
    ({ days, averageMg, loggedDayCount }) => ({
      dates: days.map(({ date }) => date),
      averageMg,
      loggedDayCount,
    }),
  );
}

describe.each(['mon', 'sun'])('with weeks that start on %s', (weekStart) => {
  const weeks = listWeeks(weekStart);

  test.each(TIME_ZONES)('each logged week averages its logged days in %s', (timeZone) => {
    setTimeZone(timeZone);

    assertProperty({ dayTotals: dayTotalsArbitrary }, ({ dayTotals }) => {
      expect(calculateActualWeeks(dayTotals, weekStart)).toEqual(
        calculateExpectedWeeks(dayTotals, weeks),
      );
    });
  });

  test.each(TIME_ZONES)('every week of a year has seven days in %s', (timeZone) => {
    setTimeZone(timeZone);
    const dayTotals = weeks.flat().map((date) => ({ date, totalMg: 1000, entryCount: 1 }));

    expect(calculateActualWeeks(dayTotals, weekStart)).toEqual(
      weeks.map((dates) => ({ dates, averageMg: 1000, loggedDayCount: 7 })),
    );
  });
});
