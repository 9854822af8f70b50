import { summarizeDays } from '@/domain/daySummary';
import { listWeeklyBars } from '@/services/report/chartBars';

/** From a Friday to a Tuesday. */
const RANGE = { startDate: '2026-05-01', endDate: '2026-05-12' };

function listBars(totalMgByDate, partialDates = [], weekStart = 'mon') {
  const totals = Object.entries(totalMgByDate).map(([date, totalMg]) => ({
    date,
    totalMg,
    entryCount: 1,
  }));
  const notes = partialDates.map((date) => ({ date, isPartial: true, text: '' }));
  return listWeeklyBars(summarizeDays(RANGE, totals, [], notes), weekStart);
}

test.each([
  ['mon', [3, 7, 2]],
  ['sun', [2, 7, 3]],
])('weeks that start on %s are cut to the range', (weekStart, expectedDayCounts) => {
  expect(listBars({}, [], weekStart).map((bar) => bar.dayCount)).toEqual(expectedDayCounts);
});

test("a week's average leaves out days that are partly logged or not logged", () => {
  const bars = listBars({ '2026-05-04': 1000, '2026-05-05': 2000, '2026-05-06': 9 }, [
    '2026-05-06',
  ]);
  expect(bars[1]).toEqual({ state: 'average', valueMg: 1500, firstDayIndex: 3, dayCount: 7 });
});

test('a week with no other days is drawn as partly logged or as not logged', () => {
  const bars = listBars({ '2026-05-01': 100 }, ['2026-05-01']);
  expect(bars.map((bar) => bar.state)).toEqual(['partial', 'empty', 'empty']);
});
