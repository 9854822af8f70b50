import { INFLECTION_MATCH_PENALTY } from './rankingSignals';
import { listInflections } from '@/domain/words';

/** An inverted index over a list of foods, which it refers to by their index in that list. */
export interface SearchIndex {
  /** Every word of every name and synonym, sorted. */
  words: string[];
  /** For each word, one posting for each food that has the word. See encodePosting. */
  postings: number[][];
  /** For each food, its score before any word is matched. */
  baseScores: number[];
  /** The words that can name a food, sorted. */
  nouns: string[];
  /** For each of `nouns`, the word that USDA's dishes use for it, such as "meat", or "". */
  nounClasses: string[];
}

export interface WordMatch {
  postings: number[];
  penalty: number;
}

/** Returns the index of the first of the sorted `words` that is not less than `target`. */
function findLowerBound(words: string[], target: string): number {
  let [low, high] = [0, words.length];
  while (low < high) {
    const middle = (low + high) >> 1;
    if (words[middle]! < target) low = middle + 1;
    else high = middle;
  }
  return low;
}

function findPostings({ words, postings }: SearchIndex, word: string): number[] | undefined {
  const wordIndex = findLowerBound(words, word);
  return words[wordIndex] === word ? postings[wordIndex] : undefined;
}

/** Counts the foods that have `word` or its singular or plural. */
export function countFoods(index: SearchIndex, word: string): number {
  return findWordMatches(index, word, null).reduce((sum, { postings }) => sum + postings.length, 0);
}

/** Returns the class of a noun, which may be "", or undefined if `word` names no food. */
export function findNounClass(
  { nouns, nounClasses }: SearchIndex,
  word: string,
): string | undefined {
  const classes = listInflections(word).flatMap((form) => {
    const nounIndex = findLowerBound(nouns, form);
    return nouns[nounIndex] === form ? [nounClasses[nounIndex]!] : [];
  });
  return classes.find(Boolean) ?? classes[0];
}

export function isFoodNoun(index: SearchIndex, word: string): boolean {
  return findNounClass(index, word) !== undefined;
}

/**
 * Finds the indexed words that equal `term` or are its singular or plural and, unless
 * `prefixPenalty` is null, those that start with it.
 */
export function findWordMatches(
  index: SearchIndex,
  term: string,
  prefixPenalty: number | null,
): WordMatch[] {
  const inflections = listInflections(term);
  const matches: WordMatch[] = [];
  for (const form of inflections) {
    const postings = findPostings(index, form);
    if (postings) matches.push({ postings, penalty: form === term ? 0 : INFLECTION_MATCH_PENALTY });
  }
  if (prefixPenalty === null) return matches;

  const { words, postings } = index;
  for (
    let wordIndex = findLowerBound(words, term);
    words[wordIndex]?.startsWith(term);
    wordIndex++
  ) {
    if (!inflections.includes(words[wordIndex]!)) {
      matches.push({ postings: postings[wordIndex]!, penalty: prefixPenalty });
    }
  }
  return matches;
}
