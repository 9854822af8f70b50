import { FOOD_CATEGORIES } from '@/domain/foodCategory';
import { MAX_SERVING_MG } from '@/domain/limits';
import { findBundledFood, loadFoodCatalog } from '@/services/foodSearch';
import { buildSearchIndex } from '@/services/foodSearch/buildSearchIndex';

import { UNSALTED_PAIRS } from '../../scripts/foodCatalog/unsaltedPairs';
import { validateUnsaltedPairs } from '../../scripts/foodCatalog/validateUnsaltedPairs';

const catalog = loadFoodCatalog();
const { foods } = catalog;

const listServings = (food) => [food, ...food.alternateServings];
const findByName = (name) => foods.find((food) => food.name === name);
const listNamesWhere = (predicate) => foods.filter(predicate).map(({ name }) => name);

describe('the catalog', () => {
  test('has at least 12,000 foods', () => {
    expect(foods.length).toBeGreaterThanOrEqual(12_000);
  });

  test.each(['fdcId', 'name'])('repeats no %s', (field) => {
    expect(new Set(foods.map((food) => food[field])).size).toBe(foods.length);
  });

  test('derives each id from the fdcId', () => {
    expect(listNamesWhere(({ id, fdcId }) => id !== `b-${fdcId}`)).toEqual([]);
  });

  test('uses every category and no other', () => {
    expect(new Set(foods.map(({ category }) => category))).toEqual(new Set(FOOD_CATEGORIES));
  });

  test('has no infant food', () => {
    expect(listNamesWhere(({ name }) => /babyfood|infant|toddler|human/i.test(name))).toEqual([]);
  });

  test('has no survey shorthand or stray space in any text', () => {
    const isUnreadable = (text) => /\bNFS\b|\bNS\b|NLEA|^\s|\s$|\s\s|\s,/.test(text);
    const texts = foods.flatMap((food) => [
      food.name,
      ...(food.synonyms ?? []),
      ...listServings(food).map(({ servingText }) => servingText),
    ]);
    expect(texts.filter(isUnreadable)).toEqual([]);
  });

  test('ships the search index that its foods and the ranking signals produce', () => {
    // Comparing as text keeps a failure from printing 90,000 postings. Run npm run build:foods.
    const isCurrent = JSON.stringify(catalog.index) === JSON.stringify(buildSearchIndex(foods));
    expect(isCurrent).toBe(true);
  });
});

