import { act, screen } from '@testing-library/react-native';

import { buildDays } from '../support/diaryFixtures';
import { buildBundledEntry, buildTarget } from '../support/factories';
import { renderApp, YESTERDAY } from '../support/renderApp';
import {
  getButton,
  getHeading,
  getRingLabel,
  listButtonLabels,
  listDayLabels,
  listEntryLabels,
} from '../support/screenQueries';
import { addQuickEntry, addWhiteBread, pressButton } from '../support/userActions';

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

test("adding from yesterday's Day Detail changes yesterday and not today", async () => {
  await renderApp();
  await pressButton(/^Tuesday, May 5/);

  await addWhiteBread();
  await addQuickEntry('200');

  expect(getRingLabel()).toBe('326 mg sodium');
  await pressButton('Back');
  expect(getRingLabel()).toBe('0 mg sodium so far');
});

test('an empty past day has no remainder', async () => {
  await renderApp({ url: `/day/${YESTERDAY}`, targets: [buildTarget()] });

  expect(getRingLabel()).toBe('0 mg sodium, Stay under 2,000 mg');
  expect(screen.queryByText(/mg left/)).toBeNull();
});
