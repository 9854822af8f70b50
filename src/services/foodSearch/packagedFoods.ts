import { formatProductName, type Product } from '@/domain/product';
import { splitWords } from '@/domain/words';
import type { ProductRepository } from '@/repositories/productRepository';

import type { FoodQuery, FoodSearchResults } from './queryFoodCatalog';
import { createTermMatcher } from './termMatcher';

export interface PackagedResults {
  products: Product[];
  /** True if the text names a brand or product that the everyday foods do not match in full. */
  isLeading: boolean;
}

export const MAX_PRODUCT_COUNT = 30;

export async function searchPackagedFoods(
  repository: ProductRepository,
  query: FoodQuery,
  everyday: FoodSearchResults,
): Promise<PackagedResults> {
  const { text, category } = query;
  const matchers = splitWords(text).map(createTermMatcher);
  if (matchers.length === 0) return { products: [], isLeading: false };

  const loggedProducts = query.loggedProducts.filter((product) => {
    const words = splitWords(formatProductName(product));
    return (
      (!category || product.category === category) &&
      matchers.every((matcher) => words.some(matcher))
    );
  });
  const loggedNames = loggedProducts.map(formatProductName);
  const foundProducts = await repository.searchProducts({
    text,
    category,
    limit: MAX_PRODUCT_COUNT,
  });
  const products = [
    ...loggedProducts,
    ...foundProducts.filter((product) => !loggedNames.includes(formatProductName(product))),
  ];
  return {
    products: products.slice(0, MAX_PRODUCT_COUNT),
    isLeading:
      loggedProducts.length > 0 ||
      everyday.bundledMatches.length === 0 ||
      everyday.correctedText !== null,
  };
}
