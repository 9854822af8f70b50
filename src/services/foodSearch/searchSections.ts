import type { Food } from '@/domain/food';
import type { Product } from '@/domain/product';

import { MAX_PRODUCT_COUNT, type PackagedResults } from './packagedFoods';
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

/** Returns the sections in screen order, with at most MAX_RESULT_COUNT rows in all. */
export function buildSearchSections(
  text: string,
  everyday: FoodSearchResults,
  packaged: PackagedResults | null,
): SearchSection[] {
  const hasText = text.trim() !== '';
  const userSections = [
    { title: 'Recent', matches: everyday.recentFoods.map((food) => ({ food })) },
    { title: 'My foods', matches: everyday.userFoods.map((food) => ({ food })) },
  ];
  const freeCount = MAX_RESULT_COUNT - countMatches(userSections);
  // Room stays free for packaged foods that have yet to arrive.
  const reservedCount = packaged ? packaged.products.length : MAX_PRODUCT_COUNT;
  const packagedSection = createPackagedSection(packaged?.products.slice(0, freeCount) ?? []);
  const everydaySection = {
    title: hasText ? 'Everyday foods' : 'Common foods',
    matches: everyday.bundledMatches.slice(0, Math.max(freeCount - reservedCount, 0)),
    // A long list would put the packaged foods out of reach.
    collapsed: hasText ? COLLAPSED_EVERYDAY : undefined,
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
