import { distance } from 'fastest-levenshtein';

import { SPELLING_PENALTIES } from './rankingSignals';
import type { SearchIndex } from './searchIndex';

export interface Respelling {
  word: string;
  penalty: number;
}

const CORRECTABLE_WORD = /^\p{L}{3,24}$/u;
/** Replacing a letter of a shorter word gives too many other words. */
const MIN_SUBSTITUTION_LENGTH = 4;
const MIN_TWO_EDIT_LENGTH = 7;
const MAX_RESPELLING_COUNT = 4;
const MAX_CACHE_SIZE = 200;

/** Every keystroke respells the earlier words of the text again. */
const cacheByIndex = new WeakMap<SearchIndex, Map<string, Respelling[]>>();

function sortLetters(word: string): string {
  return [...word].sort().join('');
}

/** Returns the penalty for respelling `typedWord` as `word`, or null if they are too far apart. */
function calculatePenalty(typedWord: string, word: string): number | null {
  const editCount = distance(typedWord, word);
  if (editCount > 2) return null;
  const isSameStart = word[0] === typedWord[0];
  const startPenalty = isSameStart ? 0 : SPELLING_PENALTIES.firstLetter;
  if (editCount === 2) {
    // Levenshtein distance counts swapped letters as two edits, but they are one typing error.
    if (sortLetters(typedWord) === sortLetters(word))
      return SPELLING_PENALTIES.omissionOrSwap + startPenalty;
    const isLong = typedWord.length >= MIN_TWO_EDIT_LENGTH;
    return isLong && isSameStart ? SPELLING_PENALTIES.twoEdits : null;
  }
  if (word.length > typedWord.length) return SPELLING_PENALTIES.omissionOrSwap + startPenalty;
  if (typedWord.length < MIN_SUBSTITUTION_LENGTH) return null;
  return SPELLING_PENALTIES.wrongLetter + startPenalty;
}

function findRespellings({ words, postings }: SearchIndex, typedWord: string): Respelling[] {
  const { 0: firstLetter, length } = typedWord;
  const ending = typedWord.slice(2);
  const candidates: (Respelling & { foodCount: number })[] = [];
  for (let wordIndex = 0; wordIndex < words.length; wordIndex++) {
    const word = words[wordIndex]!;
    // Edit distance is too slow for every word, and an error at the start leaves the ending.
    if (word.length > length + 2 || word.length < length - 2) continue;
    if (word[0] !== firstLetter && !word.endsWith(ending)) continue;
    const penalty = calculatePenalty(typedWord, word);
    if (penalty !== null)
      candidates.push({ word, penalty, foodCount: postings[wordIndex]!.length });
  }
  return candidates
    .sort((first, second) => first.penalty - second.penalty || second.foodCount - first.foodCount)
    .slice(0, MAX_RESPELLING_COUNT);
}

/** Returns the indexed words that `typedWord` may be a typing error for. */
export function listRespellings(indexes: SearchIndex[], typedWord: string): Respelling[] {
  if (!CORRECTABLE_WORD.test(typedWord)) return [];
  return indexes.flatMap((index) => {
    const cache = cacheByIndex.get(index) ?? new Map<string, Respelling[]>();
    if (cache.size >= MAX_CACHE_SIZE) cache.clear();
    const respellings = cache.get(typedWord) ?? findRespellings(index, typedWord);
    cacheByIndex.set(index, cache.set(typedWord, respellings));
    return respellings;
  });
}
