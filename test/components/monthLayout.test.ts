import { buildMonthGrid, listHistoryMonths } from '@/components/history/monthLayout';
import { getMonthRange } from '@/domain/calendarDate';
import { summarizeDays } from '@/domain/daySummary';

import { TIME_ZONES } from '../support/propertyTesting';

const MONTHS = listHistoryMonths({ startDate: '2026-01-31', endDate: '2026-01-31' }, '2026-12-01');

describe.each([
  ['sun', 0],
  ['mon', 1],
])('with weeks that start on %s', (weekStart, firstWeekday) => {
  test.each(TIME_ZONES)("each day of a year is in its weekday's column in %s", (timeZone) => {
    setTimeZone(timeZone);

    const rows = MONTHS.flatMap((month) =>
      buildMonthGrid(summarizeDays(getMonthRange(month), [], []), weekStart),
    );

    const cells = rows.flatMap((row) =>
      row.flatMap((day, columnIndex) => (day ? [{ date: day.date, columnIndex }] : [])),
    );
    const misplacedCells = cells.filter(
      ({ date, columnIndex }) => new Date(date).getUTCDay() !== (columnIndex + firstWeekday) % 7,
    );
    expect(cells).toHaveLength(365);
    expect(misplacedCells).toEqual([]);
  });
});

test('History starts at the current month, also when an entry is dated later', () => {
  expect(
    listHistoryMonths({ startDate: '2026-06-01', endDate: '2026-06-01' }, '2026-05-31'),
  ).toEqual(['2026-05-01']);
});
