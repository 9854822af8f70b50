import { formatMg, formatShare } from '@/domain/amountText';
import { formatDateRange, formatRelativeDate, formatTimeOfDay } from '@/domain/dateText';

const TODAY = '2026-01-02';

test.each([
  [0, '0 mg'],
  [999, '999 mg'],
  [1_234_567, '1,234,567 mg'],
])('an amount of %d is formatted as "%s"', (sodiumMg, text) =>
  expect(formatMg(sodiumMg)).toBe(text),
);

test('a share that rounds to 0 is formatted as "<1%"', () => {
  expect(formatShare(0.004)).toBe('<1%');
});

test.each([
  ['00:05', '12:05 AM'],
  ['12:00', '12:00 PM'],
  ['23:59', '11:59 PM'],
])('%s is formatted as "%s" on a 12-hour clock', (time, text) => {
  expect(formatTimeOfDay(time, false)).toBe(text);
});

test.each([
  ['2026-01-01', 'Yesterday'],
  ['2025-12-31', 'Dec 31, 2025'],
])('on 2 January, %s is formatted as "%s"', (date, text) => {
  expect(formatRelativeDate(date, TODAY)).toBe(text);
});

test.each([
  ['2025-12-29', '2026-01-04', 'Dec 29 – Jan 4'],
  ['2025-12-22', '2025-12-28', 'Dec 22 – 28, 2025'],
])('the week from %s to %s is formatted as "%s"', (startDate, endDate, text) => {
  expect(formatDateRange({ startDate, endDate }, TODAY)).toBe(text);
});
