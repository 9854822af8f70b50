import { screen } from '@testing-library/react-native';

import { createInMemoryDiaryRepository } from '../fakes/inMemoryDiaryRepository';
import { buildConsecutiveDays } from '../support/diaryFixtures';
import { buildEntry } from '../support/factories';
import { renderApp, YESTERDAY } from '../support/renderApp';
import { getButton, getHeading, listEntryLabels, queryButton } from '../support/screenQueries';
import {
  addQuickEntry,
  advanceTime,
  openTab,
  pressButton,
  selectOption,
} from '../support/userActions';

const SLOW_READ_MS = 3000;

test('a write reads nothing for the hidden tabs', async () => {
  const repository = createInMemoryDiaryRepository();
  const hiddenReads = ['getLoggedDateRange', 'listSodiumSources', 'countEntries'].map((name) =>
    jest.spyOn(repository, name),
  );
  const listEntries = jest.spyOn(repository, 'listEntries');
  await renderApp({ repository, entries: [buildEntry()] });
  for (const tabName of ['History', 'Trends', 'My Foods', 'Settings', 'Today'])
    await openTab(tabName);
  [...hiddenReads, listEntries].forEach((read) => read.mockClear());

  await addQuickEntry('200');

  expect(hiddenReads.flatMap((read) => read.mock.calls)).toEqual([]);
  expect(listEntries).toHaveBeenCalledTimes(1);
});

test('a tab that was hidden during a write shows no total until it has read again', async () => {
  const app = await renderApp({ url: '/history', entries: [buildEntry()] });
  await openTab('Today');
  await addQuickEntry('200');
  app.faults.delay(/^listDayTotals/, SLOW_READ_MS);

  await openTab('History');
  expect(queryButton(/^Wednesday, May 6/)).toBeNull();
  await advanceTime(SLOW_READ_MS);

  expect(getButton('Wednesday, May 6, 2026, 300 mg so far, no target')).toBeOnTheScreen();
});

test('History does not read a month again for an entry of another month', async () => {
  const app = await renderApp({ url: '/history', entries: [buildEntry({ date: '2026-04-10' })] });
  await openTab('Today');
  await addQuickEntry('200');
  app.faults.delay(/^listDayTotals/, SLOW_READ_MS);

  await openTab('History');

  expect(getButton('Friday, April 10, 2026, 100 mg, no target')).toBeOnTheScreen();
});

test("Day Detail never shows one day's entries under another day's heading", async () => {
  const app = await renderApp({
    url: `/day/${YESTERDAY}`,
    entries: [buildEntry({ date: YESTERDAY })],
  });
  app.faults.delay(/^listEntries/, SLOW_READ_MS);

  await pressButton('Previous day');

  expect(getHeading('May 4')).toBeOnTheScreen();
  expect(listEntryLabels()).toEqual([]);
});

test("the report never shows one period's counts under another period", async () => {
  const app = await renderApp({ url: '/report', entries: buildConsecutiveDays(YESTERDAY, 28) });
  app.faults.delay(/^listDayTotals/, SLOW_READ_MS);

  await selectOption('7 days');
  expect(screen.queryByLabelText(/^Days logged/)).toBeNull();
  await advanceTime(SLOW_READ_MS);

  expect(screen.getByLabelText('Days logged: 7 of 7')).toBeOnTheScreen();
});
