import { fireEvent, screen } from '@testing-library/react-native';

import { buildConsecutiveDays, buildDays } from '../support/diaryFixtures';
import { buildBundledEntry, buildEntry, buildTarget } from '../support/factories';
import { renderApp, TODAY, YESTERDAY } from '../support/renderApp';
import { getHeading, getLabel, getText, listWeekLabels } from '../support/screenQueries';
import { runAccessibilityAction, scrollListToEnd } from '../support/userActions';

const getChart = () => screen.getByRole('adjustable');
const getChartValue = () => getChart().props['aria-valuetext'];

async function renderTrends(diary) {
  await renderApp({ url: '/trends', ...diary });
  await fireEvent(getChart(), 'layout', { nativeEvent: { layout: { width: 320, height: 184 } } });
}

test('an empty diary asks for a few days', async () => {
  await renderApp({ url: '/trends' });

  expect(getHeading('Log a few days to see trends')).toBeOnTheScreen();
});

test('a single week that includes today says "so far"', async () => {
  await renderTrends({ entries: buildDays({ [YESTERDAY]: 1000, [TODAY]: 500 }) });

  expect(getChartValue()).toBe('This week’s average per logged day, so far: 750 mg');
  expect(listWeekLabels()).toEqual(['May 4 – 10, so far, average 750 mg, 2 of 7 days logged']);
});

test('weeks with no entries are omitted, and are not compared across', async () => {
  await renderTrends({ entries: buildDays({ '2026-03-02': 3000, '2026-04-27': 1000 }) });

  expect(listWeekLabels()).toEqual([
    'Apr 27 – May 3, average 1,000 mg, 1 of 7 days logged',
    'Mar 2 – 8, average 3,000 mg, 1 of 7 days logged',
  ]);
  expect(screen.queryByText(/(above|below) the week before/)).toBeNull();
});

test('an all-zero week has a point and no top sources', async () => {
  await renderTrends({ entries: buildConsecutiveDays('2026-05-03', 7, 0) });

  expect(getChartValue()).toBe('Average per logged day, Apr 27 – May 3: 0 mg');
  expect(screen.queryByText('Top sources')).toBeNull();
});

test('labels the target line and counts the days met', async () => {
  await renderTrends({
    targets: [buildTarget({ mode: 'atLeast' })],
    entries: buildDays({ '2026-04-27': 1000, '2026-04-28': 3000 }),
  });

  expect(screen.getByText('Reach at least 2,000 mg')).toBeOnTheScreen();
  expect(listWeekLabels()[0]).toMatch(/, 1 met$/);
});

describe('selecting a point', () => {
  const entries = buildDays({ '2026-04-20': 1800, '2026-04-27': 1500 });

  test('a screen reader steps through the weeks and stops at each end', async () => {
    await renderTrends({ entries });
    expect(screen.getByText('300 mg below the week before')).toBeOnTheScreen();

    await runAccessibilityAction(getChart(), 'decrement');
    await runAccessibilityAction(getChart(), 'decrement');
    expect(getChartValue()).toMatch(/Apr 20 – 26: 1,800 mg$/);
    await runAccessibilityAction(getChart(), 'increment');
    await runAccessibilityAction(getChart(), 'increment');

    expect(getChartValue()).toMatch(/Apr 27 – May 3: 1,500 mg$/);
  });

  test('a tap reads the nearest point', async () => {
    await renderTrends({ entries });

    await fireEvent(getChart(), 'responderRelease', { nativeEvent: { locationX: 60 } });

    expect(screen.getByText('Average per logged day, Apr 20 – 26')).toBeOnTheScreen();
  });
});

test('the chart has the last 12 weeks, and the list pages back to the first', async () => {
  await renderTrends({ entries: buildConsecutiveDays('2026-05-03', 28 * 7) });
  expect(getLabel(getChart())).toMatch(/over 12 weeks$/);

  await scrollListToEnd(60);
  await scrollListToEnd(60);

  expect(listWeekLabels().at(-1)).toBe('Oct 20 – 26, 2025, average 1,000 mg, 7 of 7 days logged');
});

test('top sources are the foods of the last 30 days, with their shares', async () => {
  await renderTrends({
    entries: [
      buildEntry({ nameSnapshot: 'Pickles', sodiumMg: 9000, date: '2026-04-06' }),
      buildEntry({ nameSnapshot: 'Ramen', sodiumMg: 1500, date: '2026-04-07' }),
      buildBundledEntry({ sodiumMg: 250, date: YESTERDAY }),
      buildBundledEntry({ sodiumMg: 250 }),
    ],
  });

  expect(screen.getAllByLabelText(/% of sodium/).map(getLabel)).toEqual([
    'Ramen, 75% of sodium, 1,500 mg · 1 entry',
    'Bread, white, 25% of sodium, 500 mg · 2 entries',
  ]);
});

test('a day with one 0 mg entry counts as logged', async () => {
  await renderApp({ url: '/trends', entries: buildDays({ '2026-05-04': 0, '2026-05-05': 2000 }) });

  expect(
    screen.getByLabelText('May 4 – 10, average 1,000 mg, 2 of 7 days logged'),
  ).toBeOnTheScreen();
});

test('a change of mode gives each target its own label', async () => {
  await renderTrends({
    targets: [
      buildTarget(),
      buildTarget({ effectiveFrom: '2026-04-29', mode: 'atLeast', valueMg: 3000 }),
    ],
    entries: buildDays({ '2026-04-20': 1000, [YESTERDAY]: 3000 }),
  });

  expect(screen.getAllByText(/^(Stay under|Reach at least)/).map(getText)).toEqual([
    'Stay under 2,000 mg, until Apr 28',
    'Reach at least 3,000 mg',
  ]);
});
