import type { BundledFood } from '@/domain/bundledFood';

import { assignWordRoles, type NameWord } from './nameRoles';
import {
  NEGATED_MATCH_PENALTY,
  OMISSION_PENALTIES,
  scorePopularity,
  SYNONYM_WORD_PENALTY,
  WHOLE_SYNONYM_BONUS,
} from './rankingSignals';
import { encodePosting, type SearchIndex } from './searchIndex';
import { findGroupPhrases } from './synonyms';
import { isStopWord, listInflections, splitWords } from './words';

export type SearchableFood = Pick<
  BundledFood,
  'name' | 'synonyms' | 'reportCount' | 'ingredientReportCount'
>;

type WordPoints = [word: string, points: number];

function sumOmissionPenalties(nameWords: NameWord[]): number {
  return nameWords.reduce((sum, { role }) => sum + OMISSION_PENALTIES[role], 0);
}

/** The base score counts every word of the name as omitted, so a match refunds that penalty. */
function scoreNameWords(nameWords: NameWord[]): WordPoints[] {
  const wordPoints = nameWords.map(({ word, role }): WordPoints => {
    const occurrences = nameWords.filter((other) => other.word === word);
    return [word, role === 'negated' ? -NEGATED_MATCH_PENALTY : sumOmissionPenalties(occurrences)];
  });
  const phrasePoints = findGroupPhrases(nameWords.map(({ word }) => word)).map(
    ({ key, start, end }): WordPoints => [key, sumOmissionPenalties(nameWords.slice(start, end))],
  );
  return [...wordPoints, ...phrasePoints];
}

function scoreSynonymWords(synonym: string, indexedWords: ReadonlySet<string>): WordPoints[] {
  const words = splitWords(synonym);
  const isNew = (word: string) => !listInflections(word).some((form) => indexedWords.has(form));
  const newWords = words.filter((word) => !isStopWord(word) && isNew(word));
  const points = Math.round(WHOLE_SYNONYM_BONUS / (newWords.length || 1)) - SYNONYM_WORD_PENALTY;
  const groupKeys = findGroupPhrases(words).map(({ key }) => key);
  return [...newWords, ...groupKeys.filter(isNew)].map((word) => [word, points]);
}

function scoreFoodWords(nameWords: NameWord[], synonyms: string[]): Map<string, number> {
  const namePoints = scoreNameWords(nameWords);
  const indexedWords = new Set(namePoints.map(([word]) => word));
  const synonymPoints = synonyms.flatMap((synonym) => scoreSynonymWords(synonym, indexedWords));
  // A Map keeps the last entry for a word, which the sort makes the highest.
  return new Map([...namePoints, ...synonymPoints].sort((first, second) => first[1] - second[1]));
}

export function buildSearchIndex(foods: readonly SearchableFood[]): SearchIndex {
  const postingsByWord = new Map<string, number[]>();
  const baseScores: number[] = [];

  foods.forEach((food, foodIndex) => {
    const nameWords = assignWordRoles(food.name);
    baseScores.push(scorePopularity(food) - sumOmissionPenalties(nameWords));
    for (const [word, points] of scoreFoodWords(nameWords, food.synonyms ?? [])) {
      const postings = postingsByWord.get(word) ?? [];
      postings.push(encodePosting(foodIndex, points));
      postingsByWord.set(word, postings);
    }
  });

  const words = [...postingsByWord.keys()].sort();
  return { words, postings: words.map((word) => postingsByWord.get(word)!), baseScores };
}
