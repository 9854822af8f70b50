import { formatProductName, type Product } from '@/domain/product';
import { listProductTerms, splitProductWords } from '@/domain/productTerms';
import type { BrandMatch, ProductRepository } from '@/repositories/productRepository';

import { loadFoodCatalog } from './foodCatalog';
import { queryFoodCatalog, type FoodQuery, type FoodSearchResults } from './queryFoodCatalog';
import { isMeasure, parseQuery, type QueryTerm } from './parseQuery';
import { countFoods } from './searchIndex';
import { isSodiumClaim } from './synonyms';
import { createTermMatcher, listMatchableWords } from './termMatcher';

export interface PackagedResults {
  products: Product[];
  /** True if the products answer the text better than the everyday foods do. */
  isLeading: boolean;
  /** The terms that were left out to find the products. */
  unmatchedTerms?: QueryTerm[];
  /** Set if the products are for this respelled text. */
  correctedText?: string | null;
  /** Replaces the everyday results if they respelled a word that the packaged foods know. */
  everyday?: FoodSearchResults;
}

type FoundProducts = Omit<PackagedResults, 'isLeading'>;

export const MAX_PRODUCT_COUNT = 30;
const CANDIDATE_COUNT = 60;
/** One or two letters match only the abbreviations on labels, so the product file is not searched. */
const WORD_START = /^\s*[a-z]{1,2}\s*$/i;
/** A few labels have typing errors too. */
const MIN_REAL_WORD_PRODUCT_COUNT = 10;
const MAX_CORRECTION_FREQUENCY_RATIO = 100;
const MAX_COUNTED_PRODUCTS = 100;
const MAX_MODIFIER_FREQUENCY_RATIO = 3;
const PRODUCE_CLASSES = ['fruit', 'vegetable'];
const MIN_COMMON_WORD_FOOD_COUNT = 50;
const MIN_NATIONAL_BRAND_PROMINENCE = 0.5;
const MIN_BRAND_PRODUCT_COUNT = 3;
const MIN_BRAND_SPECIFICITY = 0.5;

function joinTerms(terms: QueryTerm[]): string {
  return terms.map(({ text }) => text).join(' ');
}

function isInBrand({ text }: QueryTerm, brand: BrandMatch | undefined): boolean {
  return splitProductWords(text).every((word) => brand?.words.includes(word));
}

/** Rejects the brands that are named after a food or a claim, such as "No Salt". */
function isDistinctBrand({ specificity, productCount, prominence, words }: BrandMatch): boolean {
  const { index } = loadFoodCatalog();
  const isFoodName = words.every((word) => countFoods(index, word) >= MIN_COMMON_WORD_FOOD_COUNT);
  return (
    specificity >= MIN_BRAND_SPECIFICITY &&
    productCount >= MIN_BRAND_PRODUCT_COUNT &&
    (!isFoodName || prominence >= MIN_NATIONAL_BRAND_PROMINENCE)
  );
}

async function isRealWord(repository: ProductRepository, word: string, correction: string) {
  const productCount = await repository.countProducts(word, MAX_COUNTED_PRODUCTS);
  if (productCount < MIN_REAL_WORD_PRODUCT_COUNT) return false;
  if (productCount === MAX_COUNTED_PRODUCTS) return true;
  const limit = productCount * MAX_CORRECTION_FREQUENCY_RATIO;
  return (await repository.countProducts(correction, limit)) < limit;
}

/** Searches the everyday foods again if they respelled a brand or a real word. */
async function undoFalseCorrections(
  repository: ProductRepository,
  query: FoodQuery,
  everyday: FoodSearchResults,
  brand: BrandMatch | undefined,
): Promise<FoodSearchResults> {
  const realWords: string[] = [];
  for (const [word, correction] of everyday.corrections) {
    if (brand?.words.includes(word) || (await isRealWord(repository, word, correction))) {
      realWords.push(word);
    }
  }
  return realWords.length > 0 ? queryFoodCatalog(loadFoodCatalog(), query, realWords) : everyday;
}

/** Returns the brand's terms and as many others as one of its products has, the head noun first. */
async function selectBrandTerms(
  repository: ProductRepository,
  { terms }: FoodSearchResults,
  brand: BrandMatch,
): Promise<QueryTerm[]> {
  const selected = terms.filter((term) => isInBrand(term, brand) || isSodiumClaim(term.word));
  for (const term of new Set([...terms.filter(({ isHead }) => isHead), ...terms])) {
    if (selected.includes(term) || (term.role === 'detail' && term.word.includes(' '))) continue;
    if (await repository.countProducts(joinTerms([...selected, term]), 1)) selected.push(term);
  }
  return terms.filter((term) => selected.includes(term));
}

/** Searches for all the terms, and then for the brand's closest products or the main food. */
async function findProducts(
  repository: ProductRepository,
  { category }: FoodQuery,
  everyday: FoodSearchResults,
  brand: BrandMatch | undefined,
): Promise<FoundProducts> {
  const { terms, corrections, correctedText } = everyday;
  // "No nitrates, sea salt" has the words of "no salt".
  const hasClaim = terms.some(({ word }) => isSodiumClaim(word));
  // A claim filters the products, and an unmatched term reorders them by name.
  const limit =
    hasClaim || everyday.unmatchedTerms.length > 0 ? CANDIDATE_COUNT : MAX_PRODUCT_COUNT;
  const search = async (searchedTerms: QueryTerm[]) => {
    const text = searchedTerms.map((term) => corrections.get(term.word) ?? term.text).join(' ');
    const products = await repository.searchProducts({ text, category, limit });
    return products.filter(({ name }) => !hasClaim || listMatchableWords(name).some(isSodiumClaim));
  };

  const requiredTerms = terms.filter(({ role }) => role !== 'optional');
  const products = await search(brand ? terms : requiredTerms);
  if (products.length > 0) return { products, correctedText };

  const keptTerms = brand
    ? await selectBrandTerms(repository, everyday, brand)
    : terms.filter(({ role, word }) => role === 'main' || isSodiumClaim(word));
  const unmatchedTerms = requiredTerms.filter((term) => !keptTerms.includes(term));
  if (!brand && unmatchedTerms.length === 0) return { products };
  return { products: await search(keptTerms), correctedText, unmatchedTerms };
}

