import { loadFoodCatalog } from '@/services/foodSearch';

import { buildUserFood } from '../../support/factories';
import { countRows, searchBundledNames, searchFoods } from './searchHelpers';

const WHITE_BREAD_ID = 'b-2707598';

const createLogCounts = (foodIds) => new Map(foodIds.map((foodId) => [foodId, 1]));

describe('an empty field', () => {
  const userFood = buildUserFood();
  const diary = {
    userFoods: [userFood],
    logCountByFoodId: createLogCounts([WHITE_BREAD_ID, 'deleted-food', 'b-1', userFood.id]),
  };

  test('lists the recent foods that still exist, in the given order', () => {
    const recentIds = searchFoods('', diary).recentFoods.map(({ id }) => id);
    expect(recentIds).toEqual([WHITE_BREAD_ID, userFood.id]);
  });

  test('lists at most 8 recent foods', () => {
    const foodIds = loadFoodCatalog().foods.map(({ id }) => id);
    const logCountByFoodId = createLogCounts(foodIds.slice(0, 20));
    expect(searchFoods('', { logCountByFoodId }).recentFoods).toHaveLength(8);
  });

  test('does not repeat a recent food in the other lists', () => {
    const { userFoods, bundledMatches } = searchFoods('', diary);
    expect(userFoods).toEqual([]);
    expect(bundledMatches.map(({ food }) => food.id)).not.toContain(WHITE_BREAD_ID);
  });

  test('fills 100 rows in total', () => {
    expect(countRows(searchFoods('', diary))).toBe(100);
  });

  test('lists the most reported foods first', () => {
    const reportCounts = searchFoods('').bundledMatches.map(({ food }) => food.reportCount);
    expect(reportCounts).toEqual([...reportCounts].sort((first, second) => second - first));
  });

  test.each([
    ['text', 'bread', null],
    ['a category', '', 'Bakery'],
  ])('gives way to %s, which hides the recent foods', (_, text, category) => {
    expect(searchFoods(text, { ...diary, category }).recentFoods).toEqual([]);
  });
});

describe('a category', () => {
  test('alone lists its most common foods', () => {
    expect(searchBundledNames('', { category: 'Fruit' })[0]).toBe('Banana, raw');
  });

  test('combines with the text before the row limit applies', () => {
    const { bundledMatches } = searchFoods('c', { category: 'Soups' });
    expect(bundledMatches.map(({ food }) => food.category)).toEqual(Array(100).fill('Soups'));
  });

  test('applies to user foods', () => {
    const userFoods = ['Soups', 'Meals', null].map((category) => buildUserFood({ category }));
    expect(searchFoods('soup', { userFoods, category: 'Soups' }).userFoods).toEqual([userFoods[0]]);
  });
});

test('user foods take rows ahead of USDA foods', () => {
  const userFoods = Array.from({ length: 98 }, () => buildUserFood());
  const results = searchFoods('soup', { userFoods });
  expect([results.userFoods.length, results.bundledMatches.length]).toEqual([98, 2]);
});

describe('the matched synonym', () => {
  test('is the brand through which a food matched', () => {
    expect(searchFoods('oreos').bundledMatches[0]).toMatchObject({
      food: { name: 'Cookie, chocolate sandwich' },
      matchedSynonym: 'Oreo',
    });
  });

  test('is the one that matches most of the text', () => {
    expect(searchFoods('pepsi max').bundledMatches[0].matchedSynonym).toBe('Pepsi Max');
  });

  test('is null when the name matches', () => {
    expect(searchFoods('chocolate sandwich cookie').bundledMatches[0].matchedSynonym).toBeNull();
  });
});

describe('when nothing matches', () => {
  test.each([
    ['a missing letter', 'brocoli', 'broccoli'],
    ['swapped letters', 'ceasar dressing', 'caesar dressing'],
    ['a wrong first letter', 'kabbage', 'cabbage'],
    ['two misspelled words', 'peperoni piza', 'pepperoni pizza'],
    ['a word that starts a rare word', 'soy saue', 'soy sauce'],
  ])('the results correct %s', (_, text, correctedText) => {
    expect(searchFoods(text).correctedText).toBe(correctedText);
    expect(searchBundledNames(text)[0]).toBe(searchBundledNames(correctedText)[0]);
  });

  test('a word of a user food can be the correction', () => {
    const userFoods = [buildUserFood({ name: 'Shakshuka' })];
    expect(searchFoods('shakshouka', { userFoods })).toMatchObject({
      userFoods,
      correctedText: 'shakshuka',
    });
  });

  test('there are no rows for text that is near no word', () => {
    expect(countRows(searchFoods('zzqqxx'))).toBe(0);
  });
});

test('text that matches is not corrected', () => {
  expect(searchFoods('broc').correctedText).toBeNull();
});
