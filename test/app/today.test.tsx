import { screen, within } from '@testing-library/react-native';
import { useColorScheme } from 'react-native';

import { COLORS } from '@/constants/colors';
import { DURATION_MS } from '@/constants/motion';

import { buildDays } from '../support/diaryFixtures';
import { buildEntry, buildTarget } from '../support/factories';
import { renderApp, YESTERDAY } from '../support/renderApp';
import {
  getButton,
  getHeading,
  getRing,
  getRingArc,
  getRingLabel,
  listDayLabels,
  queryButton,
} from '../support/screenQueries';
import {
  addQuickEntry,
  advanceTime,
  openTab,
  pressButton,
  saveTarget,
} from '../support/userActions';

const YESTERDAY_BANNER = 'Nothing logged yesterday';
const TARGET_BANNER = 'Set a target (optional)';

describe('for a user of salt labels', () => {
  const renderWithUnit = (sodiumUnit) =>
    renderApp({
      settings: { sodiumUnit },
      entries: [buildEntry({ baseMg: 1240, sodiumMg: 1240 })],
      targets: [buildTarget({ mode: 'under', valueMg: 2400 })],
    });

  test('the total and the target are also in grams of salt', async () => {
    await renderWithUnit('gramsSalt');

    expect(getRing()).toHaveTextContent(/3\.1 g salt.*6 g salt/);
  });

  test('they are not, once the unit is mg again', async () => {
    await renderWithUnit('mgSodium');

    expect(getRing()).not.toHaveTextContent(/salt/);
  });
});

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

test('a total equal to an at-least target is reached', async () => {
  await renderApp({ targets: [buildTarget({ mode: 'atLeast', valueMg: 3000 })] });

  await addQuickEntry('3000');
  await advanceTime(DURATION_MS.ring);

  expect(screen.getByText('Reached')).toBeOnTheScreen();
  expect(getRingArc()).toEqual({ fill: 1, color: 'metFill' });
});

describe('the banner about an empty yesterday', () => {
  const renderWithEntryOn = (date) => renderApp({ entries: [buildEntry({ date })] });

  test('opens yesterday', async () => {
    const app = await renderWithEntryOn('2026-04-28');
    await pressButton(YESTERDAY_BANNER);
    expect(app.getPathname()).toBe(`/day/${YESTERDAY}`);
  });

  test.each([YESTERDAY, '2026-04-27'])('is absent if the last entry is on %s', async (date) => {
    await renderWithEntryOn(date);
    expect(queryButton(YESTERDAY_BANNER)).toBeNull();
  });

  test('stays dismissed after a restart', async () => {
    const { repository } = await renderWithEntryOn('2026-05-04');
    await pressButton('Dismiss the note about yesterday');

    await renderApp({ repository });

    expect(queryButton(YESTERDAY_BANNER)).toBeNull();
  });
});
