import { screen } from '@testing-library/react-native';

import { buildUserFood } from '../support/factories';
import { renderApp } from '../support/renderApp';
import { getField, listFoodLabels } from '../support/screenQueries';
import { deleteRow, enterText, fillFields, pressButton } from '../support/userActions';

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

test('a food that is saved while My Foods is filtered is listed first', async () => {
  await renderApp({ url: '/my-foods', userFoods: [buildUserFood()] });
  await enterText('Search my foods', 'soup');
  await pressButton('New food');
  await fillFields({ Name: 'Tofu', Serving: '1 block', 'Sodium in mg': '20' });

  await pressButton('Save');

  expect(screen.getByText('Saved to My Foods · Tofu')).toBeOnTheScreen();
  expect(listFoodLabels()[0]).toBe('Tofu, 1 block, 20 mg');
});
