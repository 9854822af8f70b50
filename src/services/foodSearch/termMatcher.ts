import { listInflections, splitWords } from '@/domain/words';

import { findGroupPhrases } from './synonyms';

/** Rewrites the notations that splitWords would break up. "M & M" gives "MM". */
export function expandNotation(text: string): string {
  return text
    .replace(/\bw\/o(ut)?\b/gi, 'without ')
    .replace(/\bw[/ ]/gi, (notation, offset) => (text[offset - 1] === ' ' ? 'with ' : notation))
    .replace(/(\d) ?(percent\b|%)/gi, '$1%')
    .replace(/(^|[\s(])([a-z]) ?(?:&| and | n ) ?([a-z])(?:['’]?s)?\b/gi, '$1$2$3');
}

export function splitSearchWords(text: string): string[] {
  return splitWords(expandNotation(text));
}

/** Returns the words of `text`, and the group key of each equivalent phrase in it. */
export function listMatchableWords(text: string): string[] {
  const words = splitSearchWords(text);
  return words.concat(findGroupPhrases(words).map(({ key }) => key));
}

const wordsByName = new Map<string, string[]>();

/** Caches `listMatchableWords` for the names of foods, which recur in each query and index. */
export function getNameWords(name: string): string[] {
  const words = wordsByName.get(name) ?? listMatchableWords(name);
  wordsByName.set(name, words);
  return words;
}

/** Applies the rule of findWordMatches to single words, for rows that are already ranked. */
export function createTermMatcher(term: string): (word: string) => boolean {
  const inflections = listInflections(term);
  return (word) => word.startsWith(term) || inflections.includes(word);
}
