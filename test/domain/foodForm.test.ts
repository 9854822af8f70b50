import { copyBundledFood, parseFoodForm, toFoodFormValues } from '@/domain/foodForm';
import { parseQuickAdd } from '@/domain/quickAddForm';
import { listServings } from '@/domain/servings';
import { loadFoodCatalog } from '@/services/foodSearch';

import { buildUserFood } from '../support/factories';

const parseChanges = (changes) =>
  parseFoodForm({ ...toFoodFormValues(buildUserFood()), ...changes });

test('every serving of every bundled food gives a copy that the form accepts', () => {
  const copies = loadFoodCatalog().foods.flatMap((food) =>
    listServings(food, null).map((serving) => copyBundledFood(food, serving)),
  );

  expect(copies.length).toBeGreaterThan(12_000);
  expect(copies.filter((copy) => !parseFoodForm(toFoodFormValues(copy)).isValid)).toEqual([]);
});

test('every shortened serving still starts with its quantity and ends with its weight', () => {
  const servingTexts = loadFoodCatalog().foods.flatMap((food) =>
    listServings(food, null)
      .filter(({ servingText }) => servingText.length > 40)
      .map((serving) => copyBundledFood(food, serving).servingText),
  );

  expect(servingTexts.filter((text) => !/^[^…]{3}.*\d g\)$/.test(text))).toEqual([]);
});

test('a name is trimmed and its line breaks become spaces', () => {
  expect(parseChanges({ name: '  Miso\n soup ' }).fields.name).toBe('Miso soup');
});

test.each([
  ['name', 80],
  ['servingText', 40],
])('%s takes 1 to %d characters, and an emoji counts as one', (field, maxLength) => {
  const texts = [' ', 'a', '🍜'.repeat(maxLength), 'a'.repeat(maxLength + 1)];

  expect(texts.map((text) => parseChanges({ [field]: text }).isValid)).toEqual([
    false,
    true,
    true,
    false,
  ]);
});

test('a quick add with a blank label is named "Quick add"', () => {
  expect(parseQuickAdd('  ', { unit: 'mgSodium', text: '0' })).toEqual({
    isValid: true,
    name: 'Quick add',
    sodiumMg: 0,
  });
});
