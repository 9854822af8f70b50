import { screen } from '@testing-library/react-native';

import { COLORS } from '@/constants/colors';
import { DURATION_MS } from '@/constants/motion';

import { buildDays, buildUserFoodEntry } from '../support/diaryFixtures';
import { buildBundledEntry, buildEntry, buildTarget, buildUserFood } from '../support/factories';
import { renderApp, YESTERDAY } from '../support/renderApp';
import {
  getAlert,
  getButton,
  getHeading,
  getRing,
  getRingArc,
  getRingLabel,
  getSharedLines,
  listDayLabels,
  listEntryLabels,
  listFoodLabels,
} from '../support/screenQueries';
import {
  addQuickEntry,
  addQuickEntryWithFood,
  addWhiteBread,
  advanceTime,
  enterText,
  exportCsv,
  openSearchResult,
  openTab,
  pressButton,
  saveTarget,
  selectOption,
  submitSheet,
} from '../support/userActions';

test('1. a fresh install shows 0 mg, no target and an empty week', async () => {
  await renderApp();

  expect(getRing()).toHaveTextContent('0mg sodium');
  expect(screen.queryByText(/Stay under|Reach at least/)).toBeNull();
  expect(getHeading('Nothing logged today')).toBeOnTheScreen();
  expect(listDayLabels()).toEqual(Array(7).fill(expect.stringMatching(/, no entries$/)));
});

test('2. a 150 mg bread at double adds 300 mg, with no fill fraction', async () => {
  await renderApp();

  await pressButton('Add food');
  await openSearchResult('bread pita white enriched', /^Bread, pita, white, enriched, .*, 150 mg$/);
  await submitSheet('2 servings, 300 mg');
  await pressButton('Done');

  expect(getButton(/^Bread, pita, white, enriched, 300 mg/)).toHaveTextContent(/× 2.*300 mg/);
  expect(getRing()).toHaveTextContent('300mg sodium');
  expect(getRingArc()).toBeNull();
});

test('3. exceeding an under target fills the ring in the notMet colour', async () => {
  await renderApp({
    targets: [buildTarget({ mode: 'under', valueMg: 1500 })],
    entries: [buildEntry({ sodiumMg: 1400 })],
  });

  await addQuickEntry('200');
  await advanceTime(DURATION_MS.ring);

  expect(screen.getByText('over by 100 mg')).toBeOnTheScreen();
  expect(getRingArc()).toEqual({ fill: 1, color: 'notMetFill' });
});

test('4. reaching an at-least target reads "Reached" and meets the day', async () => {
  await renderApp({
    targets: [buildTarget({ mode: 'atLeast', valueMg: 3000 })],
    entries: [buildEntry({ sodiumMg: 2500 })],
  });

  await addQuickEntry('600');

  expect(screen.getByText('Reached')).toBeOnTheScreen();
  expect(getButton('Wednesday, May 6, 2026, 3,100 mg so far, target met')).toBeOnTheScreen();
});

test.each(['-5', '−5', '25,000'])('5. Quick Add refuses %s with an inline error', async (text) => {
  const app = await renderApp();

  await addQuickEntry(text);

  expect(getAlert()).toHaveTextContent(/Enter a whole number from 0 to 20,000/);
  expect(await app.repository.countEntries()).toBe(0);
});

test('6. a food saved from Quick Add is listed first in Search', async () => {
  await renderApp();
  await addQuickEntryWithFood('800', 'Soup X');

  await pressButton('Add food');
  await enterText('Search foods', 'soup x');

  expect(listFoodLabels()[0]).toBe('Soup X, 1 bowl, 800 mg');
});

test('7. editing a food leaves its past entry unchanged', async () => {
  const food = buildUserFood();
  await renderApp({ url: '/my-foods', userFoods: [food], entries: [buildUserFoodEntry(food)] });

  await pressButton('Soup X, 1 bowl, 800 mg');
  await enterText('Sodium in mg', '900');
  await pressButton('Save');
  expect(getButton('Soup X, 1 bowl, 900 mg')).toBeOnTheScreen();
  await openTab('Today');

  expect(listEntryLabels()).toEqual(['Soup X, 800 mg, 1 bowl × 1 · 12:00 PM']);
});

