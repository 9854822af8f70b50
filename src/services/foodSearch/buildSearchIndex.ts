import type { BundledFood } from '@/domain/bundledFood';
import type { FoodCategory } from '@/domain/foodCategory';
import { isStopWord, listInflections } from '@/domain/words';

import { listOneWordBrands } from './brandWords';
import { findDuplicateRecords } from './generalRecords';
import { assignWordRoles, type NameWord, type WordRole } from './nameRoles';
import { listHeadNouns, mapNounClasses } from './nouns';
import {
  calculateOmissionPenalty,
  DUPLICATE_RECORD_PENALTY,
  scoreMatchedRole,
  scoreOneWordBrand,
  scorePopularity,
  scoreSynonymWord,
  UNCOOKED_PENALTY,
  USER_FOOD_WORD_PENALTY,
} from './rankingSignals';
import { encodePosting, HEAD_NOUN_FLAG, INCIDENTAL_FLAG } from './scoreFoods';
import type { SearchIndex } from './searchIndex';
import { findGroupPhrases } from './synonyms';
import { getNameWords, splitSearchWords } from './termMatcher';
import { createVariantReportCounter } from './variantReports';

export type SearchableFood = Pick<
  BundledFood,
  | 'name'
  | 'category'
  | 'servingText'
  | 'sodiumMgPerServing'
  | 'hasAddedSalt'
  | 'synonyms'
  | 'reportCount'
  | 'ingredientReportCount'
>;

type WordPoints = [word: string, points: number];

const ANIMAL_CATEGORIES: FoodCategory[] = ['Meat', 'Seafood', 'Dairy & eggs'];
/** A synonym's word with less use in names is specific enough to say what the food is. */
const MIN_INCIDENTAL_USAGE = 50;
const INCIDENTAL_ROLES: WordRole[] = ['ingredient', 'negated', 'flavor'];

function isUncooked({ name, category }: SearchableFood): boolean {
  return ANIMAL_CATEGORIES.includes(category) && /(?<!from )\braw\b/.test(name);
}

/** Returns the words that say what a food is. Of the synonym "pizza sauce", that is only sauce. */
function listSubjectWords(nameWords: NameWord[], synonyms: string[]): Set<string> {
  return new Set([
    ...nameWords.filter(({ role }) => !INCIDENTAL_ROLES.includes(role)).map(({ word }) => word),
    ...synonyms.flatMap((synonym) =>
      /[A-Z]/.test(synonym)
        ? splitSearchWords(synonym)
        : synonym.split(/,| or /).flatMap((phrase) => splitSearchWords(phrase).slice(-1)),
    ),
  ]);
}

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
  const words = splitSearchWords(synonym);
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
    // A food that is cooked "from raw" is no match for "raw".
    const nameWords = assignWordRoles(food.name.replace(/,? from raw\b/, ''));
    const pointsByNameWord = scoreNameWords(nameWords);
    // Whoever types "raw" wants the plain ingredient, and not USDA's salted raw dish.
    if (isUncooked(food) && !food.hasAddedSalt)
      pointsByNameWord.set('raw', (pointsByNameWord.get('raw') ?? 0) + 2 * UNCOOKED_PENALTY);
    return {
      headNouns: listHeadNouns(nameWords),
      subjectWords: listSubjectWords(nameWords, food.synonyms ?? []),
      synonyms: food.synonyms ?? [],
      reportCount: food.reportCount ?? 0,
      baseScore:
        scorePopularity(food, countVariantReports(food)) -
        (isUncooked(food) ? UNCOOKED_PENALTY : 0) -
        (duplicates.has(food) ? DUPLICATE_RECORD_PENALTY : 0) -
        sumOmissionPenalties(nameWords.filter(({ isAlternative }) => !isAlternative)),
      pointsByNameWord,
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
  analyses.forEach(({ synonyms, headNouns, subjectWords, pointsByNameWord }, foodIndex) => {
    const synonymPoints = synonyms.flatMap((synonym) =>
      scoreSynonymWords(synonym, pointsByNameWord, getNameUsage),
    );
    for (const [word, points] of keepHighestPoints([...pointsByNameWord, ...synonymPoints])) {
      const isIncidental =
        !subjectWords.has(word) &&
        (pointsByNameWord.has(word) || getNameUsage(word) >= MIN_INCIDENTAL_USAGE);
      const flags =
        (headNouns.includes(word) ? HEAD_NOUN_FLAG : 0) | (isIncidental ? INCIDENTAL_FLAG : 0);
      addPosting(postingsByWord, word, encodePosting(foodIndex, points, flags));
    }
  });

  const classByNoun = mapNounClasses(foods);
  const nouns = [...classByNoun.keys()].sort();
  return {
    ...sortPostings(postingsByWord),
    baseScores: analyses.map(({ baseScore }) => baseScore),
    nouns,
    nounClasses: nouns.map((noun) => classByNoun.get(noun)!),
  };
}

/** Indexes names without analysing them, which is fast enough to do for user foods at run time. */
export function buildNameIndex(foods: readonly { name: string }[]): SearchIndex {
  const postingsByWord = new Map<string, number[]>();
  const baseScores = foods.map(({ name }, foodIndex) => {
    const words = getNameWords(name);
    const posting = encodePosting(foodIndex, USER_FOOD_WORD_PENALTY);
    for (const word of words) addPosting(postingsByWord, word, posting);
    return -USER_FOOD_WORD_PENALTY * words.length;
  });
  return { ...sortPostings(postingsByWord), baseScores, nouns: [], nounClasses: [] };
}

function addPosting(postingsByWord: Map<string, number[]>, word: string, posting: number): void {
  const postings = postingsByWord.get(word);
  if (postings) postings.push(posting);
  else postingsByWord.set(word, [posting]);
}

function sortPostings(postingsByWord: Map<string, number[]>) {
  const words = [...postingsByWord.keys()].sort();
  return { words, postings: words.map((word) => postingsByWord.get(word)!) };
}
