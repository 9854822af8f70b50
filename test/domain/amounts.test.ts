import * as fc from 'fast-check';

import { calculateAmountMg, formatAmount, parseAmount } from '@/domain/amounts/amount';
import { createUserFoodRepeat, parseAmountInput } from '@/domain/amounts/amountInput';
import { createUnit, findUnit, getUnitMeasure, listUnits } from '@/domain/amounts/derivedUnits';
import { listEntryForms } from '@/domain/amounts/entryForms';
import { toLoggableBundledFood, toLoggableUserFood } from '@/domain/amounts/loggableFood';
import { findBundledFood, listFoodForms, loadFoodCatalog } from '@/services/foodSearch';

import { buildUserFoodEntry } from '../support/diaryFixtures';
import { buildUserFood } from '../support/factories';
import { assertProperty } from '../support/propertyTesting';

const { foods } = loadFoodCatalog();
const getServings = (fdcId) =>
  toLoggableBundledFood(findBundledFood(loadFoodCatalog(), fdcId)).servings;
const listMeasures = (servings) => listUnits(servings).map(getUnitMeasure).filter(Boolean);
const foodArbitrary = fc.nat(foods.length - 1).map((index) => foods[index]);

test.each([
  [173468, '1 tsp (6 g)', '1/4', '¼ tsp (1.5 g)', 581],
  [2707598, '1 medium slice (28 g)', '3', '3 × medium slice (84 g)', 378],
  [2707598, '1 g', '250', '250 g', 1125],
  [2707598, '1 oz (28.3 g)', '16', '16 oz (454 g)', 2041],
  [2705386, '1 cup (244 g)', '8', '8 cups (1,952 g)', 761],
])(
  'food %d in "%s" × %s is "%s", %d mg',
  (fdcId, unitText, quantityText, servingTextSnapshot, baseMg) => {
    expect(parseAmount(quantityText, findUnit(getServings(fdcId), unitText)).serving).toMatchObject(
      { servingTextSnapshot, baseMg, multiplier: 1 },
    );
  },
);

test.each([
  ['1 bowl', 1.5, '1½ × bowl'],
  ['½ cup', 3, '1½ cups'],
  ['2 tablets', 2, '2 × 2 tablets'],
  ['1 ½ cups', 3, '4½ cups'],
  ['8 oz glass', 3, '3 × 8 oz glass'],
  ['250 ml', 2, '500 ml'],
  ['1 can (12 fl oz, 360 g)', 2, '2 × can (12 fl oz each, 720 g)'],
  ['100 g or ml', 2.05, '205 g or ml'],
])('"%s" × %d reads "%s"', (text, quantity, expectedText) => {
  expect(formatAmount({ quantity, unit: createUnit(text, 100) })).toBe(expectedText);
});

test('a result above 20,000 mg is refused with that result', () => {
  expect(parseAmount('9', findUnit(getServings(173468), '1 tsp (6 g)')).message).toMatch(
    /20,929 mg.*up to 20,000 mg/,
  );
});

test('an exact half rounds up, also where its binary form is lower', () => {
  expect(calculateAmountMg({ quantity: 2.05, unit: { sodiumMg: 10 } })).toBe(21);
});

