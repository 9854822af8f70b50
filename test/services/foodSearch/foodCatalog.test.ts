import { findBundledFood, loadFoodCatalog } from '@/services/foodSearch';

test('importing the search evaluates no catalog data', () => {
  jest.isolateModules(() => {
    const evaluateData = jest.fn();
    jest.doMock('../../../src/data/bundledFoods.json', evaluateData);
    jest.doMock('../../../src/data/searchIndex.json', evaluateData);
    jest.requireActual('@/services/foodSearch');
    jest.dontMock('../../../src/data/bundledFoods.json');
    jest.dontMock('../../../src/data/searchIndex.json');
    expect(evaluateData).not.toHaveBeenCalled();
  });
});

test('the catalog is prepared once', () => {
  expect(loadFoodCatalog()).toBe(loadFoodCatalog());
});

test('an fdcId that this data version lacks finds no food', () => {
  expect(findBundledFood(loadFoodCatalog(), 1)).toBeUndefined();
});
