import { filterUserFoods } from '@/services/foodSearch';

import { buildUserFood } from '../../support/factories';
import { countRows, searchBundledNames, searchFoods } from './searchHelpers';

function isUserFoodFound(name, text) {
  const results = searchFoods(text, { userFoods: [buildUserFood({ name })] });
  return results.userFoods.length === 1 && results.correctedText === null;
}

test.each([
  ['a curly apostrophe', "Mom's soup", 'mom’s'],
  ['a straight apostrophe', 'Mom’s soup', "mom's"],
  ['no apostrophe', "Mom's soup", 'moms'],
  ['no accent', 'Jalapeño dip', 'jalapeno'],
  ['an accent that the name lacks', 'Jalapeno dip', 'jalapeño'],
  ['a word in parentheses', 'Yogurt (daily breakfast)', 'daily'],
  ['a parenthesis', 'Yogurt (daily breakfast)', '('],
  ['words in another order', 'Lentil soup, Sunday batch', 'sunday lentil'],
  ['a plural', 'Berry pie', 'berries'],
  ['a singular', 'Stewed tomatoes', 'tomato'],
  ['"&" for "and"', 'Rice and beans', 'rice & beans'],
  ['"and" for "&"', 'Rice & beans', 'rice and beans'],
  ['joined words', 'Hot dog', 'hotdog'],
  ['a word in two parts', 'Cornbread', 'corn bread'],
  ['the middle of a word', 'Cheeseburger', 'seburg'],
  ['another way to say no salt', 'Homemade no-salt bread', 'unsalted bread'],
  ['another way to say low sodium', 'Ham, reduced sodium', 'low salt ham'],
  ['low sodium, when it has no salt', 'Unsalted crackers', 'low sodium crackers'],
  ['another script', 'Борщ', 'борщ'],
  ['a letter with a stroke', 'Smør', 'smor'],
  ['the start of a Polish word', 'Łosoś', 'los'],
  ['Arabic without vowel marks', 'عَدَس', 'عدس'],
  ['an emoji', '🍜', '🍜'],
])('finds a food by %s', (_, name, text) => {
  expect(isUserFoodFound(name, text)).toBe(true);
});

test.each([
  ['only one of two words', 'Lentil soup', 'lentil salad'],
  ['"with salt" when it has none', 'Rice without salt', 'rice with salt'],
  ['"unsalted" when it is only reduced', 'Ham, reduced sodium', 'unsalted ham'],
])('does not match a food by %s', (_, name, text) => {
  expect(isUserFoodFound(name, text)).toBe(false);
});

test.each(['(', '2%', '\\', '.*', '[', '\n', 'constructor', '__proto__', 'rice '.repeat(500)])(
  'answers unusual text %# within the row limit',
  (text) => {
    expect(countRows(searchFoods(text))).toBeLessThanOrEqual(100);
  },
);

test('finds the same USDA foods with and without an accent', () => {
  expect(searchBundledNames('jalapeño')).toEqual(searchBundledNames('jalapeno'));
});

describe('filterUserFoods', () => {
  const userFoods = ['Soup with beans', 'Toast', 'Bean'].map((name) => buildUserFood({ name }));

  test('keeps the input order', () => {
    expect(filterUserFoods(userFoods, 'bean')).toEqual([userFoods[0], userFoods[2]]);
  });

  test('returns every food for blank text', () => {
    expect(filterUserFoods(userFoods, '  ')).toEqual(userFoods);
  });

  test('corrects a typing error', () => {
    expect(filterUserFoods(userFoods, 'taost')).toEqual([userFoods[1]]);
  });

  test('does not respell a real word', () => {
    expect(filterUserFoods(userFoods, 'roast')).toEqual([]);
  });

  test('has no row limit', () => {
    const manyFoods = Array.from({ length: 150 }, () => buildUserFood());
    expect(filterUserFoods(manyFoods, 'soup')).toHaveLength(150);
  });
});
