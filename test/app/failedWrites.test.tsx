import { fireEvent, screen } from '@testing-library/react-native';

import { buildEntry, buildUserFood } from '../support/factories';
import { renderApp, TODAY } from '../support/renderApp';
import {
  getAlert,
  getButton,
  getOption,
  listAnnouncements,
  listButtons,
  listEntryLabels,
  queryButton,
} from '../support/screenQueries';
import {
  advanceTime,
  deleteRow,
  enterText,
  fillFields,
  pressButton,
  previewBackup,
  resumeAppAt,
  selectOption,
  toggleSwitch,
} from '../support/userActions';

const SAVE_ERROR = "Couldn't save — try again";
const DELETE_ERROR = "Couldn't delete — try again";
const UNDO_ERROR = "Couldn't undo — try again";
const WRITE_METHOD_PATTERN = /^(apply|clear|delete|update|set|merge)/;

const DIARY = {
  entries: [buildEntry({ id: 'tea', nameSnapshot: 'Tea' })],
  userFoods: [buildUserFood({ id: 'soup' })],
};
const FOOD_FIELDS = { Name: 'Miso', Serving: '1 cup', 'Sodium in mg': '640' };

const createEntryMatcher = (fields) => ({
  entries: expect.arrayContaining([expect.objectContaining(fields)]),
});
const createFoodMatcher = (fields) => ({
  userFoods: expect.arrayContaining([expect.objectContaining(fields)]),
});

async function confirmDeletion(openDialog) {
  await openDialog();
  await pressButton('Delete');
}

// A form is retried by repeating `write`, so the result also shows that the input was kept.
const FORM_WRITES = [
  {
    name: 'a serving',
    url: '/serving-picker?foodId=b-2707598',
    prepare: () => selectOption(/^1 large/),
    write: () => pressButton(/^2 servings/),
    expected: createEntryMatcher({ sodiumMg: 388 }),
  },
  {
    name: 'a quick add',
    url: '/quick-add',
    prepare: () => fillFields({ 'Sodium in mg': '640', 'Label (optional)': 'Miso' }),
    expected: createEntryMatcher({ nameSnapshot: 'Miso', sodiumMg: 640 }),
  },
  {
    name: 'a quick add with its food',
    url: '/quick-add',
    prepare: () => toggleSwitch('Also save as my food').then(() => fillFields(FOOD_FIELDS)),
    expected: { ...createEntryMatcher({ sodiumMg: 640 }), ...createFoodMatcher({ name: 'Miso' }) },
  },
  {
    name: 'an edit of an entry',
    url: '/entry/tea',
    prepare: () => enterText('Sodium in mg', '640'),
    expected: createEntryMatcher({ id: 'tea', sodiumMg: 640 }),
  },
  {
    name: 'a deletion in Entry Edit',
    message: DELETE_ERROR,
    url: '/entry/tea',
    write: () => pressButton('Delete entry'),
    expected: { entries: [] },
  },
  {
    name: 'a new food',
    url: '/food/new',
    prepare: () => fillFields(FOOD_FIELDS),
    expected: createFoodMatcher({ name: 'Miso', sodiumMgPerServing: 640 }),
  },
  {
    name: 'a new recipe',
    url: `/recipe/new?mealDate=${TODAY}&mealPart=Afternoon`,
    prepare: () => fillFields({ Name: 'Lunch', Servings: '2' }),
    write: () => pressButton('Save recipe'),
    expected: createFoodMatcher({ name: 'Lunch', sodiumMgPerServing: 50 }),
  },
  {
    name: 'a deletion in the Food Editor',
    message: DELETE_ERROR,
    url: '/food/soup',
    write: () => confirmDeletion(() => pressButton('Delete food')),
    expected: { userFoods: [] },
  },
  {
    name: 'a note',
    url: `/day-note?date=${TODAY}`,
    prepare: () => enterText('Note (optional)', 'Ate out'),
    expected: { dayNotes: [{ text: 'Ate out' }] },
  },
  {
    name: 'a target',
    url: '/settings',
    prepare: () => selectOption('Stay under').then(() => enterText('Daily target in mg', '1500')),
    write: () => pressButton('Save target'),
    expected: { targets: [{ mode: 'under', valueMg: 1500, effectiveFrom: TODAY }] },
  },
  {
    name: 'a restore',
    message: "Couldn't restore — try again",
    url: '/backup',
    prepare: (app) => previewBackup(app, { entries: [buildEntry({ id: 'restored' })] }),
    write: () => pressButton('Add to my diary'),
    expected: createEntryMatcher({ id: 'restored' }),
  },
].map((row) => ({ write: () => pressButton('Save'), ...row }));

