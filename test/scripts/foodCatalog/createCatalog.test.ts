import { createCatalog } from '../../../scripts/foodCatalog/createCatalog';
import { SEASONED_PAIRS } from '../../../scripts/foodCatalog/unsaltedPairs';
import { buildRecord } from './usdaFixture';

const TABLE_SALT_CODE = '2047';

function createFoods(recordOverrides, unsaltedPairs = []) {
  const records = recordOverrides.map((overrides, index) =>
    buildRecord({ fdcId: index + 1, ...overrides }),
  );
  const { foods } = createCatalog(records, unsaltedPairs);
  return foods.sort((first, second) => first.fdcId - second.fdcId);
}

function createNames(recordOverrides, unsaltedPairs) {
  return createFoods(recordOverrides, unsaltedPairs).map(({ name }) => name);
}

describe('selection', () => {
  test.each([
    ['unknown sodium', { sodiumMgPer100g: undefined }],
    ['no usable serving', { portions: { 'Guideline amount per sandwich': 10 } }],
    ['an infant category in Survey', { categoryId: 9402 }],
    ['the baby food category in SR Legacy', { dataset: 'srLegacy', categoryId: 3 }],
  ])('leaves out a food with %s', (_, overrides) => {
    expect(createFoods([overrides])).toEqual([]);
  });

  test('keeps a food with 0 mg', () => {
    expect(createFoods([{ sodiumMgPer100g: 0 }])).toMatchObject([{ sodiumMgPerServing: 0 }]);
  });

  test('refuses a USDA category that has no everyday category', () => {
    expect(() => createFoods([{ dataset: 'srLegacy', categoryId: 26 }])).toThrow(
      'Unknown food_category_id 26',
    );
  });
});

describe('names', () => {
  test('keeps only the Survey record of a shared name with similar sodium', () => {
    const foods = createFoods([{}, { dataset: 'srLegacy', sodiumMgPer100g: 190 }]);
    expect(foods).toMatchObject([{ fdcId: 1 }]);
  });

  test('keeps both records of a shared name with different sodium, under different names', () => {
    expect(createNames([{}, { dataset: 'srLegacy', sodiumMgPer100g: 19 }])).toEqual([
      'Rice, cooked',
      'Rice, cooked (2018 data)',
    ]);
  });

  test('spells out an unspecified detail where dropping it would repeat a name', () => {
    const descriptions = ['Rice, NS as to fat', 'Rice, NS as to fat type'];
    expect(createNames(descriptions.map((description) => ({ description })))).toEqual([
      'Rice, fat not specified',
      'Rice, fat type not specified',
    ]);
  });
});

describe('added salt', () => {
  test('is set through a nested recipe', () => {
    const [casserole] = createFoods([
      { description: 'Casserole', recipe: ['code-2'] },
      { recipe: [TABLE_SALT_CODE] },
    ]);
    expect(casserole.hasAddedSalt).toBe(true);
  });

  test('is not set for a recipe that lists only itself', () => {
    expect(createFoods([{ recipe: ['code-1'] }])[0].hasAddedSalt).toBeUndefined();
  });
});

describe('unsalted pairs', () => {
  const salted = { recipe: [TABLE_SALT_CODE] };
  const unsalted = { dataset: 'srLegacy', sodiumMgPer100g: 1, description: 'Rice, white' };

  test('link the salted food to the unsalted record', () => {
    expect(createFoods([salted, unsalted], [[1, 2]])[0].unsaltedFdcId).toBe(2);
  });

  test('name an unsalted record of the same name as unsalted', () => {
    const sameNameRecord = { ...unsalted, description: 'Rice, cooked' };
    expect(createNames([salted, sameNameRecord], [[1, 2]])[1]).toBe('Rice, cooked, no salt added');
  });

  test.each([
    ['Rice, white', 'Rice, white, no salt added'],
    ['Rice, white, without salt', 'Rice, white, without salt'],
  ])('name the unsalted record "%s" as "%s"', (description, expectedName) => {
    expect(createNames([salted, { ...unsalted, description }], [[1, 2]])[1]).toBe(expectedName);
  });

  test('accept a seasoned record whose recipe has no table salt', () => {
    const [[fdcId]] = SEASONED_PAIRS;
    expect(() => createFoods([{ fdcId }, unsalted], [[fdcId, 2]])).not.toThrow();
  });

  test('default the unsalted record to the serving nearest the salted one', () => {
    const portions = { '1 cup, packed': 220, '1 cup, loose': 110 };
    const foods = createFoods([salted, { ...unsalted, portions }], [[1, 2]]);
    expect(foods[1].servingText).toBe('1 cup, loose (110 g)');
  });

  test.each([
    ['is not in the catalog', { sodiumMgPer100g: undefined }, 'must be in the catalog'],
    ['is cooked with salt', { description: 'Rice, with salt' }, 'salted or uncooked'],
    ['is raw', { description: 'Rice, raw' }, 'salted or uncooked'],
    ['is in another category', { categoryId: 11 }, 'different categories'],
    ['is another food', { description: 'Barley, cooked' }, 'name different foods'],
    ['has too much sodium', { sodiumMgPer100g: 150 }, 'must have under 135 mg'],
  ])('are refused when the unsalted record %s', (_, overrides, expectedMessage) => {
    const records = [salted, { ...unsalted, ...overrides }];
    expect(() => createFoods(records, [[1, 2]])).toThrow(expectedMessage);
  });

  test('are refused when the salted recipe has no table salt', () => {
    expect(() => createFoods([{}, unsalted], [[1, 2]])).toThrow('lists no table salt');
  });

  test('are refused when a salted food is listed twice', () => {
    const pair = [1, 2];
    expect(() => createFoods([salted, unsalted], [pair, pair])).toThrow('listed twice');
  });
});