function joinFoodStems(terms: QueryTerm[]): string {
  return listProductTerms(
    joinTerms(terms.filter(({ word, role }) => role !== 'optional' && !isSodiumClaim(word))),
  ).join(' ');
}

/** "Crispy coconut shrimp" is a kind of "coconut shrimp", and "Coconut shrimp sauce" is not. */
function isNamedAs({ name }: Product, phrase: string): boolean {
  return ` ${joinFoodStems(parseQuery(name.split(',')[0]!))}`.endsWith(` ${phrase}`);
}

/** Decides whether the products, which are `isNamed` as the main food, beat the everyday foods. */
function isBetterMatch(
  { terms, unmatchedTerms, isDirectMatch, bundledMatches }: FoodSearchResults,
  found: FoundProducts,
  brand: BrandMatch | undefined,
  isNamed: boolean,
): boolean {
  const head = terms.find(({ isHead }) => isHead);
  const missingTerms = unmatchedTerms.filter(({ role }) => role === 'main');
  if (brand) {
    // USDA's record of a restaurant's dish beats the same brand's grocery products.
    const nameWords = splitProductWords(bundledMatches[0]?.food.name ?? '');
    const isChainDish =
      nameWords.join(' ').startsWith(`${brand.words.join(' ')} `) && !missingTerms.includes(head!);
    const countMissing = (list: QueryTerm[] = []) =>
      list.filter(
        (term) => term.role === 'main' && !isMeasure(term.word) && !isInBrand(term, brand),
      ).length;
    return (
      !isDirectMatch &&
      !isChainDish &&
      countMissing(found.unmatchedTerms) <= countMissing(missingTerms)
    );
  }
  if (unmatchedTerms.some(({ word }) => isSodiumClaim(word))) return isNamed;
  if (missingTerms.length === 0) return false;
  if (!head || missingTerms.includes(head))
    return isNamed || (!found.unmatchedTerms && missingTerms.length * 2 > terms.length);
  // A packaged "Red grapes" is no better than USDA's grapes.
  if (PRODUCE_CLASSES.includes(head.foodClass)) return false;
  // A common word says little: an everyday food stands in for "instant ramen", not for "kale salad".
  const { index } = loadFoodCatalog();
  const maxCount = countFoods(index, head.word) * MAX_MODIFIER_FREQUENCY_RATIO;
  return (
    isNamed && missingTerms.some(({ word, isNoun }) => isNoun || countFoods(index, word) < maxCount)
  );
}

function filterLoggedProducts({ loggedProducts, category }: FoodQuery, terms: QueryTerm[]) {
  const matchers = terms
    .filter(({ role }) => role !== 'optional')
    .flatMap(({ word }) => word.split(' ').map(createTermMatcher));
  return loggedProducts.filter((product) => {
    const words = listMatchableWords(formatProductName(product));
    return (
      (!category || product.category === category) &&
      matchers.every((matcher) => words.some(matcher))
    );
  });
}

export async function searchPackagedFoods(
  repository: ProductRepository,
  query: FoodQuery,
  typedEveryday: FoodSearchResults,
): Promise<PackagedResults> {
  if (typedEveryday.terms.length === 0) return { products: [], isLeading: false };

  const isTooShort = WORD_START.test(query.text);
  const brands = isTooShort ? [] : await repository.findBrands(query.text);
  const brand = brands.find(isDistinctBrand);
  const everyday = await undoFalseCorrections(repository, query, typedEveryday, brand);
  const found = isTooShort
    ? { products: [] }
    : await findProducts(repository, query, everyday, brand);

  const mainPhrase = joinFoodStems(everyday.terms);
  const namedProducts =
    brand || everyday.unmatchedTerms.length === 0
      ? []
      : found.products.filter((item) => isNamedAs(item, mainPhrase));

  const loggedProducts = filterLoggedProducts(query, everyday.terms);
  // A logged peanut butter must not lead for "butter".
  const bestFood = everyday.bundledMatches[0]?.food;
  const isBestFoodNamed =
    bestFood !== undefined &&
    joinFoodStems(parseQuery(bestFood.name.split(',')[0]!)) === mainPhrase;
  const hasLoggedMatch = loggedProducts.some(
    ({ category }) => !isBestFoodNamed || category === bestFood.category,
  );
  const loggedNames = loggedProducts.map(formatProductName);
  const foundProducts = [...new Set([...namedProducts, ...found.products])].filter(
    (product) => !loggedNames.includes(formatProductName(product)),
  );
  return {
    ...found,
    products: [...loggedProducts, ...foundProducts].slice(0, MAX_PRODUCT_COUNT),
    isLeading: hasLoggedMatch || isBetterMatch(everyday, found, brand, namedProducts.length > 0),
    everyday: everyday === typedEveryday ? undefined : everyday,
  };
}
