import { isCalendarDate } from '@/domain/calendarDate';

test.each([
  ['2028-02-29', true],
  ['2026-02-29', false],
  ['2026-13-01', false],
  ['2026-5-6', false],
  ['2026-05-06T12:00', false],
])('"%s" has validity %s as a date', (text, isValid) => {
  expect(isCalendarDate(text)).toBe(isValid);
});
