import type { QueryVariant } from './queryVariants';
import { FINISHED_WORD_PREFIX_PENALTY, PREFIX_MATCH_PENALTY } from './rankingSignals';
import { findWordMatches, type SearchIndex, type WordMatch } from './searchIndex';

/** The foods that matched. `scores` is indexed by food index, and is NO_MATCH for the others. */
export interface ScoredFoods {
  foodIndexes: number[];
  scores: Int16Array;
}

const NO_MATCH = -(2 ** 15);

const POINTS_BIT_COUNT = 8;
const POINTS_MASK = 2 ** POINTS_BIT_COUNT - 1;
const POINTS_OFFSET = 2 ** (POINTS_BIT_COUNT - 1);

/**
 * Packs a food index and the signed points that a word earns for it into one integer. The bundled
 * index has about 90,000 postings, and as objects they would not fit the bundle.
 */
export function encodePosting(foodIndex: number, points: number): number {
  return (foodIndex << POINTS_BIT_COUNT) + Math.min(points + POINTS_OFFSET, POINTS_MASK);
}

function createScoredFoods(foodCount: number): ScoredFoods {
  return { foodIndexes: [], scores: new Int16Array(foodCount).fill(NO_MATCH) };
}

/**
 * Keeps the foods of `previousScores` that have one of the words, and adds the best word's points.
 * This loop is most of a keystroke's work, so it decodes postings without a function call.
 */
function applyTerm(previousScores: ArrayLike<number>, wordMatches: WordMatch[]): ScoredFoods {
  const { foodIndexes, scores } = createScoredFoods(previousScores.length);
  for (const { postings, penalty } of wordMatches) {
    const adjustment = POINTS_OFFSET + penalty;
    for (let postingIndex = 0; postingIndex < postings.length; postingIndex++) {
      const posting = postings[postingIndex]!;
      const foodIndex = posting >> POINTS_BIT_COUNT;
      const previousScore = previousScores[foodIndex]!;
      if (previousScore === NO_MATCH) continue;

      const score = previousScore + (posting & POINTS_MASK) - adjustment;
      const bestScore = scores[foodIndex]!;
      if (bestScore === NO_MATCH) foodIndexes.push(foodIndex);
      if (score > bestScore) scores[foodIndex] = score;
    }
  }
  return { foodIndexes, scores };
}

function scoreVariant(index: SearchIndex, { terms }: QueryVariant): ScoredFoods | null {
  const matchesByTerm: WordMatch[][] = [];
  for (const term of new Set(terms)) {
    const prefixPenalty =
      term === terms.at(-1) ? PREFIX_MATCH_PENALTY : FINISHED_WORD_PREFIX_PENALTY;
    const wordMatches = findWordMatches(index, term, prefixPenalty);
    if (wordMatches.length === 0) return null;
    matchesByTerm.push(wordMatches);
  }

  let scored: ScoredFoods | null = null;
  for (const wordMatches of matchesByTerm) {
    scored = applyTerm(scored?.scores ?? index.baseScores, wordMatches);
    if (scored.foodIndexes.length === 0) return null;
  }
  return scored;
}

/** Gives each food the score of the variant that suits it best. The first is the text as typed. */
export function scoreFoods(index: SearchIndex, variants: QueryVariant[]): ScoredFoods {
  const [typedVariant, ...rewrittenVariants] = variants;
  const best =
    (typedVariant && scoreVariant(index, typedVariant)) ??
    createScoredFoods(index.baseScores.length);

  for (const variant of rewrittenVariants) {
    const scored = scoreVariant(index, variant);
    scored?.foodIndexes.forEach((foodIndex) => {
      const score = scored.scores[foodIndex]! - variant.penalty;
      const bestScore = best.scores[foodIndex]!;
      if (bestScore === NO_MATCH) best.foodIndexes.push(foodIndex);
      if (score > bestScore) best.scores[foodIndex] = score;
    });
  }
  return best;
}

/** Makes the food at `foodIndex` match at least as well as the one at `sourceIndex`. */
export function inheritScore(scored: ScoredFoods, foodIndex: number, sourceIndex: number): void {
  const { foodIndexes, scores } = scored;
  if (scores[sourceIndex]! <= scores[foodIndex]!) return;
  if (scores[foodIndex] === NO_MATCH) foodIndexes.push(foodIndex);
  scores[foodIndex] = scores[sourceIndex]!;
}

export function addBonus({ scores }: ScoredFoods, foodIndex: number, points: number): void {
  if (scores[foodIndex] !== NO_MATCH) scores[foodIndex]! += points;
}

/** Returns the indexes of the `limit` best foods, best first. Ties keep the order of the list. */
export function selectBest({ foodIndexes, scores }: ScoredFoods, limit: number): number[] {
  // One number for each food lets the engine sort natively, without a comparison callback.
  const foodCount = scores.length;
  const sortKeys = new Float64Array(foodIndexes).map(
    (foodIndex) => (-NO_MATCH - scores[foodIndex]!) * foodCount + foodIndex,
  );
  return Array.from(sortKeys.sort().subarray(0, limit), (sortKey) => sortKey % foodCount);
}
