import * as v from 'valibot';

import { createServingDraft } from '@/domain/amounts/amountInput';
import { copyDraftToFood, toFoodFormValues } from '@/domain/foodForm';
import { foodFormSchema } from '@/hooks/forms/useFoodForm';
import { listFoodForms, loadFoodCatalog } from '@/services/foodSearch';

import { buildUserFood } from '../support/factories';

const parseChanges = (changes) =>
  v.safeParse(foodFormSchema, { ...toFoodFormValues(buildUserFood(), 'mgSodium'), ...changes });

describe('a copy of a bundled food', () => {
  const drafts = loadFoodCatalog()
    .foods.flatMap(listFoodForms)
    .flatMap((food) => food.servings.map((serving) => createServingDraft(food, serving, 1)));

  test('is accepted by the form, for every serving', () => {
    expect(drafts.length).toBeGreaterThan(12_000);
    expect(
      drafts
        .map(copyDraftToFood)
        .filter((copy) => !v.is(foodFormSchema, toFoodFormValues(copy, 'mgSodium'))),
    ).toEqual([]);
  });

  test('keeps the quantity and the weight of a shortened serving', () => {
    const texts = drafts
      .filter((draft) => draft.servingTextSnapshot.length > 40)
      .map((draft) => copyDraftToFood(draft).servingText);
    expect(texts.filter((text) => !/^[^…]{3}.*\d g\)$/.test(text))).toEqual([]);
  });

  test('keeps the salt claim of a shortened name', () => {
    const CLAIM_PATTERN = /no salt added|without salt|unsalted|low sodium|(reduced|less) sodium/;
    const names = drafts
      .filter((draft) => CLAIM_PATTERN.test(draft.nameSnapshot))
      .map((draft) => copyDraftToFood(draft).name);
    expect(names.filter((name) => !CLAIM_PATTERN.test(name))).toEqual([]);
  });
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
