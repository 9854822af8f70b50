import { screen } from '@testing-library/react-native';

import { buildUserFoodEntry } from '../support/diaryFixtures';
import { buildUserFood } from '../support/factories';
import { renderApp } from '../support/renderApp';
import { getButton, getField, getHeading } from '../support/screenQueries';
import {
  advanceTime,
  enterText,
  fillFields,
  pressButton,
  selectOption,
} from '../support/userActions';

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
