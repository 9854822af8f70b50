import { isStopWord, splitWords } from '@/domain/words';

import { findGroupPhrases } from './synonyms';
import { expandNotation, splitSearchWords } from './termMatcher';

/**
 * In "(Acme) large kale salad with egg", kale and salad are main terms, Acme and egg are details,
 * and large is optional.
 */
export type TermRole = 'main' | 'detail' | 'optional';

export interface QueryTerm {
  /** A folded word, the key of a group of equivalent phrases, or a negation such as "no cheese". */
  word: string;
  /** The folded words that the term stands for. */
  text: string;
  role: TermRole;
  /** True after "and", "&" or a comma. */
  isConjunct?: boolean;
}

/** A food's matched terms are the bits of one integer. */
const MAX_TERM_COUNT = 24;
const LEADING_NOTE = /^\s*(\([^)]*\)|(breakfast|lunch|dinner|supper|snack) ?[:-])/i;
const DETAIL_PUNCTUATION = /\s[-–—]|[-–—]\s|[(:;+]|,(?=.*,)/g;
const DETAIL_MARKERS = new Set(['with', 'on', 'in', 'from', 'over', 'at', 'plus']);
const NEGATIONS = new Set(['no', 'without']);
/** Words that describe a food or its amount and leave its sodium per serving much the same. */
const OPTIONAL_WORDS = new Set(
  `big bit chopped classic diced fresh homemade inch large leftover lg med medium mini my
  natural organic original piece pieces plain regular ripe side size slice sliced slices sm small
  oz some std tbsp topped tsp warm`.split(/\s+/),
);
const MEASURE =
  /^(bag|bite|bottle|bowl|box|bunch|can|couple|cup|dash|glass|half|handfull?|mug|pack|packet|pinch|plate|scoop|serving|spoon|spoonful|stick)(e?s)?$/;

export function isMeasure(word: string): boolean {
  return MEASURE.test(word);
}

function selectRole(word: string, nextWord: string | undefined, phraseRole: TermRole): TermRole {
  const isAmount =
    (nextWord === 'of' && isMeasure(word)) ||
    (/^\d+$/.test(word) && (nextWord === 'inch' || phraseRole === 'detail'));
  return isAmount || OPTIONAL_WORDS.has(word) ? 'optional' : phraseRole;
}

function listTerms(text: string, initialRole: TermRole): QueryTerm[] {
  const words = splitWords(expandNotation(text).replace(/[&,]/g, ' and '));
  const phrases = findGroupPhrases(words);
  const terms: QueryTerm[] = [];
  let role = initialRole;
  for (let index = 0; index < words.length; index++) {
    const [word, nextWord] = [words[index]!, words[index + 1]];
    const phrase = phrases.find(({ start }) => start === index);
    if (phrase) {
      terms.push({ word: phrase.key, text: words.slice(index, phrase.end).join(' '), role });
      index = phrase.end - 1;
    } else if (NEGATIONS.has(word) && nextWord) {
      terms.push({ word: `no ${nextWord}`, text: `${word} ${nextWord}`, role: 'detail' });
      index++;
    } else if (DETAIL_MARKERS.has(word) && nextWord) {
      if (terms.some((term) => term.role === 'main')) role = 'detail';
    } else if (!isStopWord(word)) {
      terms.push({
        word,
        text: word,
        role: selectRole(word, nextWord, role),
        isConjunct: words[index - 1] === 'and',
      });
    }
  }
  return terms;
}

/** Returns the distinct terms of `text`. Unless there are none, at least one is a main term. */
export function parseQuery(text: string): QueryTerm[] {
  const note = LEADING_NOTE.exec(text)?.[0] ?? '';
  const terms = [
    ...listTerms(note, 'detail'),
    ...listTerms(text.slice(note.length).replace(DETAIL_PUNCTUATION, ' with '), 'main'),
  ]
    .slice(0, MAX_TERM_COUNT)
    .filter((term, index, all) => all.findIndex(({ word }) => word === term.word) === index);
  if (terms.some(({ role }) => role === 'main')) return terms;
  const words = splitSearchWords(text).slice(0, MAX_TERM_COUNT);
  return (terms.length > 0 ? terms : words.map((word) => ({ word, text: word }))).map((term) => ({
    ...term,
    role: 'main',
  }));
}
