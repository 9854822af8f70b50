import type { BundledFood } from '@/domain/bundledFood';

import { splitWords } from '@/domain/words';

const CAPITALIZED_WORD = /[A-Z][\w'’]*/g;
/** The capital of "Pickles, dill" marks no brand, unlike that of "Burger King". */
const SENTENCE_CASE_START = /^[A-Z][a-z]+\b(?!,? [A-Z])/;

/** Returns the words that USDA always capitalizes, such as "heinz" and "oreo", sorted. */
export function listBrandWords(foods: readonly Pick<BundledFood, 'name' | 'synonyms'>[]): string[] {
  const text = foods
    .flatMap(({ name, synonyms = [] }) => [
      name.replace(SENTENCE_CASE_START, (word) => word.toLowerCase()),
      ...synonyms,
    ])
    .join('\n');
  const commonWords = new Set(splitWords(text.replace(CAPITALIZED_WORD, ' ')));
  return [...new Set(splitWords(text))].filter((word) => !commonWords.has(word)).sort();
}

/** Returns the brands of one word in a synonym. "V8 or Spicy Hot V8" gives v8. */
export function listOneWordBrands(synonym: string): string[] {
  return synonym
    .split(' or ')
    .filter((alternative) => /^[A-Z]\w*$/.test(alternative))
    .flatMap(splitWords);
}
