import type { Food } from '@/domain/food';
import type { FoodSearchResults } from '@/services/foodSearch';

export interface SearchRow {
  food: Food;
  matchedSynonym: string | null;
  /** Set on the first row of a section. */
  sectionTitle: string | null;
  isLastInSection: boolean;
}

export function buildSearchRows(results: FoodSearchResults, hasText: boolean): SearchRow[] {
  const toMatch = (food: Food) => ({ food, matchedSynonym: null });
  const sections = [
    { title: 'Recent', matches: results.recentFoods.map(toMatch) },
    { title: 'My foods', matches: results.userFoods.map(toMatch) },
    { title: hasText ? 'USDA foods' : 'Common foods', matches: results.bundledMatches },
  ];
  return sections.flatMap(({ title, matches }) =>
    matches.map(({ food, matchedSynonym }, index) => ({
      food,
      matchedSynonym,
      sectionTitle: index === 0 ? title : null,
      isLastInSection: index === matches.length - 1,
    })),
  );
}