const CONTROL_WRITES = [
  {
    name: 'a Log again tile',
    write: () => pressButton(/^Log again: Tea/),
    expected: { entries: [{ nameSnapshot: 'Tea' }, { nameSnapshot: 'Tea' }] },
  },
  {
    name: 'a repeated meal',
    prepare: () => pressButton('Afternoon options'),
    write: () => pressButton('Log again today'),
    expected: { entries: [{ nameSnapshot: 'Tea' }, { nameSnapshot: 'Tea' }] },
  },
  {
    name: 'a deletion of a row',
    message: DELETE_ERROR,
    write: () => deleteRow(/^Tea/),
    expected: { entries: [] },
  },
  {
    name: 'an undo of a deletion',
    message: UNDO_ERROR,
    prepare: () => deleteRow(/^Tea/),
    write: () => pressButton('Undo'),
    expected: { entries: DIARY.entries },
  },
  {
    name: 'an undo of an addition',
    message: UNDO_ERROR,
    prepare: () => pressButton(/^Log again: Tea/),
    write: () => pressButton('Undo'),
    expected: { entries: DIARY.entries },
  },
  {
    name: 'a deletion in My Foods',
    message: DELETE_ERROR,
    url: '/my-foods',
    write: () => confirmDeletion(() => deleteRow(/^Soup X/)),
    expected: { userFoods: [] },
  },
  {
    name: 'a dismissal of a banner',
    write: () => pressButton('Dismiss target suggestion'),
    expected: { settings: { isTargetBannerDismissed: true } },
  },
  {
    name: 'the week start',
    url: '/settings',
    write: () => selectOption('Sun'),
    expected: { settings: { weekStart: 'sun' } },
  },
].map((row) => ({ retry: () => pressButton('Retry'), ...row }));

test.each([...FORM_WRITES, ...CONTROL_WRITES])(
  'a failed write of $name shows an announced error that stays, and a retry succeeds',
  async ({ url, prepare, write, retry = write, expected, message = SAVE_ERROR }) => {
    const app = await renderApp({ url, ...DIARY });
    await prepare?.(app);
    app.faults.fail(WRITE_METHOD_PATTERN);

    await write();
    await advanceTime(6000);
    expect(screen.getByText(message)).toBeOnTheScreen();
    expect(listAnnouncements().at(-1)).toContain(message);
    app.faults.clear();
    await retry();

    expect(await app.repository.readSnapshot()).toMatchObject(expected);
    expect(screen.queryByText(message)).toBeNull();
  },
);

test('the error of a setting is cleared when the same change succeeds', async () => {
  const app = await renderApp({ url: '/settings' });
  app.faults.fail(WRITE_METHOD_PATTERN);
  await selectOption('Sun');
  expect(getOption('Mon')).toBeChecked();
  app.faults.clear();

  await selectOption('Sun');

  expect(getOption('Sun')).toBeChecked();
  expect(screen.queryByText(SAVE_ERROR)).toBeNull();
});

describe('outside a form', () => {
  async function renderWithFailingWrites(options) {
    const entries = ['Tea', 'Toast'].map((nameSnapshot) => buildEntry({ nameSnapshot }));
    const app = await renderApp({ entries, ...options });
    app.faults.fail(WRITE_METHOD_PATTERN);
    return app;
  }

  test('each failure names its food and has its own Retry', async () => {
    const app = await renderWithFailingWrites();
    await pressButton(/^Log again: Tea/);
    await pressButton(/^Log again: Toast/);
    expect(screen.getAllByRole('alert')).toHaveLength(2);

    app.faults.clear();
    await fireEvent.press(listButtons('Retry')[0]);

    expect(listEntryLabels()[0]).toBe('Tea, 100 mg, 2:30 PM');
    expect(getAlert()).toHaveTextContent(/Toast, 100 mg$/);
  });

  test('a failure stays after a later toast times out, until it is dismissed', async () => {
    const app = await renderWithFailingWrites();
    await pressButton(/^Log again: Tea/);
    app.faults.clear();
    await pressButton(/^Log again: Toast/);
    await advanceTime(6000);
    expect(getAlert()).toHaveTextContent(/Tea, 100 mg$/);

    await pressButton('Dismiss');

    expect(screen.queryByRole('alert')).toBeNull();
  });

  test('a retry after midnight keeps the time of the tap', async () => {
    const app = await renderWithFailingWrites({ now: `${TODAY}T23:59` });
    await pressButton(/^Log again: Tea/);
    await resumeAppAt('2026-05-07T00:01');
    app.faults.clear();

    await pressButton('Retry');

    expect((await app.repository.listEntries()).at(-1).loggedAt).toMatch(/^2026-05-06T23:59/);
  });

  test('a failed deletion is dropped once its entry has been edited', async () => {
    const app = await renderWithFailingWrites();
    await deleteRow(/^Tea/);
    expect(getButton('Retry')).toBeOnTheScreen();
    app.faults.clear();

    await pressButton(/^Tea/);
    await enterText('Sodium in mg', '250');
    await pressButton('Save');

    expect(queryButton('Retry')).toBeNull();
  });

  test('a retry that fails again is announced again', async () => {
    await renderWithFailingWrites();
    await pressButton(/^Log again: Tea/);
    await pressButton('Retry');

    expect(listAnnouncements()).toEqual(Array(2).fill(`${SAVE_ERROR}. Tea, 100 mg`));
  });

  test('the cause is logged', async () => {
    const app = await renderWithFailingWrites();
    await pressButton(/^Log again: Tea/);

    expect(app.logError.mock.calls).toEqual([
      ['mutation diaryWrite', new Error('Injected storage fault')],
    ]);
  });
});

test('a Save that fails again is announced again', async () => {
  const app = await renderApp({ url: '/entry/tea', ...DIARY });
  app.faults.fail(WRITE_METHOD_PATTERN);

  await pressButton('Save');
  await pressButton('Save');

  expect(listAnnouncements()).toEqual([SAVE_ERROR, SAVE_ERROR]);
});

test('a failed write after a backup was saved is not reported as a failed backup', async () => {
  const app = await renderApp({ url: '/backup', ...DIARY });
  app.faults.fail(WRITE_METHOD_PATTERN);

  await pressButton('Save to a folder');

  expect(getAlert()).toHaveTextContent(/The file was created/);
});
