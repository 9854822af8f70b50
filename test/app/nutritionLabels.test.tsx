import { screen } from '@testing-library/react-native';

import { renderApp } from '../support/renderApp';
import {
  getAlert,
  getButton,
  getHeading,
  getOption,
  getRingLabel,
  listEntryLabels,
} from '../support/screenQueries';
import {
  enterText,
  fillFields,
  pressButton,
  selectOption,
  submitSheet,
  toggleSwitch,
} from '../support/userActions';

async function fillSaltPer100() {
  await selectOption('g salt');
  await selectOption('100 g or ml');
  await fillFields({ 'Salt in grams': '0.6', 'I had': '205' });
}

test('0.6 g of salt per 100 g and 205 g are shown and saved as 492 mg', async () => {
  await renderApp({ url: '/quick-add' });
  await fillSaltPer100();
  expect(screen.getByLabelText('1.23 g of salt is: 492 mg sodium')).toBeOnTheScreen();

  await submitSheet();

  expect(listEntryLabels()).toEqual(['Quick add, 492 mg, 205 g or ml · 2:30 PM']);
});

test('890 mg a serving and 2.5 servings are 2,225 mg', async () => {
  await renderApp({ url: '/quick-add' });
  await selectOption('1 serving');
  await fillFields({ 'Sodium in mg': '890', 'I had': '2.5' });
  await submitSheet();

  expect(listEntryLabels()).toEqual(['Quick add, 2,225 mg, 2½ × serving · 2:30 PM']);
});

test('a total above 20,000 mg is refused', async () => {
  await renderApp({ url: '/quick-add' });
  await selectOption('1 serving');
  await fillFields({ 'Sodium in mg': '890', 'I had': '205' });
  await pressButton('Save');

  expect(getAlert()).toHaveTextContent(/182,450 mg/);
});

describe('a label per 100 g that is saved as a food', () => {
  async function saveBeans() {
    const app = await renderApp({ url: '/quick-add' });
    await fillSaltPer100();
    await toggleSwitch('Also save as my food');
    await enterText('Name', 'Beans');
    await submitSheet();
    return app;
  }

  test("keeps the label's basis", async () => {
    const app = await saveBeans();
    expect(await app.repository.listUserFoods()).toMatchObject([
      { servingText: '100 g or ml', sodiumMgPerServing: 240 },
    ]);
  });

  test('is logged again at the amount eaten', async () => {
    await saveBeans();
    await pressButton(/^Log again: Beans/);
    expect(getRingLabel()).toBe('984 mg sodium so far, 2.46 g of salt');
  });

  test('has an entry whose amount can be changed without a confirmation', async () => {
    await saveBeans();
    await pressButton(/^Beans, 492 mg/);
    await enterText('I had', '100');
    await pressButton('Save');
    expect(getRingLabel()).toBe('240 mg sodium so far, 0.6 g of salt');
  });
});

test('the Food Editor takes a value per 100 g', async () => {
  await renderApp({ url: '/food/new?name=Beans&next=log' });
  await selectOption('100 g or ml');
  await enterText('Sodium in mg', '240');
  await pressButton('Save');
  await pressButton('Other amount');
  await enterText('Amount', '205');

  expect(getButton('Add 492 mg')).toBeOnTheScreen();
});

test('the unit last used persists after a restart', async () => {
  const { repository } = await renderApp({ url: '/quick-add' });
  await selectOption('g salt');

  await renderApp({ url: '/food/new', repository });

  expect(getOption('g salt')).toBeChecked();
});

test('switching the unit of an empty form needs no discard confirmation', async () => {
  await renderApp({ url: '/quick-add' });
  await selectOption('g salt');
  await submitSheet('Close');

  expect(getHeading('Nothing logged today')).toBeOnTheScreen();
});
