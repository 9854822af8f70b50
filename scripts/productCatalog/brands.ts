import type { BundledFood } from '@/domain/bundledFood';
import { createBrandKey, listProductTerms } from '@/domain/productTerms';
import { listBrandWords } from '@/services/foodSearch/brandWords';

import { groupBy } from '../support/groupBy';
import type { PackGroup } from './packs';

export type EverydayFood = Pick<BundledFood, 'name' | 'synonyms'>;

/** `BrandMatch` in productRepository.ts defines productCount, prominence and specificity. */
export interface Brand {
  key: string;
  name: string;
  terms: string[];
  productCount: number;
  prominence: number;
  specificity: number;
}

const CAPITALIZED_PHRASE = /[A-Z][\w'’&.!-]*(?: (?:& )?[A-Z][\w'’&.!-]*)*/g;
/** Only a store sells products in this many of USDA's categories. */
const STORE_CATEGORY_COUNT = 40;
/** A brand with this many packs has the highest size score. */
const LARGE_BRAND_PACK_COUNT = 200;

export function createBrands(
  brandNames: Map<string, string>,
  packGroups: PackGroup[],
  everydayFoods: EverydayFood[],
): Map<string, Brand> {
  const namedKeys = listNamedBrandKeys(everydayFoods);
  const countNameUses = indexNameTerms(packGroups, brandNames);
  const brands = new Map<string, Brand>();
  for (const [key, groups] of groupBy(packGroups, ({ product }) => product.brandKey)) {
    const name = brandNames.get(key)!;
    const terms = listProductTerms(name);
    brands.set(key, {
      key,
      name,
      terms,
      productCount: groups.length,
      prominence: key ? calculateProminence(groups, namedKeys.has(key)) : 0,
      specificity: key ? groups.length / (groups.length + countNameUses(terms)) : 0,
    });
  }
  return brands;
}

/** USDA has no sales data. A national brand has few categories and many packs of each product. */
function calculateProminence(groups: PackGroup[], isNamedByUsda: boolean): number {
  const packCount = groups.reduce((sum, group) => sum + group.packCount, 0);
  const categoryCount = new Set(groups.map(({ product }) => product.record.usdaCategory)).size;
  const sizeScore = Math.min(1, Math.log(packCount) / Math.log(LARGE_BRAND_PACK_COUNT));
  const repetitionScore = Math.min(1, (3 * (packCount - groups.length)) / (packCount + 10));
  const categoryFraction = Math.min(1, categoryCount / STORE_CATEGORY_COUNT);
  return (
    (0.45 * sizeScore + 0.25 * repetitionScore) * (1 - 0.6 * categoryFraction ** 2) +
    (isNamedByUsda ? 0.3 : 0)
  );
}

/** Returns the keys of the capitalized phrases in the everyday foods, and of their first words. */
function listNamedBrandKeys(foods: EverydayFood[]): Set<string> {
  const brandWordKeys = new Set(listBrandWords(foods).map(createBrandKey));
  const keys = new Set<string>();
  for (const text of foods.flatMap(({ name, synonyms = [] }) => [name, ...synonyms])) {
    for (const phrase of text.match(CAPITALIZED_PHRASE) ?? []) {
      const terms = listProductTerms(phrase);
      terms.forEach((term, index) => {
        if (index > 0 || brandWordKeys.has(term)) keys.add(terms.slice(0, index + 1).join(''));
      });
    }
  }
  return keys;
}

/** Returns a function that counts the products with all given terms in their name, not their brand. */
function indexNameTerms(packGroups: PackGroup[], brandNames: Map<string, string>) {
  const termListsByTerm = new Map<string, string[][]>();
  for (const { product } of packGroups) {
    const brandTerms = listProductTerms(brandNames.get(product.brandKey)!);
    for (const term of product.terms.filter((candidate) => !brandTerms.includes(candidate))) {
      if (!termListsByTerm.has(term)) termListsByTerm.set(term, []);
      termListsByTerm.get(term)!.push(product.terms);
    }
  }
  return (terms: string[]) =>
    terms
      .map((term) => termListsByTerm.get(term) ?? [])
      .reduce((shortest, lists) => (lists.length < shortest.length ? lists : shortest))
      .filter((nameTerms) => terms.every((term) => nameTerms.includes(term))).length;
}
