import type { Food } from '@/domain/food';
import type { FoodCategory } from '@/domain/foodCategory';

import { visitSubstringMatches, type FoodCollection } from './foodCollection';
import type { FoodPredicate } from './impliedForm';
import type { InterpretedTerm } from './interpretQuery';
import {
  IMPLIED_FORM_BONUS,
  MAX_CLOSEST_MATCH_DEFICIT,
  MAX_LOGGED_FOOD_DEFICIT,
  scoreLogHistory,
  TYPED_SODIUM_CLAIM_BONUS,
} from './rankingSignals';
import { createTermMask, scoreFoods, selectBest, type ScoredFoods } from './scoreFoods';
import { isSodiumClaim } from './synonyms';
import { listMatchableWords } from './termMatcher';

export interface CollectionQuery {
  text: string;
  category: FoodCategory | null;
  logCountByFoodId: ReadonlyMap<string, number>;
  /** Raises the matches that are in this form, without requiring it. */
  isImpliedForm?: FoodPredicate;
}

export interface SearchOptions {
  terms: InterpretedTerm[];
  limit: number;
  allowsPartialMatches: boolean;
}

export interface CollectionResults<Item> {
  foods: Item[];
  /** The terms that the first food lacks, apart from optional ones. */
  unmatchedTerms: InterpretedTerm[];
}

/** Returns the foods that have every term, unless a food that lacks one scores higher. */
function listCandidates(
  { foodIndexes, scores, termMasks }: ScoredFoods,
  { terms, allowsPartialMatches }: SearchOptions,
): number[] {
  const requiredMask = createTermMask(terms, ({ role }) => role !== 'optional');
  const foodMask = createTermMask(
    terms,
    ({ role, word }) => role === 'main' && !isSodiumClaim(word),
  );
  const complete: number[] = [];
  const partial: number[] = [];
  let [bestCompleteScore, bestPartialScore] = [-Infinity, -Infinity];
  for (let offset = 0; offset < foodIndexes.length; offset++) {
    const foodIndex = foodIndexes[offset]!;
    const score = scores[foodIndex]!;
    if ((termMasks[foodIndex]! & requiredMask) === requiredMask) {
      complete.push(foodIndex);
      if (score > bestCompleteScore) bestCompleteScore = score;
    } else if (allowsPartialMatches && termMasks[foodIndex]! & foodMask) {
      partial.push(foodIndex);
      if (score > bestPartialScore) bestPartialScore = score;
    }
  }
  if (bestCompleteScore >= bestPartialScore) return complete;
  const minScore = bestPartialScore - MAX_CLOSEST_MATCH_DEFICIT;
  return complete.concat(partial.filter((foodIndex) => scores[foodIndex]! >= minScore));
}

/** Adds the points that the index cannot hold: the claim as typed, the log history and the implied form. */
function addQueryBonuses(
  collection: FoodCollection<Food>,
  { logCountByFoodId, isImpliedForm }: CollectionQuery,
  terms: InterpretedTerm[],
  candidates: number[],
  scores: Int16Array,
): void {
  const { foods, foodIndexById } = collection;
  const claim = terms.find(({ word }) => word === 'lowsodium');
  if (claim) {
    visitSubstringMatches(collection, claim.text, (foodIndex) => {
      scores[foodIndex]! += TYPED_SODIUM_CLAIM_BONUS;
      return true;
    });
  }
  const bestScore = candidates.reduce(
    (best, foodIndex) => Math.max(best, scores[foodIndex]!),
    -Infinity,
  );
  logCountByFoodId.forEach((logCount, foodId) => {
    const foodIndex = foodIndexById.get(foodId);
    if (foodIndex !== undefined && bestScore - scores[foodIndex]! <= MAX_LOGGED_FOOD_DEFICIT)
      scores[foodIndex]! += scoreLogHistory(logCount);
  });
  if (isImpliedForm) {
    for (const foodIndex of candidates) {
      if (isImpliedForm(foods[foodIndex]!)) scores[foodIndex]! += IMPLIED_FORM_BONUS;
    }
  }
}

/**
 * Returns the `limit` best foods: the word matches by score, then the plain substring matches in
 * list order. Empty text is a substring of every name.
 */
export function searchCollection<Item extends Food>(
  collection: FoodCollection<Item>,
  query: CollectionQuery,
  options: SearchOptions,
): CollectionResults<Item> {
  const { foods, index } = collection;
  const { text, category, logCountByFoodId } = query;
  const { terms, limit } = options;
  const isInCategory = (foodIndex: number) => !category || foods[foodIndex]!.category === category;

  const scored = scoreFoods(index, terms);
  const { scores, termMasks } = scored;
  if (category) scored.foodIndexes = scored.foodIndexes.filter(isInCategory);
  const candidates = listCandidates(scored, options);
  addQueryBonuses(collection, query, terms, candidates, scores);

  const bestIndexes = selectBest(candidates, scores, limit);
  if (!terms.some(({ word }) => isSodiumClaim(word))) {
    // A low-sodium form understates the regular food, so it leads only if asked for or logged.
    const leadOffset = bestIndexes.findIndex((foodIndex) => {
      const { id, name } = foods[foodIndex]!;
      return logCountByFoodId.has(id) || !listMatchableWords(name).some(isSodiumClaim);
    });
    if (leadOffset > 0) bestIndexes.unshift(...bestIndexes.splice(leadOffset, 1));
  }
  const foodIndexes = new Set(bestIndexes);
  if (foodIndexes.size < limit) {
    visitSubstringMatches(collection, text, (foodIndex) => {
      if (isInCategory(foodIndex)) foodIndexes.add(foodIndex);
      return foodIndexes.size < limit;
    });
  }
  const missingMask = bestIndexes.length > 0 ? ~termMasks[bestIndexes[0]!]! : 0;
  return {
    foods: Array.from(foodIndexes, (foodIndex) => foods[foodIndex]!),
    unmatchedTerms: terms.filter(
      ({ role }, termIndex) => role !== 'optional' && missingMask & (1 << termIndex),
    ),
  };
}
