import { createBrandKey, listProductTerms } from '@/domain/productTerms';

import { chooseBrandNames, readBrand } from './brandNames';
import { type Brand, createBrands, type EverydayFood } from './brands';
import type { CatalogProduct } from './catalogProduct';
import { findCategory } from './categories';
import { groupPacks } from './packs';
import { filterPlausibleProducts } from './plausibility';
import { normalizeProductName } from './productNames';
import { type RankedProduct, rankProducts } from './rankProducts';
import type { BrandedRecord } from './readBrandedRecords';

export interface ProductCatalog {
  products: CatalogProduct[];
  rankedProducts: RankedProduct[];
  brands: Map<string, Brand>;
  omittedCounts: Record<string, number>;
}

export function createProductCatalog(
  records: BrandedRecord[],
  everydayFoods: EverydayFood[],
): ProductCatalog {
  const spellings = records.map(readBrand);
  const { products, omittedCounts } = filterPlausibleProducts(
    records.map((record, index) => createProduct(record, spellings[index]!)),
  );
  const packGroups = groupPacks(products);
  const brands = createBrands(chooseBrandNames(spellings), packGroups, everydayFoods);
  return { products, rankedProducts: rankProducts(packGroups, brands), brands, omittedCounts };
}

function createProduct(record: BrandedRecord, brand: string): CatalogProduct {
  // A description that is only the brand ("Coca-Cola Can, 12 fl oz") names its plain product.
  const name =
    normalizeProductName(record.description, brand) ||
    (brand && record.description ? 'Original' : '');
  return {
    record,
    brandKey: createBrandKey(brand),
    name,
    terms: [...new Set(listProductTerms(name))],
    category: findCategory(record.usdaCategory, name),
  };
}
