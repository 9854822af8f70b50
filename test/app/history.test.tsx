import { screen, within } from '@testing-library/react-native';

import { buildDays } from '../support/diaryFixtures';
import { buildEntry, buildTarget } from '../support/factories';
import { renderApp, TODAY } from '../support/renderApp';
import {
  getButton,
  getField,
  getHeading,
  getText,
  listDayLabels,
  listMonthTitles,
} from '../support/screenQueries';
import { addQuickEntry, pressButton, scrollListToEnd } from '../support/userActions';

test('an empty diary offers to add food', async () => {
  await renderApp({ url: '/history' });
  expect(getHeading('No history yet')).toBeOnTheScreen();

  await pressButton('Add food');

  expect(getField('Search foods')).toBeOnTheScreen();
});

test('lists the months from today back to the first logged day', async () => {
  await renderApp({ url: '/history', entries: buildDays({ '2026-02-28': 100 }) });

  await scrollListToEnd();

  expect(listMonthTitles()).toEqual(['May 2026', 'April 2026', 'March 2026', 'February 2026']);
});

describe('a month with every state', () => {
  const diary = {
    url: '/history',
    targets: [
      buildTarget({ effectiveFrom: '2026-05-02' }),
      buildTarget({ effectiveFrom: '2026-05-04', mode: 'atLeast', valueMg: 3000 }),
    ],
    entries: buildDays({
      '2026-05-01': 1000,
      '2026-05-02': 2000,
      '2026-05-03': 2500,
      '2026-05-04': 2500,
    }),
  };
  const dayLabels = [
    'Friday, May 1, 2026, 1,000 mg, no target',
    'Saturday, May 2, 2026, 2,000 mg, target met',
    'Sunday, May 3, 2026, 2,500 mg, target not met, over by 500 mg',
    'Monday, May 4, 2026, 2,500 mg, target not met, 500 mg to go',
    'Tuesday, May 5, 2026, no entries',
    'Wednesday, May 6, 2026, no entries',
  ];

  test('compares each day with the target in force on it', async () => {
    await renderApp(diary);

    expect(listDayLabels().slice(0, 6)).toEqual(dayLabels);
    expect(getButton(/^Thursday, May 7/)).toBeDisabled();
  });

  test('marks each state with a glyph of its own', async () => {
    await renderApp(diary);

    const glyphs = dayLabels.slice(0, 4).map((label) => {
      const options = { includeHiddenElements: true };
      return getText(within(getButton(label)).getByText(/^\p{Private_Use}$/u, options));
    });

    expect(new Set(glyphs).size).toBe(4);
  });

  test('has a legend and a summary line', async () => {
    await renderApp(diary);

    expect(screen.getAllByText(/^(Met|Not met|No target|No entries)$/)).toHaveLength(4);
    expect(screen.getByText('avg 2,000 mg · 1 day met')).toBeOnTheScreen();
  });

  test('is a list of days, newest first, at large text', async () => {
    await renderApp({ ...diary, fontScale: 2 });

    expect(listDayLabels()).toEqual([...dayLabels].reverse());
    expect(getButton(/^Monday, May 4/)).toHaveTextContent(/Mon, May 4.*2,500 mg/);
  });
});

test('a summary that includes today says "so far"', async () => {
  await renderApp({ url: '/history', entries: buildDays({ [TODAY]: 400 }) });

  expect(screen.getByText('avg 400 mg · 1 day logged so far')).toBeOnTheScreen();
});

test('a forgotten day can be filled in, and the calendar shows it', async () => {
  await renderApp({ url: '/history', entries: [buildEntry()] });

  await pressButton('Friday, May 1, 2026, no entries');
  await addQuickEntry('750');
  await pressButton('Back');

  expect(getButton('Friday, May 1, 2026, 750 mg, no target')).toBeOnTheScreen();
});
