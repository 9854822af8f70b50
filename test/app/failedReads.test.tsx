import { screen } from '@testing-library/react-native';

import { NewerDatabaseError } from '@/db/errors';

import { createStorageFaults } from '../fakes/fakeServices';
import { createInMemoryDiaryRepository } from '../fakes/inMemoryDiaryRepository';
import { buildBundledEntry, buildEntry, buildUserFood } from '../support/factories';
import { renderApp, YESTERDAY } from '../support/renderApp';
import {
  getAlert,
  getButton,
  getField,
  getHeading,
  listAnnouncements,
  listEntryLabels,
  queryButton,
} from '../support/screenQueries';
import {
  advanceTime,
  openWhiteBread,
  pressButton,
  previewBackup,
  submitSheet,
} from '../support/userActions';

const READ_ERROR = "Couldn't load your diary";

const DIARY = {
  entries: [buildEntry({ id: 'tea', nameSnapshot: 'Tea', date: YESTERDAY })],
  userFoods: [buildUserFood({ id: 'soup' })],
};

function renderWithFault(methodPattern, { error, ...options } = {}) {
  const faults = createStorageFaults();
  faults.fail(methodPattern, error);
  return renderApp({ ...DIARY, ...options, faults });
}

test.each([
  ['/', /^listEntries/, 'Nothing logged today'],
  [`/day/${YESTERDAY}`, /^listDayTotals/, 'Log again'],
  ['/history', /^getLoggedDateRange/, 'May 2026'],
  ['/history', /^listDayTotals/, /^avg 100 mg/],
  ['/trends', /^listSodiumSources/, 'Top sources'],
  ['/my-foods', /^listUserFoods/, 'Soup X'],
  ['/settings', /^countEntries/, '1 entry'],
  ['/report', /^listDayTotals/, '1 of 30'],
  ['/search', /^listUserFoods/, 'Common foods'],
  ['/search', /^listDayTotals/, 'Today 0 mg'],
  ['/serving-picker?foodId=soup', /^getUserFood/, 'Soup X'],
  ['/serving-picker?foodId=soup', /^listDayTotals/, '1,600 mg'],
  ['/entry/tea', /^getEntry/, 'Delete entry'],
  ['/food/soup', /^getUserFood/, 'Delete food'],
])('on %s, a failure of %s is announced, and Retry loads', async (url, methodPattern, text) => {
  const app = await renderWithFault(methodPattern, { url });
  expect(screen.getByText(READ_ERROR)).toBeOnTheScreen();
  expect(listAnnouncements()).toContain(READ_ERROR);
  app.faults.clear();

  await pressButton('Retry');

  expect(screen.getByText(text)).toBeOnTheScreen();
  expect(screen.queryByText(READ_ERROR)).toBeNull();
});

test('Retry in the Serving Picker does not clear the search text', async () => {
  const app = await renderApp({ url: '/search' });
  app.faults.fail(/^listFoodUsage/);
  await openWhiteBread();
  app.faults.clear();

  await pressButton('Retry');
  await submitSheet('Close');

  expect(getField('Search foods')).toHaveDisplayValue('white bread');
});

test('a slow read shows a spinner and not an empty state', async () => {
  const faults = createStorageFaults();
  faults.delay(/^listUserFoods/, 3000);
  await renderApp({ url: '/my-foods', faults });

  await advanceTime(1000);

  expect(screen.getByLabelText('Loading')).toBeOnTheScreen();
  expect(screen.queryByText('No foods of your own yet')).toBeNull();
});

test.each([
  ['cannot be opened', undefined, "Couldn't open your diary"],
  ['a newer version wrote', new NewerDatabaseError(2, 1), 'Update Sodiary to open your diary'],
])('a database that %s shows an error screen with Retry', async (_cause, error, title) => {
  const app = await renderWithFault(/./, { error });
  expect(getHeading(title)).toBeOnTheScreen();
  app.faults.clear();

  await pressButton('Retry');

  expect(getButton('Tuesday, May 5, 2026, 100 mg, no target')).toBeOnTheScreen();
});

describe('the error boundary', () => {
  /** Makes Today throw while it renders the entry that a chip adds, then removes the cause. */
  async function causeRenderError() {
    // React logs each error that a boundary catches.
    const logError = jest.spyOn(console, 'error').mockImplementation(() => {});
    const repository = createInMemoryDiaryRepository();
    let isCorrupt = false;
    const listEntries = async (range) =>
      isCorrupt ? [buildBundledEntry({ nameSnapshot: null })] : repository.listEntries(range);
    await renderApp({ ...DIARY, repository: { ...repository, listEntries } });
    isCorrupt = true;
    await pressButton(/^Log again: Tea/);
    isCorrupt = false;
    logError.mockRestore();
  }

  test('catches a render error, and Retry shows the diary again', async () => {
    await causeRenderError();
    expect(getHeading('Something went wrong')).toBeOnTheScreen();

    await pressButton('Retry');

    expect(listEntryLabels()).toEqual(['Tea, 100 mg, 2:30 PM']);
  });

  test('lets an earlier toast time out', async () => {
    await causeRenderError();

    await pressButton('Retry');
    await advanceTime(5000);

    expect(queryButton('Undo')).toBeNull();
  });
});

test('a Retry that fails again is announced again', async () => {
  await renderWithFault(/^listEntries/);
  await pressButton('Retry');

  expect(listAnnouncements()).toEqual([READ_ERROR, READ_ERROR]);
});

test('a failed read during a restore reports a diary error and not a file error', async () => {
  const app = await renderWithFault(/^previewMerge/, { url: '/backup' });
  await previewBackup(app, { entries: [buildEntry()] });

  expect(getAlert()).toHaveTextContent(/Couldn't load your diary/);
});
