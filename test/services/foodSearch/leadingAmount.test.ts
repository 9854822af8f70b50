import { buildUserFood } from '../../support/factories';
import { searchBundledNames, searchFoods } from './searchHelpers';

test.each([
  ['2 eggs', 'eggs'],
  ['two large eggs', 'eggs'],
  ['1/4 tsp salt', 'salt'],
  ['1 1/2 cups rice', 'rice'],
  ['half a banana', 'banana'],
  ['slice of bread', 'bread'],
  ['a cup of coffee', 'coffee'],
  ['8 oz steak', 'steak'],
  ['100g chicken', 'chicken'],
  ['a glass of oj', 'oj'],
  ['1 cup 2% milk', '2% milk'],
])('"%s" leads with the same food as "%s", with no correction', (text, foodText) => {
  const { bundledMatches, correctedText } = searchFoods(text);
  expect([bundledMatches[0], correctedText]).toEqual([
    searchFoods(foodText).bundledMatches[0],
    null,
  ]);
});

test.each([
  ['2% milk', /2%/],
  ['7 up', /7-Up/],
  ['3 musketeers', /musketeers/i],
  ['half and half', /half and half/],
  ['pound cake', /Cake, pound/],
  ['cup of noodles', /ramen/],
])('"%s" is read as a name', (text, expectedPattern) => {
  const [{ food, matchedSynonym }] = searchFoods(text).bundledMatches;
  expect(`${food.name} ${matchedSynonym}`).toMatch(expectedPattern);
});

test('a unit with no count and no "of" stays in the query', () => {
  expect(searchBundledNames('strip steak')).not.toContain('Steak');
});

test('a user food is found after an amount', () => {
  const userFoods = [buildUserFood({ name: 'Lentil soup' })];
  expect(searchFoods('2 bowls of lentil soup', { userFoods }).userFoods).toEqual(userFoods);
});
