import { groupBy } from '../support/groupBy';
import type { CatalogProduct } from './catalogProduct';
import { isToddlerServing } from './householdText';

/** One product, represented by the newest of its packs. */
export interface PackGroup {
  product: CatalogProduct;
  packCount: number;
}

const NEUTRAL_TERMS = new Set([
  'original',
  'regular',
  'classic',
  'flavor',
  'flavored',
  'naturally',
  'brand',
]);

/** Returns the terms that distinguish the product from its plain variant. */
export function listDistinctiveTerms({ terms }: CatalogProduct): string[] {
  return terms.filter((term) => !NEUTRAL_TERMS.has(term));
}

export function groupPacks(products: CatalogProduct[]): PackGroup[] {
  const groups = groupBy(
    products,
    (product) => `${product.brandKey}|${listDistinctiveTerms(product).sort().join(' ')}`,
  );
  return [...groups.values()].map((packs) => ({
    product: packs.reduce((best, pack) => (comparePacks(pack, best) > 0 ? pack : best)),
    packCount: packs.length,
  }));
}

export function getRecordYear({ record }: CatalogProduct): number {
  return new Date(getRecordDate(record)).getUTCFullYear();
}

/** Records without any date are those of the newest release. */
function getRecordDate(record: CatalogProduct['record']): string {
  return record.modifiedDate || record.publicationDate || '9999-01-01';
}

function comparePacks({ record: first }: CatalogProduct, { record: second }: CatalogProduct) {
  return (
    Number(isToddlerServing(second)) - Number(isToddlerServing(first)) ||
    Date.parse(getRecordDate(first)) - Date.parse(getRecordDate(second)) ||
    first.fdcId - second.fdcId
  );
}
