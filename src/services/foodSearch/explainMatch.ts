import type { BundledFood } from '@/domain/bundledFood';

import type { InterpretedTerm, Reading } from './interpretQuery';
import { createTermMatcher, listMatchableWords } from './termMatcher';

type TextMatcher = (words: string[]) => boolean;

/** The same rows come back on keystroke after keystroke. Only catalog texts are keys. */
const wordsByText = new Map<string, string[]>();

function createReadingMatcher(reading: Reading): TextMatcher {
  const matchers = reading.words.map(createTermMatcher);
  return (words) => matchers.every((matcher) => words.some(matcher));
}

function listUnmatched(text: string, matchers: TextMatcher[]): TextMatcher[] {
  const words = wordsByText.get(text) ?? listMatchableWords(text);
  wordsByText.set(text, words);
  return matchers.filter((matcher) => !matcher(words));
}

/**
 * Returns a function that gives the synonym that matches most of the terms that a food's name
 * lacks (among equals the shortest), and the number of terms that neither has.
 */
export function createSynonymFinder(terms: InterpretedTerm[]) {
  const termMatchers = terms.map(({ readings }): TextMatcher => {
    const matchers = readings.map(createReadingMatcher);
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
    terms.flatMap(({ word, readings }): [string, string][] => {
      const reading = readings.find((candidate) => createReadingMatcher(candidate)(words));
      return reading?.respelling ? [[word, reading.respelling]] : [];
    }),
  );
}
