import { loadFoodCatalog, queryFoodCatalog } from '@/services/foodSearch';

export function searchFoods(text, overrides = {}) {
  const query = {
    text,
    category: null,
    userFoods: [],
    loggedProducts: [],
    logCountByFoodId: new Map(),
    ...overrides,
  };
  return queryFoodCatalog(loadFoodCatalog(), query);
}

export function searchBundledNames(text, overrides) {
  return searchFoods(text, overrides).bundledMatches.map(({ food }) => food.name);
}

export function countRows({ recentFoods, userFoods, bundledMatches }) {
  return recentFoods.length + userFoods.length + bundledMatches.length;
}
