import { fireEvent, screen } from '@testing-library/react-native';

import { buildRecipeFood, SOUP_INGREDIENTS } from '../support/factories';
import { renderApp } from '../support/renderApp';
import { getAlert, getButton, listButtons } from '../support/screenQueries';
import {
  advanceTime,
  enterText,
  fillFields,
  openSearchResult,
  pressButton,
  submitSheet,
} from '../support/userActions';

const SOUP = buildRecipeFood({ id: 'soup' });
const renderSoupEditor = (food = SOUP, options = {}) =>
  renderApp({ url: '/food/soup', userFoods: [food], ...options });
const getSavedFood = async ({ repository }, name = 'Chicken soup') =>
  (await repository.listUserFoods()).find((food) => food.name === name);

async function addSearchRow(text) {
  await enterText('Search foods', text);
  await advanceTime(500);
  await fireEvent.press(listButtons(/^Add [\d,]+ mg: /)[0]);
}

test('a soup that is built from Search is 293 mg a serving, and logs nothing', async () => {
  const app = await renderApp({ url: '/recipe/new' });
  await fillFields({ Name: 'Chicken soup', Servings: '6' });
  await pressButton('Add ingredient');
  for (const text of [
    '1/4 tsp salt',
    '8 cups low sodium chicken broth canned',
    '3 raw carrots',
    '2 stalks raw celery',
  ])
    await addSearchRow(text);
  await pressButton('Label');
  await fillFields({ 'Sodium in mg': '390', 'Label (optional)': 'Chicken' });
  await submitSheet();
  await pressButton('Done');
  expect(screen.getByText('1,760 mg in the whole recipe')).toBeOnTheScreen();

  await pressButton('Save recipe');

  expect(await getSavedFood(app)).toMatchObject({ sodiumMgPerServing: 293 });
  expect(await app.repository.countEntries()).toBe(0);
});

test('a paired staple opens without salt in a recipe', async () => {
  await renderApp({ url: '/recipe/new' });
  await pressButton('Add ingredient');
  await openSearchResult('white rice', /^Rice, white/);
  await submitSheet(/^1 serving/);
  await pressButton('Done');

  expect(getButton(/^Rice, white.*no salt added/)).toBeOnTheScreen();
});

test('a changed quantity changes the total at once', async () => {
  await renderSoupEditor();
  await pressButton(/^Salt, table/);

  await enterText('Amount', '1/2');

  expect(screen.getByText('2,341 mg in the whole recipe')).toBeOnTheScreen();
});

test('a removed ingredient is not saved', async () => {
  const app = await renderSoupEditor();
  await pressButton(/^Salt, table/);
  await pressButton('Remove ingredient');

  await pressButton('Save recipe');

  expect(await getSavedFood(app)).toMatchObject({ sodiumMgPerServing: 196 });
});

test.each([
  [
    '101 servings',
    () => enterText('Servings', '101'),
    'Enter a whole number of servings from 1 to 100',
  ],
  [
    'no servings',
    () => enterText('Servings', '0'),
    'Enter a whole number of servings from 1 to 100',
  ],
  [
    'a non-numeric amount',
    () => pressButton(/^Salt/).then(() => enterText('Amount', 'x')),
    'Check the amount of Salt, table',
  ],
  [
    'over 20,000 mg a serving',
    () => pressButton(/^Salt/).then(() => enterText('Amount', '60')),
    'That is 23,451 mg a serving. A serving can hold up to 20,000 mg',
  ],
])('a recipe with %s is refused', async (_name, edit, message) => {
  const app = await renderSoupEditor();
  await edit();

  await pressButton('Save recipe');

  expect(screen.getByText(message)).toBeOnTheScreen();
  expect(await getSavedFood(app)).toEqual(SOUP);
});

test('a 61st ingredient is refused', async () => {
  await renderSoupEditor(
    buildRecipeFood({ id: 'soup' }, { ingredients: Array(60).fill(SOUP_INGREDIENTS[3]) }),
  );

  await pressButton('Add ingredient');

  expect(getAlert()).toHaveTextContent(/A recipe can have up to 60 ingredients/);
});

test('a cooked weight lets the recipe be logged in grams', async () => {
  const food = buildRecipeFood({ id: 'soup' }, { cookedGrams: 2400 });
  await renderApp({ url: '/search', userFoods: [food] });

  await enterText('Search foods', '300 g chicken soup');

  expect(getButton('Add 220 mg: Chicken soup')).toBeOnTheScreen();
});

test('a duplicate leaves the original as it is', async () => {
  const app = await renderSoupEditor();
  await pressButton('Duplicate recipe');
  await enterText('Servings', '4');

  await pressButton('Save recipe');

  expect(await getSavedFood(app)).toEqual(SOUP);
  expect(await getSavedFood(app, 'Chicken soup (copy)')).toMatchObject({ sodiumMgPerServing: 440 });
});

test('a duplicate takes the unsaved changes', async () => {
  const app = await renderSoupEditor();
  await enterText('Servings', '4');
  await pressButton('Duplicate recipe');

  await pressButton('Save recipe');

  expect(await getSavedFood(app, 'Chicken soup (copy)')).toMatchObject({ sodiumMgPerServing: 440 });
});

test('beans of unstated origin keep their salt as an ingredient', async () => {
  await renderApp({ url: '/search?into=recipe' });

  await enterText('Search foods', 'black beans');

  expect(getButton('Add 401 mg: Black beans')).toBeOnTheScreen();
});

test('an unsalted ingredient does not say that it includes salt', async () => {
  await renderApp({ url: '/search?into=recipe' });

  await enterText('Search foods', 'rice');

  expect(listButtons(/^Rice, .*no salt added/)[0]).not.toHaveTextContent(/includes salt/);
});

test('an ingredient that has no unsalted form says that it includes salt', async () => {
  await renderApp({ url: '/search?into=recipe' });

  await enterText('Search foods', 'scrambled eggs');

  expect(listButtons(/^Egg omelet or scrambled egg/)[0]).toHaveTextContent(/includes salt/);
});

test('leaving with a changed ingredient asks first', async () => {
  await renderSoupEditor();
  await pressButton(/^Salt, table/);
  await pressButton('Remove ingredient');

  await pressButton('Back');

  expect(getButton('Discard')).toBeOnTheScreen();
});

test('"Add your own food" leads to a recipe, which is then logged', async () => {
  const app = await renderApp({ url: '/search' });
  await enterText('Search foods', 'Zzyzx');
  await pressButton(/^No match/);
  await pressButton(/^Make it a recipe/);
  await pressButton('Add ingredient');
  await addSearchRow('1 tsp salt');
  await pressButton('Done');
  await pressButton('Save recipe');

  await submitSheet(/^1 serving/);

  expect(await app.repository.listEntries()).toMatchObject([
    { nameSnapshot: 'Zzyzx', sodiumMg: 581, foodKind: 'recipe' },
  ]);
});
