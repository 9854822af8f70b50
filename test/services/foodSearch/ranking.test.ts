import heldOutQueries from '../../../bench/search/heldOutQueries.json';
import queries from '../../../bench/search/queries.json';
import { buildUserFood } from '../../support/factories';
import { searchBundledNames, searchFoods } from './searchHelpers';

function calculateHitShare(cases, rowCount) {
  const hits = cases.filter(({ query, expectedFdcIds }) =>
    searchFoods(query)
      .bundledMatches.slice(0, rowCount)
      .some(({ food }) => expectedFdcIds.includes(food.fdcId)),
  );
  return hits.length / cases.length;
}

test.each([
  ['words in any order', 'white bread', 'Bread, white'],
  ['the food itself over a dish that contains it', 'pepperoni', 'Pepperoni'],
  ['the head noun over a modifier', 'ham', 'Ham'],
  ['a whole word over a prefix', 'lemon', 'Lemon, raw'],
  ['the most reported food for a prefix', 'bana', 'Banana, raw'],
  ['a finished word over a prefix of a common food', 'pot roast', 'Beef, pot roast'],
  ['a percentage as typed', '2% milk', 'Milk, reduced fat (2%)'],
  ['a brand', 'doritos', 'Tortilla chips, nacho cheese flavor (Doritos)'],
  ['table salt over salted foods', 'salt', 'Salt, table'],
  ['the reduced-sodium form', 'low salt soy sauce', 'Soy sauce, reduced sodium'],
  ['the sodium claim as typed', 'low sodium broth', 'Soup, chicken broth, low sodium, canned'],
  ['a brand that equals the whole text', 'v8', 'Tomato and vegetable juice, 100%'],
  ['the food that USDA names differently', 'spaghetti', 'Pasta, cooked'],
  ['a name over its reworded form', 'spaghetti sauce', 'Spaghetti sauce'],
])('ranks first %s', (_, text, expectedName) => {
  expect(searchBundledNames(text)[0]).toBe(expectedName);
});

test('ranks a food that the user logs above a more common one', () => {
  const { food } = searchFoods('milk').bundledMatches.find(
    (match) => match.food.name === 'Milk, fat free (skim)',
  );
  const logCountByFoodId = new Map([[food.id, 3]]);
  expect(searchBundledNames('milk', { logCountByFoodId })[0]).toBe(food.name);
});

test.each(['french fries', 'scrambled eggs'])(
  'lists one general record in the first rows for "%s"',
  (text) => {
    const names = searchBundledNames(text).slice(0, 3);
    expect(names.filter((name) => name.endsWith('not specified'))).toHaveLength(1);
  },
);

describe('a plain staple', () => {
  const staples = [
    ...['rice', 'pasta', 'spaghetti', 'oatmeal', 'grits', 'broccoli', 'peas', 'black beans'],
    ...['baked potato', 'sweet potato', 'chicken', 'chicken breast', 'grilled chicken'],
    ...['steak', 'pork chop', 'salmon', 'wild rice', 'roast chicken'],
  ];
  const findFirstFood = (text, overrides) => searchFoods(text, overrides).bundledMatches[0].food;

  test.each(staples)('"%s" leads with a food that has an unsalted record', (text) => {
    expect(findFirstFood(text).unsaltedFdcId).toBeDefined();
  });
});

test('does not list a logged food that the text does not match', () => {
  const logCountByFoodId = new Map([['b-2707598', 50]]);
  expect(searchBundledNames('milk', { logCountByFoodId })).not.toContain('Bread, white');
});

test('does not raise a logged food that only mentions the text', () => {
  const { food } = searchFoods('italian dressing').bundledMatches[0];
  const logCountByFoodId = new Map([[food.id, 60]]);
  expect(searchBundledNames('cheese', { logCountByFoodId }).slice(0, 10)).not.toContain(food.name);
});

test('ranks the closer of two user foods first', () => {
  const userFoods = ['Soup X with dumplings', 'Soup X'].map((name) => buildUserFood({ name }));
  expect(searchFoods('soup x', { userFoods }).userFoods[0].name).toBe('Soup X');
});

test.each([
  ['the reference queries', queries, 0.92, 0.98],
  ['the held-out queries', heldOutQueries, 0.88, 0.96],
])('meets the relevance targets on %s', (_, cases, minTop1, minTop5) => {
  expect(calculateHitShare(cases, 1)).toBeGreaterThanOrEqual(minTop1);
  expect(calculateHitShare(cases, 5)).toBeGreaterThanOrEqual(minTop5);
});