describe('servings', () => {
  test('have a weight and a whole mg value that an entry accepts', () => {
    const isInvalid = ({ servingGrams, sodiumMgPerServing: mg }) =>
      !(servingGrams > 0 && Number.isInteger(mg) && mg >= 0 && mg <= MAX_SERVING_MG);
    expect(listNamesWhere((food) => listServings(food).some(isInvalid))).toEqual([]);
  });

  test('round once from sodiumMgPer100g', () => {
    const hasMismatch = (food) =>
      listServings(food).some(
        ({ servingGrams, sodiumMgPerServing }) =>
          sodiumMgPerServing !== Math.round((food.sodiumMgPer100g * servingGrams) / 100),
      );
    expect(listNamesWhere(hasMismatch)).toEqual([]);
  });

  test('have a text that starts with the quantity and ends with the weight', () => {
    const texts = foods.flatMap(listServings).map(({ servingText }) => servingText);
    expect(texts.filter((text) => !/^(\d|Typical amount).*\d g\)$/.test(text))).toEqual([]);
  });

  test('have distinct texts within a food', () => {
    const hasRepeatedText = (food) => {
      const texts = listServings(food).map(({ servingText }) => servingText);
      return new Set(texts).size < texts.length;
    };
    expect(listNamesWhere(hasRepeatedText)).toEqual([]);
  });

  test('default to a cubic inch, a pound or a roast only when there is nothing else', () => {
    const isImpractical = ({ servingText }) =>
      /(cubic|surface) inch|1 lb|^1 roast/.test(servingText);
    const hasBetterServing = (food) =>
      isImpractical(food) && !listServings(food).every(isImpractical);
    expect(listNamesWhere(hasBetterServing)).toEqual([]);
  });

  test.each([
    [2707598, 'Bread, white', '1 medium slice (28 g)', 126],
    [173468, 'Salt, table', '1 dash (0.4 g)', 155],
    [2708408, 'Rice, white, cooked, no added fat', '1 cup, cooked (158 g)', 387],
    [
      168878,
      'Rice, white, long-grain, regular, enriched, cooked, no salt added',
      '1 cup (158 g)',
      2,
    ],
  ])('of %i, %s, default to %s with %i mg', (fdcId, name, servingText, sodiumMgPerServing) => {
    expect(findBundledFood(catalog, fdcId)).toMatchObject({
      name,
      servingText,
      sodiumMgPerServing,
    });
  });

  test.each([
    ['Milk, whole', '1 cup (244 g)'],
    ['Egg omelet or scrambled egg, made with butter', '1 egg (55 g)'],
    ['Cookie, chocolate chip', '1 medium cookie (30 g)'],
    ['Pizza, cheese, from restaurant or fast food, medium crust', '1 piece (119 g)'],
    ['Peanut butter', '1 tbsp (16 g)'],
    ['Chicken nuggets, from fast food', 'Typical amount (80 g)'],
    ['Orange juice, 100%', 'Typical amount (8 fl oz, 248 g)'],
    ['Energy drink, sugar free (Monster)', '1 can or bottle (16 fl oz, 480 g)'],
    ['Hummus, plain', 'Typical amount (1/4 cup, 60 g)'],
    ['Potato, mashed', '1 cup (250 g)'],
    ['Crackers, saltine', 'Typical amount (18 g)'],
  ])('of %s default to %s', (name, expectedText) => {
    expect(findByName(name).servingText).toBe(expectedText);
  });

  test.each([
    ['a finger food', 'Egg roll, with shrimp', '1 egg roll (64 g)'],
    ['a finger food', 'Sushi roll, California', '1 piece (30 g)'],
    ['ramen', 'Soup, ramen noodles, water added', '1 individual container (440 g)'],
    ['a condiment', 'Sauce, tomato chili sauce, bottled, with salt', '1 packet (6 g)'],
    ['a fat', 'Shortening, vegetable, household, composite', '1 tbsp (13 g)'],
    ['a salty ingredient', 'Fish, anchovy', '1 anchovy (4 g)'],
    ['a concentrate', 'Soup, cream of chicken, canned, condensed', '1/2 cup (4 fl oz, 126 g)'],
    ['a dry mix', 'Soup, onion, dry, mix', '1 serving (1 tbsp, 7.5 g)'],
    ['a food of no brand', 'Cookie, oatmeal, with raisins', '1 medium (30 g)'],
    ['salt-preserved fish', 'Fish, cod, Atlantic, dried and salted', '1 oz (28 g)'],
    ['a restaurant dish', 'Restaurant, Chinese, sesame chicken', '1 order (547 g)'],
  ])('of %s, such as %s, default to %s', (_, name, expectedText) => {
    expect(findByName(name).servingText).toBe(expectedText);
  });

  test.each(['Kielbasa, fully cooked, pan-fried', 'Jellyfish, dried, salted'])(
    'default to a quarter of the only, oversized portion of %s',
    (name) => {
      expect(findByName(name)).toMatchObject({
        defaultQuantity: 0.25,
        alternateServings: [],
      });
    },
  );

  test('list other sizes of the default unit first', () => {
    const { alternateServings } = findByName('Bread, white');
    expect(alternateServings.slice(0, 2).map(({ servingText }) => servingText)).toEqual([
      '1 small or thin slice (24 g)',
      '1 large or thick slice (43 g)',
    ]);
  });

  test('list no inch, yield, loaf or pound before a slice or a spoon', () => {
    const lowPriorityUnit = /(cubic|surface) inch|as prepared|^1 (loaf|lb)\b/;
    const isMisordered = ({ alternateServings }) => {
      const texts = alternateServings.map(({ servingText }) => servingText);
      const lowPriorityIndex = texts.findIndex((text) => lowPriorityUnit.test(text));
      const laterTexts = lowPriorityIndex < 0 ? [] : texts.slice(lowPriorityIndex);
      return laterTexts.some((text) => /^1 (slice|tbsp|tsp) \([\d.]+ g\)$/.test(text));
    };
    expect(listNamesWhere(isMisordered)).toEqual([]);
  });
});

describe('foods cooked with salt', () => {
  const pairedFoods = foods.filter(({ unsaltedFdcId }) => unsaltedFdcId);

  test('include at least 40 with an unsalted record', () => {
    expect(pairedFoods.length).toBeGreaterThanOrEqual(40);
  });

  test('carry exactly the pairs of the table', () => {
    const pairs = pairedFoods.map(({ fdcId, unsaltedFdcId }) => [fdcId, unsaltedFdcId]);
    expect(new Map(pairs)).toEqual(new Map(UNSALTED_PAIRS));
  });

  test('pass the validation of the build', () => {
    expect(() => validateUnsaltedPairs(UNSALTED_PAIRS, foods)).not.toThrow();
  });

  test('pair only with records whose name mentions salt', () => {
    const names = pairedFoods.map(
      ({ unsaltedFdcId }) => findBundledFood(catalog, unsaltedFdcId).name,
    );
    expect(names.filter((name) => !/salt/i.test(name))).toEqual([]);
  });

  test('give the unsalted record of rice noodles a distinct name', () => {
    const { unsaltedFdcId } = findByName('Rice noodles, cooked');
    expect(findBundledFood(catalog, unsaltedFdcId).name).toBe(
      'Rice noodles, cooked, no salt added',
    );
  });
});
