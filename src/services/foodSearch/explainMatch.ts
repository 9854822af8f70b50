import type { BundledFood } from '@/domain/bundledFood';

import type { InterpretedTerm, TermVariant } from './interpretQuery';
import { createTermMatcher, getNameWords, listMatchableWords } from './termMatcher';

type TextMatcher = (words: string[]) => boolean;

function createVariantMatcher(variant: TermVariant): TextMatcher {
  const matchers = variant.words.map(createTermMatcher);
  return (words) => matchers.every((matcher) => words.some(matcher));
}

function listUnmatched(text: string, matchers: TextMatcher[]): TextMatcher[] {
  const words = getNameWords(text);
  return matchers.filter((matcher) => !matcher(words));
}

/**
 * Returns a function that gives the synonym that matches most of the terms that a food's name
 * lacks (among equals the shortest), and the number of terms that neither has.
 */
export function createSynonymFinder(terms: InterpretedTerm[]) {
  const termMatchers = terms.map(({ variants }): TextMatcher => {
    const matchers = variants.map(createVariantMatcher);
    return (words) => matchers.some((matcher) => matcher(words));
  });

  return ({ name, synonyms = [] }: BundledFood) => {
    const matchers = listUnmatched(name, termMatchers);
    let best = { synonym: '', unmatchedCount: matchers.length };
    for (const synonym of matchers.length > 0 ? synonyms : []) {
      const unmatchedCount = listUnmatched(synonym, matchers).length;
      const difference =
        unmatchedCount - best.unmatchedCount || synonym.length - best.synonym.length;
      if (difference < 0) best = { synonym, unmatchedCount };
    }
    return best;
  };
}

/** Returns, by typed word, the respellings that a food described by `texts` needed to match. */
export function findCorrections(terms: InterpretedTerm[], texts: string[]): Map<string, string> {
  const words = texts.flatMap(listMatchableWords);
  return new Map(
    terms.flatMap(({ word, variants }): [string, string][] => {
      const variant = variants.find((candidate) => createVariantMatcher(candidate)(words));
      return variant?.respelling ? [[word, variant.respelling]] : [];
    }),
  );
}
