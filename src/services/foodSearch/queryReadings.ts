import { REWRITTEN_QUERY_PENALTY } from './rankingSignals';
import { findGroupPhrases, USDA_WORDS_BY_TERM } from './synonyms';
import { isStopWord, listInflections, splitWords } from './words';

/** One interpretation of the typed text. A food matches it by matching every term. */
export interface QueryReading {
  terms: string[];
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
function listUsdaWordings(terms: string[]): string[][] {
  return terms.flatMap((term, index) =>
    listInflections(term)
      .flatMap((form) => USDA_WORDS_BY_TERM.get(form) ?? [])
      .map((usdaWords) => replaceTerms(terms, index, index + 1, usdaWords)),
  );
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

export function listQueryReadings(
  text: string,
  isKnownWord: (word: string) => boolean,
): QueryReading[] {
  const words = splitWords(text);
  if (words.length === 0) return [];

  const terms = removeStopWords(replaceGroupPhrases(words));
  const rewrittenForms = [
    ...listUsdaWordings(terms),
    ...listJoinedForms(terms),
    ...listSplitForms(terms, isKnownWord),
  ];
  return [
    { terms, penalty: 0 },
    ...rewrittenForms.map((form) => ({ terms: form, penalty: REWRITTEN_QUERY_PENALTY })),
  ];
}
