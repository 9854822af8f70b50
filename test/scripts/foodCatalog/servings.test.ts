import { listServings } from '../../../scripts/foodCatalog/servings';
import { buildRecord } from './usdaFixture';

function listServingTexts(portions) {
  return listServings(buildRecord({ portions })).map(({ servingText }) => servingText);
}

test.each([
  ['a guideline amount', { 'Guideline amount per fl oz of beverage': 2.5 }],
  ['a weight of 0 g', { '1 cup': 0 }],
  ['an amount of 0', { '0 cup': 100 }],
  ['a serving above 20,000 mg', { '1 barrel': 10_001 }],
])('drops %s', (_, portions) => {
  expect(listServingTexts(portions)).toEqual([]);
});

test('keeps a serving of exactly 20,000 mg', () => {
  expect(listServingTexts({ '1 barrel': 10_000 })).toEqual(['1 barrel (10,000 g)']);
});

test('keeps the unspecified quantity as the typical amount', () => {
  expect(listServingTexts({ '1 nugget': 16, 'Quantity not specified': 80 })).toEqual([
    '1 nugget (16 g)',
    'Typical amount (80 g)',
  ]);
});

test('drops the typical amount when a named serving has its weight', () => {
  expect(listServingTexts({ '1 slice': 28, 'Quantity not specified': 28 })).toEqual([
    '1 slice (28 g)',
  ]);
});

test('keeps one of two servings that read the same', () => {
  expect(listServingTexts({ '1 cup': 113, '1 cup, NFS': 113 })).toEqual(['1 cup (113 g)']);
});

test('rounds the weight in the text only', () => {
  expect(listServings(buildRecord({ portions: { '1 oz': 28.35 } }))).toEqual([
    { servingText: '1 oz (28 g)', servingGrams: 28.35, sodiumMgPerServing: 57 },
  ]);
});

test('adds the weight to a closing parenthesis', () => {
  expect(listServingTexts({ '1 can (12 fl oz)': 372 })).toEqual(['1 can (12 fl oz, 372 g)']);
});

describe('the typical amount', () => {
  const [JUICE_ID, DIP_ID, CRACKER_ID] = [7002, 8412, 5204];

  test.each([
    ['of a drink gives fluid ounces', JUICE_ID, { '1 fl oz (NFS)': 31 }, 248, '8 fl oz, 248 g'],
    ['ignores the weight with ice', JUICE_ID, { '1 fl oz (with ice)': 23 }, 248, '248 g'],
    ['of a sauce gives spoons', DIP_ID, { '1 tablespoon': 15 }, 5, '1 tsp, 5 g'],
    ['of a sauce gives a part of a cup', DIP_ID, { '1 cup': 260 }, 65, '1/4 cup, 65 g'],
    ['marks a rounded volume', DIP_ID, { '1 cup': 234 }, 32, 'about 2 tbsp, 32 g'],
    ['omits a volume that no measure is near', DIP_ID, { '1 cup': 240 }, 85, '85 g'],
    ['of a solid food gives no volume', CRACKER_ID, { '1 cup': 72 }, 18, '18 g'],
  ])('%s', (_, categoryId, volumePortion, grams, expectedSize) => {
    const portions = { ...volumePortion, 'Quantity not specified': grams };
    const [, typicalServing] = listServings(buildRecord({ categoryId, portions }));
    expect(typicalServing.servingText).toBe(`Typical amount (${expectedSize})`);
  });
});
