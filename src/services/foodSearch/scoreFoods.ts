import type { InterpretedTerm, TermVariant } from './interpretQuery';
import {
  ALL_TERMS_BONUS,
  CLASS_MATCH_BONUS,
  MAIN_TERMS_BONUS,
  MIN_CLASS_POINTS,
  ROLE_MISMATCH_PENALTY,
  scoreTerm,
} from './rankingSignals';
import { findWordMatches, type SearchIndex, type WordMatch } from './searchIndex';

/** The foods that matched any term. `scores` and `termMasks` are indexed by food index. */
export interface ScoredFoods {
  foodIndexes: number[];
  scores: Int16Array;
  /** Bit n is set if the food matched term n. */
  termMasks: Int32Array;
}

const POINTS_BIT_COUNT = 8;
const POINTS_MASK = 2 ** POINTS_BIT_COUNT - 1;
const POINTS_OFFSET = 2 ** (POINTS_BIT_COUNT - 1);
/** For a word that does not say what the food is, such as the salt of "Beans with salt". */
export const INCIDENTAL_FLAG = 1 << POINTS_BIT_COUNT;
export const HEAD_NOUN_FLAG = 2 << POINTS_BIT_COUNT;
const FOOD_INDEX_SHIFT = POINTS_BIT_COUNT + 2;
const MAX_SCORE = 2 ** 15;

/**
 * Packs a food index, flags and the signed points that a word earns for it into one integer. The bundled
 * index has about 90,000 postings, and as objects they would not fit the bundle.
 */
export function encodePosting(foodIndex: number, points: number, flags = 0): number {
  const encodedPoints = Math.max(0, Math.min(points + POINTS_OFFSET, POINTS_MASK));
  return (foodIndex << FOOD_INDEX_SHIFT) + flags + encodedPoints;
}

export function createTermMask(
  terms: InterpretedTerm[],
  predicate: (term: InterpretedTerm, termIndex: number) => boolean,
): number {
  return terms.reduce(
    (mask, term, index) => (predicate(term, index) ? mask | (1 << index) : mask),
    0,
  );
}

function findVariantMatches(index: SearchIndex, variant: TermVariant): WordMatch[] {
  const { words, prefixPenalty, termCount } = variant;
  const matchesByWord = words.map((word, wordIndex) =>
    findWordMatches(index, word, wordIndex === words.length - 1 ? prefixPenalty : null),
  );
  if (words.length === 1 && termCount === 1) {
    return matchesByWord[0]!.map((match) => ({
      ...match,
      penalty: match.penalty + variant.penalty,
    }));
  }
  if (matchesByWord.some((matches) => matches.length === 0)) return [];

  let sums: Map<number, number> | null = null;
  for (const matches of matchesByWord) {
    const nextSums = new Map<number, number>();
    for (const { postings, penalty } of matches) {
      for (const posting of postings) {
        const foodIndex = posting >> FOOD_INDEX_SHIFT;
        const sum: number | undefined = sums ? sums.get(foodIndex) : -variant.penalty;
        if (sum === undefined || nextSums.has(foodIndex)) continue;
        nextSums.set(foodIndex, sum + (posting & POINTS_MASK) - POINTS_OFFSET - penalty);
      }
    }
    sums = nextSums;
  }
  const postings = Array.from(sums!, ([foodIndex, sum]) =>
    encodePosting(foodIndex, Math.round(sum / termCount)),
  );
  return [{ postings, penalty: 0 }];
}

/**
 * Adds `weight` and the best word's points to each food that has one of the words. This loop is
 * most of a keystroke's work, so it decodes postings without a function call.
 */
function applyTerm(
  scored: ScoredFoods,
  matches: WordMatch[],
  bit: number,
  weight: number,
  mismatchFlag: number,
): void {
  const { foodIndexes, scores, termMasks } = scored;
  const gains = new Int16Array(scores.length);
  for (const { postings, penalty } of matches) {
    const adjustment = weight - POINTS_OFFSET - penalty;
    for (let postingIndex = 0; postingIndex < postings.length; postingIndex++) {
      const posting = postings[postingIndex]!;
      const foodIndex = posting >> FOOD_INDEX_SHIFT;
      const gain =
        (posting & POINTS_MASK) + adjustment - (posting & mismatchFlag ? ROLE_MISMATCH_PENALTY : 0);
      const termMask = termMasks[foodIndex]!;
      if (termMask === 0) foodIndexes.push(foodIndex);
      else if (termMask & bit && gain <= gains[foodIndex]!) continue;
      termMasks[foodIndex] = termMask | bit;
      scores[foodIndex]! += gain - gains[foodIndex]!;
      gains[foodIndex] = gain;
    }
  }
}

