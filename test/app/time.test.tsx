import { screen } from '@testing-library/react-native';

import { PICKER_LABEL } from '../fakes/fakeServices';
import { buildConsecutiveDays, buildDays } from '../support/diaryFixtures';
import { buildEntry, buildTarget } from '../support/factories';
import { renderApp, TODAY, YESTERDAY } from '../support/renderApp';
import {
  getAlert,
  getButton,
  getCalendarColumnIndex,
  getHeading,
  getRingLabel,
  getSharedLines,
  listDayLabels,
  listEntryLabels,
} from '../support/screenQueries';
import {
  addQuickEntry,
  advanceTime,
  enterText,
  exportCsv,
  openTab,
  pickDateTime,
  pressButton,
  resumeAppAt,
  scrollListToEnd,
  submitSheet,
} from '../support/userActions';

/** React renders after each step, as it does between the minutes of a real clock. */
async function advanceMinutes(minuteCount) {
  for (let index = 0; index < minuteCount; index += 1) await advanceTime(60_000);
}

describe.each([
  ['in the foreground', () => advanceMinutes(4)],
  ['on resume', () => resumeAppAt('2026-05-07T00:02')],
])('after midnight, %s', (_situation, passMidnight) => {
  const renderBeforeMidnight = (options) => renderApp({ now: `${TODAY}T23:58`, ...options });

  test('Today starts at 0 mg', async () => {
    await renderBeforeMidnight();
    await addQuickEntry('500');

    await passMidnight();

    expect(getRingLabel()).toBe('0 mg sodium so far');
  });

  test('a new entry gets the new date', async () => {
    await renderBeforeMidnight();
    await addQuickEntry('500');

    await passMidnight();
    await addQuickEntry('200');

    expect(listEntryLabels()).toEqual(['Quick add, 200 mg, 12:02 AM']);
    expect(getButton('Wednesday, May 6, 2026, 500 mg, no target')).toBeOnTheScreen();
    expect(getButton('Thursday, May 7, 2026, 200 mg so far, no target')).toBeOnTheScreen();
  });

  test('the date picker of a form that was already open allows the new date', async () => {
    await renderBeforeMidnight({ url: '/entry/late', entries: [buildEntry({ id: 'late' })] });

    await passMidnight();
    await pressButton('Date: Yesterday');

    expect(screen.getByLabelText(PICKER_LABEL).props.maximumDate.getDate()).toBe(7);
  });
});

describe('an entry logged on 2 May at 00:30 in Berlin, after travel to Los Angeles', () => {
  async function logAndTravel() {
    setTimeZone('Europe/Berlin');
    const app = await renderApp({ now: '2026-05-02T00:30', uses24HourClock: true });
    await addQuickEntry('400');
    setTimeZone('America/Los_Angeles');
    await resumeAppAt('2026-05-01T16:00');
    return app;
  }

  test('does not count towards today', async () => {
    await logAndTravel();

    expect(getRingLabel()).toBe('0 mg sodium so far');
  });

  test('keeps its date and time in History', async () => {
    await logAndTravel();

    await openTab('History');
    await pressButton(/^Saturday, May 2,/);

    expect(listEntryLabels()).toEqual(['Quick add, 400 mg, 00:30']);
  });

  test('keeps its date and time in the CSV', async () => {
    const app = await logAndTravel();

    await exportCsv();

    expect(getSharedLines(app)[1]).toMatch(/^2026-05-02,00:30,/);
  });

  test('can be edited although its date is later than today', async () => {
    await logAndTravel();

    await pressButton(/^Saturday, May 2,/);
    await pressButton(/^Quick add, 400 mg/);
    await enterText('Sodium in mg', '450');
    await pressButton('Save');

    expect(getHeading('May 2')).toBeOnTheScreen();
    expect(listEntryLabels()).toEqual(['Quick add, 450 mg, 00:30']);
  });
});

test('a Monday entry in Los Angeles starts its week in the strip, the calendar and Trends', async () => {
  setTimeZone('America/Los_Angeles');
  await renderApp({ now: '2026-04-27T08:00' });
  const mondayLabel = 'Monday, April 27, 2026, 700 mg so far, no target';

  await addQuickEntry('700');
  expect(listDayLabels()[0]).toBe(mondayLabel);
  await openTab('History');
  expect(getCalendarColumnIndex(mondayLabel)).toBe(0);
  await openTab('Trends');
  expect(screen.getByLabelText(/^Apr 27 – May 3, so far, average 700 mg/)).toBeOnTheScreen();
});

test('the week of a clock change has seven days', async () => {
  setTimeZone('Europe/Berlin');
  await renderApp({ url: '/trends', entries: buildConsecutiveDays('2026-03-29', 7, 1000) });

  expect(
    screen.getByLabelText('Mar 23 – 29, average 1,000 mg, 7 of 7 days logged'),
  ).toBeOnTheScreen();
});

