import { screen } from '@testing-library/react-native';

import { renderApp } from '../support/renderApp';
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
  addQuickEntry,
  enterText,
  fillFields,
  pressButton,
  selectOption,
  submitSheet,
  toggleSwitch,
} from '../support/userActions';

const SAVE_FOOD_SWITCH = 'Also save as my food';

test('saves a trimmed label and returns to the screen that opened it', async () => {
  const app = await renderApp({ uses24HourClock: true });

  await addQuickEntry('320', '  Ramen  ');

  expect(listEntryLabels()).toEqual(['Ramen, 320 mg, 14:30']);
  expect(app.playHaptic).toHaveBeenCalledTimes(1);
});

test('an error is announced, and is cleared when the field changes', async () => {
  await renderApp({ url: '/quick-add' });

  await pressButton('Save');
  expect(listAnnouncements()).toContain('Enter a whole number from 0 to 20,000');
  await enterText('Sodium in mg', '5');

  expect(screen.queryByRole('alert')).toBeNull();
});

test('a second refusal with the same error is announced again', async () => {
  await renderApp({ url: '/quick-add' });

  await pressButton('Save');
  await pressButton('Save');

  expect(listAnnouncements()).toEqual(Array(2).fill('Enter a whole number from 0 to 20,000'));
});

test('switching the unit keeps the typed text and explains sodium chloride', async () => {
  await renderApp({ url: '/quick-add' });
  await enterText('Sodium in mg', '40');

  await selectOption('g salt');

  expect(getField('Salt in grams')).toHaveDisplayValue('40');
  expect(screen.getByText(/^Equal to 16,000 mg sodium. Sodium chloride is salt/)).toBeOnTheScreen();
});

test('a salt value that could be a value in mg is refused with that reason', async () => {
  await renderApp({ url: '/quick-add' });
  await selectOption('g salt');

  await enterText('Salt in grams', '1,500');
  await pressButton('Save');

  expect(getAlert()).toHaveTextContent(/1,500 could be a figure in mg/);
});

test('saving as a food requires a name and a serving', async () => {
  const app = await renderApp({ url: '/quick-add' });
  await enterText('Sodium in mg', '800');

  await toggleSwitch(SAVE_FOOD_SWITCH);
  await pressButton('Save');

  expect(screen.getByText('Enter a name')).toBeOnTheScreen();
  expect(screen.getByText(/^Enter a serving/)).toBeOnTheScreen();
  expect(await app.repository.countEntries()).toBe(0);
});

test('turning the switch off again saves the entry and no food', async () => {
  const app = await renderApp({ url: '/quick-add' });
  await toggleSwitch(SAVE_FOOD_SWITCH);
  await fillFields({ 'Sodium in mg': '800', Name: 'Soup X', Serving: '1 bowl' });

  await toggleSwitch(SAVE_FOOD_SWITCH);
  await submitSheet();

  expect(listEntryLabels()).toEqual(['Soup X, 800 mg, 2:30 PM']);
  expect(await app.repository.listUserFoods()).toEqual([]);
});

describe('closing with typed text', () => {
  async function closeWithText() {
    const app = await renderApp({ url: '/quick-add' });
    await enterText('Sodium in mg', '320');
    await pressButton('Close');
    return app;
  }

  test('keeps the text on "Keep editing"', async () => {
    await closeWithText();

    await submitSheet('Keep editing');

    expect(getField('Sodium in mg')).toHaveDisplayValue('320');
  });

  test('saves nothing on "Discard"', async () => {
    await closeWithText();

    await submitSheet('Discard');

    expect(getHeading('Nothing logged today')).toBeOnTheScreen();
  });
});

test('the sheet cannot be closed while its write is pending', async () => {
  const app = await renderApp({ url: '/quick-add' });
  app.faults.delay(/^applyChange/, 1000);
  await enterText('Sodium in mg', '320');
  await pressButton('Save');

  await submitSheet('Close');

  expect(getButton('Save')).toBeDisabled();
  expect(queryButton('Discard')).toBeNull();
});

describe('amounts', () => {
  test.each(['1,500', ' 1500 '])('"%s" in the mg field is 1,500 mg', async (text) => {
    await renderApp();

    await addQuickEntry(text);

    expect(listEntryLabels()).toEqual(['Quick add, 1,500 mg, 2:30 PM']);
  });

  test.each(['1,5', '1.5', '<5', 'trace', ''])('"%s" in the mg field is refused', async (text) => {
    const app = await renderApp({ url: '/quick-add' });

    await enterText('Sodium in mg', text);
    await pressButton('Save');

    expect(getAlert()).toHaveTextContent(/Enter a whole number/);
    expect(await app.repository.countEntries()).toBe(0);
  });

  test.each(['1.2', '1,2'])('"%s" in the salt field is shown and saved as 480 mg', async (text) => {
    await renderApp({ url: '/quick-add' });

    await selectOption('g salt');
    await enterText('Salt in grams', text);
    expect(screen.getByText(/^Equal to 480 mg sodium/)).toBeOnTheScreen();
    await submitSheet();

    expect(listEntryLabels()).toEqual(['Quick add, 480 mg, 2:30 PM']);
  });
});
