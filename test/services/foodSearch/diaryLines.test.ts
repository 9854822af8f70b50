import {
  buildSearchSections,
  listFoodForms,
  loadFoodCatalog,
  queryFoodCatalog,
  searchPackagedFoods,
} from '@/services/foodSearch';

import modelLines from '../../../bench/search/modelLines.json';
import { createQuery } from '../../../bench/search/searchCases';
import { createCommittedProductRepository } from '../../support/productDatabase';

const products = createCommittedProductRepository();

async function searchSections(text) {
  const query = createQuery(text);
  const everyday = queryFoodCatalog(loadFoodCatalog(), query);
  const packaged = await searchPackagedFoods(products, query, everyday);
  return buildSearchSections(text, everyday, packaged).map((section) => ({
    ...section,
    firstName: listFoodForms(section.matches[0].food)[0].name,
  }));
}

describe.each([
  [
    'an extra word',
    [
      ['kale salad', /kale salad/i],
      ['coconut shrimp', /coconut shrimp/i],
      ['air fried french fries', /french fries/],
      ['instant ramen', /^Soup, ramen/],
      ['turkey sandwich on rye', /^Turkey sandwich/],
      ['pink salt', /pink salt$/],
    ],
  ],
  [
    'a brand',
    [
      ['gatorade zero', /^Gatorade .*zero/i],
      ['corona', /^Beer/],
      ['(Gatorade) Fierce Grape', /^Gatorade Fierce.*grape/],
      ['mrs dash', /^Mrs. Dash/],
    ],
  ],
  [
    'several foods',
    [
      ['whole wheat toast with butter', /^Bread, whole wheat, toasted/],
      ['caesar salad with chicken', /^Chicken or turkey caesar garden salad/],
      ['pancakes w/ syrup', /^Pancakes/],
    ],
  ],
  [
    'the plain sense',
    [
      ['peppers', /^Peppers/],
      ['M & M', /candy shell|M&M/],
      ['mixed vegetables, green beans, peas, corn, carrots', /^Classic mixed vegetables/],
    ],
  ],
  [
    'a typing error',
    [
      ['ham sanwich', /^Ham sandwich/],
      ['frid egg', /^Egg, whole, fried/],
      ['soy saue', /^Soy sauce$/],
      ['egs', /^Egg/],
      ['sald', /salad/],
    ],
  ],
  [
    'other English',
    [
      ['wholemeal bread', /^Bread, whole wheat$/],
      ['skimmed milk', /^Milk, fat free/],
      ['digestive biscuit', /^Graham crackers|digestive/i],
      ['courgette', /^Summer squash/],
      ['back bacon', /^Canadian bacon/],
      ['cottage pie', /^Shepherd's pie/],
      ['oven chips', /french fries/],
    ],
  ],
])('with %s', (_, cases) => {
  test.each(cases)('"%s" leads with %s', async (text, expectedName) => {
    expect((await searchSections(text))[0].firstName).toMatch(expectedName);
  });
});

test('partial matches name the word that they lack', async () => {
  expect((await searchSections('turkey sandwich on rye'))[0]).toMatchObject({
    title: 'Closest matches',
    note: 'No match for “rye”',
    isApproximate: true,
  });
});

test('respelled matches name the correction', async () => {
  expect((await searchSections('brocoli'))[0]).toMatchObject({
    title: 'Everyday foods',
    note: 'Showing results for “broccoli”',
    isApproximate: true,
  });
});

test('a word that the packaged foods know is not respelled', async () => {
  const notes = (await searchSections('takis')).map(({ note }) => note);
  expect(notes.join()).not.toContain('Showing results');
});

test('a size or a measure is not a missing word', async () => {
  expect((await searchSections('slice of large pizza'))[0].note).toBeUndefined();
});

test.each(['low sodium whiskey', 'low sodium pizza'])(
  '"%s" says that its rows may be the regular food',
  async (text) => {
    expect((await searchSections(text))[0].note).toContain('regular foods, with more sodium');
  },
);

test('meets the relevance target on the model-written lines', async () => {
  let hitCount = 0;
  for (const { query, expectedPattern } of modelLines) {
    const [{ firstName }] = await searchSections(query);
    if (new RegExp(expectedPattern, 'i').test(firstName)) hitCount++;
  }
  expect(hitCount / modelLines.length).toBeGreaterThanOrEqual(0.85);
}, 60_000);

test.each(['raw ground beef', 'raw chicken breast'])(
  '"%s" leads with the unsalted raw meat',
  async (text) => {
    const [{ matches }] = await searchSections(text);
    expect(matches[0].food.name).toMatch(/, raw$/);
    expect(matches[0].food.sodiumMgPer100g).toBeLessThan(100);
  },
);

test('a logged peanut butter does not lead for "butter"', async () => {
  const loggedProducts = await products.searchProducts({
    text: 'skippy creamy peanut butter',
    category: null,
    limit: 1,
  });
  const query = { ...createQuery('butter'), loggedProducts };

  const results = await searchPackagedFoods(
    products,
    query,
    queryFoodCatalog(loadFoodCatalog(), query),
  );

  expect(results).toMatchObject({
    isLeading: false,
    products: expect.arrayContaining(loggedProducts),
  });
});

test('two letters list no packaged foods', async () => {
  expect((await searchSections('br')).map(({ title }) => title)).toEqual(['Everyday foods']);
});

test('a letter and a digit list the packaged foods of that brand', async () => {
  expect((await searchSections('v8')).map(({ title }) => title)).toContain('Packaged foods');
});

test.each([
  ['kosher salt', /kosher/i],
  ['salt substitute', /salt substitute/i],
])(
  '"%s" leads with a product of that name, and not with another food',
  async (text, expectedName) => {
    expect((await searchSections(text))[0].firstName).toMatch(expectedName);
  },
);
