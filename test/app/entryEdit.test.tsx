import { screen } from '@testing-library/react-native';

import { formatMg } from '@/domain/amountText';

import { buildBundledEntry, buildEntry } from '../support/factories';
import { renderApp, TODAY, YESTERDAY } from '../support/renderApp';
import {
  getAlert,
  getButton,
  getHeading,
  getOption,
  getRingLabel,
  getSharedLines,
  listEntryLabels,
  queryButton,
} from '../support/screenQueries';
import {
  addQuickEntry,
  addQuickEntryWithFood,
  enterText,
  exportCsv,
  pickDateTime,
  pressButton,
  selectOption,
} from '../support/userActions';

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

test('closes without a confirmation if nothing has changed', async () => {
  await openEntry(buildEntry());

  await pressButton('Back');

  expect(getHeading('Today')).toBeOnTheScreen();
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

test.each([
  ['Correct both', 650],
  ['Only this entry', 6500],
])(
  'after a saved quick add is corrected with "%s", its chip logs %d mg',
  async (choice, expectedMg) => {
    await renderApp();
    await addQuickEntryWithFood('6500', 'Chili');
    await pressButton(/^Chili, 6,500 mg/);
    await enterText('Sodium in mg', '650');

    await pressButton('Save');
    await pressButton(choice);

    expect(listEntryLabels()[0]).toMatch(/^Chili, 650 mg/);
    expect(getButton(new RegExp(`^Log again: Chili, .*${formatMg(expectedMg)}`))).toBeOnTheScreen();
  },
);
