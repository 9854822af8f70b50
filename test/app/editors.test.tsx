import { screen } from '@testing-library/react-native';

import { buildUserFoodEntry } from '../support/diaryFixtures';
import { buildBundledEntry, buildEntry, buildUserFood } from '../support/factories';
import { renderApp, TODAY, YESTERDAY } from '../support/renderApp';
import {
  getAlert,
  getButton,
  getField,
  getHeading,
  getOption,
  getRingLabel,
  getSharedLines,
  listEntryLabels,
  listFoodLabels,
  queryButton,
} from '../support/screenQueries';
import {
  addQuickEntry,
  advanceTime,
  deleteRow,
  enterText,
  exportCsv,
  fillFields,
  pickDateTime,
  pressButton,
  selectOption,
} from '../support/userActions';

describe('Entry Edit', () => {
  async function openEntry(entry) {
    const app = await renderApp({ entries: [entry] });
    await pressButton(new RegExp(`^${entry.nameSnapshot}, `));
    return app;
  }

  test("changes a food's multiplier, and does not offer its mg", async () => {
    await openEntry(buildBundledEntry({ baseMg: 125 }));
    expect(getOption(/^1 serving/)).toBeChecked();
    expect(screen.queryByLabelText('Sodium in mg')).toBeNull();

    await selectOption(/^Half a serving/);
    await pressButton('Save');

    expect(getRingLabel()).toBe('63 mg sodium so far');
  });

  test("changes a quick add's mg and time, and does not offer a multiplier", async () => {
    await openEntry(buildEntry());
    expect(screen.queryByRole('radio', { name: /^2 servings/ })).toBeNull();

    await enterText('Sodium in mg', '250');
    await pickDateTime('Time', `${TODAY}T07:05`);
    await pressButton('Save');

    expect(listEntryLabels()).toEqual(['Quick add, 250 mg, 7:05 AM']);
  });

  test('refuses an amount that is out of range', async () => {
    const app = await openEntry(buildEntry());

    await enterText('Sodium in mg', '20001');
    await pressButton('Save');

    expect(getAlert()).toHaveTextContent(/from 0 to 20,000/);
    expect(await app.repository.listEntries()).toMatchObject([{ sodiumMg: 100 }]);
  });

  test('deletes the entry, and Undo restores it as it was stored', async () => {
    await openEntry(buildEntry());
    await enterText('Sodium in mg', '250');

    await pressButton('Delete entry');
    expect(getHeading('Nothing logged today')).toBeOnTheScreen();
    await pressButton('Undo');

    expect(listEntryLabels()).toEqual(['Quick add, 100 mg, 12:00 PM']);
  });

  test('asks before it discards a change', async () => {
    await openEntry(buildBundledEntry());
    await selectOption(/^2 servings/);

    await pressButton('Back');
    await pressButton('Discard');

    expect(getRingLabel()).toBe('126 mg sodium so far');
  });

  test('does not offer the Undo that would delete the entry being edited', async () => {
    await renderApp();
    await addQuickEntry('200');

    await pressButton(/^Quick add, 200 mg/);

    expect(getHeading('Edit entry')).toBeOnTheScreen();
    expect(queryButton('Undo')).toBeNull();
  });

  test('closes without a question if nothing has changed', async () => {
    await openEntry(buildEntry());

    await pressButton('Back');

    expect(getHeading('Today')).toBeOnTheScreen();
  });
});

