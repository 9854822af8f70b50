import type { Food } from '@/domain/food';
import type { Product } from '@/domain/product';

import { findCorrections } from './explainMatch';
import { MAX_PRODUCT_COUNT, type PackagedResults } from './packagedFoods';
import type { QueryTerm } from './parseQuery';
import { isSodiumClaim } from './synonyms';
import { MAX_RESULT_COUNT, type FoodSearchResults } from './queryFoodCatalog';

export interface FoodMatch {
  food: Food;
  matchedSynonym?: string | null;
}

export interface SearchSection {
  title: string;
  matches: FoodMatch[];
  /** Set if the section shows only this many rows until it is expanded. */
  collapsed?: { rowCount: number; expandLabel: string };
  /** Tells the user how the rows differ from the text. */
  note?: string;
  /** True if the rows match a respelling or only a part of the text. */
  isApproximate?: boolean;
}

const COLLAPSED_EVERYDAY = { rowCount: 5, expandLabel: 'More everyday foods' };
const COLLAPSED_PACKAGED = { rowCount: 3, expandLabel: 'More packaged foods' };

export function createPackagedSection(products: Product[]): SearchSection {
  return {
    title: 'Packaged foods',
    matches: products.map((food) => ({ food })),
    collapsed: COLLAPSED_PACKAGED,
  };
}

function describeApproximation(
  correctedText: string | null | undefined,
  unmatchedTerms: QueryTerm[] = [],
): Pick<SearchSection, 'note' | 'isApproximate'> {
  const sentences = [
    correctedText && `Showing results for “${correctedText}”`,
    unmatchedTerms.length > 0 &&
      `No match for ${unmatchedTerms.map(({ text }) => `“${text}”`).join(', ')}`,
    unmatchedTerms.some(({ word }) => isSodiumClaim(word)) &&
      'These may be the regular foods, with more sodium',
  ].filter(Boolean);
  return sentences.length > 0 ? { note: sentences.join('. '), isApproximate: true } : {};
}

/** Returns the sections in screen order, with at most MAX_RESULT_COUNT rows in all. */
export function buildSearchSections(
  text: string,
  typedEveryday: FoodSearchResults,
  packaged: PackagedResults | null,
): SearchSection[] {
  const everyday = packaged?.everyday ?? typedEveryday;
  const hasText = text.trim() !== '';
  const everydayTitle = hasText ? 'Everyday foods' : 'Common foods';
  const isUserFoodRespelled = everyday.userFoods.some(
    ({ name }, index) => index === 0 && findCorrections(everyday.terms, [name]).size > 0,
  );
  const userSections = [
    { title: 'Recent', matches: everyday.recentFoods.map((food) => ({ food })) },
    {
      title: 'My foods',
      matches: everyday.userFoods.map((food) => ({ food })),
      ...describeApproximation(isUserFoodRespelled ? everyday.correctedText : null),
    },
  ];
  const freeCount = MAX_RESULT_COUNT - countMatches(userSections);
  // Room stays free for packaged foods that have yet to arrive.
  const reservedCount = packaged ? packaged.products.length : MAX_PRODUCT_COUNT;
  const packagedSection = {
    ...createPackagedSection(packaged?.products.slice(0, freeCount) ?? []),
    ...(packaged?.unmatchedTerms?.length ? { title: 'Closest packaged foods' } : {}),
    ...describeApproximation(packaged?.correctedText, packaged?.unmatchedTerms),
  };
  const hasCloserProducts =
    everyday.unmatchedTerms.length > 0 &&
    packagedSection.matches.length > 0 &&
    !packagedSection.isApproximate;
  const everydayRowCount = (hasCloserProducts ? COLLAPSED_PACKAGED : COLLAPSED_EVERYDAY).rowCount;
  const everydaySection = {
    title: everyday.unmatchedTerms.length > 0 ? 'Closest matches' : everydayTitle,
    ...describeApproximation(everyday.correctedText, everyday.unmatchedTerms),
    matches: everyday.bundledMatches.slice(0, Math.max(freeCount - reservedCount, 0)),
    // A long list would put the packaged foods out of reach.
    collapsed: hasText ? { ...COLLAPSED_EVERYDAY, rowCount: everydayRowCount } : undefined,
  };
  const catalogSections = packaged?.isLeading
    ? [packagedSection, everydaySection]
    : [everydaySection, packagedSection];
  return [...userSections, ...catalogSections].filter(({ matches }) => matches.length > 0);
}

export function countMatches(sections: SearchSection[]): number {
  return sections.reduce((sum, { matches }) => sum + matches.length, 0);
}

export function listShownMatches(
  { matches, collapsed }: SearchSection,
  isExpanded = false,
): FoodMatch[] {
  return isExpanded ? matches : matches.slice(0, collapsed?.rowCount);
}
