import { getInitialAmountInput } from '@/domain/amounts/amountInput';
import { getRowAmount } from '@/domain/amounts/rowAmount';
import { splitSearchText } from '@/domain/amounts/typedAmount';
import { isBundledFood } from '@/domain/food';
import { findBundledFood, listFoodForms, loadFoodCatalog } from '@/services/foodSearch';

import { buildUserFood } from '../support/factories';

test.each([
  ['3 slices white bread', 'white bread', 3, 'slice'],
  ['1/4 tsp salt', 'salt', 0.25, 'tsp'],
  ['1 ½ Cups of rice', 'rice', 1.5, 'cup'],
  ['8 fl oz milk', 'milk', 8, 'fl oz'],
  ['150g yogurt', 'yogurt', 150, 'g'],
  ['yogurt 150 g', 'yogurt', 150, 'g'],
  ['yogurt (150 g)', 'yogurt', 150, 'g'],
  ['bacon, 3 strips', 'bacon', 3, 'strip'],
  ['0,5 l beer', 'beer', 500, 'ml'],
  ['two eggs', 'eggs', 2, null],
  ['2 large eggs', 'eggs', 2, null],
  ['2 x toast', 'toast', 2, null],
  ['toast x2', 'toast', 2, null],
  ['half a banana', 'banana', 0.5, null],
  ['one and a half cups milk', 'milk', 1.5, 'cup'],
  ['slice of cake', 'cake', 1, 'slice'],
  ['2 grapes', 'grapes', 2, null],
  ['2 tbsp half and half', 'half and half', 2, 'tbsp'],
  ['1 cup 2% milk', '2% milk', 1, 'cup'],
  ['7 up 12 oz', '7 up', 12, 'oz'],
  ['٢ eggs', 'eggs', 2, null],
  ['three quarters cup milk', 'milk', 0.75, 'cup'],
  ['two thirds of a cup of rice', 'rice', 2 / 3, 'cup'],
  ['a third cup rice', 'rice', 1 / 3, 'cup'],
  ['two hundred grams rice', 'rice', 200, 'g'],
  ['half a dozen eggs', 'eggs', 6, null],
  ['2 dozen oysters', 'oysters', 24, null],
  ['2 8 oz steaks', 'steaks', 16, 'oz'],
  ['1 steak (8 oz)', 'steak', 8, 'oz'],
  ['1 lb 4 oz beef', 'beef', 20, 'oz'],
  ['1 can beans (400 g)', 'beans', 400, 'g'],
  ['2 slices bread (56 g)', 'bread', 2, 'slice'],
  ['2 slices 5 cheese bread', '5 cheese bread', 2, 'slice'],
  ['2 quarter pounders', 'quarter pounders', 2, null],
  ['2 half and half', 'half and half', 2, null],
  ['33 cl beer', 'beer', 330, 'ml'],
  ['2 dl milk', 'milk', 200, 'ml'],
  ['whole tin of beans', 'beans', 1, 'tin'],
  ['2 whole wheat rolls', 'whole wheat rolls', 2, null],
  ['2 rashers bacon', 'bacon', 2, 'rasher'],
])('"%s" is "%s" at %d %s', (text, foodText, quantity, unitName) => {
  expect(splitSearchText(text)).toMatchObject({ foodText, amount: { quantity, unitName } });
});

test.each([
  '7 up',
  '7up',
  'seven up',
  '2% milk',
  '2 percent milk',
  'half and half',
  'half & half',
  '3 musketeers',
  '6-inch sub',
  'quarter pounder',
  'three bean salad',
  '12 grain bread',
  'pound cake',
  'a1 sauce',
  'apple',
  'angel food cake',
  'v8',
  '1,500 g rice',
])('"%s" is a name', (text) => {
  expect(splitSearchText(text)).toMatchObject({ foodText: text, amount: null });
});

test("the name of a user's food keeps its number", () => {
  expect(
    splitSearchText('2 egg omelette', [buildUserFood({ name: '2 egg omelette' })]).amount,
  ).toBeNull();
});

function getRow(text, food) {
  const forms = listFoodForms(food);
  return getRowAmount(
    forms,
    getInitialAmountInput(forms, undefined, false),
    splitSearchText(text, isBundledFood(food) ? [] : [food]),
  );
}

test.each([
  ['8 fl oz milk', 2705386, '8 fl oz (244 g)'],
  ['12 oz coffee', 2710375, '12 fl oz (360 g)'],
  ['two eggs', 2707154, '2 × egg (100 g)'],
  ['2 large slices bread', 2707598, '2 × large or thick slice (86 g)'],
  ['pinch salt', 173468, '1/16 tsp (0.38 g)'],
  ['large bread', 2707598, '1 large or thick slice (43 g)'],
  ['small milk', 2705386, '1 cup (244 g)'],
  ['1 onion', 2709795, '1 whole (148 g)'],
  ['2 cloves garlic', 2709786, '2 × clove (6 g)'],
  ['10 almonds', 2707489, '10 × nut (12 g)'],
  ['2 servings rice', 2708408, '2 cups, cooked (316 g)'],
])('"%s" of food %d is "%s"', (text, fdcId, servingText) => {
  expect(getRow(text, findBundledFood(loadFoodCatalog(), fdcId)).draft.servingTextSnapshot).toBe(
    servingText,
  );
});

test.each([
  '20 olives',
  '2 cans olives',
  '30 cups olives',
  '1 pint soup',
  '20 kcal soup',
  '2 soup 8 oz',
  '1 tbsp 1 tsp soup',
  'two hundred and fifty grams soup',
])('"%s" leaves a food with only a cup at its default', (text) => {
  expect(getRow(text, buildUserFood({ servingText: '1 cup' }))).toMatchObject({
    isTypedAmountIgnored: true,
    draft: { baseMg: 800 },
  });
});

test.each([
  ['3 soup x', '2 capsules', 1200],
  ['3 capsules soup x', '2 capsules', 1200],
  ['1 biscuit soup x', '2 biscuits', 400],
  ['3 rashers soup x', '2 rashers', 1200],
  ['3 rashers soup x', '1 slice', 2400],
  ['1 tin soup x', 'half can', 1600],
  ['2 slices soup x', '1 piece', 1600],
  ['1 can soup x', 'half can', 1600],
  ['2 soup x', '11 chips', 1600],
])('"%s" of a food with 800 mg in "%s" is %d mg', (text, servingText, baseMg) => {
  expect(getRow(text, buildUserFood({ servingText })).draft.baseMg).toBe(baseMg);
});

test.each([
  ['2 salt tablets', 173468],
  ['2 rice', 2708408],
])('"%s" counts no serving of food %d', (text, fdcId) => {
  expect(getRow(text, findBundledFood(loadFoodCatalog(), fdcId)).isTypedAmountIgnored).toBe(true);
});
