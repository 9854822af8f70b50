import { groupBy } from '../support/groupBy';
import type { CatalogProduct } from './catalogProduct';

const SALT_MG_PER_100_G = 39_400;
/** The rounded label of salt, such as 590 mg in 1.4 g, can exceed pure salt by this factor. */
const SALT_ROUNDING_FACTOR = 1.2;
const MAX_SALT_SERVING_GRAMS = 2;
const MAX_PLAUSIBLE_SERVING_MG = 5000;
const MAX_PLAUSIBLE_SERVING_SIZE = 2000;
const MIN_PEER_COUNT = 10;
const SALTY_MEDIAN_MG_PER_100 = 300;
const TRACE_MG_PER_100 = 5;
const OUTLIER_FACTOR = 4;
const MIN_OUTLIER_SERVING_MG = 500;

const NO_SALT_CLAIM = /\b(no|without|zero)( added)? (salt|sodium)|(salt|sodium)[ -]free|unsalted/i;
const HIGH_SODIUM_FOOD_NAME =
  /bouillon|electrolyte|hydration|\b(base|brine|broth|baking (soda|powder)|salt(ed)? (cod|fish|pollock|shrimp)|shrimp paste|sunflower seeds|tomato juice|pickle|(soup|dinner|marinade) mix|bacalao|anchov|miso|soy sauce|fish sauce|seasoning|salt$)/i;

type Rule = (product: CatalogProduct) => boolean;
/** Returns the sorted sodiumMgPer100 values of each peer group of `product`. */
type PeerLookup = (product: CatalogProduct) => number[][];

/** Returns the products that pass every rule, and the number that each rule omits. */
export function filterPlausibleProducts(products: CatalogProduct[]) {
  const omittedCounts: Record<string, number> = {};
  let remaining = products;
  function applyRule(ruleName: string, isOmitted: Rule): void {
    const kept = remaining.filter((product) => !isOmitted(product));
    omittedCounts[ruleName] = remaining.length - kept.length;
    remaining = kept;
  }

  applyRule('no name', ({ name }) => name === '');
  applyRule('negative or more sodium than salt', isImpossible);
  applyRule('serving over 2 kg', ({ record }) => record.servingSize > MAX_PLAUSIBLE_SERVING_SIZE);
  applyRule(
    'over 5,000 mg a serving',
    (product) => calculateServingMg(product) > MAX_PLAUSIBLE_SERVING_MG,
  );

  const listPeerValues = indexPeerValues(remaining);
  const saltFreeBrandKeys = findSaltFreeBrandKeys(remaining);
  applyRule(
    'far below similar products',
    (product) => !saltFreeBrandKeys.has(product.brandKey) && isLowOutlier(product, listPeerValues),
  );
  applyRule('far above similar products', (product) => isHighOutlier(product, listPeerValues));
  return { products: remaining, omittedCounts };
}

function isLowOutlier(product: CatalogProduct, listPeerValues: PeerLookup): boolean {
  const { record, category, name } = product;
  if (record.sodiumMgPer100 >= TRACE_MG_PER_100) return false;
  if (category === 'Salt & spices' || NO_SALT_CLAIM.test(name)) return false;
  const peerValues = listPeerValues(product);
  const saltyGroups = peerValues.filter(
    (values) => getQuantile(values, 0.5) >= SALTY_MEDIAN_MG_PER_100,
  );
  return (
    saltyGroups.length > peerValues.length / 2 &&
    peerValues.every((values) => getQuantile(values, 0.2) >= TRACE_MG_PER_100 * OUTLIER_FACTOR)
  );
}

function isHighOutlier(product: CatalogProduct, listPeerValues: PeerLookup): boolean {
  const { record, category, name } = product;
  if (calculateServingMg(product) < MIN_OUTLIER_SERVING_MG) return false;
  if (category === 'Salt & spices' || HIGH_SODIUM_FOOD_NAME.test(name)) return false;
  const peerValues = listPeerValues(product);
  return (
    peerValues.length > 0 &&
    peerValues.every((values) => record.sodiumMgPer100 > OUTLIER_FACTOR * getQuantile(values, 0.85))
  );
}

function calculateServingMg({ record }: CatalogProduct): number {
  return (record.sodiumMgPer100 * record.servingSize) / 100;
}

function isImpossible({ record: { sodiumMgPer100, servingSize } }: CatalogProduct): boolean {
  const limit =
    SALT_MG_PER_100_G * (servingSize <= MAX_SALT_SERVING_GRAMS ? SALT_ROUNDING_FACTOR : 1);
  return !(sodiumMgPer100 >= 0 && sodiumMgPer100 <= limit);
}

/** A product's peer groups are its USDA category, and within it the products that share a word. */
function indexPeerValues(products: CatalogProduct[]): PeerLookup {
  const listKeys = ({ record, terms }: CatalogProduct) =>
    ['', ...terms].map((term) => `${record.usdaCategory}|${term}`);
  const valuesByKey = new Map<string, number[]>();
  for (const product of products) {
    for (const key of listKeys(product)) {
      if (!valuesByKey.has(key)) valuesByKey.set(key, []);
      valuesByKey.get(key)!.push(product.record.sodiumMgPer100);
    }
  }
  for (const values of valuesByKey.values()) values.sort((first, second) => first - second);
  return (product) =>
    listKeys(product)
      .map((key) => valuesByKey.get(key)!)
      .filter((values) => values.length >= MIN_PEER_COUNT);
}

/** Returns the keys of the brands that claim no salt on at least a tenth of their products. */
function findSaltFreeBrandKeys(products: CatalogProduct[]): Set<string> {
  const groups = [...groupBy(products, ({ brandKey }) => brandKey)].filter(
    ([, group]) => group.filter(({ name }) => NO_SALT_CLAIM.test(name)).length >= group.length / 10,
  );
  return new Set(groups.map(([brandKey]) => brandKey));
}

function getQuantile(sortedValues: number[], fraction: number): number {
  return sortedValues[Math.floor((sortedValues.length - 1) * fraction)]!;
}
