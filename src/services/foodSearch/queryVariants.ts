import { MAX_NAME_LENGTH } from '@/domain/limits';

import { removeLeadingAmount } from './leadingAmount';
import { OMITTED_AMOUNT_PENALTY, REWRITTEN_QUERY_PENALTY } from './rankingSignals';
import { findGroupPhrases, EXPANSIONS_BY_PHRASE } from './synonyms';
import { isStopWord, listInflections, splitWords } from '@/domain/words';

/** One interpretation of the typed text. A food matches by matching every term. */
export interface QueryVariant {
  terms: string[];
  /** The points that a food loses for matching this variant and not the text as typed. */
  penalty: number;
}

const MIN_COMPOUND_PART_LENGTH = 3;

function replaceTerms(terms: string[], start: number, end: number, replacement: string[]) {
  return [...terms.slice(0, start), ...replacement, ...terms.slice(end)];
}

function removeStopWords(words: string[]): string[] {
  const terms = words.filter((word) => !isStopWord(word));
  return terms.length > 0 ? terms : words;
}

/** "no salt added beans" gives "unsalted beans". */
function replaceGroupPhrases(words: string[]): string[] {
  const phrases = findGroupPhrases(words);
  return words.flatMap((word, index) => {
    const phrase = phrases.find(({ start, end }) => start <= index && index < end);
    if (!phrase) return [word];
    return index === phrase.start ? [phrase.key] : [];
  });
}

/** "bbq sauce" gives "barbecue sauce". */
function listExpandedForms(terms: string[]): string[][] {
  const rewordPhrase = (start: number, end: number) =>
    listInflections(terms.slice(start, end).join(' '))
      .flatMap((phrase) => EXPANSIONS_BY_PHRASE.get(phrase) ?? [])
      .map((usdaWords) => replaceTerms(terms, start, end, usdaWords));

  return terms.flatMap((_, index) => [
    ...rewordPhrase(index, index + 1),
    ...(index > 0 ? rewordPhrase(index - 1, index + 1) : []),
  ]);
}

/** "corn bread" gives "cornbread". */
function listJoinedForms(terms: string[]): string[][] {
  return terms
    .slice(1)
    .map((term, index) => replaceTerms(terms, index, index + 2, [terms[index] + term]));
}

/** "hotdog" gives "hot dog". */
function listSplitForms(terms: string[], isKnownWord: (word: string) => boolean): string[][] {
  return terms.flatMap((term, index) => {
    const forms: string[][] = [];
    const lastOffset = term.length - MIN_COMPOUND_PART_LENGTH;
    for (let offset = MIN_COMPOUND_PART_LENGTH; offset <= lastOffset; offset++) {
      const parts = [term.slice(0, offset), term.slice(offset)];
      if (parts.every(isKnownWord)) forms.push(replaceTerms(terms, index, index + 1, parts));
    }
    return forms;
  });
}

function listTerms(words: string[]): string[] {
  return removeStopWords(replaceGroupPhrases(words));
}

function addRewrittenForms(
  { terms, penalty }: QueryVariant,
  isKnownWord: (word: string) => boolean,
): QueryVariant[] {
  const forms = [
    ...listExpandedForms(terms),
    ...listJoinedForms(terms),
    ...listSplitForms(terms, isKnownWord),
  ];
  return [
    { terms, penalty },
    ...forms.map((form) => ({ terms: form, penalty: penalty + REWRITTEN_QUERY_PENALTY })),
  ];
}

/** Returns the text as typed, then its rewritten forms, then the same without a leading amount. */
export function listQueryVariants(
  text: string,
  isKnownWord: (word: string) => boolean,
): QueryVariant[] {
  const words = splitWords(text);
  if (words.length === 0) return [];

  const variants = [{ terms: listTerms(words), penalty: 0 }];
  // The rewritten forms grow with the square of the length, and pasted text can be long.
  if (text.length > MAX_NAME_LENGTH) return variants;

  const foodWords = removeLeadingAmount(words);
  if (foodWords.length < words.length) {
    variants.push({ terms: listTerms(foodWords), penalty: OMITTED_AMOUNT_PENALTY });
  }
  return variants.flatMap((variant) => addRewrittenForms(variant, isKnownWord));
}
