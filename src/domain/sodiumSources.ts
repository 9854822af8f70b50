import type { EntrySource } from './entry';
import type { FoodCategory } from './foodCategory';
import { normalizeName } from './textInput';

const TOP_SOURCE_COUNT = 5;

/** The entries of one name within a date range, added up. */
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

/** `sources` holds every source of the range, largest first. A group has the name of its largest. */
export function selectTopSources(sources: SodiumSource[]): TopSource[] {
  const rangeTotalMg = sources.reduce((sum, source) => sum + source.totalMg, 0);
  const groups = new Map<string, SodiumSource>();
  for (const source of sources) {
    const key = normalizeName(source.name);
    const group = groups.get(key) ?? { ...source, totalMg: 0, entryCount: 0 };
    groups.set(key, {
      ...group,
      category: group.category ?? source.category,
      totalMg: group.totalMg + source.totalMg,
      entryCount: group.entryCount + source.entryCount,
    });
  }
  return [...groups.values()]
    .filter((source) => source.totalMg > 0)
    .sort((left, right) => right.totalMg - left.totalMg)
    .slice(0, TOP_SOURCE_COUNT)
    .map((source) => ({ ...source, share: source.totalMg / rangeTotalMg }));
}
