import { distance } from 'fastest-levenshtein';

import { findWordMatches, type SearchIndex } from './searchIndex';
import { findGroupPhrases } from './synonyms';
import { isStopWord, splitWords } from './words';

const MIN_WORD_LENGTH = 3;
const MAX_CORRECTABLE_WORD_COUNT = 8;
const MAX_SPELLINGS_PER_WORD = 3;
const SALT_WORD = /salt|sodium/;

function getMaxEditCount(word: string): number {
  return word.length <= 4 ? 1 : word.length <= 8 ? 2 : 3;
}

function sortLetters(word: string): string {
  return [...word].sort().join('');
}

/** Levenshtein distance counts swapped letters as two edits, but they are one typing error. */
function countEdits(typedWord: string, word: string): number {
  const editCount = distance(typedWord, word);
  return editCount === 2 && sortLetters(typedWord) === sortLetters(word) ? 1 : editCount;
}

/** Returns the indexed words near `typedWord`: fewest edits first, then the most used. */
function listNearestWords(indexes: SearchIndex[], typedWord: string): string[] {
  if (typedWord.length < MIN_WORD_LENGTH) return [];
  const maxEditCount = getMaxEditCount(typedWord);
  const secondAndThirdLetters = typedWord.slice(1, 3);
  const candidates: { word: string; editCount: number; foodCount: number }[] = [];

  for (const { words, postings } of indexes) {
    words.forEach((word, wordIndex) => {
      // Edit distance is too slow for every word, and a typing error leaves most of the start.
      if (word[0] !== typedWord[0] && !word.includes(secondAndThirdLetters)) return;
      if (Math.abs(word.length - typedWord.length) > maxEditCount) return;
      const editCount = countEdits(typedWord, word);
      if (editCount <= maxEditCount) {
        candidates.push({ word, editCount, foodCount: postings[wordIndex]!.length });
      }
    });
  }
  return candidates
    .sort(
      (first, second) => first.editCount - second.editCount || second.foodCount - first.foodCount,
    )
    .slice(0, MAX_SPELLINGS_PER_WORD)
    .map(({ word }) => word);
}

/** Respells each word that starts no indexed word. A word with no near spelling is left out. */
function listRespellings(indexes: SearchIndex[], words: string[]): string[][] {
  const phrases = findGroupPhrases(words);
  const isKnown = (word: string, wordIndex: number) =>
    isStopWord(word) ||
    phrases.some(({ start, end }) => start <= wordIndex && wordIndex < end) ||
    indexes.some((index) => findWordMatches(index, word).length > 0);
  if (words.every(isKnown)) return [];

  const optionsByWord = words.map((word, wordIndex) =>
    isKnown(word, wordIndex) ? [word] : listNearestWords(indexes, word),
  );
  return Array.from({ length: MAX_SPELLINGS_PER_WORD }, (_, rank) =>
    optionsByWord.flatMap((options) => options[rank] ?? options[0] ?? []),
  );
}

/**
 * Leaves out one word, such as a brand that USDA does not list for that food, trying the first word
 * first. A query about salt is never shortened, because the rest of it names a different figure.
 */
function listShortenings(words: string[]): string[][] {
  if (words.some((word) => SALT_WORD.test(word))) return [];
  return words.map((_, omittedIndex) => words.filter((_word, index) => index !== omittedIndex));
}

/** Returns the texts to try when `text` matches nothing, nearest first. */
export function listCorrections(indexes: SearchIndex[], text: string): string[] {
  const words = splitWords(text);
  if (words.length > MAX_CORRECTABLE_WORD_COUNT) return [];

  const isMeaningful = (word: string) => word.length >= MIN_WORD_LENGTH && !isStopWord(word);
  const corrections = [...listRespellings(indexes, words), ...listShortenings(words)]
    .filter((correctedWords) => correctedWords.some(isMeaningful))
    .map((correctedWords) => correctedWords.join(' '));
  return [...new Set(corrections)];
}
