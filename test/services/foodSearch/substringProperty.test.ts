import * as fc from 'fast-check';

import { filterUserFoods, loadFoodCatalog } from '@/services/foodSearch';
import { interpretQuery } from '@/services/foodSearch/interpretQuery';
import { searchCollection } from '@/services/foodSearch/searchCollection';

import { buildUserFood } from '../../support/factories';

const SEED = 20270110;

const foldForSpec = (text) => text.normalize('NFD').replace(/\p{M}/gu, '').toLowerCase();

function generateSubstring(nameArbitrary) {
  return fc
    .tuple(nameArbitrary, fc.nat(), fc.integer({ min: 1, max: 25 }), fc.boolean())
    .map(([name, offset, length, isUpperCase]) => {
      const start = offset % name.length;
      const substring = name.slice(start, start + length);
      return { name, text: isUpperCase ? substring.toUpperCase() : substring };
    });
}

test('every USDA food whose name contains the text matches, before the row limit', () => {
  const catalog = loadFoodCatalog();
  const names = catalog.foods.map(({ name }) => name);
  const foldedNames = names.map(foldForSpec);
  const nameArbitrary = fc.nat(names.length - 1).map((index) => names[index]);

  const property = fc.property(generateSubstring(nameArbitrary), ({ text }) => {
    const query = { text, category: null, logCountByFoodId: new Map() };
    const terms = interpretQuery(text, [catalog.index]);
    const options = { terms, limit: names.length, allowsPartialMatches: true };
    const matches = new Set(searchCollection(catalog, query, options).foods);
    const substring = foldForSpec(text);
    const missedFoods = catalog.foods.filter(
      (food, index) => foldedNames[index].includes(substring) && !matches.has(food),
    );
    expect(missedFoods).toEqual([]);
  });
  fc.assert(property, { seed: SEED, numRuns: 300 });
});

test('a user food matches any part of its name, in any case, with or without accents', () => {
  const characterArbitrary = fc.constantFrom(..."abnosE 12%&()\\-,.'’éÑüÇ");
  const nameArbitrary = fc.string({ unit: characterArbitrary, minLength: 1, maxLength: 30 });

  const property = fc.property(generateSubstring(nameArbitrary), ({ name, text }) => {
    const food = buildUserFood({ name });
    const userFoods = [buildUserFood({ name: 'Crème brûlée' }), food];
    expect(filterUserFoods(userFoods, text)).toContain(food);
    expect(filterUserFoods(userFoods, foldForSpec(text))).toContain(food);
  });
  fc.assert(property, { seed: SEED, numRuns: 1000 });
});
