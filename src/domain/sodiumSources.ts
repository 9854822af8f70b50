import type { EntrySource } from './entry';
import type { FoodCategory } from './foodCategory';

const TOP_SOURCE_COUNT = 5;

/** The entries of one food within a date range, added up. */
export interface SodiumSource {
  name: string;
  category: FoodCategory | null;
  source: EntrySource;
  totalMg: number;
  entryCount: number;
}

export interface TopSource extends SodiumSource {
  /** The fraction of the range's sodium, from 0 to 1. */
  share: number;
}

/** `sources` holds every source of the range, sorted by descending `totalMg`. */
export function selectTopSources(sources: SodiumSource[]): TopSource[] {
  const rangeTotalMg = sources.reduce((sum, source) => sum + source.totalMg, 0);
  return sources
    .filter((source) => source.totalMg > 0)
    .slice(0, TOP_SOURCE_COUNT)
    .map((source) => ({ ...source, share: source.totalMg / rangeTotalMg }));
}
