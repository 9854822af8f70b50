import { distance } from 'fastest-levenshtein';

import { removeLeadingAmount } from './leadingAmount';
import { findWordMatches, type SearchIndex } from './searchIndex';
import { findGroupPhrases } from './synonyms';
import { isStopWord, splitWords } from '@/domain/words';

const MIN_WORD_LENGTH = 3;
const MAX_CORRECTABLE_WORD_COUNT = 8;
const MAX_SPELLINGS_PER_WORD = 3;
const SALT_WORD = /salt|sodium/;
/** Words that describe a food and leave its sodium much the same. */
const NEUTRAL_WORDS = new Set(
  'big chopped cold diced fresh homemade iced large leftover medium mini natural organic plain regular ripe sliced small warm'.split(
    ' ',
  ),
);
/** Alone, each of these covers foods with very different sodium. */
const BROAD_FOOD_WORDS = new Set(
  'bar dip dressing drink juice milk mix paste powder salad sauce seasoning soup water'.split(' '),
);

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

function listUnknownWords(indexes: SearchIndex[], words: string[]): string[] {
  const phrases = findGroupPhrases(words);
  const isKnown = (word: string, wordIndex: number) =>
    isStopWord(word) ||
    phrases.some(({ start, end }) => start <= wordIndex && wordIndex < end) ||
    indexes.some((index) => findWordMatches(index, word).length > 0);
  return words.filter((word, wordIndex) => !isKnown(word, wordIndex));
}

/** Replaces each of `unknownWords` that has a near spelling. */
function listRespellings(
  indexes: SearchIndex[],
  words: string[],
  unknownWords: string[],
): string[][] {
  const optionsByWord = words.map((word) =>
    unknownWords.includes(word) ? listNearestWords(indexes, word) : [],
  );
  return Array.from({ length: MAX_SPELLINGS_PER_WORD }, (_, rank) =>
    optionsByWord.map((options, wordIndex) => options[rank] ?? options[0] ?? words[wordIndex]!),
  );
}

/**
 * Leaves out words that are unlikely to change the food: each one in turn, and then all of them.
 * Those are brands, neutral words, and unknown words before the last, which is usually the food
 * itself. A query about salt is never shortened, because the rest of it names a different value.
 */
function listRelaxedQueries(
  words: string[],
  unknownWords: string[],
  brandWords: string[],
): string[][] {
  if (words.some((word) => SALT_WORD.test(word))) return [];
  const optionalWords = words.filter(
    (word, wordIndex) =>
      NEUTRAL_WORDS.has(word) ||
      (wordIndex < words.length - 1 && (unknownWords.includes(word) || brandWords.includes(word))),
  );
  return [...optionalWords.map((word) => [word]), optionalWords]
    .map((omittedWords) => words.filter((word) => !omittedWords.includes(word)))
    .filter((remainingWords) => !remainingWords.every((word) => BROAD_FOOD_WORDS.has(word)));
}

/** Returns the texts to try when `text` matches nothing, nearest first. */
export function listCorrections(
  catalogIndex: SearchIndex,
  userFoodIndex: SearchIndex,
  text: string,
): string[] {
  const typedWords = splitWords(text);
  if (typedWords.length > MAX_CORRECTABLE_WORD_COUNT) return [];

  const indexes = [userFoodIndex, catalogIndex];
  const words = removeLeadingAmount(typedWords);
  const unknownWords = listUnknownWords(indexes, words);
  const respellings = listRespellings(indexes, words, unknownWords);
  const relaxedQueries = [words, respellings[0]!].flatMap((spelling) =>
    listRelaxedQueries(spelling, unknownWords, catalogIndex.brandWords),
  );

  const isMeaningful = (word: string) => word.length >= MIN_WORD_LENGTH && !isStopWord(word);
  const corrections = [...respellings, ...relaxedQueries]
    .filter((correctedWords) => correctedWords.some(isMeaningful))
    .map((correctedWords) => correctedWords.join(' '));
  return [...new Set(corrections)].filter((correction) => correction !== words.join(' '));
}
