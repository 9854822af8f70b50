import { getReportRange, validateReportRange } from '@/services/report';

const TODAY = '2026-05-08';

test.each([
  [7, '2026-05-01'],
  [30, '2026-04-08'],
  [90, '2026-02-07'],
])('a range of %i days ends yesterday', (dayCount, startDate) => {
  expect(getReportRange(TODAY, dayCount)).toEqual({ startDate, endDate: '2026-05-07' });
});

test.each([
  ['2026-05-07', '2026-05-07', null],
  ['2024-01-01', '2024-12-31', null],
  ['2024-01-01', '2025-01-01', 'Choose a year or less'],
  ['2026-05-02', '2026-05-01', 'The start date is after the end date'],
  ['2026-05-01', TODAY, 'Choose yesterday or an earlier date'],
])('%s to %s gives the error %j', (startDate, endDate, expectedError) => {
  expect(validateReportRange({ startDate, endDate }, TODAY)).toBe(expectedError);
});
