import { distance } from 'fastest-levenshtein';

import { findWordMatches, type SearchIndex } from './searchIndex';
import { isStopWord, splitWords } from './words';

const MIN_CORRECTABLE_LENGTH = 3;
const MAX_SPELLINGS_PER_WORD = 3;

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
  if (typedWord.length < MIN_CORRECTABLE_LENGTH || isStopWord(typedWord)) return [];
  const maxEditCount = getMaxEditCount(typedWord);
  const candidates: { word: string; editCount: number; foodCount: number }[] = [];

  for (const { words, postings } of indexes) {
    words.forEach((word, wordIndex) => {
      // Typing errors rarely change both of the first two letters, and this check is cheap.
      if (word[0] !== typedWord[0] && word[1] !== typedWord[1]) return;
      if (Math.abs(word.length - typedWord.length) > maxEditCount || word === typedWord) return;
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

/** Yields other spellings of `text`, nearest first. */
export function* listSpellings(indexes: SearchIndex[], text: string): Generator<string> {
  const words = splitWords(text);
  const isUnknown = (word: string) =>
    indexes.every((index) => findWordMatches(index, word).length === 0);

  if (words.some(isUnknown)) {
    const optionsByWord = words.map((word) =>
      isUnknown(word) ? listNearestWords(indexes, word) : [word],
    );
    if (optionsByWord.some((options) => options.length === 0)) return;
    const optionCount = Math.max(...optionsByWord.map((options) => options.length));
    for (let rank = 0; rank < optionCount; rank++) {
      yield optionsByWord.map((options) => options[rank] ?? options[0]).join(' ');
    }
  }
}