describe('derived units', () => {
  test.each([
    ['1 slice (28 g)', ['g', 'oz']],
    ['1 cup, dry, as prepared (480 g)', ['g', 'oz']],
    ['1 bowl', []],
    ['1 cup', ['cup', 'tsp', 'tbsp', 'fl oz', 'ml']],
    ['1 bottle (500 ml)', ['tsp', 'tbsp', 'cup', 'fl oz', 'ml']],
    ['1 can (12 fl oz, 360 g)', ['g', 'oz', 'tsp', 'tbsp', 'cup', 'fl oz', 'ml']],
  ])('of "%s" are %j', (text, measures) => {
    expect(listMeasures([createUnit(text, 100)])).toEqual(measures);
  });

  test.each([
    ['2 glasses', '1 glass'],
    ['5 leaves', '1 leaf'],
    ['3 anchovies', '1 anchovy'],
    ['3 cookies', '1 cookie'],
  ])('of "%s" include "%s"', (text, expectedText) => {
    expect(listUnits([createUnit(text, 90)])[1].text).toBe(expectedText);
  });

  test("keep a food's ml apart from its weight", () => {
    const { servings } = toLoggableUserFood(
      buildUserFood({ servingText: '1 can (330 ml)', sodiumMgPerServing: 500, servingGrams: 350 }),
    );
    expect(parseAmount('330', findUnit(servings, '1 ml')).serving).toMatchObject({
      baseMg: 500,
      servingTextSnapshot: '330 ml',
    });
    expect(parseAmount('350', findUnit(servings, '1 g')).serving.baseMg).toBe(500);
  });

  test('include one piece of a serving of several', () => {
    expect(listUnits([createUnit('2 slices (57 g)', 180)])[1]).toEqual({
      text: '1 slice (28.5 g)',
      sodiumMg: 90,
      size: 28.5,
    });
  });

  test("round once, from USDA's mg per 100 g", () => {
    assertProperty(
      { food: foodArbitrary, quantity: fc.integer({ min: 1, max: 500 }) },
      ({ food, quantity }) => {
        for (const unit of listUnits(toLoggableBundledFood(food).servings)) {
          const exactMg = (food.sodiumMgPer100g * unit.size * quantity) / 100;
          expect(Math.abs(calculateAmountMg({ quantity, unit }) - exactMg)).toBeLessThanOrEqual(
            0.5 + 1e-6,
          );
        }
      },
    );
  });

  test('keep the ratio of 3 tsp to 1 tbsp within 15%, where both are derived', () => {
    assertProperty({ food: foodArbitrary }, ({ food }) => {
      const { servings } = toLoggableBundledFood(food);
      const derivedUnits = listUnits(servings).slice(servings.length);
      const [tsp, tbsp] = ['tsp', 'tbsp'].map((measure) =>
        derivedUnits.find((unit) => getUnitMeasure(unit) === measure),
      );
      fc.pre(tsp !== undefined && tbsp !== undefined);
      expect(Math.abs(tbsp.size / tsp.size / 3 - 1)).toBeLessThan(0.15);
    });
  });
});

test('one of every published serving has the mg that the catalog lists', () => {
  const mismatches = foods.filter((food) => {
    const listedMg = [food, ...food.alternateServings].map((serving) => serving.sodiumMgPerServing);
    return toLoggableBundledFood(food).servings.some(
      (unit, index) => calculateAmountMg({ quantity: 1, unit }) !== listedMg[index],
    );
  });

  expect(mismatches.map(({ name }) => name)).toEqual([]);
});

describe('the salt switch', () => {
  const pairs = foods.map(listFoodForms).filter((forms) => forms.length === 2);
  const listPortions = ({ servings }) =>
    listUnits(servings).map(({ text, size }) => ({ text, size }));

  test('keeps every unit and weight, both ways, for every pair', () => {
    expect(pairs.length).toBeGreaterThan(185);
    for (const [food, otherFood] of pairs)
      expect(listPortions(otherFood)).toEqual(listPortions(food));
  });

  test('and back restores an edited entry', () => {
    const forms = fc.constantFrom(...pairs);
    assertProperty({ forms, grams: fc.integer({ min: 1, max: 900 }) }, ({ forms, grams }) => {
      const input = {
        foodId: forms[0].id,
        unitText: '1 g',
        quantityText: String(grams),
        multiplier: 1,
      };
      const { draft } = parseAmountInput(forms, input);
      const switched = parseAmountInput(listEntryForms(draft, forms), {
        ...input,
        foodId: forms[1].id,
      }).draft;

      const restored = parseAmountInput(listEntryForms(switched, forms), input).draft;

      expect(restored).toMatchObject({
        foodRef: draft.foodRef,
        nameSnapshot: draft.nameSnapshot,
        baseMg: draft.baseMg,
        servingTextSnapshot: `${grams} g`,
      });
    });
  });
});

test('an amount is repeated after its food has gained a weight', () => {
  const food = buildUserFood({ servingText: '1 slice', sodiumMgPerServing: 200 });
  const entry = buildUserFoodEntry(food, parseAmount('3', createUnit('1 slice', 200)).serving);

  expect(createUserFoodRepeat({ ...food, servingGrams: 30 }, entry)).toMatchObject({
    baseMg: 600,
    servingTextSnapshot: '3 × slice (90 g)',
  });
});

test.each(['12 oz mug', '100 g bar', '8 oz cup', '1 lb 4 oz'])(
  'two of "%s" keep that text whole',
  (text) => {
    expect(formatAmount({ quantity: 2, unit: createUnit(text, 100) })).toBe(`2 × ${text}`);
  },
);

test('a sum of two volumes gives no other volume', () => {
  expect(listMeasures([createUnit('1 tbsp + 1 tsp', 100)])).toEqual([]);
});

test.each([
  ['1 dash (0,125 g)', 0.125],
  ['1 pot (1,250 g)', 1250],
  ['1 BAR (40 G)', 40],
])('"%s" has the size %d', (text, size) => {
  expect(createUnit(text, 100).size).toBe(size);
});
