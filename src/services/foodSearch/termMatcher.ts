import { findGroupPhrases } from './synonyms';
import { listInflections, splitWords } from '@/domain/words';

/** Returns the words of `text`, and the group key of each equivalent phrase in it. */
export function listMatchableWords(text: string): string[] {
  const words = splitWords(text);
  return words.concat(findGroupPhrases(words).map(({ key }) => key));
}

/** Applies the rule of findWordMatches to single words, for rows that are already ranked. */
export function createTermMatcher(term: string): (word: string) => boolean {
  const inflections = listInflections(term);
  return (word) => word.startsWith(term) || inflections.includes(word);
}
