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
