import { queryOptions, useQuery } from '@tanstack/react-query';

import { useServices } from '@/contexts/services';
import { splitSearchText, type SearchText } from '@/domain/amounts/typedAmount';
import type { Food } from '@/domain/food';
import type { FoodCategory } from '@/domain/foodCategory';
import type { AppServices } from '@/services/appServices';
import { readSearchContext, type SearchContext } from '@/services/diaryQueries/readSearchContext';
import type { DiaryResource } from '@/services/diaryWrite';
import {
  getImpliedForm,
  listOtherCategoryFoods,
  loadFoodCatalog,
  queryFoodCatalog,
  searchPackagedFoods,
  type FoodSearchResults,
  type PackagedResults,
} from '@/services/foodSearch';

import { toQueryState, useScreenQueryOptions, type QueryState } from './screenQuery';
import { getUserFoodsQueryOptions } from './userFoods';

export interface SearchResults {
  typedText: string;
  /** `typedText` without its amount. */
  text: string;
  searchText: SearchText;
  otherCategoryFoods: Food[];
  category: FoodCategory | null;
  context: SearchContext;
  everyday: FoodSearchResults;
  /** Null if the packaged foods did not arrive in time. */
  packaged: PackagedResults | null;
}

/** A query takes a few ms. The first one also copies the product file, which takes seconds. */
const PACKAGED_TIMEOUT_MS = 100;
const SEARCH_RESOURCES: DiaryResource[] = ['entries', 'userFoods'];

function getContextQueryOptions(services: AppServices) {
  return queryOptions({
    queryKey: ['searchContext'],
    // The user's foods and their index outlast an added entry.
    queryFn: async ({ client }) =>
      readSearchContext(services, await client.fetchQuery(getUserFoodsQueryOptions(services))),
    meta: { resources: SEARCH_RESOURCES },
    structuralSharing: false,
  });
}

function getPackagedQueryOptions(
  { products }: AppServices,
  { text, category, context, everyday }: Omit<SearchResults, 'packaged'>,
) {
  return queryOptions({
    queryKey: ['packagedFoods', text, category],
    queryFn: () => searchPackagedFoods(products, { ...context, text, category }, everyday),
    meta: { resources: SEARCH_RESOURCES },
    gcTime: 1000,
  });
}

/** All sections arrive together, so that none moves a row of another. The previous ones stay until then. */
export function useFoodSearch(
  typedText: string,
  category: FoodCategory | null,
  isIngredient: boolean,
): QueryState<SearchResults> {
  const services = useServices();
  // An added entry leaves the shown rows in their order, for the next tap.
  const options = useScreenQueryOptions(['userFoods']);
  const result = useQuery({
    ...options,
    queryKey: ['foodSearch', typedText, category, isIngredient],
    gcTime: 0,
    structuralSharing: false,
    async queryFn({ client }): Promise<SearchResults> {
      const context = await client.fetchQuery(getContextQueryOptions(services));
      const searchText = splitSearchText(typedText, context.userFoods);
      const text = searchText.foodText;
      const query = {
        ...context,
        text,
        category,
        isImpliedForm: getImpliedForm(searchText, isIngredient),
      };
      const everyday = queryFoodCatalog(loadFoodCatalog(), query);
      const results = {
        typedText,
        text,
        searchText,
        category,
        context,
        everyday,
        otherCategoryFoods: listOtherCategoryFoods(query, everyday),
      };
      const packagedSearch = searchPackagedFoods(services.products, query, everyday);
      const packaged = await resolveWithin(packagedSearch, PACKAGED_TIMEOUT_MS);
      // Only a late or failed search needs a cache entry, for useLatePackagedFoods.
      if (packaged === null) {
        void client.prefetchQuery({
          ...getPackagedQueryOptions(services, results),
          queryFn: () => packagedSearch,
        });
      }
      return { ...results, packaged };
    },
  });
  const { data, placeholderData, errorCount } = toQueryState(result);
  return { data: data ?? placeholderData, errorCount };
}

/** Follows the packaged foods that missed their timeout, or failed. */
export function useLatePackagedFoods(results: SearchResults): QueryState<PackagedResults> {
  return toQueryState(
    useQuery({ ...getPackagedQueryOptions(useServices(), results), retryOnMount: false }),
  );
}

/** Resolves to null if `promise` is late or rejects. */
function resolveWithin<Result>(
  promise: Promise<Result>,
  timeoutMs: number,
): Promise<Result | null> {
  return new Promise((resolve) => {
    const timeoutId = setTimeout(() => resolve(null), timeoutMs);
    promise.then(resolve, () => resolve(null)).finally(() => clearTimeout(timeoutId));
  });
}
