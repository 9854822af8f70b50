import { getCalendars } from 'expo-localization';

import { createDeviceClock } from '@/services/device/deviceClock';

jest.mock('expo-localization', () => ({ getCalendars: jest.fn() }));

const setCalendar = (calendar) => getCalendars.mockReturnValue([calendar]);

test.each([
  ['Pacific/Honolulu', true],
  ['Pacific/Auckland', false],
])('started in Auckland and now in %s, hasTimeZoneChanged is %s', (timeZone, expected) => {
  setCalendar({ timeZone: 'Pacific/Auckland' });
  const clock = createDeviceClock();
  setCalendar({ timeZone });
  expect(clock.hasTimeZoneChanged()).toBe(expected);
});

test('a new runtime reports no change even if Date uses another zone, so a reload cannot loop', () => {
  setTimeZone('Pacific/Auckland');
  setCalendar({ timeZone: 'Pacific/Honolulu' });
  expect(createDeviceClock().hasTimeZoneChanged()).toBe(false);
});

test('follows a change of the 24-hour setting', () => {
  setCalendar({ uses24hourClock: false });
  const clock = createDeviceClock();
  setCalendar({ uses24hourClock: true });
  expect(clock.uses24HourClock()).toBe(true);
});
