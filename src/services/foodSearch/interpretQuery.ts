import { listInflections } from '@/domain/words';

import { isMeasure, parseQuery, type QueryTerm } from './parseQuery';
import {
  FINISHED_WORD_PREFIX_PENALTY,
  NEGATED_WORD_PENALTY,
  PREFIX_MATCH_PENALTY,
  REWRITTEN_TERM_PENALTY,
} from './rankingSignals';
import {
  countFoods,
  findNounClass,
  findWordMatches,
  isFoodNoun,
  type SearchIndex,
} from './searchIndex';
import { listRespellings, type Respelling } from './spelling';
import { EXPANSIONS_BY_PHRASE, isSodiumClaim } from './synonyms';

/** One way to match a term: a food must have all of `words`. */
export interface TermVariant {
  words: string[];
  penalty: number;
  /** The further penalty if a word only starts a word of the food. Null requires whole words. */
  prefixPenalty: number | null;
  /** How many consecutive terms the variant stands for, and so shares its points among. */
  termCount: number;
  /** The corrected word, if the variant assumes a typing error. */
  respelling?: string;
}

export interface InterpretedTerm extends QueryTerm {
  /** The first is the term as typed. */
  variants: TermVariant[];
  /** Set if the term can name a food. */
  isNoun: boolean;
  /** Such as "meat" for bacon, or "". */
  foodClass: string;
  /** Set for the noun that names the food. */
  isHead: boolean;
}

const MIN_COMPOUND_PART_LENGTH = 3;
const MAX_WORD_LENGTH = 24;
/** An unfinished word that starts a word of more foods than this is not a typing error. */
const MAX_RARE_PREFIX_FOOD_COUNT = 60;

function createRewrite(words: string[], termCount: number): TermVariant {
  return { words, penalty: REWRITTEN_TERM_PENALTY, prefixPenalty: null, termCount };
}

/** "bbq" gives "barbecue". */
function listExpansions(words: string[]): TermVariant[] {
  return listInflections(words.join(' '))
    .flatMap((phrase) => EXPANSIONS_BY_PHRASE.get(phrase) ?? [])
    .map((usdaWords) => createRewrite(usdaWords, words.length));
}

/** "No bun" asks for the negated word, so it refunds that word's penalty. */
function listNegations(term: string): TermVariant[] {
  const negatedWord = term.split(' ')[1];
  if (!negatedWord) return [];
  return ['no', 'without'].map((negation) => ({
    ...createRewrite([negation, negatedWord], 1),
    penalty: -NEGATED_WORD_PENALTY,
  }));
}

function listRespelledVariants({ word, penalty }: Respelling): TermVariant[] {
  return [{ ...createRewrite([word], 1), penalty: 0 }, ...listExpansions([word])].map(
    (variant) => ({
      ...variant,
      penalty: variant.penalty + penalty,
      respelling: word,
    }),
  );
}

/** "hotdog" gives "hot dog". */
function listSplits(word: string, isKnownWord: (word: string) => boolean): TermVariant[] {
  const splits: TermVariant[] = [];
  const lastOffset = Math.min(word.length, MAX_WORD_LENGTH) - MIN_COMPOUND_PART_LENGTH;
  for (let offset = MIN_COMPOUND_PART_LENGTH; offset <= lastOffset; offset++) {
    const parts = [word.slice(0, offset), word.slice(offset)];
    if (parts.every(isKnownWord)) splits.push(createRewrite(parts, 1));
  }
  return splits;
}

/** "corn bread" gives "cornbread". */
function listPairVariants(first?: QueryTerm, second?: QueryTerm): TermVariant[] {
  if (!first || !second) return [];
  const joined = createRewrite([first.word + second.word], 2);
  return [
    { ...joined, prefixPenalty: FINISHED_WORD_PREFIX_PENALTY },
    ...listExpansions([first.word, second.word]),
  ];
}

/**
 * Returns the terms of `text` with their variants. `indexes` supply the vocabulary, the catalog's
 * first. `realWords` are known to be spelled correctly.
 */
export function interpretQuery(
  text: string,
  indexes: [SearchIndex, ...SearchIndex[]],
  realWords: string[] = [],
): InterpretedTerm[] {
  const isKnownWord = (word: string) => indexes.some((index) => countFoods(index, word) > 0);
  // USDA's texts have typing errors of their own.
  const isRareWord = (word: string) =>
    countFoods(indexes[0], word) === 1 && !isFoodNoun(indexes[0], word);
  const isCommonPrefix = (word: string) =>
    findWordMatches(indexes[0], word, 0).reduce((sum, { postings }) => sum + postings.length, 0) >
    MAX_RARE_PREFIX_FOOD_COUNT;

  const terms = parseQuery(text).map((term, termIndex, all): InterpretedTerm => {
    const { word, role } = term;
    const isLast = termIndex === all.length - 1;
    const isKnown = isKnownWord(word);
    const finishedPenalty = role === 'main' ? FINISHED_WORD_PREFIX_PENALTY : null;
    const typed: TermVariant = {
      words: word.split(' '),
      penalty: 0,
      prefixPenalty:
        isLast || (!isKnown && word.length >= MIN_COMPOUND_PART_LENGTH)
          ? PREFIX_MATCH_PENALTY
          : finishedPenalty,
      termCount: 1,
    };
    const expansions = listExpansions([word]);
    const isSpelledCorrectly =
      (isKnown && (all.length === 1 || !isRareWord(word))) ||
      expansions.length > 0 ||
      role === 'optional' ||
      realWords.includes(word) ||
      (isLast && isCommonPrefix(word));
    const variants = [
      typed,
      ...listNegations(word),
      ...expansions,
      ...listSplits(word, isKnownWord),
      ...listPairVariants(all[termIndex - 1], term),
      ...listPairVariants(term, all[termIndex + 1]),
      ...(isSpelledCorrectly ? [] : listRespellings(indexes, word).flatMap(listRespelledVariants)),
    ];
    const isNoun =
      !isSodiumClaim(word) &&
      !isMeasure(word) &&
      variants.some(({ words }) => isFoodNoun(indexes[0], words.at(-1)!));
    return {
      ...term,
      variants,
      isNoun,
      foodClass: findNounClass(indexes[0], word) ?? '',
      isHead: false,
    };
  });

  const head = selectHead(terms, indexes[0]);
  return terms.map((term) => (term === head ? { ...term, isHead: true, role: 'main' } : term));
}

function selectHead(terms: InterpretedTerm[], index: SearchIndex): InterpretedTerm | undefined {
  const nouns = terms.filter(({ isNoun, role }) => isNoun && role !== 'optional');
  const mainNouns = nouns.filter(({ role }) => role === 'main');
  // The first of two foods is the main one: the chicken of "chicken and rice".
  const [lastNoun, previousNoun] = [mainNouns.at(-1), mainNouns.at(-2)];
  if (lastNoun && previousNoun) {
    const lastPhrase = terms.slice(terms.indexOf(previousNoun) + 1, terms.indexOf(lastNoun) + 1);
    if (lastPhrase.some(({ isConjunct }) => isConjunct)) return previousNoun;
  }
  if (lastNoun) return lastNoun;
  // In "instant ramen" no word is a known noun, and in "Acme - latte" only a detail is.
  const knownTerms = terms.filter(
    ({ word, role }) => role === 'main' && !isSodiumClaim(word) && countFoods(index, word) > 0,
  );
  return knownTerms.at(-1) ?? nouns[0];
}
