import type { BundledFood } from '@/domain/bundledFood';

import type { QueryReading } from './queryReadings';
import { findGroupPhrases } from './synonyms';
import { listInflections, splitWords } from './words';

/** Returns a function that gives the synonym through which a food matched, or null for its name. */
export function createSynonymFinder(readings: QueryReading[]) {
  const termsByReading = readings.map(({ terms }) =>
    terms.map((term) => ({ term, inflections: listInflections(term) })),
  );
  type Term = (typeof termsByReading)[number][number];

  function listUnmatchedTerms(text: string, terms: Term[]): Term[] {
    const words = splitWords(text);
    words.push(...findGroupPhrases(words).map(({ key }) => key));
    return terms.filter(
      ({ term, inflections }) =>
        !words.some((word) => word.startsWith(term) || inflections.includes(word)),
    );
  }

  return ({ name, synonyms }: BundledFood): string | null => {
    if (!synonyms) return null;
    const unmatchedByReading = termsByReading.map((terms) => listUnmatchedTerms(name, terms));
    if (unmatchedByReading.some((terms) => terms.length === 0)) return null;

    let best: { synonym: string; unmatchedCount: number } | null = null;
    for (const synonym of [...synonyms].sort((first, second) => first.length - second.length)) {
      for (const terms of unmatchedByReading) {
        const unmatchedCount = listUnmatchedTerms(synonym, terms).length;
        if (unmatchedCount === 0) return synonym;
        if (unmatchedCount < Math.min(terms.length, best?.unmatchedCount ?? Infinity)) {
          best = { synonym, unmatchedCount };
        }
      }
    }
    return best?.synonym ?? null;
  };
}