/** "Pink salt" is not "Pink beans with salt", and "pancakes with syrup" is not "Pancake syrup". */
function getMismatchFlag({ isHead, role }: InterpretedTerm): number {
  if (isHead) return INCIDENTAL_FLAG;
  return role === 'main' ? 0 : HEAD_NOUN_FLAG;
}

/** "With meat" comes closer to a term such as bacon, though the term stays unmatched. */
function applyClasses(
  { scores, termMasks }: ScoredFoods,
  index: SearchIndex,
  terms: InterpretedTerm[],
): void {
  for (const foodClass of new Set(terms.map((term) => term.foodClass))) {
    const classMask = createTermMask(terms, (term) => !term.isHead && term.foodClass === foodClass);
    if (!foodClass || classMask === 0 || terms.some(({ word }) => word === foodClass)) continue;
    // "Salad with cranberries" is not a "Fruit salad".
    const requiredFlag = terms.some(
      (term) => term.role === 'main' && !term.isHead && term.foodClass === foodClass,
    )
      ? 0
      : INCIDENTAL_FLAG;
    const postings = findWordMatches(index, foodClass, null).flatMap((match) => match.postings);
    for (const posting of postings) {
      const foodIndex = posting >> FOOD_INDEX_SHIFT;
      const isStated =
        (posting & POINTS_MASK) >= POINTS_OFFSET + MIN_CLASS_POINTS &&
        (posting & (HEAD_NOUN_FLAG | requiredFlag)) === requiredFlag;
      if (isStated && !(termMasks[foodIndex]! & classMask)) scores[foodIndex]! += CLASS_MATCH_BONUS;
    }
  }
}

export function scoreFoods(index: SearchIndex, terms: InterpretedTerm[]): ScoredFoods {
  const foodCount = index.baseScores.length;
  const scored: ScoredFoods = {
    foodIndexes: [],
    scores: new Int16Array(foodCount),
    termMasks: new Int32Array(foodCount),
  };
  const matchCounts = terms.map((term, termIndex) => {
    const matches = term.variants.flatMap((variant) => findVariantMatches(index, variant));
    const matchCount = matches.reduce((sum, { postings }) => sum + postings.length, 0);
    const weight = scoreTerm(term, matchCount / foodCount);
    applyTerm(scored, matches, 1 << termIndex, weight, getMismatchFlag(term));
    return matchCount;
  });

  applyClasses(scored, index, terms);

  // A word that no food has, such as a brand, must not cost every food its bonus.
  const mainMask = createTermMask(
    terms,
    ({ role }, termIndex) => role === 'main' && matchCounts[termIndex]! > 0,
  );
  const requiredMask = createTermMask(terms, ({ role }) => role !== 'optional');
  const { foodIndexes, scores, termMasks } = scored;
  for (let offset = 0; offset < foodIndexes.length; offset++) {
    const foodIndex = foodIndexes[offset]!;
    const missingMask = ~termMasks[foodIndex]!;
    scores[foodIndex]! +=
      index.baseScores[foodIndex]! +
      (missingMask & mainMask ? 0 : MAIN_TERMS_BONUS) +
      (missingMask & requiredMask ? 0 : ALL_TERMS_BONUS);
  }
  return scored;
}

/** Returns the `limit` best of `foodIndexes`, best first. Ties keep the order of the list. */
export function selectBest(foodIndexes: number[], scores: Int16Array, limit: number): number[] {
  // One number for each food lets the engine sort natively, without a comparison callback.
  const foodCount = scores.length;
  const sortKeys = new Float64Array(foodIndexes).map(
    (foodIndex) => (MAX_SCORE - scores[foodIndex]!) * foodCount + foodIndex,
  );
  return Array.from(sortKeys.sort().subarray(0, limit), (sortKey) => sortKey % foodCount);
}
