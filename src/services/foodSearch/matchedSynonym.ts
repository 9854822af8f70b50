import type { BundledFood } from '@/domain/bundledFood';

import type { QueryVariant } from './queryVariants';
import { createTermMatcher, listMatchableWords } from './termMatcher';

type TermMatcher = ReturnType<typeof createTermMatcher>;

/** The same rows come back on keystroke after keystroke. Only catalog texts are keys. */
const wordsByText = new Map<string, string[]>();

function listUnmatchedTerms(text: string, matchers: TermMatcher[]): TermMatcher[] {
  const words = wordsByText.get(text) ?? listMatchableWords(text);
  wordsByText.set(text, words);
  return matchers.filter((matcher) => !words.some(matcher));
}

/** Returns the synonym that matches most of `matchers`, and among equals the shortest. */
function selectSynonym(synonyms: string[], matchers: TermMatcher[]): string | null {
  let best = { synonym: '', unmatchedCount: matchers.length };
  for (const synonym of synonyms) {
    const unmatchedCount = listUnmatchedTerms(synonym, matchers).length;
    const difference = unmatchedCount - best.unmatchedCount || synonym.length - best.synonym.length;
    if (difference < 0) best = { synonym, unmatchedCount };
  }
  return best.synonym || null;
}

/** Returns a function that gives the synonym through which a food matched, or null for its name. */
export function createSynonymFinder(variants: QueryVariant[]) {
  const matchersByVariant = variants.map(({ terms }) => terms.map(createTermMatcher));

  return ({ name, synonyms }: BundledFood): string | null => {
    if (!synonyms) return null;
    const unmatchedByVariant = matchersByVariant.map((matchers) =>
      listUnmatchedTerms(name, matchers),
    );
    if (unmatchedByVariant.some((matchers) => matchers.length === 0)) return null;

    for (const matchers of unmatchedByVariant) {
      const synonym = selectSynonym(synonyms, matchers);
      if (synonym) return synonym;
    }
    return null;
  };
}
