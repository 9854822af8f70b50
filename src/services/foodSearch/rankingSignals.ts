import type { BundledFood } from '@/domain/bundledFood';

import type { InterpretedTerm } from './interpretQuery';
import type { NameWord, WordRole } from './nameRoles';

import { isSodiumClaim } from './synonyms';

// Every signal is a whole number of points, and a food's score is their sum.

type ReportCounts = Pick<BundledFood, 'reportCount' | 'ingredientReportCount'>;

// Signals that the search index stores. Rebuild the catalog after changing one.

const POPULARITY_WEIGHT = 10;
/** Being an ingredient orders the records that the survey never counted, below the common foods. */
const INGREDIENT_POPULARITY_EXPONENT = 0.25;
/** "Cheeseburger" is rarely reported, but it stands for every "Cheeseburger, …" that is. */
const VARIANT_POPULARITY_SHARE = 0.2;

const OMISSION_PENALTIES: Record<WordRole, number> = {
  headNoun: 36,
  headModifier: 26,
  foodClass: 2,
  qualifier: 10,
  flavor: 10,
  specialForm: 25,
  ingredient: 20,
  brand: 14,
  note: 2,
  default: 0,
  negated: 1,
};

/** From the third qualifier on, each says less: a long name mostly lists ingredients. */
const SEGMENT_DECAY = 0.6;

export const NEGATED_WORD_PENALTY = 50;

/** A brand identifies a food, while "with cheese" and "no cheese" are poor answers to "cheese". */
const MATCH_BONUSES: Partial<Record<WordRole, number>> = {
  brand: 40,
  flavor: -20,
  ingredient: -20,
  negated: -NEGATED_WORD_PENALTY,
};

const WHOLE_SYNONYM_BONUS = 12;
const WHOLE_BRAND_SYNONYM_BONUS = 30;
const COMMON_SYNONYM_WORD_WEIGHT = 6;
const ONE_WORD_BRAND_BONUS = 40;

/** For raw meat, fish or egg. */
export const UNCOOKED_PENALTY = 30;
/** For each word of a user food's name that the query leaves out. */
export const USER_FOOD_WORD_PENALTY = 10;

/** For a general record with the name and the value of a more common one. */
export const DUPLICATE_RECORD_PENALTY = 40;

export function estimateReportCount(food: ReportCounts): number {
  return food.reportCount ?? (food.ingredientReportCount ?? 0) ** INGREDIENT_POPULARITY_EXPONENT;
}

export function scorePopularity(food: ReportCounts, variantReportCount: number): number {
  const reportCount = estimateReportCount(food) + VARIANT_POPULARITY_SHARE * variantReportCount;
  return Math.round(POPULARITY_WEIGHT * Math.log1p(reportCount));
}

/**
 * What a food loses when the query leaves a word of its name unmatched. The words of a phrase such
 * as "restaurant or fast food" state one detail, so together they cost less than separate ones.
 */
export function calculateOmissionPenalty({ role, phraseLength, segmentIndex }: NameWord): number {
  const decay = SEGMENT_DECAY ** Math.max(0, segmentIndex - 2);
  return Math.round((OMISSION_PENALTIES[role] * decay) / Math.sqrt(phraseLength));
}

export function scoreMatchedRole({ role, phraseLength }: NameWord): number {
  const bonus = MATCH_BONUSES[role] ?? 0;
  return bonus > 0 ? Math.round(bonus / phraseLength) : bonus;
}

/**
 * Scores one of the `newWordCount` words that a synonym adds to a name. "Oreo" identifies a food,
 * while the "pizza" of "pizza cheese" names many others. `nameUsage` counts the foods that have the
 * word in their name, plus their reports.
 */
export function scoreSynonymWord(synonym: string, newWordCount: number, nameUsage: number): number {
  const bonus = /^[A-Z\d]/.test(synonym) ? WHOLE_BRAND_SYNONYM_BONUS : WHOLE_SYNONYM_BONUS;
  return Math.round(bonus / newWordCount - COMMON_SYNONYM_WORD_WEIGHT * Math.log1p(nameUsage));
}

/** The query "v8" equals the synonym "V8", and is only a part of "V8 Smoothies". */
export function scoreOneWordBrand(nameUsage: number): number {
  return Math.round(ONE_WORD_BRAND_BONUS - COMMON_SYNONYM_WORD_WEIGHT * Math.log1p(nameUsage));
}

// Signals applied to each query.

export const PREFIX_MATCH_PENALTY = 25;
/** Only the last word is still being typed: the "pot" of "pot roast" is not the start of "potato". */
export const FINISHED_WORD_PREFIX_PENALTY = 60;
export const INFLECTION_MATCH_PENALTY = 1;
/** For a variant that joins, splits or replaces a word. */
export const REWRITTEN_TERM_PENALTY = 8;
/** `firstLetter` adds to the others. */
export const SPELLING_PENALTIES = {
  omissionOrSwap: 30,
  wrongLetter: 45,
  twoEdits: 60,
  firstLetter: 30,
};
/** For a word that names the food in only one of the query and the name. */
export const ROLE_MISMATCH_PENALTY = 90;
export const CLASS_MATCH_BONUS = 40;
/** A class word with fewer points is negated, or only in a synonym. */
export const MIN_CLASS_POINTS = -15;
export const MAIN_TERMS_BONUS = 40;
export const ALL_TERMS_BONUS = 10;
/** How far below the best partial match another may score and still be listed. */
export const MAX_CLOSEST_MATCH_DEFICIT = 80;
/** "Low sodium" and "reduced sodium" find each other, but are different claims on a label. */
export const TYPED_SODIUM_CLAIM_BONUS = 15;

const TERM_WEIGHTS = {
  head: 90,
  main: 20,
  noun: 35,
  detail: 38,
  optional: 12,
  sodiumClaim: 100,
  meat: 25,
};
const RARITY_WEIGHT = 5;

/** What a food gains by matching a term that `foodShare` of all foods match. */
export function scoreTerm(term: InterpretedTerm, foodShare: number): number {
  const rarityPoints = Math.round(RARITY_WEIGHT * -Math.log(Math.min(foodShare || 1, 1)));
  if (term.isHead) return TERM_WEIGHTS.head + rarityPoints;
  if (isSodiumClaim(term.word)) return TERM_WEIGHTS.sodiumClaim;
  // Of a dish's ingredients, the meat decides most of its sodium.
  const weight =
    TERM_WEIGHTS[term.role] +
    (['meat', 'seafood'].includes(term.foodClass) ? TERM_WEIGHTS.meat : 0);
  if (term.role !== 'main') return weight;
  return weight + rarityPoints + (term.isNoun ? TERM_WEIGHTS.noun : 0);
}

const LOGGED_FOOD_BONUS = 30;
const LOG_COUNT_WEIGHT = 25;

/** A food that is further below the best match is another food: a logged dressing is no "cheese". */
export const MAX_LOGGED_FOOD_DEFICIT = 80;
export const IMPLIED_FORM_BONUS = 100;

export function scoreLogHistory(logCount: number): number {
  return logCount > 0 ? Math.round(LOGGED_FOOD_BONUS + LOG_COUNT_WEIGHT * Math.log1p(logCount)) : 0;
}
