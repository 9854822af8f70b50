const COMBINING_MARKS = /[\u0300-\u036f]/g;
const APOSTROPHES = /['‘’`]/g;
/** A number keeps its percent sign, so that "2%" does not match "2 patties". */
const WORD = /\d+%?|\p{L}+/gu;

const STOP_WORDS = new Set(['a', 'and', 'in', 'n', 'of', 'on', 'or', 'the', 'with']);

/** Removes case and diacritics. */
export function foldText(text: string): string {
  return text.toLowerCase().normalize('NFD').replace(COMBINING_MARKS, '');
}

/** Returns the folded words of `text`. "Mom’s mac & cheese" gives moms, mac, cheese. */
export function splitWords(text: string): string[] {
  return foldText(text).replace(APOSTROPHES, '').match(WORD) ?? [];
}

export function isStopWord(word: string): boolean {
  return STOP_WORDS.has(word);
}

const PLURAL_ENDINGS: [singular: string, plural: string][] = [
  ['', 's'],
  ['o', 'oes'],
  ['ch', 'ches'],
  ['sh', 'shes'],
  ['ss', 'sses'],
  ['x', 'xes'],
  ['y', 'ies'],
  ['i', 'ies'],
  ['f', 'ves'],
];
const MIN_SINGULAR_LENGTH = 3;

/** Returns `word` and its possible singular and plural forms, some of which are not words. */
export function listInflections(word: string): string[] {
  const forms = [word];
  if (word.length < MIN_SINGULAR_LENGTH) return forms;

  for (const [singular, plural] of PLURAL_ENDINGS) {
    if (word.endsWith(singular)) forms.push(word.slice(0, word.length - singular.length) + plural);
    if (word.endsWith(plural)) forms.push(word.slice(0, -plural.length) + singular);
  }
  return forms.filter((form) => form.length >= MIN_SINGULAR_LENGTH);
}

/** Returns the index at which `phrase` starts in `words`, or -1. */
export function findPhrase(words: string[], phrase: string[]): number {
  if (!words.includes(phrase[0] ?? '')) return -1;
  return words.findIndex((_, start) =>
    phrase.every((word, offset) => words[start + offset] === word),
  );
}
