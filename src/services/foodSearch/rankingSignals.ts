import type { BundledFood } from '@/domain/bundledFood';

import type { WordRole } from './nameRoles';

// All signals are integer points that add up to a food's score. The catalog build applies the ones
// that do not depend on the query, so run it again after changing those.

type ReportCounts = Pick<BundledFood, 'reportCount' | 'ingredientReportCount'>;

/** What a food loses when the query leaves a word of its name unmatched. */
export const OMISSION_PENALTIES: Record<WordRole, number> = {
  headNoun: 36,
  headModifier: 20,
  foodClass: 2,
  qualifier: 7,
  ingredient: 7,
  note: 2,
  default: 0,
  negated: 1,
};

/** A query for "cheese" does not ask for "no cheese". */
export const NEGATED_MATCH_PENALTY = 30;

/** Shared among the words that a synonym adds to the name, so a whole synonym earns all of it. */
export const WHOLE_SYNONYM_BONUS = 24;
export const SYNONYM_WORD_PENALTY = 10;

export const PREFIX_MATCH_PENALTY = 22;
export const INFLECTION_MATCH_PENALTY = 1;

/** For a reading of the query that joins, splits or replaces a word. */
export const REWRITTEN_QUERY_PENALTY = 8;

const POPULARITY_WEIGHT = 10;
/** Being an ingredient orders the records that the survey never counted, below the common foods. */
const INGREDIENT_POPULARITY_EXPONENT = 0.25;

const LOGGED_FOOD_BONUS = 30;
const LOG_COUNT_WEIGHT = 15;

export function estimateReportCount(food: ReportCounts): number {
  return food.reportCount ?? (food.ingredientReportCount ?? 0) ** INGREDIENT_POPULARITY_EXPONENT;
}

export function scorePopularity(food: ReportCounts): number {
  return Math.round(POPULARITY_WEIGHT * Math.log1p(estimateReportCount(food)));
}

export function scoreDiaristHistory(logCount: number): number {
  return logCount > 0 ? Math.round(LOGGED_FOOD_BONUS + LOG_COUNT_WEIGHT * Math.log1p(logCount)) : 0;
}
