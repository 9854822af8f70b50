import { act, screen, within } from '@testing-library/react-native';
import { useColorScheme } from 'react-native';

import { COLORS } from '@/constants/colors';
import { DURATION_MS } from '@/constants/motion';

import { buildConsecutiveDays, buildDays } from '../support/diaryFixtures';
import { buildBundledEntry, buildEntry, buildTarget } from '../support/factories';
import { renderApp, TODAY, YESTERDAY } from '../support/renderApp';
import {
  getButton,
  getHeading,
  getRing,
  getRingArc,
  getRingLabel,
  listAnnouncements,
  listButtonLabels,
  listDayLabels,
  listEntryLabels,
  queryButton,
} from '../support/screenQueries';
import {
  addQuickEntry,
  addWhiteBread,
  advanceTime,
  deleteRow,
  openTab,
  pressButton,
  saveTarget,
} from '../support/userActions';

const TARGET_BANNER = 'Set a target (optional)';
const BACKUP_BANNER = 'Back up your diary to a file';

describe('the ring', () => {
  test.each([
    ['under', 500, '1,500 mg left', 0.25, 'metFill'],
    ['under', 2000, '0 mg left', 1, 'metFill'],
    ['under', 2001, 'over by 1 mg', 1, 'notMetFill'],
    ['atLeast', 500, '1,500 mg to go', 0.25, 'notMetFill'],
    ['atLeast', 12_345, 'Reached', 1, 'metFill'],
  ])('in %s mode at %d of 2,000 mg reads "%s"', async (mode, sodiumMg, caption, fill, color) => {
    await renderApp({ targets: [buildTarget({ mode })], entries: [buildEntry({ sodiumMg })] });
    await advanceTime(DURATION_MS.ring);

    expect(within(getRing()).getByText(caption)).toBeOnTheScreen();
    expect(getRingArc()).toEqual({ fill, color });
  });

  test.each([
    ['under', 'Stay under 2,000 mg, 2,000 mg left'],
    ['atLeast', 'Reach at least 2,000 mg, 2,000 mg to go'],
  ])('shows the %s target of an empty day without a result', async (mode, targetText) => {
    await renderApp({ targets: [buildTarget({ mode })] });

    expect(getRingLabel()).toBe(`0 mg sodium so far, ${targetText}`);
    expect(getRingArc()).toBeNull();
    expect(getButton('Wednesday, May 6, 2026, no entries')).toBeOnTheScreen();
  });
});

test("the colours follow the system's dark scheme", async () => {
  jest.mocked(useColorScheme).mockReturnValueOnce('dark');

  await renderApp();

  expect(getHeading('Today')).toHaveStyle({ color: COLORS.dark.text });
});

describe('the week strip', () => {
  test('describes each day by the target in force on it', async () => {
    await renderApp({
      now: '2026-05-08T09:00',
      targets: [
        buildTarget({ effectiveFrom: '2026-05-05' }),
        buildTarget({ effectiveFrom: '2026-05-07', mode: 'atLeast', valueMg: 3000 }),
      ],
      entries: buildDays({
        '2026-05-04': 2500,
        '2026-05-05': 2500,
        '2026-05-06': 1500,
        '2026-05-07': 2500,
      }),
    });

    expect(listDayLabels().slice(0, 5)).toEqual([
      'Monday, May 4, 2026, 2,500 mg, no target',
      'Tuesday, May 5, 2026, 2,500 mg, target not met, over by 500 mg',
      'Wednesday, May 6, 2026, 1,500 mg, target met',
      'Thursday, May 7, 2026, 2,500 mg, target not met, 500 mg to go',
      'Friday, May 8, 2026, no entries',
    ]);
  });

  test('disables the days after today', async () => {
    await renderApp();

    expect(getButton(/^Wednesday, May 6/)).toBeEnabled();
    expect(getButton(/^Thursday, May 7/)).toBeDisabled();
  });
});

describe('the target banner', () => {
  test('leads to Settings and is gone once a target is set', async () => {
    await renderApp();

    await pressButton(TARGET_BANNER);
    await saveTarget('Stay under', '2000');
    await openTab('Today');

    expect(queryButton(TARGET_BANNER)).toBeNull();
  });

  test('stays dismissed after a restart', async () => {
    const { repository } = await renderApp();

    await pressButton('Dismiss target suggestion');
    expect(queryButton(TARGET_BANNER)).toBeNull();
    await renderApp({ repository });

    expect(getHeading('Today')).toBeOnTheScreen();
    expect(queryButton(TARGET_BANNER)).toBeNull();
  });
});

describe('the backup prompt', () => {
  test('appears with the thirtieth logged day', async () => {
    await renderApp({ entries: buildConsecutiveDays(YESTERDAY, 29) });
    expect(queryButton(BACKUP_BANNER)).toBeNull();

    await addQuickEntry('100');

    expect(getButton(BACKUP_BANNER)).toBeOnTheScreen();
  });

  test('leads to a backup, which removes it', async () => {
    await renderApp({ entries: buildConsecutiveDays(TODAY, 30) });

    await pressButton(BACKUP_BANNER);
    await pressButton('Save to a folder');
    await pressButton('Back');

    expect(getHeading('Today')).toBeOnTheScreen();
    expect(queryButton(BACKUP_BANNER)).toBeNull();
  });

  test('returns 30 logged days after it was dismissed', async () => {
    const { repository } = await renderApp({ entries: buildConsecutiveDays(TODAY, 30) });
    await pressButton('Dismiss backup reminder');
    expect(queryButton(BACKUP_BANNER)).toBeNull();

    const entries = buildConsecutiveDays('2026-06-05', 30);
    await renderApp({ repository, entries, now: '2026-06-05T20:00' });

    expect(getButton(BACKUP_BANNER)).toBeOnTheScreen();
  });
});

