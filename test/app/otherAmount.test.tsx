import { screen } from '@testing-library/react-native';

import { formatMg } from '@/domain/amountText';

import { buildBundledEntry, buildEntry, buildTarget, buildUserFood } from '../support/factories';
import { renderApp } from '../support/renderApp';
import {
  getAlert,
  getButton,
  getField,
  getOption,
  getRingLabel,
  getSharedLines,
  listEntryLabels,
} from '../support/screenQueries';
import {
  enterText,
  exportCsv,
  fillFields,
  pressButton,
  previewBackup,
  selectOption,
  submitSheet,
} from '../support/userActions';

const SALT_URL = '/serving-picker?foodId=b-173468';

async function chooseAmount(quantityText, unitName) {
  await pressButton('Other amount');
  await enterText('Amount', quantityText);
  if (unitName) await selectOption(unitName);
}

describe.each([
  [SALT_URL, '1/4', 'tsp (6 g)', 'Salt, table', '¼ tsp (1.5 g)', 581, 1163],
  [
    '/serving-picker?foodId=b-2707598',
    '3',
    undefined,
    'Bread, white',
    '3 × medium slice (84 g)',
    378,
    63,
  ],
])('from %s, %s of %s', (url, quantityText, unitName, name, servingText, sodiumMg, halfMg) => {
  const entryLabel = `${name}, ${sodiumMg} mg, ${servingText} · 2:30 PM`;

  async function logAmount() {
    const app = await renderApp({ url });
    await chooseAmount(quantityText, unitName);
    await submitSheet(`Add ${sodiumMg} mg`);
    return app;
  }

  test('is one entry', async () => {
    await logAmount();
    expect(listEntryLabels()).toEqual([entryLabel]);
  });

  test('can be edited', async () => {
    await logAmount();
    await pressButton(new RegExp(`^${name}, ${sodiumMg} mg`));
    await enterText('Amount', '0,5');
    await pressButton('Save');
    expect(getRingLabel()).toBe(`${formatMg(halfMg)} sodium so far`);
  });

  test('is repeated whole', async () => {
    await logAmount();
    await pressButton(/^Log again/);
    expect(listEntryLabels()).toEqual([entryLabel, entryLabel]);
  });

  test('is exported with a multiplier of 1', async () => {
    const app = await logAmount();
    await exportCsv();
    expect(getSharedLines(app)[1]).toContain(`,${servingText},1,${sodiumMg},bundled,`);
  });

  test('is restored from a backup', async () => {
    const diary = await (await logAmount()).repository.readSnapshot();
    const newPhone = await renderApp({ url: '/backup' });
    await previewBackup(newPhone, diary);
    await pressButton('Add to my diary');
    expect(await newPhone.repository.listEntries()).toEqual(diary.entries);
  });

  test('is what its recent row shows and its sheet opens on', async () => {
    await logAmount();
    await pressButton('Add food');
    await pressButton(`${name}, ${servingText}, ${sodiumMg} mg`);
    expect(getButton(`Add ${sodiumMg} mg`)).toBeOnTheScreen();
  });
});

test("a fraction button shows the mg and the day's remainder", async () => {
  await renderApp({
    url: SALT_URL,
    targets: [buildTarget()],
    entries: [buildEntry({ sodiumMg: 1187 })],
  });
  await chooseAmount('', 'tsp (6 g)');
  await selectOption('¼');

  expect(getButton('Add 581 mg')).toBeOnTheScreen();
  expect(screen.getByText('232 mg left after this')).toBeOnTheScreen();
});

test('a refused amount keeps its text and gives the reason', async () => {
  await renderApp({ url: SALT_URL });
  await chooseAmount('1,500', 'g');
  await pressButton('Add');

  expect(getAlert()).toHaveTextContent(/could mean 1500/);
  expect(getField('Amount')).toHaveDisplayValue('1,500');
});

test('uncommon units are hidden until "More units" is pressed', async () => {
  await renderApp({ url: '/serving-picker?foodId=b-2707598' });
  expect(screen.queryByRole('radio', { name: /cubic inch/ })).toBeNull();

  await pressButton('More units');

  expect(getOption(/cubic inch/)).toBeOnTheScreen();
});

test('a user food takes any number of servings', async () => {
  await renderApp({
    url: '/serving-picker?foodId=tablet',
    userFoods: [buildUserFood({ id: 'tablet', servingText: '1 tablet', sodiumMgPerServing: 394 })],
  });
  await chooseAmount('4');

  expect(getButton('Add 1,576 mg')).toBeOnTheScreen();
});

test('a user food with a serving weight takes grams', async () => {
  await renderApp({ url: '/food/new?name=Stew&next=log' });
  await fillFields({
    Serving: '1 bowl',
    'Sodium in mg': '800',
    'Serving weight (optional)': '250',
  });
  await pressButton('Save');
  await chooseAmount('150', 'g');

  expect(getButton('Add 480 mg')).toBeOnTheScreen();
});

describe('Entry Edit', () => {
  async function editEntry(entry, edit) {
    const app = await renderApp({ url: `/entry/${entry.id}`, entries: [entry] });
    await edit();
    await pressButton('Save');
    return app.repository.getEntry(entry.id);
  }

  test('scales a format 1 entry whose food is gone', async () => {
    const entry = await editEntry(buildBundledEntry({ foodRef: 'b-999' }), () =>
      chooseAmount('56', 'g'),
    );
    expect(entry).toMatchObject({ servingTextSnapshot: '56 g', sodiumMg: 252, foodRef: 'b-999' });
  });

  test('changes the serving', async () => {
    expect(await editEntry(buildBundledEntry(), () => selectOption(/^1 large/))).toMatchObject({
      sodiumMg: 194,
    });
  });

  test('changes the salt choice and keeps the weight', async () => {
    const rice = buildBundledEntry({
      foodRef: 'b-2708408',
      servingTextSnapshot: '1 cup, cooked (158 g)',
      baseMg: 387,
      multiplier: 2,
    });
    const entry = await editEntry(rice, () => selectOption('No salt added'));
    expect(entry).toMatchObject({
      foodRef: 'b-168878',
      servingTextSnapshot: '1 cup, cooked (158 g)',
      sodiumMg: 4,
    });
  });

  test('takes grams of salt for a quick add', async () => {
    const entry = await editEntry(buildEntry(), () =>
      selectOption('g salt').then(() => enterText('Salt in grams', '1.2')),
    );
    expect(entry.sodiumMg).toBe(480);
  });

  test('leaves a value exact that it only shows in grams of salt', async () => {
    const entry = await editEntry(buildEntry({ sodiumMg: 581 }), async () => {
      await selectOption('g salt');
      expect(getField('Salt in grams')).toHaveDisplayValue('1.45');
    });
    expect(entry.sodiumMg).toBe(581);
  });
});

test('a food that is served as several pieces counts single ones', async () => {
  const food = buildUserFood({ id: 'snack', servingText: '20 pretzels', sodiumMgPerServing: 200 });
  await renderApp({ url: '/serving-picker?foodId=snack', userFoods: [food] });

  await chooseAmount('30');

  expect(getButton('Add 300 mg')).toBeOnTheScreen();
});

test('a food that is saved from Search opens on the amount typed there', async () => {
  await renderApp({ url: '/search' });
  await enterText('Search foods', '300 ml Zzyzx');
  await pressButton(/^No match/);
  await selectOption('100 g or ml');
  await enterText('Sodium in mg', '200');

  await pressButton('Save');

  expect(getButton('Add 600 mg')).toBeOnTheScreen();
});
