import type { FoodCategory } from './foodCategory';
import { isStopWord, splitWords } from './words';

// The product file is indexed with these functions. A change here needs `npm run build:products`.

const INITIAL = /^\p{L}$/u;
const NEXT_INITIAL = /^(\p{L}s?|\d)$/u;
const CONJUNCTIONS = new Set(['and', 'n']);

/**
 * Returns the words of `text` as letters and digits only, without stop words. Initials are joined:
 * "M & M's" gives mms, and "Liquid I.V." gives liquid, iv.
 */
export function splitProductWords(text: string): string[] {
  const words: string[] = [];
  let followsInitial = false;
  for (const word of splitWords(text.replace(/(\d) ?percent\b/gi, '$1%'))) {
    if (CONJUNCTIONS.has(word)) continue;
    const isJoined: boolean = followsInitial && NEXT_INITIAL.test(word);
    words.push(isJoined ? words.pop() + word : word.replace('%', 'pct'));
    followsInitial = INITIAL.test(word);
  }
  return words.filter((word) => !isStopWord(word));
}

/** Returns the form that the singular and the plural share: "cookie" and "cookies" give cooky. */
export function stemWord(word: string): string {
  return word
    .replace(/(.[^s])s$/, '$1')
    .replace(/(..)ie$/, '$1y')
    .replace(/(.(?:o|ch|sh|ss|x))e$/, '$1');
}

export function listProductTerms(text: string): string[] {
  return splitProductWords(text).map(stemWord);
}

/** Returns the same key for "Cheez-It", "cheez its" and "CHEEZIT". */
export function createBrandKey(text: string): string {
  return listProductTerms(text).join('');
}

/** The section sign keeps the term apart from every word. */
export function createCategoryTerm(category: FoodCategory): string {
  return `§${createBrandKey(category)}`;
}
