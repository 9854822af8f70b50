import { screen } from '@testing-library/react-native';

import { buildBundledEntry, buildUserFood } from '../support/factories';
import { renderApp } from '../support/renderApp';
import {
  getButton,
  getField,
  getHeading,
  getOption,
  listFoodLabels,
} from '../support/screenQueries';
import { enterText, pressButton, selectOption } from '../support/userActions';

async function searchText(text, options) {
  const app = await renderApp({ url: '/search', ...options });
  await enterText('Search foods', text);
  return app;
}

describe('a typed amount', () => {
  test.each([
    ['3 slices white bread', 'Bread, white, 3 × medium slice (84 g), 378 mg'],
    ['1/4 tsp salt', 'Salt, table, ¼ tsp (1.5 g), 581 mg'],
  ])('"%s" lists "%s" first', async (text, label) => {
    await searchText(text);
    expect(listFoodLabels()[0]).toBe(label);
  });

  test('is what the Serving Picker opens on', async () => {
    await searchText('3 slices white bread');
    await pressButton(/^Bread, white, 3/);
    expect(getButton('Add 378 mg')).toBeOnTheScreen();
  });

  test('in a unit that the food lacks leaves the default serving, and says so', async () => {
    await searchText('2 cans white bread');
    expect(listFoodLabels()[0]).toBe(
      'Bread, white, Not the amount you typed, 1 medium slice (28 g), 126 mg',
    );
  });
});

describe("a row's add button", () => {
  test('logs what the row shows, and clears the field', async () => {
    const app = await searchText('3 slices white bread');
    await pressButton('Add 378 mg: Bread, white');

    expect(await app.repository.listEntries()).toMatchObject([
      { sodiumMg: 378, servingTextSnapshot: '3 × medium slice (84 g)' },
    ]);
    expect(getField('Search foods')).toHaveDisplayValue('');
  });

  test('can be undone', async () => {
    await searchText('white bread');
    await pressButton('Add 126 mg: Bread, white');
    await pressButton('Undo');

    expect(screen.getByText('Today 0 mg')).toBeOnTheScreen();
  });

  test('leaves the recent rows in their order', async () => {
    await renderApp({
      url: '/search',
      entries: [buildBundledEntry(), buildBundledEntry({ foodRef: 'b-173468' })],
    });
    const initialLabels = listFoodLabels();
    expect(initialLabels[1]).toMatch(/^Bread, white/);

    await pressButton('Add 126 mg: Bread, white');

    expect(listFoodLabels()).toEqual(initialLabels);
  });
});

test('a search with results ends with "Add your own food"', async () => {
  await searchText('pink salt');
  await pressButton(/^Add your own food/);

  expect(getField('Name')).toHaveDisplayValue('pink salt');
});

test('Quick add inherits the text', async () => {
  await searchText('2 bowls bun rieu');
  await pressButton('Quick add');

  expect(getField('Label (optional)')).toHaveDisplayValue('bun rieu');
});

describe('with a category chip', () => {
  async function searchSoups(options) {
    await searchText('zzyzx', options);
    await selectOption('Soups');
  }
  const userFoods = [buildUserFood({ name: 'Zzyzx', category: null })];

  test('a new food has that category', async () => {
    await searchSoups();
    await pressButton(/^No match/);
    expect(getOption('Soups')).toBeChecked();
  });

  test('matches in other categories are offered', async () => {
    await searchSoups({ userFoods });
    expect(getHeading('In other categories')).toBeOnTheScreen();
    expect(listFoodLabels()).toEqual(['Zzyzx, 1 bowl, 800 mg']);
  });

  test('the Food Editor warns of a duplicate name', async () => {
    await searchSoups({ userFoods });
    await pressButton(/^No match/);
    expect(screen.getByText(/^“Zzyzx” is already in My Foods/)).toBeOnTheScreen();
  });
});
