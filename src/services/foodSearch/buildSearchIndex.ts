import type { BundledFood } from '@/domain/bundledFood';

import { listBrandWords, listOneWordBrands } from './brandWords';
import { findDuplicateRecords } from './generalRecords';
import { assignWordRoles, type NameWord } from './nameRoles';
import {
  calculateOmissionPenalty,
  DUPLICATE_RECORD_PENALTY,
  scoreMatchedRole,
  scoreOneWordBrand,
  scorePopularity,
  scoreSynonymWord,
} from './rankingSignals';
import { encodePosting } from './scoreFoods';
import type { SearchIndex } from './searchIndex';
import { findGroupPhrases } from './synonyms';
import { createVariantReportCounter } from './variantReports';
import { isStopWord, listInflections, splitWords } from '@/domain/words';

export type SearchableFood = Pick<
  BundledFood,
  | 'name'
  | 'servingText'
  | 'sodiumMgPerServing'
  | 'synonyms'
  | 'reportCount'
  | 'ingredientReportCount'
>;

type WordPoints = [word: string, points: number];

function sumOmissionPenalties(nameWords: NameWord[]): number {
  return nameWords.reduce((sum, nameWord) => sum + calculateOmissionPenalty(nameWord), 0);
}

/** A Map keeps the last entry for a word, which the sort makes the highest. */
function keepHighestPoints(wordPoints: WordPoints[]): Map<string, number> {
  return new Map(wordPoints.sort((first, second) => first[1] - second[1]));
}

/** The base score counts every word of the name as omitted, so a match refunds that penalty. */
function scoreNameWords(nameWords: NameWord[]): Map<string, number> {
  const wordPoints = nameWords
    .filter(({ word }) => !isStopWord(word))
    .map((nameWord): WordPoints => {
      const occurrences = nameWords.filter(({ word }) => word === nameWord.word);
      return [nameWord.word, sumOmissionPenalties(occurrences) + scoreMatchedRole(nameWord)];
    });
  const phrasePoints = findGroupPhrases(nameWords.map(({ word }) => word)).map(
    ({ key, start, end }): WordPoints => [key, sumOmissionPenalties(nameWords.slice(start, end))],
  );
  return keepHighestPoints([...wordPoints, ...phrasePoints]);
}

function scoreSynonymWords(
  synonym: string,
  pointsByNameWord: ReadonlyMap<string, number>,
  getNameUsage: (word: string) => number,
): WordPoints[] {
  const isNew = (word: string) => !listInflections(word).some((form) => pointsByNameWord.has(form));
  const words = splitWords(synonym);
  const newWords = words.filter((word) => !isStopWord(word) && isNew(word));
  const groupKeys = findGroupPhrases(words).map(({ key }) => key);
  return [
    ...newWords.map((word): WordPoints => [
      word,
      scoreSynonymWord(synonym, newWords.length, getNameUsage(word)),
    ]),
    ...listOneWordBrands(synonym)
      .filter(isNew)
      .map((word): WordPoints => [word, scoreOneWordBrand(getNameUsage(word))]),
    ...groupKeys.filter(isNew).map((key): WordPoints => [key, 0]),
  ];
}

export function buildSearchIndex(foods: readonly SearchableFood[]): SearchIndex {
  const countVariantReports = createVariantReportCounter(foods);
  const duplicates = findDuplicateRecords(foods);
  const analyses = foods.map((food) => {
    const nameWords = assignWordRoles(food.name);
    return {
      synonyms: food.synonyms ?? [],
      reportCount: food.reportCount ?? 0,
      baseScore:
        scorePopularity(food, countVariantReports(food)) -
        (duplicates.has(food) ? DUPLICATE_RECORD_PENALTY : 0) -
        sumOmissionPenalties(nameWords.filter(({ isAlternative }) => !isAlternative)),
      pointsByNameWord: scoreNameWords(nameWords),
    };
  });

  const usageByWord = new Map<string, number>();
  for (const { pointsByNameWord, reportCount } of analyses) {
    for (const word of pointsByNameWord.keys()) {
      usageByWord.set(word, (usageByWord.get(word) ?? 0) + 1 + reportCount);
    }
  }
  const getNameUsage = (word: string) =>
    listInflections(word).reduce((sum, form) => sum + (usageByWord.get(form) ?? 0), 0);

  const postingsByWord = new Map<string, number[]>();
  analyses.forEach(({ synonyms, pointsByNameWord }, foodIndex) => {
    const synonymPoints = synonyms.flatMap((synonym) =>
      scoreSynonymWords(synonym, pointsByNameWord, getNameUsage),
    );
    for (const [word, points] of keepHighestPoints([...pointsByNameWord, ...synonymPoints])) {
      const postings = postingsByWord.get(word) ?? [];
      postings.push(encodePosting(foodIndex, points));
      postingsByWord.set(word, postings);
    }
  });

  const words = [...postingsByWord.keys()].sort();
  return {
    words,
    postings: words.map((word) => postingsByWord.get(word)!),
    baseScores: analyses.map(({ baseScore }) => baseScore),
    brandWords: listBrandWords(foods),
  };
}