test('8. History colours past days by state, and a cell opens its Day Detail', async () => {
  await renderApp({
    targets: [buildTarget({ effectiveFrom: '2026-05-02' })],
    entries: buildDays({ '2026-05-01': 900, '2026-05-02': 1800, '2026-05-04': 2400 }),
  });

  await openTab('History');

  expect(screen.getByText('900')).toHaveStyle({ color: COLORS.light.accent });
  expect(screen.getByText('1,800')).toHaveStyle({ color: COLORS.light.metText });
  expect(screen.getByText('2,400')).toHaveStyle({ color: COLORS.light.notMetText });
  await pressButton(/^Monday, May 4/);
  expect(getHeading('May 4')).toBeOnTheScreen();
  expect(listEntryLabels()).toEqual(['Quick add, 2,400 mg, 12:00 PM']);
});

test('9. Trends averages a week over its logged days', async () => {
  await renderApp({
    entries: buildDays({ '2026-04-27': 1000, '2026-04-29': 2000, '2026-05-03': 3000 }),
  });

  await openTab('Trends');

  expect(screen.getByLabelText(/^Apr 27 – May 3, average/)).toHaveTextContent(
    /3\/7 days.*2,000 mg/,
  );
});

test('10. the CSV has a header and a row for each entry, with the fdc_id of a bundled food', async () => {
  const app = await renderApp({
    entries: [
      buildBundledEntry({ multiplier: 2 }),
      ...buildDays({ '2026-05-01': 100, '2026-05-02': 200, '2026-05-03': 300 }),
    ],
  });

  await exportCsv();

  expect(app.files.shareTextFile.mock.lastCall[0].fileName).toBe('sodium-diary-2026-05-06.csv');
  expect(getSharedLines(app)).toEqual([
    'date,time,name,serving,multiplier,sodium_mg,source,fdc_id',
    '2026-05-01,12:00,Quick add,,1,100,quick,',
    '2026-05-02,12:00,Quick add,,1,200,quick,',
    '2026-05-03,12:00,Quick add,,1,300,quick,',
    '2026-05-06,12:00,"Bread, white",1 medium slice (28 g),2,252,bundled,2707598',
  ]);
});

describe('without a network', () => {
  const NETWORK_API_NAMES = ['fetch', 'XMLHttpRequest', 'WebSocket', 'EventSource'];
  const originalApis = Object.fromEntries(NETWORK_API_NAMES.map((name) => [name, global[name]]));
  const refuseRequest = jest.fn(() => {
    throw new Error('The network is unavailable');
  });

  beforeEach(() => NETWORK_API_NAMES.forEach((name) => (global[name] = refuseRequest)));
  afterEach(() => Object.assign(global, originalApis));

  test('11. search, logging, editing and export all succeed', async () => {
    const app = await renderApp();

    await addWhiteBread();
    await pressButton(/^Bread, white, 126 mg/);
    await selectOption(/^Half a serving/);
    await pressButton('Save');
    await exportCsv();

    expect(getSharedLines(app)[1]).toMatch(/"Bread, white",.*,0\.5,63,bundled/);
    expect(refuseRequest).not.toHaveBeenCalled();
  });
});

test('12. lowering the target today leaves yesterday met', async () => {
  await renderApp({
    url: '/settings',
    targets: [buildTarget({ mode: 'under', valueMg: 2000 })],
    entries: buildDays({ [YESTERDAY]: 1800 }),
  });

  await saveTarget('Stay under', '1500');
  await openTab('Today');

  expect(getRingLabel()).toContain('Stay under 1,500 mg');
  expect(getButton('Tuesday, May 5, 2026, 1,800 mg, target met')).toBeOnTheScreen();
});