describe('the same day of two years', () => {
  const diary = {
    now: '2026-11-06T09:00',
    entries: buildDays({ '2025-11-05': 1100, '2026-11-05': 2200 }),
  };

  test('is in History twice', async () => {
    await renderApp({ url: '/history', ...diary });

    expect(getButton('Thursday, November 5, 2026, 2,200 mg, no target')).toBeOnTheScreen();
    await scrollListToEnd();
    expect(getButton('Wednesday, November 5, 2025, 1,100 mg, no target')).toBeOnTheScreen();
  });

  test('is in the CSV twice', async () => {
    const app = await renderApp({ url: '/settings', ...diary });

    await pressButton(/^Export CSV/);

    expect(getSharedLines(app).slice(1)).toEqual([
      expect.stringMatching(/^2025-11-05,/),
      expect.stringMatching(/^2026-11-05,/),
    ]);
  });
});

describe('after travel west across the date line', () => {
  const TOMORROW = '2026-05-07';

  async function editTomorrowsEntry() {
    const app = await renderApp({
      url: `/day/${TOMORROW}`,
      entries: [buildEntry({ date: TOMORROW })],
    });
    await pressButton(/^Quick add, 100 mg/);
    await pickDateTime('Date', `${TODAY}T12:00`);
    return app;
  }

  test('Settings shows the target and when it starts', async () => {
    await renderApp({ url: '/settings', targets: [buildTarget({ effectiveFrom: TOMORROW })] });

    expect(screen.getByLabelText('Starts May 7: Stay under 2,000 mg')).toBeOnTheScreen();
  });

  test('an entry can return to its own date', async () => {
    await editTomorrowsEntry();
    await pickDateTime('Date', `${TOMORROW}T12:00`);

    expect(getButton('Date: Thu, May 7')).toBeOnTheScreen();
  });

  test("moving a day's last entry returns to today", async () => {
    await editTomorrowsEntry();
    await pressButton('Save');

    expect(getHeading('May 6')).toBeOnTheScreen();
  });
});

describe('when the zone has changed in the background', () => {
  async function resumeInNewZone(app) {
    jest.spyOn(app.clock, 'hasTimeZoneChanged').mockReturnValue(true);
    await resumeAppAt(`${TODAY}T20:00`);
  }

  test('the app reloads on resume', async () => {
    const app = await renderApp();
    await resumeInNewZone(app);

    expect(app.reloadApp).toHaveBeenCalledTimes(1);
  });

  test('the reload waits for a form that holds input, and for its Undo', async () => {
    const app = await renderApp({ url: '/quick-add' });
    await enterText('Sodium in mg', '200');
    await resumeInNewZone(app);
    await submitSheet();
    expect(app.reloadApp).not.toHaveBeenCalled();

    await advanceTime(5000);

    expect(app.reloadApp).toHaveBeenCalledTimes(1);
  });
});

describe('the time of a new entry', () => {
  async function saveAndGetLoggedAt({ repository }) {
    await enterText('Sodium in mg', '200');
    await submitSheet();
    return (await repository.listEntries())[0].loggedAt.slice(0, 16);
  }

  test.each([
    ['Yesterday', `${YESTERDAY}T23:30`],
    ['Later today', `${TODAY}T23:30`],
  ])('set to 23:30 at 00:20 asks for the day, and "%s" gives %s', async (choice, expectedTime) => {
    const app = await renderApp({ url: '/quick-add', now: `${TODAY}T00:20` });
    await pickDateTime('Time', `${TODAY}T23:30`);
    expect(getHeading('Yesterday, or later today?')).toBeOnTheScreen();

    await pressButton(choice);

    expect(await saveAndGetLoggedAt(app)).toBe(expectedTime);
  });

  test('keeps the date that was shown when its dialog is open across midnight', async () => {
    const app = await renderApp({ url: '/quick-add', now: `${TODAY}T23:59` });

    await pickDateTime('Time', `${TODAY}T22:00`, () => resumeAppAt('2026-05-07T00:01'));

    expect(await saveAndGetLoggedAt(app)).toBe(`${TODAY}T22:00`);
  });

  test("stays as shown when a sheet from today's Day Detail is open across midnight", async () => {
    const app = await renderApp({ url: `/quick-add?date=${TODAY}`, now: `${TODAY}T23:59` });

    await resumeAppAt('2026-05-07T00:01');

    expect(await saveAndGetLoggedAt(app)).toBe(`${TODAY}T23:59`);
  });

  test('in the year 26 is a date error', async () => {
    await renderApp({ url: '/quick-add' });
    await pickDateTime('Date', '0026-05-06T12:00');

    expect(getAlert()).toHaveTextContent(/Choose a date in 1900 or later/);
  });
});
