import { screen } from '@testing-library/react-native';

import { buildEntry, buildUserFood } from '../support/factories';
import { renderApp, TODAY } from '../support/renderApp';
import { getOption, listAnnouncements } from '../support/screenQueries';
import {
  advanceTime,
  deleteRow,
  enterText,
  fillFields,
  pressButton,
  previewBackup,
  selectOption,
  toggleSwitch,
} from '../support/userActions';

const SAVE_ERROR = "Couldn't save — try again";
const WRITE_METHOD_PATTERN = /^(add|update|delete|save|set|merge)/;

const DIARY = {
  entries: [buildEntry({ id: 'tea', nameSnapshot: 'Tea' })],
  userFoods: [buildUserFood({ id: 'soup' })],
};
const FOOD_FIELDS = { Name: 'Miso', Serving: '1 cup', 'Sodium in mg': '640' };

const hasEntry = (fields) => ({
  entries: expect.arrayContaining([expect.objectContaining(fields)]),
});
const hasFood = (fields) => ({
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
    expected: hasEntry({ sodiumMg: 388 }),
  },
  {
    name: 'a quick add',
    url: '/quick-add',
    prepare: () => fillFields({ 'Sodium in mg': '640', 'Label (optional)': 'Miso' }),
    expected: hasEntry({ nameSnapshot: 'Miso', sodiumMg: 640 }),
  },
  {
    name: 'a quick add with its food',
    url: '/quick-add',
    prepare: () => toggleSwitch('Also save as my food').then(() => fillFields(FOOD_FIELDS)),
    expected: { ...hasEntry({ sodiumMg: 640 }), ...hasFood({ name: 'Miso' }) },
  },
  {
    name: 'an edit of an entry',
    url: '/entry/tea',
    prepare: () => enterText('Sodium in mg', '640'),
    expected: hasEntry({ id: 'tea', sodiumMg: 640 }),
  },
  {
    name: 'a deletion in Entry Edit',
    url: '/entry/tea',
    write: () => pressButton('Delete entry'),
    expected: { entries: [] },
  },
  {
    name: 'a new food',
    url: '/food/new',
    prepare: () => fillFields(FOOD_FIELDS),
    expected: hasFood({ name: 'Miso', sodiumMgPerServing: 640 }),
  },
  {
    name: 'a deletion in the Food Editor',
    url: '/food/soup',
    write: () => confirmDeletion(() => pressButton('Delete food')),
    expected: { userFoods: [] },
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
    url: '/backup',
    prepare: (app) => previewBackup(app, { entries: [buildEntry({ id: 'restored' })] }),
    write: () => pressButton('Add to my diary'),
    expected: hasEntry({ id: 'restored' }),
  },
].map((row) => ({ write: () => pressButton('Save'), ...row }));

const TOAST_WRITES = [
  {
    name: 'a Log again chip',
    write: () => pressButton(/^Log again: Tea/),
    expected: { entries: [{ nameSnapshot: 'Tea' }, { nameSnapshot: 'Tea' }] },
  },
  { name: 'a deletion of a row', write: () => deleteRow(/^Tea/), expected: { entries: [] } },
  {
    name: 'an undo of a deletion',
    prepare: () => deleteRow(/^Tea/),
    write: () => pressButton('Undo'),
    expected: { entries: DIARY.entries },
  },
  {
    name: 'an undo of an addition',
    prepare: () => pressButton(/^Log again: Tea/),
    write: () => pressButton('Undo'),
    expected: { entries: DIARY.entries },
  },
  {
    name: 'a deletion in My Foods',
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

test.each([...FORM_WRITES, ...TOAST_WRITES])(
  'a failed write of $name shows an announced error that stays, and a retry succeeds',
  async ({ url, prepare, write, retry = write, expected }) => {
    const app = await renderApp({ url, ...DIARY });
    await prepare?.(app);
    app.faults.fail(WRITE_METHOD_PATTERN);

    await write();
    await advanceTime(6000);
    expect(screen.getByText(SAVE_ERROR)).toBeOnTheScreen();
    expect(listAnnouncements()).toContain(SAVE_ERROR);
    app.faults.clear();
    await retry();

    expect(await app.repository.readSnapshot()).toMatchObject(expected);
    expect(screen.queryByText(SAVE_ERROR)).toBeNull();
  },
);

test('the error of a setting goes when the same change succeeds', async () => {
  const app = await renderApp({ url: '/settings' });
  app.faults.fail(WRITE_METHOD_PATTERN);
  await selectOption('Sun');
  expect(getOption('Mon')).toBeChecked();
  app.faults.clear();

  await selectOption('Sun');

  expect(getOption('Sun')).toBeChecked();
  expect(screen.queryByText(SAVE_ERROR)).toBeNull();
});
