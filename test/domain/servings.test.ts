import { findClosestServing, listServings } from '@/domain/servings';

const FOOD = {
  servingText: '3 oz (85 g)',
  servingGrams: 85,
  alternateServings: [
    { servingText: '1 oz (28 g)', servingGrams: 28 },
    { servingText: '1 steak (170 g)', servingGrams: 170 },
  ],
};

test('the preferred serving is listed first, then the default one', () => {
  expect(listServings(FOOD, '1 steak (170 g)').map(({ servingGrams }) => servingGrams)).toEqual([
    170, 85, 28,
  ]);
});

test('a preferred serving that the food lacks leaves the default one first', () => {
  expect(listServings(FOOD, '1 cup (240 g)')[0].servingGrams).toBe(85);
});

test('the closest serving is chosen by weight, not by default', () => {
  expect(findClosestServing(FOOD, 160).servingText).toBe('1 steak (170 g)');
});
