import * as fc from 'fast-check';

import { createLoggedAt, getEntryTime, moveLoggedAt } from '@/domain/entryTime';

import { getDateOfDay, TIME_ZONES, assertProperty } from '../support/propertyTesting';

test.each(TIME_ZONES)('an entry keeps its chosen date on every day of a year in %s', (timeZone) => {
  setTimeZone(timeZone);
  const dates = Array.from({ length: 365 }, (_, dayIndex) => getDateOfDay(dayIndex));

  for (const time of ['00:00', '02:30', '23:59']) {
    const loggedDates = dates.map(
      (date) => getEntryTime(createLoggedAt({ date, time }, new Date(0))).date,
    );
    expect(loggedDates).toEqual(dates);
  }
});

test('an entry logged now has the exact instant in every time zone', () => {
  const now = fc.date({
    min: new Date('2026-01-01'),
    max: new Date('2027-01-01'),
    noInvalidDate: true,
  });
  assertProperty({ timeZone: fc.constantFrom(...TIME_ZONES), now }, ({ timeZone, now }) => {
    setTimeZone(timeZone);
    expect(Date.parse(createLoggedAt({}, now))).toBe(now.getTime());
  });
});

test('an entry added to today during a repeated hour has the exact instant', () => {
  setTimeZone('Europe/Berlin');
  const now = new Date('2026-10-25T02:30:00.000+01:00');

  expect(createLoggedAt({ date: '2026-10-25' }, now)).toBe('2026-10-25T02:30:00.000+01:00');
});

describe('an entry from Berlin, edited in New York', () => {
  const loggedAt = '2026-05-02T00:30:15.000+02:00';

  test('keeps its offset when only the time changes', () => {
    expect(moveLoggedAt(loggedAt, { date: '2026-05-02', time: '09:00' })).toBe(
      '2026-05-02T09:00:15.000+02:00',
    );
  });

  test('keeps its wall-clock time when the date changes', () => {
    const entryTime = { date: '2026-05-01', time: '00:30' };

    expect(getEntryTime(moveLoggedAt(loggedAt, entryTime))).toEqual(entryTime);
  });
});

test('an edit across a clock change takes the offset in force at the new time', () => {
  setTimeZone('Europe/Berlin');

  expect(moveLoggedAt('2026-03-29T01:30:00.000+01:00', { date: '2026-03-29', time: '12:00' })).toBe(
    '2026-03-29T12:00:00.000+02:00',
  );
});

test('an edit that leaves the time unchanged keeps the second instant of a repeated hour', () => {
  setTimeZone('Europe/Berlin');
  const loggedAt = '2026-10-25T02:30:00.000+01:00';

  expect(moveLoggedAt(loggedAt, getEntryTime(loggedAt))).toBe(loggedAt);
});
