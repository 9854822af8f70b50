import * as v from 'valibot';

import { copyBundledFood, toFoodFormValues } from '@/domain/foodForm';
import { listServings } from '@/domain/servings';
import { parseLabel } from '@/domain/textInput';
import { foodFormSchema } from '@/hooks/forms/useFoodForm';
import { loadFoodCatalog } from '@/services/foodSearch';

import { buildUserFood } from '../support/factories';

const parseChanges = (changes) =>
  v.safeParse(foodFormSchema, { ...toFoodFormValues(buildUserFood()), ...changes });

test('every serving of every bundled food gives a copy that the form accepts', () => {
  const copies = loadFoodCatalog().foods.flatMap((food) =>
    listServings(food, null).map((serving) => copyBundledFood(food, serving)),
  );

  expect(copies.length).toBeGreaterThan(12_000);
  expect(copies.filter((copy) => !v.is(foodFormSchema, toFoodFormValues(copy)))).toEqual([]);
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
  expect(parseChanges({ name: '  Miso\n soup ' }).output.name).toBe('Miso soup');
});

test.each([
  ['name', 80],
  ['servingText', 40],
])('%s takes 1 to %d characters, and an emoji counts as one', (field, maxLength) => {
  const texts = [' ', 'a', '🍜'.repeat(maxLength), 'a'.repeat(maxLength + 1)];

  expect(texts.map((text) => parseChanges({ [field]: text }).success)).toEqual([
    false,
    true,
    true,
    false,
  ]);
});

test('a quick add with a blank label is named "Quick add"', () => {
  expect(parseLabel('  ')).toEqual({ isValid: true, text: 'Quick add' });
});
