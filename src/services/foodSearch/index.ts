export { findBundledFood, listFoodForms, loadFoodCatalog, type FoodCatalog } from './foodCatalog';
export {
  MAX_RESULT_COUNT,
  queryFoodCatalog,
  type BundledMatch,
  type FoodQuery,
  type FoodSearchResults,
} from './queryFoodCatalog';
export { filterUserFoods } from './userFoodSearch';
export { searchPackagedFoods, type PackagedResults } from './packagedFoods';
export {
  buildSearchSections,
  countMatches,
  createPackagedSection,
  listShownMatches,
  type FoodMatch,
  type SearchSection,
} from './searchSections';
export { listOtherCategoryFoods } from './otherCategories';
export { getImpliedForm } from './impliedForm';
