export { findBundledFood, listFoodForms, loadFoodCatalog, type FoodCatalog } from './foodCatalog';
export {
  queryFoodCatalog,
  type BundledMatch,
  type FoodQuery,
  type FoodSearchResults,
} from './queryFoodCatalog';

export { filterUserFoods } from './userFoodSearch';