describe('Food Editor', () => {
  test('adds a food from the empty state, converting grams of salt', async () => {
    const app = await renderApp({ url: '/my-foods' });
    await pressButton('Add a food');

    await selectOption('g salt');
    await fillFields({ Name: ' Miso ', Serving: '1 cup', 'Salt in grams': '2.5' });
    await selectOption('Soups');
    await pressButton('Save');

    expect(getButton('Miso, 1 cup, 1,000 mg')).toBeOnTheScreen();
    expect(await app.repository.listUserFoods()).toMatchObject([{ category: 'Soups' }]);
  });

  test('saves one food for a double tap', async () => {
    const app = await renderApp({ url: '/food/new' });
    app.faults.delay(/^applyChange/, 500);
    await fillFields({ Name: 'Miso', Serving: '1 cup', 'Sodium in mg': '640' });

    await pressButton('Save');
    await pressButton('Save');
    await advanceTime(500);

    expect(await app.repository.listUserFoods()).toHaveLength(1);
  });

  test('shows an error for each invalid field', async () => {
    await renderApp({ url: '/food/new' });

    await fillFields({ Name: '   ', Serving: 'x'.repeat(41), 'Sodium in mg': '1.5' });
    await pressButton('Save');

    expect(screen.getAllByRole('alert')).toHaveLength(3);
    expect(screen.getByText('Enter a name')).toBeOnTheScreen();
    expect(screen.getByText('Use at most 40 characters (this has 41)')).toBeOnTheScreen();
  });

  test('keeps the input on "Keep editing", and asks again the next time', async () => {
    await renderApp({ url: '/my-foods' });
    await pressButton('New food');
    await enterText('Name', 'Miso');

    await pressButton('Back');
    await pressButton('Keep editing');
    expect(getField('Name')).toHaveDisplayValue('Miso');
    await pressButton('Back');
    await pressButton('Discard');

    expect(getHeading('No foods of your own yet')).toBeOnTheScreen();
  });

  test('deletes a food after stating that past entries stay', async () => {
    const food = buildUserFood();
    const entries = [buildUserFoodEntry(food)];
    const app = await renderApp({ url: '/my-foods', userFoods: [food], entries });
    await pressButton(/^Soup X/);

    await pressButton('Delete food');
    expect(screen.getByText(/Past entries stay/)).toBeOnTheScreen();
    await pressButton('Delete');

    expect(getHeading('No foods of your own yet')).toBeOnTheScreen();
    expect(await app.repository.listEntries()).toEqual(entries);
  });
});

describe('My Foods', () => {
  const userFoods = ['Soup X', 'Crème fraîche'].map((name) => buildUserFood({ name }));

  test('filters by name, ignoring accents', async () => {
    await renderApp({ url: '/my-foods', userFoods });

    await enterText('Search my foods', 'creme');

    expect(listFoodLabels()).toEqual(['Crème fraîche, 1 bowl, 800 mg']);
  });

  test('offers to add a name that matches nothing', async () => {
    await renderApp({ url: '/my-foods', userFoods });
    await enterText('Search my foods', 'Miso');

    await pressButton(/^No match — add your own food/);

    expect(getField('Name')).toHaveDisplayValue('Miso');
  });

  test('keeps a food whose deletion is cancelled', async () => {
    await renderApp({ url: '/my-foods', userFoods });

    await deleteRow(/^Soup X/);
    await pressButton('Cancel');

    expect(listFoodLabels()).toHaveLength(2);
  });
});

describe('an entry whose food has left the catalog', () => {
  const entries = [buildBundledEntry({ foodRef: 'b-999', nameSnapshot: 'Retired bread' })];

  test('shows its name and its source id', async () => {
    await renderApp({ entries });

    await pressButton(/^Retired bread, 126 mg/);

    expect(screen.getByText('USDA FoodData Central · 999')).toBeOnTheScreen();
  });

  test('keeps its total when it is saved', async () => {
    await renderApp({ entries });

    await pressButton(/^Retired bread, 126 mg/);
    await pressButton('Save');

    expect(getRingLabel()).toBe('126 mg sodium so far');
  });

  test('keeps its name, total and fdc_id in the CSV when it is saved', async () => {
    const app = await renderApp({ entries });

    await pressButton(/^Retired bread, 126 mg/);
    await pressButton('Save');
    await exportCsv();

    expect(getSharedLines(app)[1]).toMatch(/,Retired bread,.*,126,bundled,999$/);
  });
});

test('moving a 00:30 entry to yesterday updates both totals, the strip and the order', async () => {
  await renderApp({
    entries: [
      buildEntry({ nameSnapshot: 'Dinner', sodiumMg: 900, date: YESTERDAY }),
      buildEntry({ nameSnapshot: 'Snack', sodiumMg: 300, loggedAt: `${TODAY}T00:30:00.000-04:00` }),
    ],
  });

  await pressButton(/^Snack, 300 mg/);
  await pickDateTime('Date', `${YESTERDAY}T00:30`);
  await pressButton('Save');

  expect(getRingLabel()).toBe('0 mg sodium so far');
  await pressButton('Tuesday, May 5, 2026, 1,200 mg, no target');
  expect(listEntryLabels()).toEqual(['Dinner, 900 mg, 12:00 PM', 'Snack, 300 mg, 12:30 AM']);
});
