import { splitSearchText } from '@/domain/amounts/typedAmount';
import { getImpliedForm, loadFoodCatalog, queryFoodCatalog } from '@/services/foodSearch';

import { createQuery } from '../../../bench/search/searchCases';

function findFirstFood(text, isIngredient) {
  const searchText = splitSearchText(text);
  const query = {
    ...createQuery(searchText.foodText),
    isImpliedForm: getImpliedForm(searchText, isIngredient),
  };
  return queryFoodCatalog(loadFoodCatalog(), query).bundledMatches[0].food;
}

test.each(['1 lb ground beef', '500 g chicken breast', '1 lb pork chops'])(
  'the ingredient "%s" is raw and unsalted',
  (text) => {
    const { name, sodiumMgPer100g } = findFirstFood(text, true);
    expect(name).toMatch(/, raw$/);
    expect(sodiumMgPer100g).toBeLessThan(120);
  },
);

test.each([
  ['6 oz ground beef', false],
  ['200 g cooked chicken breast', true],
  ['2 cups chicken', true],
  ['1 lb beef', true],
  ['5 oz albacore tuna', true],
  ['8 oz ham', true],
  ['250 g milk', true],
])('"%s" with isIngredient=%s is not raw', (text, isIngredient) => {
  expect(findFirstFood(text, isIngredient).name).not.toMatch(/, raw\b/);
});

test('a can of beans is canned', () => {
  expect(findFirstFood('1 can kidney beans', false).name).toContain('canned');
});