describe('deleting entries', () => {
  const entries = [
    buildEntry({ nameSnapshot: 'Lunch', loggedAt: `${TODAY}T12:00:00.000-04:00` }),
    buildEntry({ nameSnapshot: 'Breakfast', loggedAt: `${TODAY}T08:00:00.000-04:00` }),
  ];

  test('removes the row at once, with a haptic and an announced toast', async () => {
    const app = await renderApp({ entries });

    await deleteRow(/^Lunch/);

    expect(listEntryLabels()).toEqual(['Breakfast, 100 mg, 8:00 AM']);
    expect(getRingLabel()).toBe('100 mg sodium so far');
    expect(screen.getByText('Deleted Lunch')).toBeOnTheScreen();
    expect(listAnnouncements()).toContain('Deleted Lunch');
    expect(app.playHaptic).toHaveBeenCalledTimes(1);
  });

  test('can be undone for 5 s, which restores the same row', async () => {
    const app = await renderApp({ entries });
    await deleteRow(/^Breakfast/);

    await advanceTime(4999);
    await pressButton('Undo');

    expect(listEntryLabels()).toEqual(['Lunch, 100 mg, 12:00 PM', 'Breakfast, 100 mg, 8:00 AM']);
    expect(await app.repository.getEntry(entries[1].id)).toEqual(entries[1]);
  });

  test('cannot be undone after 5 s', async () => {
    await renderApp({ entries });
    await deleteRow(/^Lunch/);

    await advanceTime(5000);

    expect(queryButton('Undo')).toBeNull();
  });

  test('within one toast is undone together', async () => {
    await renderApp({ entries });
    await deleteRow(/^Lunch/);
    await advanceTime(4000);
    await deleteRow(/^Breakfast/);
    await advanceTime(4000);

    expect(screen.getByText('Deleted 2 entries')).toBeOnTheScreen();
    await pressButton('Undo');

    expect(listEntryLabels()).toHaveLength(2);
  });

  test('after the toast has ended is undone separately', async () => {
    await renderApp({ entries });
    await deleteRow(/^Lunch/);
    await advanceTime(5000);
    await deleteRow(/^Breakfast/);

    await pressButton('Undo');

    expect(listEntryLabels()).toEqual(['Breakfast, 100 mg, 8:00 AM']);
  });

  test('can be undone from another tab', async () => {
    await renderApp({ entries });
    await deleteRow(/^Lunch/);

    await openTab('History');
    await pressButton('Undo');

    expect(getButton('Wednesday, May 6, 2026, 200 mg so far, no target')).toBeOnTheScreen();
  });
});

describe('Day Detail', () => {
  test('steps between days, but not past today', async () => {
    await renderApp({ url: `/day/${YESTERDAY}`, entries: buildDays({ '2026-05-03': 900 }) });
    expect(getHeading('Nothing logged on this day')).toBeOnTheScreen();

    await pressButton('Previous day');
    await pressButton('Previous day');
    expect(getRingLabel()).toBe('900 mg sodium');
    expect(listDayLabels()[0]).toMatch(/^Monday, April 27/);
    await pressButton('Next day');
    await pressButton(/^Wednesday, May 6/);

    expect(getHeading('May 6')).toBeOnTheScreen();
    expect(getButton('Next day')).toBeDisabled();
  });

  test('returns to Today with one Back after stepping', async () => {
    await renderApp();
    await pressButton(/^Tuesday, May 5/);
    await pressButton('Previous day');

    await pressButton('Back');

    expect(getHeading('Today')).toBeOnTheScreen();
  });

  test('stays open when Done in Search is tapped twice', async () => {
    await renderApp({ url: `/day/${YESTERDAY}` });
    await pressButton('Add food');
    // The second tap arrives while Search is closing, when queries no longer find its button.
    const { onClick } = getButton('Done').props;
    await act(() => {
      onClick({ nativeEvent: {} });
      onClick({ nativeEvent: {} });
    });
    await act(() => onClick({ nativeEvent: {} }));

    expect(getHeading('May 5')).toBeOnTheScreen();
  });

  test('offers no way to add to a day later than today', async () => {
    await renderApp({
      url: '/day/2026-05-07',
      entries: [buildBundledEntry({ date: '2026-05-07' })],
    });

    expect(listEntryLabels()).toHaveLength(1);
    expect(listButtonLabels(/^(Add food|Quick add|Log again)/)).toEqual([]);
  });
});

test('a total equal to an at-least target is reached', async () => {
  await renderApp({ targets: [buildTarget({ mode: 'atLeast', valueMg: 3000 })] });

  await addQuickEntry('3000');
  await advanceTime(DURATION_MS.ring);

  expect(screen.getByText('Reached')).toBeOnTheScreen();
  expect(getRingArc()).toEqual({ fill: 1, color: 'metFill' });
});

test("adding from yesterday's Day Detail changes yesterday and not today", async () => {
  await renderApp();
  await pressButton(/^Tuesday, May 5/);

  await addWhiteBread();
  await addQuickEntry('200');

  expect(getRingLabel()).toBe('326 mg sodium');
  await pressButton('Back');
  expect(getRingLabel()).toBe('0 mg sodium so far');
});
