import { abbreviateAmong, splitFoodName } from '@/domain/foodNames';

test.each([
  ['Pickles, dill', 'Pickles, dill', ''],
  [
    'Chicken breast, baked, broiled, or roasted, skin not eaten',
    'Chicken breast',
    'baked, broiled, or roasted, skin not eaten',
  ],
  ['Soup, chicken broth, low sodium, canned', 'Soup, chicken broth', 'low sodium, canned'],
  ['Chicken, baked, broiled, or roasted', 'Chicken', 'baked, broiled, or roasted'],
  ['Snack mix (pretzels, cereal and nuts)', 'Snack mix (pretzels, cereal and nuts)', ''],
])('splits "%s"', (name, title, qualifiers) => {
  expect(splitFoodName(name)).toEqual({ title, qualifiers });
});

test.each([
  [
    ['Chicken breast, roasted, skin eaten', 'Chicken breast, roasted, skin not eaten'],
    ['Chicken… skin eaten', 'Chicken… skin not eaten'],
  ],
  [
    ['Rice, white, cooked', 'Rice, white, cooked, no salt added'],
    ['Rice, white, cooked', 'Rice… no salt added'],
  ],
  [
    ['Homemade chicken soup with rice', 'Tea'],
    ['Homemade chicken soup with rice', 'Tea'],
  ],
])('abbreviates %j to distinct names', (names, expectedNames) => {
  expect(names.map((name) => abbreviateAmong(name, names))).toEqual(expectedNames);
});
